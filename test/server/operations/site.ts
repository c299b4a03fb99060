import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import pg from 'pg';
import {buildServer} from '../../../dev/builtServer';
import {fetchTrusting} from '../../../dev/certificate';
import {devEnvironment} from '../../../dev/backend';
import {
  createDatabaseIfMissing,
  dropDatabase,
  siblingDatabaseUrl,
} from '../../../dev/database';
import {startHttpCore} from '../../../dev/standIns/core/httpCore';
import {startMailStandIn} from '../../../dev/standIns/mail';
import {eventually} from '../../support/eventually';

export const aMasterKey = () => randomBytes(32).toString('base64');

/** The built server in a folder of its own, with an empty database, run as real processes. */
export async function openSite() {
  const built = await buildServer();
  const {folder, certificate} = built;
  const databaseUrl = siblingDatabaseUrl(
    `vereda_test_${randomUUID().slice(0, 8)}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const mail = await startMailStandIn(certificate);
  const core = await startHttpCore({tls: certificate});
  const cleanUps = [];

  const environment = {
    ...devEnvironment(databaseUrl, mail.url),
    ...built.environment,
    LOG_LEVEL: 'info',
  };

  function launch(args, changes = {}, input = '') {
    const child = built.spawn(args, {...environment, ...changes});
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => (output += text));
    }
    child.stdin.end(input);
    const ended = once(child, 'close').then(([code]) => ({code, output}));
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    };
    cleanUps.push(() => stop('SIGKILL'));
    const printed = pattern =>
      eventually(async () => {
        if (child.exitCode !== null) {
          expect((await ended).output).toMatch(pattern);
        }
        return output.match(pattern);
      });
    return {ended, stop, printed};
  }

  return {
    folder,
    environment,
    mail,
    core,
    launch,
    run: (args, changes?, input?) => launch(args, changes, input).ended,

    async serve(changes?) {
      const server = launch([], changes);
      const [, url] = await server.printed(/listening at (https?:[^"]+)/);
      return {...server, url, fetch: fetchTrusting(certificate.cert)};
    },

    async connect(url = databaseUrl) {
      const client = new pg.Client(url);
      await client.connect();
      cleanUps.push(() => client.end());
      return client;
    },

    async close() {
      await Promise.all(cleanUps.map(cleanUp => cleanUp()));
      await Promise.all([
        core.close(),
        mail.close(),
        dropDatabase(databaseUrl),
      ]);
      built.remove();
    },
  };
}

export type Site = Awaited<ReturnType<typeof openSite>>;
