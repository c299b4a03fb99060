import Big from 'big.js';
import {holds} from '@vereda/domain/conditions/evaluate';

// Metrics the plain way: no SQL, and Intl's zone rules in place of moment's.

const NUMBERS = [
  'amount',
  'term',
  'numbers.profit',
  'durationMin',
  'distanceKm',
  'pings',
];

export function toFacts(work, timeZone: string) {
  const calendar = new Intl.DateTimeFormat('sv', {timeZone});
  const dayOf = (at: string) => calendar.format(new Date(at));
  return {
    applications: work.applications
      .filter(row => row.status !== 'draft')
      .map(row => ({
        ...row,
        day: dayOf(row.submittedAt),
        'numbers.profit': row.numbers.profit,
        'choices.crop': row.choices.crop,
      })),
    appointments: work.appointments.map(row => ({
      ...row,
      day: dayOf(row.start),
      checkIn:
        row.checkedInAt && (row.checkInFlags.length ? 'flagged' : 'clean'),
    })),
    pings: work.pings.map(row => ({...row, distanceKm: row.distanceM / 1000})),
  };
}

const meets = condition => row =>
  !condition ||
  holds(condition, key => ({
    kind: NUMBERS.includes(key) ? 'number' : 'choice',
    value: row[key]?.toString(),
  }));

const sum = values =>
  values.reduce((total, value) => total.plus(value), Big(0));
const divide = (total, count: number) =>
  count ? Big(total).div(count).round(8).toFixed() : null;

export function referenceValue(
  facts,
  definition,
  agentIds: string[],
  [from, to]: string[],
) {
  const {source, filter, aggregate, numerator, field} = definition;
  const rows = facts[source]
    .filter(
      ({day, agentId}) =>
        day >= from && day <= to && agentIds.includes(agentId),
    )
    .filter(meets(filter));
  const values = rows.flatMap(row => row[field] ?? []);
  switch (aggregate) {
    case 'count':
      return sum(rows.map(row => row.pings ?? 1)).toFixed();
    case 'sum':
      return sum(values).toFixed();
    case 'avg':
      return divide(sum(values), values.length);
    default:
      return divide(rows.filter(meets(numerator)).length, rows.length);
  }
}
