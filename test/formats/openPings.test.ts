import {randomBytes, randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createLog} from '@vereda/server/platform/log';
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

const upgrade = masterKey =>
  openServices({databaseUrl, masterKey}, {log: createLog('silent')});

afterAll(() => dropDatabase(databaseUrl));

test('the pings that database 001 held in the clear are sealed whole, and only with its own master key', async () => {
  await restore(
    databaseUrl,
    [
      readFileSync(join(__dirname, '1/database.sql'), 'utf8'),
      ...anas.map(ping => insert(ana, ping)),
      ...luiss.map(ping => insert(luis, ping)),
      `insert into public.agent_positions
        select agent_id, at, lat, lng, accuracy_m, battery from public.pings where id = '${anas[1].id}';`,
    ].join('\n'),
  );

  await expect(upgrade(randomBytes(32))).rejects.toThrow('master key');
  expect(await dump(databaseUrl)).toContain('-75.6278123');

  const services = await upgrade(Buffer.from(contents.masterKey, 'base64'));
  const stored = await Promise.all([
    storedPings({server: {services}}, ana),
    storedPings({server: {services}}, luis),
    readLatestPings(services, [ana.id, luis.id]),
  ]).finally(() => services.db.destroy());

  const latest = new Map([[ana.id, {...anas[1], id: undefined}]]);
  expect(stored).toEqual([anas, luiss, latest]);
  expect(await dump(databaseUrl)).not.toContain('-75.6278123');
});
