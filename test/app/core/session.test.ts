import {setImmediate as nextTurn} from 'node:timers/promises';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {endSessions} from '@vereda/server/accounts/sessions';
import {capture} from '../../support/fieldWork';
import {startLender, type Lender} from '../../support/lender';
import {aJpeg, anApplicant} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

let lender: Lender;
let template, agent;
let phone: TestPhone;
beforeAll(async () => {
  lender = await startLender();
  template = await lender.publishForm();
});
beforeEach(async () => {
  lender.controls.clockOffsetMs = 0;
  agent = await lender.addUser('agent');
  phone = await TestPhone.signedIn(lender, agent);
  await phone.setSignal(false);
});
afterAll(() => lender.stop());

const unlock = (password = agent.password) =>
  phone.session.unlock('password', password);
const deactivate = user =>
  lender.server.services.db
    .updateTable('users')
    .set({active: false})
    .where('id', '=', user.id)
    .execute();
const vaultCounts = () =>
  ['keychain', 'stores', 'folders'].map(part => phone.disk[part].size);
const captureWithPhoto = () =>
  capture(phone, template, {status: 'draft'}, {id: aJpeg()});

describe('the lock', () => {
  it('closes after 15 idle minutes and at a cold start, and opens offline', async () => {
    await phone.wait(14 * MINUTE_MS);
    phone.session.idle.touch();
    await phone.wait(14 * MINUTE_MS);
    expect(phone.state.phase).toBe('open');
    await phone.wait(MINUTE_MS);
    expect(phone.state.phase).toBe('locked');
    await unlock();
    expect(phone.state.phase).toBe('open');
    await phone.launch();
    expect(phone.state.phase).toBe('locked');
  });

  it.each([HOUR_MS, -HOUR_MS])(
    'closes on coming back with the clock moved by %i ms and no timer fired',
    ms => {
      phone.clockErrorMs = ms;
      phone.events.emit('foreground', true);
      expect(phone.state.phase).toBe('locked');
    },
  );

  it('does not stop syncing', async () => {
    await capture(phone, template);
    await phone.launch();
    await phone.setSignal(true);
    expect([phone.state.phase, phone.unsent]).toEqual(['locked', []]);
  });

  it('shows before a large vault is read, and opens only on all of it', async () => {
    for (let count = 0; count < 1000; count++) {
      phone.records.save('applicant', anApplicant(agent));
    }
    const launching = phone.launch();
    await nextTurn();
    expect([phone.state.phase, phone.workspace]).toEqual(['locked', undefined]);

    await unlock();
    expect(phone.state.phase).toBe('open');
    expect(phone.records.all('applicant')).toHaveLength(1000);
    await launching;
  });

  it('stays closed when a 401 overtakes a right password', async () => {
    await phone.launch();
    phone.device.files.list = async () => {
      phone.workspace.credentials.expire();
      return [];
    };
    await unlock();
    expect(phone.state.phase).toBe('locked');
  });

  it('opens with a PIN once one is set', async () => {
    await phone.workspace.credentials.set('pin', '482913');
    await phone.launch();
    await expect(phone.session.unlock('pin', '482914')).rejects.toThrow(
      'wrong_secret',
    );
    await phone.session.unlock('pin', '482913');
    expect(phone.state.phase).toBe('open');
  });

  it('opens again and again on a full disk, where a new sign-in still sends the work', async () => {
    const application = await capture(phone, template);
    phone.isDiskFull = true;
    await phone.launch();
    for (let locks = 0; locks < 11; locks++) {
      phone.session.lock();
      await unlock();
    }
    expect(phone.state.phase).toBe('open');

    await lender.server.services.write(tx => endSessions(tx, agent.id));
    await phone.setSignal(true);
    await phone.signIn(agent);
    expect(
      await lender.supervisor.find('application', application.id),
    ).toBeDefined();

    phone.isDiskFull = false;
    await phone.syncNow();
    await phone.launch();
    expect(phone.workspace.credentials.needsOnlineSignIn).toBe(false);
  });

  it('counts no right password as a wrong try when only the vault is out of room', async () => {
    for (const store of phone.disk.stores.values()) {
      store.set = () => {
        throw new Error('The store cannot grow');
      };
    }
    for (let launches = 0; launches < 4; launches++) {
      await phone.launch();
      await unlock();
    }
    expect(phone.state.phase).toBe('open');
  });

  it.each(['roomy', 'full'])(
    'slows wrong tries down across restarts on a %s disk, then needs the server, and erases nothing',
    async disk => {
      const application = await capture(phone, template);
      const waits = [];
      phone.isDiskFull = disk === 'full';
      await phone.launch();
      for (let tries = 0; tries < 10; tries++) {
        await expect(unlock('guess')).rejects.toThrow('wrong_secret');
        await phone.launch();
        waits.push(Math.ceil(phone.workspace.credentials.waitMs / 15_000));
        await phone.wait(HOUR_MS);
      }
      expect(waits).toEqual([0, 0, 1, 2, 4, 8, 16, 32, 64, 128]);
      await expect(unlock()).rejects.toThrow('wrong_secret');

      phone.isDiskFull = false;
      await phone.setSignal(true);
      await phone.signIn(agent);
      expect(await agent.find('application', application.id)).toBeDefined();
      await phone.launch();
      await unlock();
      expect(phone.state.phase).toBe('open');
    },
  );
});

