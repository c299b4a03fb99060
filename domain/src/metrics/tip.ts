import Big from 'big.js';
import {BUILT_IN_METRICS} from './builtIns';
import {addsUp, isSameFormula} from './formula';
import {changeOf, daysLeft, standingOf} from './targets';
import type {MetricFigures, Report} from './wire';

/** Fewer rows than this say nothing about a rate or an average. */
const MIN_ROWS = 5;

/** Rates with advice of their own, and when it applies if they have no target. */
const ADVICE = [
  {
    kind: 'confirmVisits',
    formula: BUILT_IN_METRICS.visitCompletion,
    below: 0.8,
  },
  {kind: 'checkEligibility', formula: BUILT_IN_METRICS.conversion, below: 0.5},
] as const;

export type Tip =
  | {kind: 'tooEarly' | 'steady'}
  | {
      kind:
        (typeof ADVICE)[number]['kind'] | 'offTarget' | 'reached' | 'improved';
      figures: MetricFigures;
    }
  | {kind: 'catchUp'; figures: MetricFigures; missing: string; days: number};

const isTelling = ({definition, count}: MetricFigures) =>
  addsUp(definition.aggregate) || count >= MIN_ROWS;

/** What could go better in one metric, and by what share of its mark it falls short. */
function shortfallOf(
  figures: MetricFigures,
  report: Report,
): {tip: Tip; gap: number} | undefined {
  const {definition} = figures;
  const value = Big(figures.value ?? 0);
  const advice = ADVICE.find(({formula}) => isSameFormula(formula, definition));
  const mark = Big(figures.target ?? advice?.below ?? 0);
  const gap = mark.eq(0) ? 1 : mark.minus(value).div(mark).abs().toNumber();
  if (advice && value.lt(mark)) {
    // Advice that can be acted on comes before a bare shortfall.
    return {tip: {kind: advice.kind, figures}, gap: gap + 1};
  }
  const standing = standingOf(figures, report);
  const days = daysLeft(report);
  if (standing === 'below' && addsUp(definition.aggregate) && days > 0) {
    const rest = mark.minus(value);
    const missing =
      definition.aggregate === 'count' ? rest.round(0, Big.roundUp) : rest;
    return {
      tip: {kind: 'catchUp', figures, missing: missing.toFixed(), days},
      gap,
    };
  }
  return standing === 'below' || standing === 'over'
    ? {tip: {kind: 'offTarget', figures}, gap: Math.min(gap, 1)}
    : undefined;
}

/** The one thing most worth telling an agent about their own figures. */
export function tipFrom(report: Report): Tip {
  if (report.metrics.every(({count}) => count === 0)) {
    return {kind: 'tooEarly'};
  }
  const telling = report.metrics.filter(isTelling);
  const [worst] = telling
    .flatMap(figures => shortfallOf(figures, report) ?? [])
    .sort((a, b) => b.gap - a.gap);
  if (worst) {
    return worst.tip;
  }
  const reached = telling.find(each => standingOf(each, report) === 'reached');
  const figures = reached ?? telling.find(each => changeOf(each)?.isGood);
  return figures
    ? {kind: reached ? 'reached' : 'improved', figures}
    : {kind: 'steady'};
}
