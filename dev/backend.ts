import {hash} from 'node:crypto';
import {createWebhookPoster} from '@vereda/server/integrations/webhooks/post';
import {createLog} from '@vereda/server/platform/log';
import {createSmtpMailer} from '@vereda/server/platform/mailer';
import {readSettings, type Settings} from '@vereda/server/platform/settings';
import type {Ports} from '@vereda/server/platform/subject';
import {createPlanner} from '@vereda/server/routing/solver/planner';
import {startServer} from '@vereda/server/server';
import {createCertificate, fetchTrusting} from './certificate';
import {createDatabaseIfMissing} from './database';
import {startHttpCore} from './standIns/core/httpCore';
import {startMailStandIn} from './standIns/mail';

export interface BackendOptions {
  databaseUrl: string;
  settings?: Partial<Settings>;
  ports?: Partial<Ports>;
}

/** What a server process needs in its environment, TLS aside. */
export const devEnvironment = (databaseUrl: string, smtpUrl: string) => ({
  DATABASE_URL: databaseUrl,
  MASTER_KEY: hash('sha256', 'For sample data only', 'base64'),
  HOST: '127.0.0.1',
  PORT: '0',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'Vereda <no-reply@vereda.example>',
  REQUESTS_PER_MINUTE: '1000000',
  WEBHOOK_ALLOWED_NETWORKS: '127.0.0.1',
  LOG_LEVEL: 'error',
});

/** No level silences receipts, and nobody restores sample data. */
const printUnlessReceipts = (line: string) =>
  'receipts' in JSON.parse(line) || process.stdout.write(line);

/** The real server over TLS, with stand-ins for the core and the mail server. */
export async function startBackend(options: BackendOptions) {
  await createDatabaseIfMissing(options.databaseUrl);
  const certificate = await createCertificate();
  const mail = await startMailStandIn(certificate);
  const core = await startHttpCore({tls: certificate});
  const controls = {clockOffsetMs: 0, isRoutingDown: false};
  const planRoute = createPlanner();
  const fetch = fetchTrusting(certificate.cert);

  const settings: Settings = {
    ...readSettings(devEnvironment(options.databaseUrl, mail.url)),
    tls: certificate,
    ...options.settings,
  };
  const ports: Ports = {
    clock: {now: () => Date.now() + controls.clockOffsetMs},
    log: createLog(settings.logLevel, {write: printUnlessReceipts}),
    mailer: createSmtpMailer(settings, {ca: certificate.cert}),
    fetch,
    resolveHost: async name => (name === 'localhost' ? ['127.0.0.1'] : []),
    postWebhook: createWebhookPoster({ca: certificate.cert}),
    planRoute: (...request) =>
      controls.isRoutingDown
        ? Promise.reject(new Error('Routing is down'))
        : planRoute(...request),
    ...options.ports,
  };
  const server = await startServer(settings, ports);

  return {
    url: `https://${settings.host}:${server.port}`,
    fetch,
    certificate,
    mail,
    core,
    controls,
    settings,
    ports,
    server,
    /** Comes back on the same port, after doing something while it is down. */
    async restartServer(whileDown?: () => Promise<unknown>) {
      await this.server.stop();
      await whileDown?.();
      this.server = await startServer({...settings, port: server.port}, ports);
    },
    async stop() {
      // The core goes first, so that no job is left waiting on it.
      await core.close();
      await this.server.stop();
      await mail.close();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