it('locks on a 401, keeps the queue, and syncs it after signing in', async () => {
  await capture(phone, template);
  lender.controls.clockOffsetMs = 31 * DAY_MS;
  await phone.setSignal(true);
  expect([phone.state.phase, phone.unsent.length]).toEqual(['locked', 2]);
  await phone.launch();
  await expect(unlock()).rejects.toThrow('wrong_secret');

  await phone.signIn(agent);
  expect([phone.state.phase, phone.unsent.length]).toEqual(['open', 0]);
});

describe('on a shared phone', () => {
  let application, colleague;
  beforeEach(async () => {
    application = await capture(phone, template);
    colleague = await lender.addUser('agent');
    phone.link = ({url}, deliver) =>
      url.endsWith('/sync') ? Promise.reject() : deliver();
    await phone.setSignal(true);
    await phone.signIn(colleague);
    phone.link = (_request, deliver) => deliver();
    await phone.wait(5 * MINUTE_MS);
  });

  it('the first user’s work is not shown, not sent as the second, and not dropped', async () => {
    expect(phone.records.all('applicant')).toEqual([]);
    expect(
      await lender.supervisor.find('application', application.id),
    ).toBeUndefined();
    await phone.signIn(agent);
    expect(
      await lender.supervisor.find('application', application.id),
    ).toMatchObject({agentId: agent.id});
  });

  it('a deactivation reaches the user who is not signed in', async () => {
    await deactivate(agent);
    await phone.wait(MINUTE_MS);
    expect([
      ...phone.disk.keychain.keys(),
      ...phone.disk.stores.keys(),
    ]).toEqual(Array(2).fill(phone.workspace.vault.id));
  });
});

describe('the wipe', () => {
  it('follows a deactivation, even when the token has expired', async () => {
    await captureWithPhoto();
    lender.controls.clockOffsetMs = 31 * DAY_MS;
    await phone.setSignal(true);
    await deactivate(agent);
    await phone.wait(MINUTE_MS);
    expect([phone.state, vaultCounts()]).toEqual([
      {phase: 'signedOut', reason: 'deactivated'},
      [0, 0, 0],
    ]);
  });

  it('destroys the keys first, and finishes after a crash', async () => {
    await captureWithPhoto();
    await deactivate(agent);
    phone.beforeWrite = () => phone.disk.keychain.size === 0 && phone.kill();
    await phone.setSignal(true);
    expect(vaultCounts()).toEqual([0, 1, 2]);

    phone.beforeWrite = () => {};
    phone.isOnline = false;
    await phone.launch();
    expect(vaultCounts()).toEqual([0, 0, 0]);
  });

  it('does not throw out a colleague who signs in meanwhile', async () => {
    const colleague = await lender.addUser('agent');
    phone.device.stores.destroy = () =>
      new Promise(removed => phone.addTimer(MINUTE_MS, removed));
    phone.device.ciphers = {
      ...phone.device.ciphers,
      argon2id: async () => new Uint8Array(32),
    };
    await deactivate(agent);
    await phone.setSignal(true);

    await Promise.all([
      phone.session.signIn(colleague.email, colleague.password),
      phone.wait(MINUTE_MS),
    ]);
    expect(phone.workspace?.user().id).toBe(colleague.id);
  });

  it('is not stopped by a full disk', async () => {
    await deactivate(agent);
    phone.isDiskFull = true;
    await phone.setSignal(true);
    expect(vaultCounts()).toEqual([0, 0, 0]);
  });

  it('comes with signing out, which also revokes the token', async () => {
    await phone.setSignal(true);
    const headers = {
      authorization: `Bearer ${phone.workspace.credentials.token()}`,
    };
    await phone.session.signOut();
    await phone.settle();
    expect(vaultCounts()).toEqual([0, 0, 0]);
    expect(
      (await lender.nobody.request('GET', '/changes', undefined, headers))
        .status,
    ).toBe(401);
  });
});

