import {once} from 'node:events';
import {createServer} from 'node:net';
import {SetupError} from '@vereda/server/platform/settings';
import accounts from './accounts.json';
import {startBackend} from './backend';
import {createDatabaseIfMissing, devDatabaseUrl} from './database';
import {servePreview} from './preview/host';
import {isEmpty, runSample, seedHistory} from './sample';
import {runSampleReceiver} from './sample/webhook';

async function readPort(name: string, usual: number) {
  const port = Number(process.env[name] || usual);
  try {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening');
    probe.close();
  } catch {
    throw new SetupError(
      `Port ${process.env[name] || usual} cannot be used: set ${name} to a free one.`,
    );
  }
  return port;
}

async function reachDatabase() {
  const databaseUrl = devDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new SetupError(
      `PostgreSQL cannot be used (${message || code}): start a server, or set DATABASE_URL to the address of one, such as postgresql://user:password@localhost/vereda_dev.`,
    );
  }
  return databaseUrl;
}

/** Seeding turns the clock back, so it has a server of its own that nobody else calls. */
async function seedIfEmpty(databaseUrl: string) {
  const backend = await startBackend({databaseUrl});
  if (await isEmpty(backend)) {
    console.log('Creating the sample lender…');
    await seedHistory(backend);
  }
  await backend.stop();
}

async function start() {
  const port = await readPort('PORT', 8443);
  const previewPort = await readPort('PREVIEW_PORT', 5173);
  const databaseUrl = await reachDatabase();
  await seedIfEmpty(databaseUrl);

  const backend = await startBackend({databaseUrl, settings: {port}});
  const receiver = await runSampleReceiver(backend);
  const stopSample = await runSample(backend);
  const preview = await servePreview(backend, previewPort);

  console.log(`
  Vereda is running.

  Preview  ${preview.resolvedUrls?.local[0]?.replace('127.0.0.1', 'localhost')}
  Server   https://localhost:${backend.server.port}
  Webhooks ${receiver.url}

  Test logins:`);
  for (const {email, password, role, team} of accounts) {
    console.log(
      `  ${email.padEnd(26)} ${password}  ${role.padEnd(11)} ${team ?? ''}`,
    );
  }
  if (backend.controls.clockOffsetMs > 0) {
    console.log(
      '\n  The clock is still ahead, where the panel left it. Drop the database to start afresh.',
    );
  }

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([stopSample(), preview.close()]);
  await backend.stop();
  await receiver.close();
}

start().then(
  () => process.exit(),
  (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
