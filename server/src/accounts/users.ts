import {randomUUID} from 'node:crypto';
import {sql, type Selectable} from 'kysely';
import type {User} from '@vereda/domain/records/user';
import type {Tables} from '../platform/database/connect';
import {anyOf} from '../platform/database/rows';
import {ADMINISTRATORS} from '../platform/feed/streams';
import type {Reader, Transaction} from '../platform/transaction';

export const toUser = (row: Selectable<Tables['users']>): User => ({
  id: row.id,
  email: row.email,
  name: row.name,
  role: row.role,
  teamId: row.teamId ?? undefined,
  active: row.active,
  createdAt: row.createdAt,
});

export async function loadUsers({db}: Reader, ids: string[]) {
  const rows = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .execute();
  return rows.map(toUser);
}

export const loadTeams = ({db}: Reader, ids: string[]) =>
  db.selectFrom('teams').selectAll().where('id', '=', anyOf(ids)).execute();

export async function createTeam(tx: Transaction, name: string) {
  const team = {id: randomUUID(), name, supervisorIds: []};
  await tx.db.insertInto('teams').values(team).execute();
  tx.feed.publish(ADMINISTRATORS, 'team', team.id);
  return team;
}

export async function createUser(
  tx: Transaction,
  details: Pick<User, 'email' | 'name' | 'role' | 'teamId'> & {
    passwordHash?: string;
  },
): Promise<User> {
  const row = await tx.db
    .insertInto('users')
    .values({...details, id: randomUUID(), createdAt: tx.now})
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.teamId && row.role === 'supervisor') {
    await tx.db
      .updateTable('teams')
      .set({supervisorIds: sql`supervisor_ids || ${row.id}::uuid`})
      .where('id', '=', row.teamId)
      .execute();
  }
  for (const stream of [row.id, ADMINISTRATORS]) {
    tx.feed.publish(stream, 'user', row.id);
    if (row.teamId) {
      tx.feed.publish(stream, 'team', row.teamId);
    }
  }
  return toUser(row);
}
