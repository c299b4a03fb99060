import {sql} from 'kysely';
import {ADMINISTRATORS} from '../platform/feed/streams';
import type {Transaction} from '../platform/transaction';
import type {UserRow} from './store';

type Place = Pick<UserRow, 'id' | 'role' | 'teamId'>;

const supervisedBy = (userId: string) =>
  sql<boolean>`${userId} = any(supervisor_ids)`;

export function publishUser({feed}: Transaction, id: string) {
  feed.publish(id, 'user', id);
  feed.publish(ADMINISTRATORS, 'user', id);
}

/** Sends a team to its present members, and takes it back from former ones. */
export async function publishTeam({db, feed}: Transaction, teamId: string) {
  const members = await db
    .selectFrom(['teams', 'users'])
    .select('users.id')
    .where('teams.id', '=', teamId)
    .where(sql<boolean>`(team_id = teams.id or users.id = any(supervisor_ids))`)
    .execute();
  await feed.tellHolders('team', [teamId], 'withdrawn');
  for (const stream of [ADMINISTRATORS, ...members.map(({id}) => id)]) {
    feed.publish(stream, 'team', teamId);
  }
}

/** Brings the teams into step with a user's new role and team. */
export async function followUser(
  tx: Transaction,
  {id, role, teamId}: Place,
  formerTeamId: string | null = null,
) {
  const ledTeamId = role === 'supervisor' ? teamId : null;
  // A supervisor who moves leaves the former team, and keeps any others that they cover.
  const left = await tx.db
    .updateTable('teams')
    .set({supervisorIds: sql`array_remove(supervisor_ids, ${id})`})
    .where(supervisedBy(id))
    .$if(ledTeamId !== null, query =>
      query.where('id', '=', formerTeamId).where('id', '<>', ledTeamId),
    )
    .returning('id')
    .execute();
  const joined = await tx.db
    .updateTable('teams')
    .set({supervisorIds: sql`array_append(supervisor_ids, ${id})`})
    .where('id', '=', ledTeamId)
    .where(eb => eb.not(supervisedBy(id)))
    .returning('id')
    .execute();

  if (formerTeamId) {
    tx.feed.withdraw(id, 'team', formerTeamId);
  }
  if (teamId) {
    tx.feed.publish(id, 'team', teamId);
  }
  for (const team of [...left, ...joined]) {
    await publishTeam(tx, team.id);
  }
}

/** Makes each supervisor's own team one of those that list them, or none. */
export async function followTeams(tx: Transaction) {
  const ledTeam = sql<string | null>`(
    select teams.id from teams where users.id = any(supervisor_ids)
    order by teams.id is distinct from team_id, teams.name limit 1
  )`;
  const moved = await tx.db
    .updateTable('users')
    .set({teamId: ledTeam})
    .where('role', '=', 'supervisor')
    .where('teamId', 'is distinct from', ledTeam)
    .returning('id')
    .execute();
  moved.forEach(({id}) => publishUser(tx, id));
}
