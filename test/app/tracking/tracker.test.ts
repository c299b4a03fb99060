import {DAY_MS, HOUR_MS, MINUTE_MS} from '@vereda/domain/time/units';
import {startLender, type Lender} from '../../support/lender';
import {storedPings} from '../../support/pings';
import {anApplicant, anApplication, TOWN} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

const NOTICE = {title: 'On shift', body: 'Sharing'};
const MORNING = new Date(Date.now() + DAY_MS).setUTCHours(8, 0, 0, 0);

let lender: Lender;
let phone: TestPhone;
let agent;

beforeAll(async () => {
  lender = await startLender();
});
beforeEach(async () => {
  lender.controls.clockOffsetMs = MORNING - Date.now();
  agent = await lender.addUser('agent');
  phone = await TestPhone.signedIn(lender, agent);
});
afterEach(() => phone.kill());
afterAll(() => lender.stop());

const tracker = () => phone.workspace.tracker;
const status = () => tracker().status.getState();
const isWatching = () => phone.events.listenerCount('fix') > 0;
const buffered = () => phone.workspace.vault.names('ping/');
const stored = () => storedPings(lender, agent);

async function startShift() {
  tracker().startShift(NOTICE);
  await phone.settle();
}

/** Time passes for the phone and the server, and no timer fires, as out of view. */
function skip(ms: number) {
  phone.clockErrorMs += ms;
  lender.controls.clockOffsetMs += ms;
}

async function fixAfter(seconds: number, metresNorth = 0) {
  skip(seconds * 1000);
  phone.events.emit('fix', {
    ...TOWN,
    lat: TOWN.lat + metresNorth / 111_195,
    accuracyM: 10,
    at: new Date(phone.now()).toISOString(),
  });
  await phone.settle();
}

async function restart() {
  phone.events.removeAllListeners();
  await phone.launch();
}

describe('a shift', () => {
  it('pings every 2 minutes or 100 m, with the battery', async () => {
    await startShift();
    const counts = [];
    for (const [seconds, metres] of [
      [15, 0],
      [15, 60],
      [15, 110],
      [60, 110],
      [60, 110],
    ]) {
      await fixAfter(seconds, metres);
      counts.push((await stored()).length);
    }
    expect(counts).toEqual([1, 1, 2, 2, 3]);
    expect((await stored())[0].battery).toBe(80);
  });

  it('watches the position only from its start to its end', async () => {
    expect(isWatching()).toBe(false);
    await startShift();
    await fixAfter(15);
    skip(MINUTE_MS);
    tracker().endShift();
    await fixAfter(180);

    expect(isWatching()).toBe(false);
    expect(await stored()).toHaveLength(1);
    expect(await agent.download('shift')).toMatchObject([
      {endedAt: expect.any(String)},
    ]);
  });

  it('ends at the cut-off with no signal, by a fix or by a timer', async () => {
    await phone.setSignal(false);
    for (const wake of [() => fixAfter(0), () => phone.wait(MINUTE_MS)]) {
      await startShift();
      const {shiftEndsAt} = status();
      skip(12 * HOUR_MS + MINUTE_MS);
      await wake();

      expect(isWatching()).toBe(false);
      expect(buffered()).toEqual([]);
      expect(phone.records.all('shift').at(-1).endedAt).toBe(shiftEndsAt);
    }
  });

  it('goes on after a restart, while the app is still locked', async () => {
    await startShift();
    await restart();
    await fixAfter(15);
    expect(phone.state.phase).toBe('locked');
    expect(await stored()).toHaveLength(1);
  });

  it('stops when the agent signs out', async () => {
    await startShift();
    await phone.session.signOut();
    expect(isWatching()).toBe(false);
  });

  it('stops when the agent is given another role', async () => {
    await startShift();
    await lender.admin.request('PATCH', `/users/${agent.id}`, {
      role: 'supervisor',
    });
    await phone.wait(2 * MINUTE_MS);
    expect(isWatching()).toBe(false);
    expect(phone.unsent).toEqual([]);
  });

  it('stops at “End day” even when the storage is full', async () => {
    await startShift();
    phone.isDiskFull = true;
    expect(() => tracker().endShift()).toThrow('storage_full');
    await phone.settle();
    expect(isWatching()).toBe(false);
  });

  it('is tracked on a second phone only once it is joined there, and ends on both', async () => {
    await startShift();
    const second = await TestPhone.signedIn(lender, agent);
    expect(second.events.listenerCount('fix')).toBe(0);

    second.workspace.tracker.startShift(NOTICE);
    second.workspace.tracker.endShift();
    await second.settle();
    await phone.wait(2 * MINUTE_MS);
    expect(isWatching()).toBe(false);
    expect(await agent.download('shift')).toHaveLength(1);
  });

  it('runs without the permission, and tracks once it is given', async () => {
    phone.locationPermission = 'blocked';
    await startShift();
    expect(status()).toMatchObject({
      shiftEndsAt: expect.any(String),
      permission: 'blocked',
    });
    expect(isWatching()).toBe(false);

    phone.locationPermission = 'granted';
    phone.events.emit('foreground', true);
    await phone.settle();
    expect(isWatching()).toBe(true);
  });

  it('resumes and tells the agent after the phone stops location for 20 minutes', async () => {
    await startShift();
    await fixAfter(15);
    phone.events.removeAllListeners('fix');
    skip(20 * MINUTE_MS);
    phone.events.emit('foreground', true);
    await phone.settle();
    expect(status().isSilent).toBe(true);

    await fixAfter(1);
    const [before, after] = await stored();
    expect(status().isSilent).toBe(false);
    expect(tracker().gap.get()).toEqual({from: before.at, to: after.at});
  });

  it('syncs from its fixes when no timer fires', async () => {
    await startShift();
    const {id} = await agent.save('applicant', anApplicant(agent));
    await fixAfter(61);
    expect(phone.records.get('applicant', id)).toBeDefined();
  });
});

