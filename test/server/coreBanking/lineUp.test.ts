import {sql} from 'kysely';
import {startServer} from '@vereda/server/server';
import {eventually} from '../../support/eventually';
import {startLender} from '../../support/lender';
import {anApplicant, anApplication} from '../../support/records';

let lender, template, worker;

beforeEach(async () => {
  lender = await startLender({settings: {jobConcurrency: 0}});
  template = await lender.publishForm();
});
afterEach(async () => {
  await worker?.stop();
  worker = undefined;
  await lender.stop();
});

async function sendBatch(length) {
  const {agent} = lender;
  const applicant = await agent.save('applicant', anApplicant(agent));
  await agent.send(
    'application',
    Array.from({length}, () => anApplication(agent, applicant, template)),
  );
}

const takeJobs = async () =>
  (
    await sql`delete from graphile_worker._private_jobs returning payload`.execute(
      lender.server.services.db,
    )
  ).rows;

const statuses = async () =>
  (await lender.agent.download('application')).map(({status}) => status);

test('a burst gets only as many jobs as the core takes at once, and is all decided with no sweep', async () => {
  await lender.connectCore({...lender.core.connection, concurrency: 3});
  await sendBatch(8);
  await sendBatch(4);

  let jobs = await takeJobs();
  expect(jobs).toHaveLength(3);
  while (jobs.length > 0) {
    await Promise.all(
      jobs.map(({payload}) => lender.runJob('qualify', payload)),
    );
    jobs = await takeJobs();
  }

  expect(await statuses()).toEqual(Array(12).fill('approved'));
  expect(lender.core.accounts).toHaveLength(12);

  await sendBatch(1);
  expect(await takeJobs()).toHaveLength(1);
});

test('a burst for a product with no connection all fails, once a process that runs jobs starts', async () => {
  await sendBatch(8);
  expect(await statuses()).toEqual(Array(8).fill('submitted'));

  worker = await startServer(
    {...lender.settings, jobConcurrency: 2},
    lender.ports,
  );

  await eventually(async () => !(await statuses()).includes('submitted'));
  expect(await statuses()).toEqual(Array(8).fill('error'));
});
