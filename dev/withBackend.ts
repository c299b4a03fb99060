import {randomUUID} from 'node:crypto';
import {startBackend, type Backend, type BackendOptions} from './backend';
import {dropDatabase, siblingDatabaseUrl} from './database';

/** The real server, on a database that is dropped afterwards. */
export async function withBackend<Result>(
  work: (backend: Backend) => Promise<Result>,
  settings?: BackendOptions['settings'],
) {
  const databaseUrl = siblingDatabaseUrl(
    `vereda_scratch_${randomUUID().slice(0, 8)}`,
  );
  const backend = await startBackend({databaseUrl, settings});
  try {
    return await work(backend);
  } finally {
    await backend.stop();
    await dropDatabase(databaseUrl);
  }
}
