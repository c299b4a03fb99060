import type {AgentTrail, LiveAgent} from '@vereda/domain/supervision/wire';
import {isWithin} from '@vereda/domain/time/calendar';
import {Refusal} from '@vereda/domain/wire/errors';
import {readInstitution} from '../institution/settings';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readTrail} from '../tracking/read';

export async function readLiveAgents(
  {db}: Reader,
  viewer: Viewer,
): Promise<LiveAgent[]> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('agentPositions', 'agentPositions.agentId', 'users.id')
    .select(['id', 'lastSyncAt', 'at', 'lat', 'lng', 'accuracyM', 'battery'])
    .where('id', '=', anyOf(viewer.agentIds))
    .where('active', '=', true)
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    agentId: row.id,
    lat: row.lat ?? undefined,
    lng: row.lng ?? undefined,
    at: row.at ?? undefined,
    accuracyM: row.accuracyM ?? undefined,
    battery: row.battery ?? undefined,
    lastSyncAt: row.lastSyncAt ?? undefined,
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
