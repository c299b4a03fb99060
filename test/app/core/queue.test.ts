import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@vereda/domain/time/units';
import {needsAttention} from '@core/sync/delivery';
import {discardWithDependents} from '@core/sync/parents';
import {capture} from '../../support/fieldWork';
import {createMemoryServer} from '../../support/memoryServer';
import {aJpeg, anApplicant, anApplication} from '../../support/records';
import {TestPhone} from '../../support/TestPhone';

const template = {id: randomUUID(), productId: randomUUID(), version: 1};

let server;
let phone: TestPhone;
beforeEach(async () => {
  server = createMemoryServer();
  phone = await TestPhone.signedIn(server, server.agent);
});

const saveApplicant = (changes?) =>
  phone.records.save('applicant', anApplicant(server.agent, changes));
const delivery = () => phone.unsent[0].delivery;

it('backs off 1, 2, 4, 8, 16 and 30 minutes, shows an error after 8 attempts, and keeps trying', async () => {
  const triedAt = [];
  phone.link = ({method}, deliver) => {
    triedAt.push(...(method === 'POST' ? [phone.now()] : []));
    return deliver();
  };
  server.fault = 'internal';
  saveApplicant();
  await phone.wait(90.5 * MINUTE_MS);
  expect([delivery().attempts, needsAttention(delivery())]).toEqual([7, false]);
  await phone.wait(MINUTE_MS);
  expect([delivery().lastError, needsAttention(delivery())]).toEqual([
    'internal',
    true,
  ]);

  await phone.wait(30 * MINUTE_MS);
  const waits = triedAt
    .slice(1)
    .map((at, index) => Math.floor((at - triedAt[index]) / MINUTE_MS));
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30, 30]);
  expect(phone.crashReports).toEqual(['sync.internal']);
});

it('uses up no attempt in two days offline, and sends on reconnecting', async () => {
  await phone.setSignal(false);
  saveApplicant();
  await phone.wait(2 * DAY_MS);
  expect(delivery().attempts).toBe(0);
  await phone.setSignal(true);
  expect(phone.unsent).toEqual([]);
});

it.each([
  ['reconnecting', () => phone.setSignal(true)],
  ['"Sync now"', () => phone.syncNow()],
])('skips the backoff on %s', async (_, hurry) => {
  server.fault = 'internal';
  saveApplicant();
  await phone.wait(20 * MINUTE_MS);
  server.fault = undefined;
  await hurry();
  expect(phone.unsent).toEqual([]);
});

it('ends a call that hangs at 20 seconds', async () => {
  server.isSilent = true;
  saveApplicant();
  await phone.wait(19 * SECOND_MS);
  expect(delivery().attempts).toBe(0);
  await phone.wait(SECOND_MS);
  expect(delivery()).toMatchObject({attempts: 1, lastError: 'timeout'});
});

it.each([
  [200, '<html>Top up your data</html>', false],
  [401, '<html>Sign in to the Wi-Fi</html>', false],
  [403, '<html>Blocked</html>', false],
  [403, '{"code": "blocked", "message": "Blocked"}', false],
  [403, '{"code": "user_deactivated", "message": "From elsewhere"}', true],
])(
  'dequeues, locks and wipes nothing on a proxy’s %i %s',
  async (status, page, redirected) => {
    phone.link = async () => ({status, redirected, body: Buffer.from(page)});
    saveApplicant();
    await phone.settle();
    expect([phone.state.phase, delivery().lastError]).toEqual([
      'open',
      'bad_reply',
    ]);
  },
);

it('sends nineteen of twenty items, and keeps the refused one with its reason and a way out', async () => {
  const refused = saveApplicant({lat: 200});
  Array.from({length: 19}, () => saveApplicant());
  await phone.wait(10 * MINUTE_MS);
  expect(phone.unsent).toMatchObject([
    {
      record: refused,
      delivery: {isRefused: true, lastError: 'invalid_request'},
    },
  ]);
  expect(phone.requests.filter(({url}) => url.endsWith('/sync'))).toHaveLength(
    1,
  );

  phone.records.save('applicant', {...refused, lat: 2});
  await phone.settle();
  expect(phone.unsent).toEqual([]);
});

it('returns to the server’s version when a refused edit is discarded', async () => {
  const applicant = saveApplicant({lat: 2});
  await phone.settle();
  phone.records.save('applicant', {...applicant, lat: 200});
  await phone.settle();
  phone.records.discard('applicant', applicant.id);
  expect([
    phone.records.get('applicant', applicant.id).lat,
    phone.unsent,
  ]).toEqual([2, []]);
});

it.each([
  ['with the work that names them, if the server never had them', false, 0],
  ['alone, if the server has them', true, 1],
])('discards a refused applicant %s', async (_, wasSent, left) => {
  const applicant = saveApplicant();
  if (wasSent) {
    await phone.settle();
  }
  phone.records.save('applicant', {...applicant, lat: 200});
  await phone.settle();
  await phone.setSignal(false);
  phone.records.save(
    'application',
    anApplication(server.agent, applicant, template),
  );
  discardWithDependents(phone.records, phone.unsent[0]);
  expect(phone.unsent).toHaveLength(left);
});

