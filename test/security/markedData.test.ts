import {randomBytes, randomUUID} from 'node:crypto';
import readWorkbook from 'read-excel-file/node';
import {listFailures} from '@vereda/domain/coreBanking/wire';
import {createApiKey} from '@vereda/domain/integrations/apiKeys';
import {EXPORT_KINDS, orderExport} from '@vereda/domain/integrations/exports';
import {createWebhook} from '@vereda/domain/integrations/webhooks';
import {lookUpApplicant} from '@vereda/domain/privacy/wire';
import {retryFailedApplication} from '@vereda/domain/supervision/wire';
import {addDays} from '@vereda/domain/time/calendar';
import {ApiClient} from '../../dev/apiClient';
import {startWebhookReceiver} from '../../dev/standIns/webhookReceiver';
import {dump} from '../support/backup';
import {eventually} from '../support/eventually';
import {anApplicant, anApplication} from '../support/records';
import {TestPhone} from '../support/TestPhone';
import {rowsOf} from './support/database';
import {
  MARKED_FORM,
  MARKED_PERSON,
  MARKED_PLACE,
  MARKS,
  marksIn,
} from './support/marks';
import {
  doMarkedWork,
  openedStorage,
  startLoggedLender,
} from './support/markedWork';
import {aRequest, close} from './support/requests';

const ECHO = [MARKS.name, MARKS.idNumber, MARKS.phone, MARKS.answer].join(', ');

let lender;
let receiver;
let form;
let phones: TestPhone[];
let secrets;
let failures: string;
/** The agent's storage while all was unsent, photo included. */
let whileQueued: {raw: Buffer; opened: Buffer};

async function connectOtherSystems() {
  const {admin, agent, core, settings} = lender;
  receiver = await startWebhookReceiver(lender.certificate);
  const {secret: webhookSecret} = await admin.call(createWebhook, {
    params: {id: randomUUID()},
    body: {
      name: 'Warehouse',
      url: receiver.url,
      topics: ['application.decided', 'appointment.closed'],
    },
  });
  const {key: apiKey} = await admin.call(createApiKey, {
    params: {id: randomUUID()},
    body: {name: 'Dashboard'},
  });
  return {
    webhookSecret,
    apiKey,
    password: agent.password,
    token: phones[0].workspace.credentials.token(),
    coreSecret: core.connection.secret,
    masterKey: settings.masterKey.toString('hex'),
  };
}

/** The agent's own trail passes the household. */
async function pingAtTheDoor(phone: TestPhone) {
  const {tracker, clock} = phone.workspace;
  tracker.startShift({title: 'On shift', body: 'Sharing your location'});
  await phone.settle();
  phone.events.emit('fix', {...MARKED_PLACE, accuracyM: 8, at: clock.stamp()});
  await phone.settle();
}

async function failThenDecline(application) {
  const {core, supervisor} = lender;
  void core.failAt(1, {status: 422, body: {code: 'duplicate', message: ECHO}});
  await phones[0].setSignal(true);
  await lender.untilStatus(application, 'error');
  failures = JSON.stringify(await lender.admin.call(listFailures, {}));

  const reasons = [MARKS.decisionReason];
  void core.failAt(/^POST /, {
    status: 200,
    body: {status: 'declined', reasons},
  });
  await supervisor.call(retryFailedApplication, {params: application});
  await lender.untilStatus(application, 'declined');
}

/** Errors are where values get quoted: by parsers, validators and PostgreSQL. */
async function provokeErrors(applicant) {
  const {agent, nobody} = lender;
  const inUrl = encodeURIComponent(MARKS.name);
  phones[0].records.save(
    'application',
    anApplication(agent, applicant, form, {answers: {amount: ECHO}}),
  );
  await agent.request('GET', `/changes?since=${inUrl}`);
  await agent.request('GET', `/applicants/${inUrl}`);
  await agent.request('GET', `/attachments/${MARKS.idNumber}%`);
  await agent.request('POST', '/sync', Buffer.from(`{"items": ${ECHO}`), {
    'content-type': 'application/json',
  });
  await nobody.request('POST', '/auth/login', {
    email: `${MARKS.idNumber}@lender.example`,
    password: MARKS.name,
  });

  await rowsOf(
    lender,
    `create function quote_values() returns trigger language plpgsql as
      $$ begin raise exception '${ECHO}' using detail = '${ECHO}'; end $$;
    create trigger fail before insert on applicants execute function quote_values()`,
  );
  await agent.send('applicant', [anApplicant(agent, MARKED_PERSON)]);
  await rowsOf(lender, 'drop function quote_values cascade');
}

beforeAll(async () => {
  lender = await startLoggedLender('debug');
  const {agent, supervisor, admin} = lender;
  form = await lender.publishForm(MARKED_FORM);
  phones = await Promise.all(
    [agent, supervisor, admin].map(user => TestPhone.signedIn(lender, user)),
  );
  secrets = await connectOtherSystems();

  const [phone] = phones;
  await phone.setSignal(false);
  const {applicant, application, photo} = await doMarkedWork(phone, form);
  await pingAtTheDoor(phone);
  whileQueued = {raw: phone.rawStorage(), opened: await openedStorage(phone)};
  await failThenDecline(application);
  await provokeErrors(applicant);

  await supervisor.request('GET', `/attachments/${photo.id}`);
  await admin.call(lookUpApplicant, {body: {idNumber: MARKS.idNumber}});
  const request = aRequest(agent, 'applicant', applicant);
  await close(admin, await agent.save('deletionRequest', request), {
    status: 'rejected',
    rejectionReason: MARKS.rejectionReason,
  });
  await Promise.all(phones.map(each => each.syncNow()));
  await eventually(() => receiver.calls.length === 3);
});
afterAll(() => Promise.all([lender.stop(), receiver.close()]));

