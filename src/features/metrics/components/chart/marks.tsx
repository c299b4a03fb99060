import {useId} from 'react';
import {area, curveMonotoneX, line} from 'd3-shape';
import {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {colors} from '@shared/constants/theme';
import type {ChartLayout} from '../../services/chartLayout';

const BAR_RADIUS = 5;
const LEAST_BAR_HEIGHT = 1.5;

type Point = ChartLayout['points'][number];

interface MarksProps {
  layout: ChartLayout;
  /** The day that stands out. */
  picked: string | undefined;
}

/** Square on the axis and round at its end, whichever way it points. */
function barPath({x, y}: Point, {zero, barWidth}: ChartLayout) {
  const way = y > zero ? 1 : -1;
  const height = Math.max(Math.abs(y - zero), LEAST_BAR_HEIGHT);
  const round = Math.min(BAR_RADIUS, barWidth / 2, height);
  return [
    `M${x - barWidth / 2} ${zero}`,
    `v${way * (height - round)}`,
    `q0 ${way * round} ${round} ${way * round}`,
    `h${barWidth - 2 * round}`,
    `q${round} 0 ${round} ${-way * round}`,
    `V${zero}Z`,
  ].join('');
}

export function Bars({layout, picked}: MarksProps) {
  return layout.drawn
    .filter(({value}) => Number(value) !== 0)
    .map(point => (
      <Path
        key={point.day}
        d={barPath(point, layout)}
        fill={colors.primary}
        opacity={picked && point.day !== picked ? 0.4 : 1}
      />
    ));
}

export function Trend({layout, picked}: MarksProps) {
  const gradient = useId();
  const {drawn, zero, step} = layout;
  const dotRadius = Math.min(3.25, step / 4);
  const xOf = (point: Point) => point.x;
  const yOf = (point: Point) => point.y;
  return (
    <>
      <Defs>
        <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.01} />
        </LinearGradient>
      </Defs>
      <Path
        d={area(xOf, () => zero, yOf).curve(curveMonotoneX)(drawn) ?? ''}
        fill={`url(#${gradient})`}
      />
      <Path
        d={line(xOf, yOf).curve(curveMonotoneX)(drawn) ?? ''}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.25}
        strokeLinecap="round"
      />
      {drawn.map(({day, x, y}) => (
        <Circle
          key={day}
          cx={x}
          cy={y}
          r={day === picked ? 6 : dotRadius}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={day === picked ? 2 : 0}
        />
      ))}
    </>
  );
}
