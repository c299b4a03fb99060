import {useTranslation} from 'react-i18next';
import type {Point} from '@vereda/domain/records/values';
import {useVisitPin} from '@features/visits';
import {LINE_LOOKS} from '../services/looks';
import type {AgentDay} from './useAgentDay';
import {useAgentMarker} from './useAgentMarker';

const linesOf = (kind: keyof typeof LINE_LOOKS, paths: Point[][]) =>
  paths
    .filter(points => points.length > 1)
    .map((points, index) => ({
      id: `${kind} ${index}`,
      kind,
      points,
      ...LINE_LOOKS[kind],
    }));

export function useDayMap({name = '', member, plan, trail, day}: AgentDay) {
  const {t} = useTranslation('supervision');
  const pinOf = useVisitPin();
  const markerOf = useAgentMarker();
  const {segments = [], gaps = []} = trail.data ?? {};

  const here = member?.latestShift ? markerOf(member) : [];
  const stops = plan.stops
    .filter(({visit}) => visit.status !== 'cancelled')
    .map(({visit, number}) => pinOf(visit, {number, status: visit.status}));
  const markers = [...stops, ...here];

  return {
    label: t('day.map', {name}),
    markers,
    lines: [
      ...linesOf('trail', segments),
      ...linesOf(
        'gap',
        gaps.map(({from, to}) => [from, to]),
      ),
      ...linesOf('planned', [[...here, ...plan.upcoming]]),
    ],
    frame: {
      key: `${day} ${segments.length > 0}`,
      points: [...markers, ...segments.flat()],
    },
  };
}
