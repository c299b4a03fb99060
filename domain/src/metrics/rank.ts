import {compareDecimals} from '../numbers/decimal';
import type {MetricDefinition} from '../records/metricDefinition';
import {valueOf, type Tally} from './formula';
import type {Place} from './wire';

/** The best first, and those with no value last. Equals keep their order. */
export function rank(
  {aggregate, better}: MetricDefinition,
  entrants: {id: string; tally: Tally}[],
): Place[] {
  const direction = better === 'lower' ? 1 : -1;
  const sorted = entrants
    .map(({id, tally}) => ({id, ...tally, value: valueOf(aggregate, tally)}))
    .sort(({value: a}, {value: b}) =>
      a === null || b === null
        ? Number(a === null) - Number(b === null)
        : direction * compareDecimals(a, b),
    );
  let current = 0;
  return sorted.map((place, index) => {
    if (place.value !== sorted[index - 1]?.value) {
      current = index + 1;
    }
    return {...place, rank: place.value === null ? null : current};
  });
}