it('sweeps the camera’s leftovers at launch', async () => {
  phone.disk.folders.set('camera', new Map([['left.jpg', aJpeg()]]));
  await phone.launch();
  expect(phone.disk.folders.has('camera')).toBe(false);
});

describe('recovery', () => {
  let sent;
  beforeEach(async () => {
    sent = await capture(phone, template);
    await phone.setSignal(true);
  });
  const store = () => [...phone.disk.stores.values()][0];
  const notices = () => phone.workspace.notices.state.getState().unread;

  it.each([
    ['gone', keychain => keychain.clear()],
    [
      'another',
      keychain =>
        keychain.forEach((_, name) =>
          keychain.set(name, aJpeg(56).toString('base64')),
        ),
    ],
  ])(
    'explains a key that is %s, and downloads again after sign-in',
    async (_, spoil) => {
      spoil(phone.disk.keychain);
      await phone.launch();
      expect(phone.state).toEqual({phase: 'signedOut', reason: 'keyLost'});
      await phone.signIn(agent);
      expect(phone.records.get('application', sent.id)).toBeDefined();
    },
  );

  it('never replaces a key when the keychain throws', async () => {
    const keys = new Map(phone.disk.keychain);
    phone.isKeychainBroken = true;
    await phone.launch();
    expect(phone.state).toEqual({phase: 'failed', problem: 'keychain_failed'});
    await expect(phone.signIn(agent)).rejects.toThrow('keychain_failed');

    phone.isKeychainBroken = false;
    await phone.session.resume();
    expect([phone.state.phase, phone.disk.keychain]).toEqual(['locked', keys]);
  });

  it('sets a damaged record aside, says so, downloads it again and keeps the rest', async () => {
    await phone.setSignal(false);
    const unsent = await capture(phone, template);
    store().get(`record/application/${sent.id}`)[20] += 1;
    await phone.launch();
    expect(notices()).toEqual(['vaultDamaged']);

    await phone.setSignal(true);
    expect(
      phone.records
        .all('application')
        .map(({id}) => id)
        .sort(),
    ).toEqual([sent.id, unsent.id].sort());
  });

  it('still knows of damage when the app dies at any point of finding it', async () => {
    for (let survived = 0; survived < 6; survived++) {
      await phone.setSignal(false);
      store().get(`record/application/${sent.id}`)[20] += 1;
      let writesLeft = survived;
      phone.beforeWrite = () => writesLeft-- === 0 && phone.kill();
      await phone.launch();

      phone.beforeWrite = () => {};
      await phone.launch();
      await phone.setSignal(true);
      expect(notices()).toEqual(['vaultDamaged']);
      expect(phone.records.get('application', sent.id)).toBeDefined();
      phone.workspace.notices.dismiss('vaultDamaged');
    }
  });

  it('opens the rest of a damaged vault on a full disk', async () => {
    store().get(`record/application/${sent.id}`)[20] += 1;
    phone.isDiskFull = true;
    await phone.launch();
    await unlock();
    expect(phone.records.all('applicant')).toHaveLength(1);
  });

  it.each(['credentials', 'header', 'download'])(
    'keeps unsent work when the %s value is damaged',
    async name => {
      await phone.setSignal(false);
      const {id} = await capture(phone, template);
      store().get(name)[20] += 1;
      await phone.launch();
      await phone.setSignal(true);
      await phone.signIn(agent);
      expect(await agent.find('application', id)).toBeDefined();
    },
  );

  it('notices a store that has silently rolled back', async () => {
    const earlier = new Map(store());
    phone.events.emit('foreground', false);
    await phone.settle();
    earlier.forEach((value, name) => store().set(name, value));
    await phone.launch();
    expect(notices()).toEqual(['vaultDamaged']);
  });

  it('leaves a vault from a later release untouched', async () => {
    phone.workspace.vault.set('header', {format: 2, revision: 9});
    const before = new Map(store());
    await phone.launch();
    expect([phone.state.problem, store()]).toEqual(['newer_vault', before]);
  });
});
