import type {AgentTrail, LiveAgent} from '@vereda/domain/supervision/wire';
import {isWithin} from '@vereda/domain/time/calendar';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readLatestPings} from '../tracking/pings';
import {readTrail} from '../tracking/read';

export async function readLiveAgents(
  reader: Reader,
  {agentIds}: Viewer,
): Promise<LiveAgent[]> {
  const agents = await reader.db
    .selectFrom('users')
    .select(['id', 'lastSyncAt'])
    .where('id', '=', anyOf(agentIds))
    .where('active', '=', true)
    .orderBy('id')
    .execute();
  const latest = await readLatestPings(reader, agentIds);
  return agents.map(({id, lastSyncAt}) => ({
    agentId: id,
    ...latest.get(id),
    lastSyncAt: lastSyncAt ?? undefined,
  }));
}

export async function readAgentTrail(
  reader: Reader,
  viewer: Viewer,
  agentId: string,
  day: string,
): Promise<AgentTrail> {
  if (!viewer.agentIds.includes(agentId)) {
    throw new Refusal('not_found');
  }
  const {segments, shifts, distanceM, mocked, jumps} = await readTrail(
    reader,
    agentId,
    day,
    await readInstitution(reader),
  );
  const gaps = segments.flatMap(([to], index) => {
    const from = segments[index - 1]?.at(-1);
    const isOneShift =
      from &&
      to &&
      shifts.some(({span}) => isWithin(from.at, span) && isWithin(to.at, span));
    return isOneShift ? {from, to} : [];
  });
  return {segments, gaps, distanceM, mocked, jumps};
}
