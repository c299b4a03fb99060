import type {MetricDefinition} from '../records/metricDefinition';
import {byName} from '../text/order';

/** A new institution starts with these. Its administrators may change or delete them. */
export const BUILT_IN_METRICS = {
  conversion: {
    id: '00000000-0000-4000-8000-000000000101',
    name: 'Conversion rate',
    source: 'applications',
    aggregate: 'rate',
    numerator: {key: 'status', equals: 'approved'},
  },
  visitCompletion: {
    id: '00000000-0000-4000-8000-000000000102',
    name: 'Visit completion',
    source: 'appointments',
    filter: {
      any: [
        {key: 'status', equals: 'completed'},
        {key: 'status', equals: 'noShow'},
      ],
    },
    aggregate: 'rate',
    numerator: {key: 'status', equals: 'completed'},
  },
  applications: {
    id: '00000000-0000-4000-8000-000000000103',
    name: 'Applications',
    source: 'applications',
    aggregate: 'count',
  },
  amountRequested: {
    id: '00000000-0000-4000-8000-000000000104',
    name: 'Amount requested',
    source: 'applications',
    aggregate: 'sum',
    field: 'amount',
  },
  distance: {
    id: '00000000-0000-4000-8000-000000000105',
    name: 'Distance travelled',
    source: 'pings',
    aggregate: 'sum',
    field: 'distanceKm',
    better: 'neither',
  },
} satisfies Record<string, MetricDefinition>;

type BuiltIn = keyof typeof BUILT_IN_METRICS;
type Named = Pick<MetricDefinition, 'id' | 'name'>;

const BUILT_INS = Object.keys(BUILT_IN_METRICS) as BuiltIn[];

/** Which built-in metric this is, as long as nobody has renamed it. */
export const stockNameOf = ({id, name}: Named) =>
  BUILT_INS.find(
    key =>
      BUILT_IN_METRICS[key].id === id && BUILT_IN_METRICS[key].name === name,
  );

function placeOf({id}: Named) {
  const place = BUILT_INS.findIndex(key => BUILT_IN_METRICS[key].id === id);
  return place < 0 ? BUILT_INS.length : place;
}

export const builtInsFirst = (a: Named, b: Named) =>
  placeOf(a) - placeOf(b) || byName(a, b);