describe('pings', () => {
  const hang = path => {
    phone.link = ({url}, deliver) =>
      url.endsWith(path) ? new Promise(() => {}) : deliver();
  };

  it('wait sealed through a restart with no signal, and then all arrive', async () => {
    await phone.setSignal(false);
    await startShift();
    await fixAfter(15);
    await restart();
    await fixAfter(120);
    expect(phone.rawStorage().includes(String(TOWN.lng))).toBe(false);

    await phone.setSignal(true);
    expect(await stored()).toHaveLength(2);
    expect(buffered()).toEqual([]);
  });

  it('are kept when they arrive ahead of their shift', async () => {
    hang('/sync');
    await startShift();
    await fixAfter(5);
    expect(await stored()).toHaveLength(1);
  });

  it('are stored once when a reply is lost', async () => {
    await startShift();
    const {link} = phone;
    phone.link = (_, deliver) => deliver().then(() => Promise.reject());
    await fixAfter(15);
    phone.link = link;
    await fixAfter(120);
    expect(await stored()).toHaveLength(2);
  });

  it('keep their true times when the phone’s clock was an hour behind', async () => {
    await phone.setSignal(false);
    phone.clockErrorMs -= HOUR_MS;
    await startShift();
    await fixAfter(60);
    await phone.setSignal(true);
    expect(await stored()).toMatchObject([
      {at: expect.stringContaining('T08:0')},
    ]);
  });

  it('hold back no work when 2,000 of them wait and their call times out', async () => {
    const template = await lender.publishForm();
    await phone.setSignal(false);
    await startShift();
    for (let step = 0; step < 2000; step++) {
      await fixAfter(15, step * 110);
    }
    const applicant = phone.records.save('applicant', anApplicant(agent));
    const {id} = phone.records.save(
      'application',
      anApplication(agent, applicant, template),
    );

    const {link} = phone;
    hang('/pings');
    await phone.setSignal(true);
    // It has no core to go to.
    await lender.untilStatus({id}, 'error', agent);
    await phone.wait(30_000);
    expect(phone.records.get('formTemplate', template.id)).toBeDefined();
    expect(buffered()).toHaveLength(2000);

    phone.link = link;
    await fixAfter(120, 2000 * 110);
    expect(await stored()).toHaveLength(2001);
  });
});
