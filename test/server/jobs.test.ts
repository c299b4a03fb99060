import {sql} from 'kysely';
import {requestResetCode} from '@vereda/domain/accounts/auth';
import {createLog} from '@vereda/server/platform/log';
import {startServer} from '@vereda/server/server';
import {dump, restore} from '../support/backup';
import {eventually} from '../support/eventually';
import {startLender} from '../support/lender';

let lender;
afterEach(() => lender.stop());

const run = statements =>
  sql.raw(statements).execute(lender.server.services.db);

test('a job in hand is left to a living server, and taken from a dead one', async () => {
  let finish;
  const hanging = new Promise(resolve => (finish = resolve));
  const mailer = {send: jest.fn(() => hanging)};
  lender = await startLender({ports: {mailer}});
  const {email} = lender.agent;
  await lender.nobody.call(requestResetCode, {body: {email}});
  await eventually(() => mailer.send.mock.calls.length === 1);
  const holder = async () =>
    (
      await run(
        `select locked_by from graphile_worker.jobs where task_identifier = 'mailResetCode'`,
      )
    ).rows;
  const before = await holder();
  await run(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
  );

  await (await startServer(lender.settings, lender.ports)).stop();
  const after = await holder();
  const atDeath = await dump(lender.databaseUrl);
  finish();
  expect(after).toEqual(before);

  await lender.restartServer(() => restore(lender.databaseUrl, atDeath));
  await run(`update job_runners set seen_at = seen_at - interval '1 minute'`);
  await lender.restartServer();
  await eventually(() => mailer.send.mock.calls.length === 2);
});

test('jobs go on after the database fails just as several are finishing', async () => {
  let logged = '';
  const log = createLog('warn', {write: line => (logged += line)});
  const failures = () => logged.split('Failed to complete jobs').length - 1;
  lender = await startLender({ports: {log}});
  await lender.connectCore();
  const template = await lender.publishForm();

  const hung = [lender.core.failAt(1, 'hang'), lender.core.failAt(2, 'hang')];
  await lender.submit(template);
  await lender.submit(template);
  await Promise.all(hung);
  await run(`create trigger failing before delete on graphile_worker._private_jobs
    execute function refuse_change()`);
  await lender.submit(template);
  await eventually(() => failures() >= 1);
  lender.core.dropConnections();
  await eventually(() => failures() >= 2);
  await run('drop trigger failing on graphile_worker._private_jobs');

  await lender.untilStatus(await lender.submit(template), 'approved');
  expect(lender.core.accounts).toHaveLength(4);
});
