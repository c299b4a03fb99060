import {scaleBand, scaleLinear} from 'd3-scale';
import type {MetricFigures} from '@vereda/domain/metrics/wire';

export const WEEK = 7;

const TOP = 12;
const DAY_LABELS_HEIGHT = 22;
const TICKS = 3;
const CHARACTER_WIDTH = 7;
const AXIS_GAP = 10;
const MAX_BAR_WIDTH = 28;

interface ChartInput {
  series: MetricFigures['series'];
  target: number | undefined;
  width: number;
  height: number;
  isWhole: boolean;
  tickText: (value: number) => string;
}

/** Where everything goes. Only here do exact values become floats. */
export function layOutChart({
  series,
  target,
  width,
  height,
  isWhole,
  tickText,
}: ChartInput) {
  const extent = [0, target ?? 0, ...series.map(({value}) => Number(value))];
  const [low, high] = [Math.min(...extent), Math.max(...extent)];
  const y = scaleLinear(
    [low, high > low ? high : 1],
    [height - DAY_LABELS_HEIGHT, TOP],
  ).nice(TICKS);
  const ticks = y
    .ticks(TICKS)
    .filter(value => !isWhole || Number.isInteger(value))
    .map(value => ({y: y(value), text: tickText(value)}));
  const left =
    Math.max(...ticks.map(({text}) => text.length)) * CHARACTER_WIDTH +
    AXIS_GAP;
  const x = scaleBand(
    series.map(({day}) => day),
    [left, width],
  );
  const points = series.map(({day, value}) => ({
    day,
    value,
    x: (x(day) ?? left) + x.bandwidth() / 2,
    y: y(Number(value)),
  }));
  return {
    left,
    width,
    zero: y(0),
    step: x.bandwidth(),
    barWidth: Math.min(x.bandwidth() * 0.66, MAX_BAR_WIDTH),
    target: target === undefined ? undefined : y(target),
    ticks,
    points,
    drawn: points.filter(({value}) => value !== null),
  };
}

export type ChartLayout = ReturnType<typeof layOutChart>;

export const nearestDay = ({drawn}: ChartLayout, x: number) =>
  [...drawn].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x))[0]?.day;
