import {Migrator, sql} from 'kysely';
import type {Keyring} from '../sealing/keyring';
import type {Reader} from '../transaction';
import type {Database} from './connect';

/** By name, which sorts in the order that they run: SQL, or code where values must be sealed. */
export type Migrations = Record<
  string,
  string | ((reader: Reader) => Promise<void>)
>;

/** All in one transaction, under a lock, so that several processes can start together. */
export async function migrate(
  db: Database,
  migrations: Migrations,
  openKeyring: (trx: Database) => Promise<Keyring>,
) {
  const steps = Object.entries(migrations).map(([name, step]) => [
    name,
    {
      up: async (trx: Database) =>
        typeof step === 'string'
          ? sql.raw(step).execute(trx)
          : step({db: trx, keyring: await openKeyring(trx)}),
    },
  ]);
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => Object.fromEntries(steps)},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
