import {createHmac} from 'node:crypto';
import {sql} from 'kysely';
import type {Database} from '../database/connect';
import {SetupError, type Settings} from '../settings';

const PREFIX = 'vereda-key-';

const nameOf = (masterKey: Buffer) =>
  PREFIX +
  createHmac('sha256', masterKey).update(PREFIX).digest('hex').slice(0, 8);

/** Names a server's connections after the key that it seals with, for a rotation to see. */
export function announceKey(settings: Settings): Settings {
  const {databaseUrl: url, masterKey} = settings;
  const separator = url.includes('?') ? '&' : '?';
  return {
    ...settings,
    databaseUrl: `${url}${separator}application_name=${nameOf(masterKey)}`,
  };
}

export async function requireAllSealWith(db: Database, masterKey: Buffer) {
  const {rows} = await sql`
    select from pg_stat_activity
    where datname = current_database()
      and starts_with(application_name, ${PREFIX})
      and application_name <> ${nameOf(masterKey)}
  `.execute(db);
  if (rows.length > 0) {
    throw new SetupError(
      'A running server has another MASTER_KEY. Restart every server with this one first.',
    );
  }
}
