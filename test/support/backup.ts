import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {createDatabaseIfMissing, dropDatabase} from '../../dev/database';

const run = promisify(execFile);

/** The whole database as SQL. */
export async function dump(databaseUrl: string, ...options: string[]) {
  const {stdout} = await run(
    'pg_dump',
    ['--no-owner', ...options, databaseUrl],
    {
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

export async function restore(databaseUrl: string, sql: string) {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const loading = run('psql', [
    '--no-psqlrc',
    '--set=ON_ERROR_STOP=1',
    '--single-transaction',
    '--file=-',
    databaseUrl,
  ]);
  loading.child.stdin.end(sql);
  await loading;
}
