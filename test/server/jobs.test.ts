import {sql} from 'kysely';
import {createLog} from '@vereda/server/platform/log';
import {eventually} from '../support/eventually';
import {startLender} from '../support/lender';

let lender;
afterEach(() => lender.stop());

test('jobs go on after the database fails just as several are finishing', async () => {
  let logged = '';
  const log = createLog('warn', {write: line => (logged += line)});
  const failures = () => logged.split('Failed to complete jobs').length - 1;
  lender = await startLender({ports: {log}});
  const run = statements =>
    sql.raw(statements).execute(lender.server.services.db);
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
