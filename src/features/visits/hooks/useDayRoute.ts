import {useMemo} from 'react';
import {followPlan, restOfDay} from '@vereda/domain/routes/day';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useInstitution, useNow, useTracking, useWorkspace} from '@core/hooks';
import {useWhileInView} from '@core/hooks/focus';
import {useTodayVisits} from './useToday';

const POSITION_LASTS_MS = 30 * MINUTE_MS;

/** What is left of today, timed from where the agent is now. */
export function useDayRoute() {
  const {routePlan} = useWorkspace();
  const {scheduledFlexMin} = useInstitution();
  const plan = useWhileInView(routePlan, routePlan.get);
  const visits = useTodayVisits();
  const now = useNow(MINUTE_MS);
  const fix = useTracking('position');
  const position =
    fix && now - Date.parse(fix.at) < POSITION_LASTS_MS ? fix : undefined;

  return useMemo(() => {
    const {request, underWay, overflow} = restOfDay(visits, now, position);
    const route = followPlan(request, plan, scheduledFlexMin);
    const stops = route.stops.flatMap(stop => {
      const visit = visits.find(({id}) => id === stop.id);
      return visit ? {...stop, visit} : [];
    });
    return {...route, stops, visits, underWay, overflow, position};
  }, [visits, now, position, plan, scheduledFlexMin]);
}

export type DayRoute = ReturnType<typeof useDayRoute>;
