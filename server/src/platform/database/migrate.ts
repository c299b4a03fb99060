import {Migrator, sql} from 'kysely';
import type {Database} from './connect';

/** SQL by migration name. Names sort in the order that they run. */
export type Migrations = Record<string, string>;

/** Safe when several processes start together: the migrator takes a lock. */
export async function migrate(db: Database, migrations: Migrations) {
  const steps = Object.entries(migrations).map(([name, statements]) => [
    name,
    {up: (target: Database) => sql.raw(statements).execute(target)},
  ]);
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => Object.fromEntries(steps)},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
