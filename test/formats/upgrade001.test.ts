import {randomBytes, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {readCopies} from '@vereda/server/applicants/copies';
import {createLog} from '@vereda/server/platform/log';
import {listReceipts} from '@vereda/server/privacy/receipts';
import {openServices} from '@vereda/server/server';
import {readLatestPings} from '@vereda/server/tracking/pings';
import {dropDatabase, siblingDatabaseUrl} from '../../dev/database';
import {dump, restore} from '../support/backup';
import {storedPings} from '../support/pings';
import contents from './1/contents.json';

const databaseUrl = siblingDatabaseUrl(
  `vereda_test_${randomUUID().slice(0, 8)}`,
);
const [ana, luis] = [{id: randomUUID()}, {id: randomUUID()}];
const aPing = (minute, lat, changes = {}) => ({
  id: randomUUID(),
  at: `2027-01-04T14:0${minute}:00.000Z`,
  lat,
  lng: -75.62781234567891,
  accuracyM: 7.5,
  mocked: false,
  ...changes,
});
const anas = [
  aPing(0, 2.1911111),
  aPing(2, 2.1922222, {battery: 64}),
  aPing(4, 2.1933333, {mocked: true}),
];
const luiss = [aPing(2, 2.1944444, {mocked: true})];

const insert = (agent, {id, at, lat, lng, accuracyM, battery = null, mocked}) =>
  `insert into public.pings values
    ('${id}', '${agent.id}', '${at}', ${lat}, ${lng}, ${accuracyM}, ${battery}, ${mocked});`;

const loadSampleWith = (...statements) =>
  restore(
    databaseUrl,
    [
      readFileSync(join(__dirname, '1/database.sql'), 'utf8'),
      ...statements,
    ].join('\n'),
  );

const MASTER_KEY = Buffer.from(contents.masterKey, 'base64');
const upgrade = masterKey =>
  openServices({databaseUrl, masterKey}, {log: createLog('silent')});

afterAll(() => dropDatabase(databaseUrl));

test('the pings that database 001 held in the clear are sealed whole, and only with its own master key', async () => {
  await loadSampleWith(
    ...anas.map(ping => insert(ana, ping)),
    ...luiss.map(ping => insert(luis, ping)),
    `insert into public.agent_positions
        select agent_id, at, lat, lng, accuracy_m, battery from public.pings where id = '${anas[1].id}';`,
  );

  await expect(upgrade(randomBytes(32))).rejects.toThrow('master key');
  expect(await dump(databaseUrl)).toContain('-75.6278123');

  const services = await upgrade(MASTER_KEY);
  const stored = await Promise.all([
    storedPings({server: {services}}, ana),
    storedPings({server: {services}}, luis),
    readLatestPings(services, [ana.id, luis.id]),
  ]).finally(() => services.db.destroy());

  const latest = new Map([[ana.id, {...anas[1], id: undefined}]]);
  expect(stored).toEqual([anas, luiss, latest]);
  expect(await dump(databaseUrl)).not.toContain('-75.6278123');
});

test('database 001’s former agents are held to a copy, and its deactivations keep their receipts', async () => {
  const [applicant] = contents.onServer.applicant;
  await loadSampleWith(`
    insert into public.feed values ('${applicant.id}', '${luis.id}', 1, 'applicant', 'withdrawn');
    insert into public.audit_log (at, action, subject_id) values (now(), 'userDeactivated', '${ana.id}');`);

  const services = await upgrade(MASTER_KEY);
  const [copies, receipts] = await Promise.all([
    readCopies(services, {...luis, agentIds: [luis.id]}, [applicant]),
    listReceipts(services, contents.at),
  ]).finally(() => services.db.destroy());

  expect([...copies.keys()]).toEqual([applicant.id]);
  expect(receipts).toEqual([
    expect.stringContaining(`deactivated:user:${ana.id}`),
  ]);
});
