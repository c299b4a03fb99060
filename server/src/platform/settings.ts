import {existsSync, readFileSync} from 'node:fs';
import {z} from 'zod';

/** A fault that the operator must mend. Its message is safe to print. */
export class SetupError extends Error {}

const masterKey = z
  .base64('must be 32 random bytes in base64')
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === 32, 'must be 32 random bytes in base64');

const pemFile = z
  .string()
  .refine(existsSync, 'names no file')
  .transform(path => readFileSync(path, 'utf8'));

const count = (fallback: number, least = 1) =>
  z.coerce.number().int().min(least).default(fallback);

const networks = z
  .string()
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .pipe(
    z.array(
      z.union(
        [
          z.cidrv4(),
          z.cidrv6(),
          z.ipv4().transform(address => `${address}/32`),
          z.ipv6().transform(address => `${address}/128`),
        ],
        'must be an IP address, or a network such as 10.20.0.0/16',
      ),
    ),
  );

const environmentSchema = z
  .object({
    DATABASE_URL: z.string('must be the address of a PostgreSQL database'),
    DATABASE_CONNECTIONS: count(10),
    MASTER_KEY: masterKey,
    OTHER_MASTER_KEY: masterKey.optional(),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8443),
    TLS_KEY_FILE: pemFile.optional(),
    TLS_CERT_FILE: pemFile.optional(),
    TRUSTED_PROXIES: z.string().optional(),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: 'must be an smtp:// or smtps:// address',
    }),
    MAIL_FROM: z.string('must be the sender of invitations'),
    JOB_CONCURRENCY: count(8, 0),
    REQUESTS_PER_MINUTE: count(3000),
    API_KEY_REQUESTS_PER_MINUTE: count(120),
    WEBHOOK_ALLOWED_NETWORKS: networks.default([]),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(
    env => !env.TLS_KEY_FILE === !env.TLS_CERT_FILE,
    'TLS_KEY_FILE and TLS_CERT_FILE go together.',
  );

export interface Settings {
  databaseUrl: string;
  databaseConnections: number;
  masterKey: Buffer;
  /** During a rotation: a second key that opens but never seals. */
  otherMasterKey?: Buffer;
  host: string;
  port: number;
  tls?: {key: string; cert: string};
  trustedProxies?: string;
  smtpUrl: string;
  mailFrom: string;
  /** With 0, the process leaves every job to the others. */
  jobConcurrency: number;
  requestsPerMinute: number;
  apiKeyRequestsPerMinute: number;
  /** Internal networks, as CIDRs, that webhooks may reach. */
  webhookAllowedNetworks: string[];
  logLevel: string;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const {data: env, error} = environmentSchema.safeParse(
    Object.fromEntries(given),
  );
  if (error) {
    throw new SetupError(
      error.issues
        .map(issue => [...issue.path, issue.message].join(': '))
        .join('\n'),
    );
  }
  const {TLS_KEY_FILE: key, TLS_CERT_FILE: cert} = env;
  return {
    databaseUrl: env.DATABASE_URL,
    databaseConnections: env.DATABASE_CONNECTIONS,
    masterKey: env.MASTER_KEY,
    otherMasterKey: env.OTHER_MASTER_KEY,
    host: env.HOST,
    port: env.PORT,
    tls: key && cert ? {key, cert} : undefined,
    trustedProxies: env.TRUSTED_PROXIES,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    jobConcurrency: env.JOB_CONCURRENCY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    apiKeyRequestsPerMinute: env.API_KEY_REQUESTS_PER_MINUTE,
    webhookAllowedNetworks: env.WEBHOOK_ALLOWED_NETWORKS,
    logLevel: env.LOG_LEVEL,
  };
}
