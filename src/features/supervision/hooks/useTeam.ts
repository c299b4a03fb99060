import {useMemo} from 'react';
import {byName} from '@vereda/domain/text/order';
import {spanOf} from '@vereda/domain/time/calendar';
import {
  useInstitution,
  useRecords,
  useWhileInView,
  useWorkspace,
} from '@core/hooks';
import {progressDuring} from '../services/progress';
import {withUnsentOrders} from '../services/reassignment';

/** By name. A deactivated agent's work is still the supervisor's to see. */
export function useAgents() {
  const users = useRecords('user');
  return useMemo(() => {
    const all = users.filter(({role}) => role === 'agent').sort(byName);
    return {all, active: all.filter(({active}) => active)};
  }, [users]);
}

export function useTeamVisits() {
  const {records} = useWorkspace();
  const visits = useRecords('appointment');
  const queue = useWhileInView(records.changes, () => records.queue());
  return useMemo(() => withUnsentOrders(visits, queue), [visits, queue]);
}

export function useProgressOn(day: string) {
  const {timeZone} = useInstitution();
  const visits = useTeamVisits();
  const applications = useRecords('application');
  const shifts = useRecords('shift');
  return useMemo(
    () =>
      progressDuring(spanOf(day, 'day', timeZone), {
        visits,
        applications,
        shifts,
      }),
    [day, timeZone, visits, applications, shifts],
  );
}
