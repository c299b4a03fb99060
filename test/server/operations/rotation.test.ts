import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {sendPings} from '@vereda/domain/tracking/wire';
import {ApiClient} from '../../../dev/apiClient';
import {startLender, type Lender} from '../../support/lender';
import {storedPings} from '../../support/pings';
import {anApplicant, TOWN} from '../../support/records';
import {outcome, times} from '../accounts/support';
import {aMasterKey, openSite, type Site} from './site';

const NEW_KEY = aMasterKey();

let site: Site;
let lender: Lender;
/** A process's environment before, during and after the rotation. */
let before, during, after;
beforeEach(async () => {
  [site, lender] = await Promise.all([openSite(), startLender()]);
  before = {DATABASE_URL: lender.databaseUrl};
  after = {...before, MASTER_KEY: NEW_KEY};
  during = {...after, OTHER_MASTER_KEY: site.environment.MASTER_KEY};
});
afterEach(async () => {
  await site.close();
  await lender.stop();
});

const asAgent = server => new ApiClient(server, lender.agent.token);

async function addApplicants(client, count) {
  const results = await client.send(
    'applicant',
    times(count, () => anApplicant(lender.agent)),
  );
  expect(results.filter(({status}) => status !== 200)).toEqual([]);
}

function restartWithNewKeyAlone() {
  lender.settings.masterKey = Buffer.from(NEW_KEY, 'base64');
  return lender.restartServer();
}

it('is killed and resumed beside a working server, and loses nothing', async () => {
  for (let batch = 0; batch < 24; batch++) {
    await addApplicants(lender.agent, 50);
  }
  const agent = asAgent(await site.serve(during));
  const database = await site.connect(lender.databaseUrl);
  const [busy, ...held] = await agent.download('applicant');
  await database.query('begin');
  await database.query('select from applicants where id = $1 for share', [
    busy.id,
  ]);

  const first = site.launch(['rotate-key'], during);
  await first.printed(/Keys moved: 500/);
  expect((await first.stop('SIGKILL')).output).not.toContain('Done');
  expect(await agent.download('applicant')).toHaveLength(1200);
  for (const oneKeyAlone of [before, after]) {
    expect(await site.run([], oneKeyAlone)).toMatchObject({code: 1});
  }

  const second = site.launch(['rotate-key'], during);
  for (let batch = 0; batch < 10; batch++) {
    await addApplicants(agent, 10);
    await agent.save('applicant', {
      ...held[batch],
      phone: '3000000000',
      updatedAt: new Date().toISOString(),
    });
  }
  await database.query('commit');
  expect(await second.ended).toMatchObject({code: 0});

  const applicants = await asAgent(await site.serve(after)).download(
    'applicant',
  );
  expect(applicants).toHaveLength(1300);
  expect(applicants.filter(({phone}) => phone === '3000000000')).toHaveLength(
    10,
  );
  expect(await site.run([], before)).toMatchObject({code: 1});
});

it('keeps the core’s secret, the trails and the keyed hashes, and can be run twice', async () => {
  const {agent} = lender;
  await lender.connectCore();
  const at = new Date().toISOString();
  await agent.call(sendPings, {
    body: {
      shifts: [{id: randomUUID(), agentId: agent.id, startedAt: at}],
      pings: [{id: randomUUID(), ...TOWN, accuracyM: 5, at}],
    },
  });
  const fingerprint = () =>
    lender.server.services.keyring.fingerprint('1077845120');
  const fingerprintBefore = fingerprint();
  expect(await site.run(['rotate-key'], during)).toMatchObject({code: 0});
  expect(await site.run(['rotate-key'], during)).toMatchObject({code: 0});

  await restartWithNewKeyAlone();
  expect(fingerprint()).toEqual(fingerprintBefore);
  expect(await storedPings(lender, agent)).toMatchObject([TOWN]);
  await lender.untilStatus(
    await lender.submit(await lender.publishForm()),
    'approved',
  );
  const {rows} =
    await sql`select from audit_log where action = 'masterKeyRotated'`.execute(
      lender.server.services.db,
    );
  expect(rows).toHaveLength(1);
});

it('changes nothing while a server still seals with the old key', async () => {
  await addApplicants(lender.agent, 5);
  await site.serve(before);
  expect(await site.run(['rotate-key'], during)).toEqual({
    code: 1,
    output: expect.stringContaining('Restart every server'),
  });
  expect(
    await asAgent(await site.serve(before)).download('applicant'),
  ).toHaveLength(5);
});

it('stores nothing under the old key from a server that it could not see', async () => {
  lender.ports.log.level = 'silent';
  await lender.restartServer();
  await site.run(['rotate-key'], during);
  const applicant = anApplicant(lender.agent);
  expect(await outcome(lender.agent.save('applicant', applicant))).toBe(
    'internal',
  );

  await restartWithNewKeyAlone();
  expect(await outcome(lender.agent.save('applicant', applicant))).toBe('ok');
});

it('rotates again, even back to the first key', async () => {
  await addApplicants(lender.agent, 5);
  await site.run(['rotate-key'], during);
  expect(
    await site.run(['rotate-key'], {...before, OTHER_MASTER_KEY: NEW_KEY}),
  ).toMatchObject({code: 0});
  await addApplicants(lender.agent, 5);
  expect(await lender.agent.download('applicant')).toHaveLength(10);
});