it('keeps an edit that is made while its record is in flight', async () => {
  const applicant = saveApplicant();
  phone.link = (_request, deliver) => {
    phone.link = (_next, deliverNext) => deliverNext();
    phone.records.save('applicant', {...applicant, phone: '300'});
    return deliver();
  };
  await phone.settle();
  const otherPhone = await TestPhone.signedIn(server, server.agent);
  expect(otherPhone.records.get('applicant', applicant.id).phone).toBe('300');
});

it('sends a day’s backlog in one request', async () => {
  await phone.setSignal(false);
  for (let count = 0; count < 43; count++) {
    await capture(phone, template);
  }
  phone.requests = [];
  await phone.setSignal(true);
  expect([phone.requests.length, phone.unsent]).toEqual([1, []]);
});

it('asks for a fresh decision every second or so, then less and less often', async () => {
  await capture(phone, template);
  const requestsIn = async ms => {
    phone.requests = [];
    await phone.wait(ms);
    return phone.requests.length;
  };
  expect(await requestsIn(10 * SECOND_MS)).toBeGreaterThan(4);
  await phone.wait(10 * MINUTE_MS);
  expect(await requestsIn(5 * MINUTE_MS)).toBe(5);
});

describe('when storage is full', () => {
  it('an autosave fails aloud, and the last good draft survives', async () => {
    const draft = await capture(phone, template, {status: 'draft'});
    phone.isDiskFull = true;
    expect(() =>
      phone.records.save('application', {...draft, answers: {amount: '1'}}),
    ).toThrow('storage_full');
    expect(phone.records.get('application', draft.id)).toEqual(draft);
    await phone.launch();
    expect(phone.records.get('application', draft.id)).toEqual(draft);
  });

  it('photos still go out, and not over and over', async () => {
    const isUpload = ({url}) => url.endsWith('/attachments');
    phone.link = (request, deliver) =>
      isUpload(request) ? Promise.reject() : deliver();
    await capture(phone, template, {}, {id: aJpeg()});
    await phone.settle();

    phone.link = (_request, deliver) => deliver();
    Object.assign(phone, {isDiskFull: true, requests: []});
    await phone.wait(20 * SECOND_MS);
    expect(phone.requests.filter(isUpload)).toHaveLength(1);
  });

  it('a pull fails aloud, and the cursor stays', async () => {
    const otherPhone = await TestPhone.signedIn(server, server.agent);
    const applicant = saveApplicant();
    await phone.settle();
    otherPhone.isDiskFull = true;
    await otherPhone.syncNow();
    expect(otherPhone.workspace.sync.status.getState().problem).toBe(
      'storage_full',
    );
    otherPhone.isDiskFull = false;
    await otherPhone.syncNow();
    expect(otherPhone.records.get('applicant', applicant.id)).toBeDefined();
  });
});

describe('the corrected clock', () => {
  const errorMs = () => Math.abs(phone.workspace.clock.now() - Date.now());

  it('is not set by a reply that waited while the app was out of view', async () => {
    phone.link = async (_request, deliver) => {
      const reply = await deliver();
      Object.assign(phone, {clockErrorMs: 3 * HOUR_MS, isOnline: false});
      return reply;
    };
    await phone.syncNow();
    expect(phone.workspace.clock.isPhoneWrong).toBe(false);
  });

  it.each([365 * DAY_MS, 5 * HOUR_MS, DAY_MS - Date.now()])(
    'drops its correction when the phone’s own is put right offline (case %#)',
    async clockErrorMs => {
      phone.clockErrorMs = clockErrorMs;
      await phone.syncNow();
      await phone.setSignal(false);
      expect(errorMs()).toBeLessThan(MINUTE_MS);
      phone.clockErrorMs = 0;
      await phone.launch();
      expect(errorMs()).toBeLessThan(MINUTE_MS);
    },
  );
});

it('purges an unused photo that was taken while the clock was ahead', async () => {
  phone.clockErrorMs = 365 * DAY_MS;
  const {attachments, files} = phone.workspace;
  const {id} = await attachments.add(randomUUID(), 'photo', aJpeg());
  phone.clockErrorMs = 0;
  await phone.syncNow();
  expect(files.has(id)).toBe(false);
});

it('sends no more of a photo once its agent has signed out', async () => {
  phone.link = async ({url}, deliver) => {
    if (url.endsWith('/attachments') && phone.workspace) {
      await phone.session.signOut();
      phone.requests = [];
    }
    return deliver();
  };
  await capture(phone, template, {}, {front: aJpeg(500_000), back: aJpeg()});
  await phone.wait(MINUTE_MS);
  expect([phone.requests.length, phone.crashReports]).toEqual([0, []]);
});

it('saves a draft with one write and no walk over the others, among 200 or 20,000', () => {
  const applicant = saveApplicant();
  const aDraft = () =>
    anApplication(server.agent, applicant, template, {status: 'draft'});
  const costs = [200, 19_800].map(more => {
    Array.from({length: more}, aDraft).forEach(draft =>
      phone.records.adopt('application', draft.id, draft),
    );
    const walks = jest.spyOn(phone.records, 'entries');
    phone.beforeWrite = jest.fn();
    phone.records.save('application', aDraft(), {canWait: true});
    return {
      writes: phone.beforeWrite.mock.calls.length,
      walks: walks.mock.calls.length,
    };
  });
  expect(costs).toEqual(Array(2).fill({writes: 1, walks: 0}));
});

it('refuses a server address that is not https', async () => {
  await expect(
    TestPhone.signedIn({...server, url: 'http://vereda.example'}, server.agent),
  ).rejects.toThrow('insecure_address');
});
