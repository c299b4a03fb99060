import type {Team} from '@vereda/domain/records/user';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Transaction} from '../platform/transaction';
import {issueReceipts} from '../privacy/receipts';
import {followTeams, publishTeam, publishUser} from './membership';
import {refuseOpenVisits} from './openVisits';
import {loadTeams, loadUsers} from './store';

export async function writeTeam(tx: Transaction, wanted: Team) {
  const team = {...wanted, supervisorIds: [...new Set(wanted.supervisorIds)]};
  const supervisors = (await loadUsers(tx, team.supervisorIds)).filter(
    ({role, erased}) => role === 'supervisor' && !erased,
  );
  if (supervisors.length < team.supervisorIds.length) {
    throw new Refusal(
      'invalid_request',
      'supervisorIds: Each must be a supervisor',
    );
  }
  const [before] = await loadTeams(tx, [team.id]);
  await issueReceipts(tx, {
    'changed:team': before?.supervisorIds.filter(
      id => !team.supervisorIds.includes(id),
    ),
  });
  await tx.db
    .insertInto('teams')
    .values(team)
    .onConflict(conflict => conflict.column('id').doUpdateSet(team))
    .execute();
  await followTeams(tx);
  await publishTeam(tx, team.id);
  return team;
}

export async function dissolveTeam(tx: Transaction, id: string) {
  const members = await tx.db
    .updateTable('users')
    .set({teamId: null})
    .where('teamId', '=', id)
    .returning(['id', 'role', 'active'])
    .execute();
  const agents = members.filter(({role}) => role === 'agent');
  if (agents.some(({active}) => active)) {
    throw new Refusal(
      'in_use',
      'Move the team’s agents to another team first.',
    );
  }
  await refuseOpenVisits(
    tx,
    agents.map(agent => agent.id),
  );
  const {supervisorIds} = await tx.db
    .deleteFrom('teams')
    .where('id', '=', id)
    .returning('supervisorIds')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await issueReceipts(tx, {'changed:team': supervisorIds});
  members.forEach(member => publishUser(tx, member.id));
  await followTeams(tx);
  await tx.feed.tellHolders('team', [id], 'withdrawn');
}