const read = async (client, paths) => {
  const replies = await Promise.all(
    paths.map(path => client.request('GET', path)),
  );
  expect(replies.filter(({ok}) => !ok)).toEqual([]);
  return (await Promise.all(replies.map(reply => reply.text()))).join();
};

const TEXT_OF = {
  csv: bytes => bytes.toString(),
  // A workbook is zipped, so a search of its bytes would find nothing.
  xlsx: async bytes => JSON.stringify(await readWorkbook(bytes)),
};

async function readExports(format) {
  const today = new Date().toISOString().slice(0, 10);
  const days = {from: addDays(today, -1), to: addDays(today, 1)};
  const files = [];
  for (const kind of EXPORT_KINDS) {
    const body = {kind, format, ...days};
    const {path} = await lender.admin.call(orderExport, {body});
    const reply = await lender.nobody.request('GET', path);
    expect(reply.status).toBe(200);
    files.push(await TEXT_OF[format](Buffer.from(await reply.arrayBuffer())));
  }
  return files.join();
}

const readWithApiKey = () =>
  read(
    new ApiClient(lender, secrets.apiKey),
    lender.server.routes
      .filter(({access, url}) => access === 'apiKey' && !url.includes(':'))
      .map(({url}) => url),
  );

const rawStorage = () => Buffer.concat(phones.map(each => each.rawStorage()));
const serverLog = () => lender.logLines.join('');
const crashReports = () => phones.flatMap(each => each.crashReports).join();

test('the marks went all the way, and are there for whoever holds the key', async () => {
  const {decisionReason, rejectionReason, photo, ...rest} = MARKS;
  const [, supervisor, admin] = phones;

  expect(new Set(marksIn(whileQueued.opened))).toEqual(
    new Set(Object.keys({...rest, photo})),
  );
  expect(new Set(marksIn(await openedStorage(supervisor)))).toEqual(
    new Set(Object.keys({...rest, decisionReason})),
  );
  expect(marksIn(await openedStorage(admin))).toEqual(
    Object.keys({rejectionReason}),
  );
  expect(marksIn(await read(lender.supervisor, ['/agents/live']))).toEqual([
    'place',
  ]);
});

// The last column is something that must be there, so that no place passes by being empty.
test.each([
  [
    'a phone’s storage and files while queued',
    () => whileQueued.raw,
    'record/note',
  ],
  ['any phone’s storage after syncing', rawStorage, 'record/applicant'],
  ['a pg_dump', () => dump(lender.databaseUrl), 'declined'],
  ['the server’s log', serverLog, 'sync item failed'],
  ['the crash reports', crashReports, 'invalid_answers'],
  ['the webhooks', () => JSON.stringify(receiver.calls), 'cancelled'],
  ['the CSV exports', () => readExports('csv'), '2500'],
  ['the Excel exports', () => readExports('xlsx'), '2500'],
  ['the read API', readWithApiKey, '2500'],
  ['the audit log', () => read(lender.admin, ['/audit']), 'attachmentViewed'],
  [
    'the core’s failure as the administrator reads it',
    () => failures,
    'duplicate',
  ],
])('no mark or secret is in %s', async (_place, look, witness) => {
  const found = await look();

  expect(found.includes(witness)).toBe(true);
  expect(marksIn(found, {...MARKS, ...secrets})).toEqual([]);
});

describe('the search', () => {
  const ENCODINGS = ['hex', 'base64', 'base64url'] as const;

  test.each(Object.keys(MARKS))('finds the %s encoded at any offset', name => {
    for (const before of [0, 1, 2, 100]) {
      const mark = Buffer.from(MARKS[name]);
      const bytes = Buffer.concat([randomBytes(before), mark, randomBytes(9)]);
      for (const copy of [bytes, ...ENCODINGS.map(as => bytes.toString(as))]) {
        expect(marksIn(copy)).toEqual([name]);
      }
    }
  });

  test('finds a copy planted in each place', async () => {
    const {device, vault} = phones[0].workspace;
    const inBase64 = mark => Buffer.from(`{"${mark}"}`).toString('base64');
    await device.files.write(vault.id, 'leftover', Buffer.from(MARKS.photo));
    await device.preferences.set('last', inBase64(MARKS.phone));
    device.crashes.report(MARKS.answer);
    lender.ports.log.info({idNumber: MARKS.idNumber});
    await rowsOf(
      lender,
      `create table planted as select '${inBase64(MARKS.name)}'::bytea`,
    );

    expect(marksIn(rawStorage())).toEqual(['phone', 'photo']);
    expect(marksIn(crashReports())).toEqual(['answer']);
    expect(marksIn(serverLog())).toEqual(['idNumber']);
    expect(marksIn(await dump(lender.databaseUrl))).toEqual(['name']);
  });
});
