import Big from 'big.js';
import {MAX_DECIMALS} from '../numbers/decimal';
import type {MetricDefinition} from '../records/metricDefinition';
import {addsUp} from './formula';
import {eachDay, lengthOf, periodAround, type Days} from './periods';
import type {MetricFigures, Report} from './wire';

/** A count's or sum's target is spread evenly over the calendar days of its period. */
export function targetFor(
  {aggregate, target, targetPer = 'month'}: MetricDefinition,
  days: Days,
  agentCount: number,
) {
  if (target === undefined) {
    return null;
  }
  if (!addsUp(aggregate)) {
    return Big(target).toFixed();
  }
  const ofAll = Big(target).times(agentCount);
  return agentCount === 0
    ? null
    : eachDay(days)
        .map(day => ofAll.div(lengthOf(periodAround(day, targetPer))))
        .reduce((sum, share) => sum.plus(share), Big(0))
        .round(MAX_DECIMALS)
        .toFixed();
}

type Timing = Pick<Report, 'days' | 'today'>;

/** Today counts as a day that is left. */
export const daysLeft = ({days, today}: Timing) =>
  Math.min(lengthOf({from: today, to: days.to}), lengthOf(days));

export type Standing =
  'reached' | 'onPace' | 'underway' | 'below' | 'within' | 'over';

export function standingOf(
  {definition, value, target}: MetricFigures,
  timing: Timing,
): Standing | undefined {
  if (value === null || target === null) {
    return undefined;
  }
  if (definition.better === 'lower') {
    return Big(value).gt(target) ? 'over' : 'within';
  }
  if (Big(value).gte(target)) {
    return 'reached';
  }
  if (!addsUp(definition.aggregate)) {
    return 'below';
  }
  const length = lengthOf(timing.days);
  const daysGone = length - daysLeft(timing);
  if (daysGone === 0) {
    return 'underway';
  }
  const isOnPace = Big(value).times(length).gte(Big(target).times(daysGone));
  return isOnPace ? 'onPace' : 'below';
}

/** A rate changes by a difference, and anything else by a share of what it was. */
export function changeOf({definition, value, previous}: MetricFigures) {
  const isRate = definition.aggregate === 'rate';
  if (value === null || previous === null || (!isRate && Big(previous).eq(0))) {
    return undefined;
  }
  const difference = Big(value).minus(previous);
  const ratio = (isRate ? difference : difference.div(Big(previous).abs()))
    .round(3)
    .toNumber();
  const {better = 'higher'} = definition;
  const isJudged = ratio !== 0 && better !== 'neither';
  return {
    ratio,
    isGood: isJudged ? ratio > 0 === (better === 'higher') : undefined,
  };
}
