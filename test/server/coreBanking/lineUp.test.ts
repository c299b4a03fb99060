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

async function takeJobs(dueWithin = '0 s') {
  const {rows} = await sql`
    delete from graphile_worker._private_jobs taken using graphile_worker.jobs
    where jobs.id = taken.id and jobs.run_at <= now() + ${dueWithin}::interval
    returning task_identifier as name, payload
  `.execute(lender.server.services.db);
  return rows;
}

async function runJobs(first) {
  for (let jobs = first; jobs.length > 0; jobs = await takeJobs()) {
    await Promise.all(
      jobs.map(({name, payload}) => lender.runJob(name, payload)),
    );
  }
}

const statuses = async () =>
  (await lender.agent.download('application')).map(({status}) => status);

test('a burst gets only as many jobs as the core takes at once, and is all decided with no sweep', async () => {
  await lender.connectCore({...lender.core.connection, concurrency: 3});
  await sendBatch(8);
  await sendBatch(4);

  const jobs = await takeJobs();
  expect(jobs).toHaveLength(3);
  await runJobs(jobs);

  expect(await statuses()).toEqual(Array(12).fill('approved'));
  expect(lender.core.accounts).toHaveLength(12);

  await sendBatch(1);
  expect(await takeJobs()).toHaveLength(1);
});

test('one that joins a line just as it empties does not wait for the next minute’s sweep', async () => {
  await lender.connectCore({...lender.core.connection, concurrency: 1});
  await sendBatch(3);
  const {db} = lender.server.services;
  const late = await db
    .deleteFrom('coreCases')
    .where(
      'applicationId',
      '=',
      db.selectFrom('coreCases').select('applicationId').limit(1),
    )
    .returningAll()
    .execute();
  await runJobs(await takeJobs());

  await db.insertInto('coreCases').values(late).execute();
  await runJobs(await takeJobs('5 s'));

  expect(await statuses()).toEqual(Array(3).fill('approved'));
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
