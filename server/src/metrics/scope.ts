import {sql} from 'kysely';
import type {Selection} from '@vereda/domain/metrics/wire';
import {dayOf} from '@vereda/domain/time/calendar';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import {anyOf} from '../platform/database/rows';
import type {Services} from '../platform/subject';
import type {Reader} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';

/** One who is deactivated or only invited is not working, and has no target to meet. */
export const selectAgents = ({db}: Reader) =>
  db
    .selectFrom('users')
    .select([
      'id',
      'teamId',
      sql<boolean>`active and password_hash is not null`.as('isWorking'),
    ])
    .where('role', '=', 'agent')
    .orderBy('name');

/** Whose work a viewer's question covers. An administrator may see everyone's figures. */
export async function scopeOf(
  reader: Reader,
  viewer: Viewer,
  {teamId, agentId}: Pick<Selection, 'teamId' | 'agentId'>,
) {
  const isAdmin = viewer.role === 'admin';
  const isOutside =
    (teamId && !viewer.teamIds.includes(teamId)) ||
    (agentId && !viewer.agentIds.includes(agentId));
  if (isOutside && !isAdmin) {
    throw new Refusal('not_found');
  }
  const agents = await selectAgents(reader)
    .where(eb => eb.and({teamId, id: agentId}))
    .$if(!isAdmin, query => query.where('id', '=', anyOf(viewer.agentIds)))
    .execute();
  const isEveryone = isAdmin && !teamId && !agentId;
  return {agents, agentIds: isEveryone ? undefined : agents.map(({id}) => id)};
}

export async function readCalendar(services: Services) {
  const {timeZone} = await readInstitution(services);
  return {timeZone, today: dayOf(services.clock.now(), timeZone)};
}
