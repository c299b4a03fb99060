import {inStartOrder} from '@vereda/domain/routes/schedule';
import {isUpcoming} from '@vereda/domain/visits/steps';
import type {TeamVisit} from './reassignment';

const placeOf = ({routeOrder = Number.MAX_SAFE_INTEGER}: TeamVisit) =>
  routeOrder;

/** What has happened, then the stops still to make, numbered in the agent's planned order. */
export function planOf(visits: readonly TeamVisit[]) {
  const byStart = inStartOrder(visits);
  const upcoming = byStart
    .filter(({status}) => isUpcoming(status))
    .sort((a, b) => placeOf(a) - placeOf(b));
  const stops: {visit: TeamVisit; number?: number}[] = [
    ...byStart
      .filter(({status}) => !isUpcoming(status))
      .map(visit => ({visit})),
    ...upcoming.map((visit, index) => ({visit, number: index + 1})),
  ];
  return {stops, upcoming};
}
