import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {signInClient} from '../../dev/apiClient';
import {startBackend} from '../../dev/backend';
import {dropDatabase, siblingDatabaseUrl} from '../../dev/database';
import {restore} from '../support/backup';
import {storedPings} from '../support/pings';
import {TOWN} from '../support/records';
import {TestPhone} from '../support/TestPhone';
import {diskFromJson} from './disk';

const VERSIONS = readdirSync(__dirname).filter(name => /^\d+$/.test(name));
const byId = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

describe.each(VERSIONS)('what format %s stored', version => {
  const read = name => readFileSync(join(__dirname, version, name), 'utf8');
  const contents = JSON.parse(read('contents.json'));
  const databaseUrl = siblingDatabaseUrl(
    `vereda_test_${randomUUID().slice(0, 8)}`,
  );
  // Both clocks go back to the day of the sample, so that nothing in it has expired.
  const backInTimeMs = Date.parse(contents.at) - Date.now();
  let backend, agent, phone;

  beforeAll(async () => {
    await restore(databaseUrl, read('database.sql'));
    backend = await startBackend({
      databaseUrl,
      settings: {
        masterKey: Buffer.from(contents.masterKey, 'base64'),
        jobConcurrency: 0,
      },
      ports: {clock: {now: () => Date.now() + backInTimeMs}},
    });
    agent = await signInClient(
      backend,
      contents.agent.email,
      contents.agent.password,
    );
    phone = Object.assign(new TestPhone(backend), {
      disk: diskFromJson(JSON.parse(read('phone.json'))),
      isOnline: false,
      clockErrorMs: backInTimeMs,
    });
    await phone.launch();
  });
  afterAll(async () => {
    await backend.stop();
    await dropDatabase(databaseUrl);
  });

  it('in the database opens whole', async () => {
    for (const [entity, records] of Object.entries(contents.onServer)) {
      expect(byId(await agent.download(entity))).toMatchObject(byId(records));
    }
  });

  it('in the vault opens whole, offline, and its unsent work then arrives', async () => {
    await phone.session.unlock('password', agent.password);
    for (const [entity, records] of Object.entries(contents.onPhone)) {
      expect(byId(phone.records.all(entity))).toMatchObject(byId(records));
    }

    await phone.setSignal(true);
    expect(phone.unsent).toEqual([]);
    expect(await storedPings(backend, agent)).toMatchObject(
      contents.places ?? [TOWN],
    );
    for (const id of contents.photoIds) {
      const reply = await agent.request('GET', `/attachments/${id}`);
      expect(Buffer.from(await reply.arrayBuffer()).toString('base64')).toBe(
        contents.photo,
      );
    }
  });
});
