import type {AddressInfo} from 'node:net';
import {identify} from './accounts/sessions';
import {identifyKey} from './integrations/readApi/keys';
import {connect, createPool, type Database} from './platform/database/connect';
import {migrate} from './platform/database/migrate';
import {Api, bearerOf, type Access} from './platform/http/Api';
import {createHttp} from './platform/http/createHttp';
import {serveOpenApi} from './platform/http/openApi';
import {heartbeatMigrations} from './platform/jobHeartbeat';
import {migrateJobs, startJobs} from './platform/jobs';
import {openKeyring} from './platform/sealing/keyring';
import type {Settings} from './platform/settings';
import type {Ports, Services} from './platform/subject';
import {platformMigrations} from './platform/tables';
import {createWrite} from './platform/transaction';
import {SUBJECTS} from './subjects';

const JOB_QUEUE_CONNECTIONS = 4;

/** Connects, migrates and checks the master key. `db.destroy()` lets go again. */
export async function openServices(
  settings: Settings,
  ports: Ports,
): Promise<Services> {
  const pool = createPool(
    settings.databaseUrl,
    settings.databaseConnections,
    ports.log,
  );
  const db = connect(pool);
  const keyringIn = (trx: Database) =>
    openKeyring(trx, settings.masterKey, settings.otherMasterKey);
  try {
    await migrate(
      db,
      Object.assign(
        {},
        platformMigrations,
        heartbeatMigrations,
        ...SUBJECTS.map(subject => subject.migrations),
      ),
      keyringIn,
    );
    await migrateJobs(pool, ports.log);
    const keyring = await db.transaction().execute(keyringIn);
    const listeners = SUBJECTS.flatMap(subject => subject.onOutcomes ?? []);
    return {
      ...ports,
      settings,
      db,
      keyring,
      subjects: SUBJECTS,
      write: createWrite(pool, keyring, ports.clock, listeners),
      entities: Object.assign({}, ...SUBJECTS.map(subject => subject.entities)),
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

interface Server {
  port: number;
  services: Services;
  routes: {method: string; url: string; access?: Access}[];
  /** Finishes the requests and jobs in hand, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  ports: Ports,
): Promise<Server> {
  const services = await openServices(settings, ports);
  const http = await createHttp(services, {
    user: request => identify(services, request),
    apiKey: request => identifyKey(services, bearerOf(request)),
  });
  const routes: Server['routes'] = [];
  http.addHook('onRoute', ({method: methods, url, config}) => {
    routes.push(
      ...[methods]
        .flat()
        .map(method => ({method, url, access: config?.access})),
    );
  });
  await serveOpenApi(http);
  const api = new Api(http);
  SUBJECTS.forEach(subject => subject.routes?.(api, services));
  await http.listen({host: settings.host, port: settings.port});

  const jobPool = createPool(
    settings.databaseUrl,
    JOB_QUEUE_CONNECTIONS,
    ports.log,
  );
  const jobs =
    settings.jobConcurrency > 0
      ? await startJobs(jobPool, services)
      : undefined;

  return {
    port: (http.server.address() as AddressInfo).port,
    services,
    routes,
    async stop() {
      await Promise.all([http.close(), jobs?.stop()]);
      await Promise.all([services.db.destroy(), jobPool.end()]);
    },
  };
}
