import {sql, type Selectable} from 'kysely';
import {canAdminister} from '@vereda/domain/accounts/roster';
import type {User} from '@vereda/domain/records/user';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import type {Services} from '../platform/subject';
import type {Reader, Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

export type UserRow = Selectable<Tables['users']>;

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.erased ? '' : row.email,
  name: row.name,
  role: row.role,
  teamId: row.teamId ?? undefined,
  active: row.active,
  createdAt: row.createdAt,
  invited: (!row.passwordHash && !row.erased) || undefined,
  erased: row.erased || undefined,
});

/** An API key or an export link is only as good as the user who asked for it. */
export const isActiveAdmin = sql<boolean>`(users.active and users.role = 'admin')`;

const selectUsers = ({db}: Reader) => db.selectFrom('users').selectAll();

export async function loadUsers(reader: Reader, ids: string[]) {
  const rows = await selectUsers(reader).where('id', '=', anyOf(ids)).execute();
  return rows.map(toUser);
}

export async function loadAdministrators(reader: Reader) {
  const rows = await selectUsers(reader).where('role', '=', 'admin').execute();
  return rows.map(toUser);
}

export const hasAdministrator = async (reader: Reader) =>
  (await loadAdministrators(reader)).some(canAdminister);

export const readUser = (reader: Reader, id: string) =>
  selectUsers(reader)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

export const lockUser = (tx: Transaction, id: string) =>
  selectUsers(tx)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));

export const findByEmail = (reader: Reader, email: string) =>
  selectUsers(reader).where('email', '=', email).executeTakeFirst();

export const lockByEmail = (tx: Transaction, email: string) =>
  selectUsers(tx)
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const loadTeams = ({db}: Reader, ids: string[]) =>
  db.selectFrom('teams').selectAll().where('id', '=', anyOf(ids)).execute();

/** Changes to users and teams are rare and depend on each other, so they take turns. */
export async function lockRoster(tx: Transaction) {
  await sql`select pg_advisory_xact_lock(hashtext('roster'))`.execute(tx.db);
}

/** Writes in the roster's turn, unless an earlier turn has removed this administrator. */
export const administer = <Result>(
  {write}: Services,
  viewer: Viewer,
  work: (tx: Transaction) => Promise<Result>,
) =>
  write(async tx => {
    await lockRoster(tx);
    const {role, active} = await readUser(tx, viewer.id);
    if (role !== 'admin' || !active) {
      throw new Refusal('forbidden');
    }
    return work(tx);
  });
