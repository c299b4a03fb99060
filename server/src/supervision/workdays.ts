import type {Institution} from '@vereda/domain/records/institution';
import type {Workday} from '@vereda/domain/supervision/insights/workday';
import {dayOf, spanOf} from '@vereda/domain/time/calendar';
import {isRunning} from '@vereda/domain/tracking/shifts';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {readShiftsDuring, readSpeed} from '../tracking/read';
import {loadAppointments} from '../visits/read';
import {readLiveAgents} from './live';

export async function readWorkdays(
  reader: Reader,
  viewer: Viewer,
  institution: Institution,
  nowMs: number,
) {
  const {agentIds} = viewer;
  const {timeZone} = institution;
  const today = spanOf(dayOf(nowMs, timeZone), 'day', timeZone);
  const live = await readLiveAgents(reader, viewer);
  const shifts = await readShiftsDuring(reader, agentIds, today, institution);
  const open = await reader.db
    .selectFrom('appointments')
    .select('id')
    .where('agentId', '=', anyOf(agentIds))
    .where('start', '>=', today.from)
    .where('start', '<', today.to)
    .where('status', 'in', ['scheduled', 'confirmed', 'checkedIn'])
    .where('sealedDetails', 'is not', null)
    .execute();
  const visits = await loadAppointments(
    reader,
    open.map(({id}) => id),
  );

  // A deactivated agent is not live, but their visits still wait for someone.
  const workdays: Workday[] = [];
  for (const agentId of agentIds) {
    const isTheirs = (record: {agentId: string}) => record.agentId === agentId;
    const own = visits.filter(isTheirs);
    const running = shifts.find(
      shift => isTheirs(shift) && isRunning(shift, institution, nowMs),
    );
    const hasPromises = own.some(({status}) => status === 'confirmed');
    workdays.push({
      agentId,
      ...live.find(isTheirs),
      onShiftSince: running?.startedAt,
      visits: own,
      speed:
        running && hasPromises ? await readSpeed(reader, agentId) : undefined,
    });
  }
  return workdays;
}
