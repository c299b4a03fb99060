import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Point} from '@vereda/domain/records/values';
import {StopPin, useApplicantName} from '@features/visits';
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

export function useDayMap({agent, member, plan, trail, day}: AgentDay) {
  const {t} = useTranslation('supervision');
  const navigation = useNavigation();
  const nameOf = useApplicantName();
  const markerOf = useAgentMarker();
  const {segments = [], gaps = []} = trail.data ?? {};

  const here = member?.latestShift ? markerOf(member) : [];
  const stops = plan.stops
    .filter(({visit}) => visit.status !== 'cancelled')
    .map(({visit, number}) => ({
      id: visit.id,
      lat: visit.lat,
      lng: visit.lng,
      label: [number, nameOf(visit), t(`appointmentStatus.${visit.status}`)]
        .filter(Boolean)
        .join(', '),
      row: {title: nameOf(visit), meta: t(`appointmentStatus.${visit.status}`)},
      view: <StopPin number={number} status={visit.status} />,
      onPress: () => navigation.navigate('AppointmentDetail', {id: visit.id}),
    }));
  const markers = [...stops, ...here];

  return {
    label: t('day.map', {name: agent?.name ?? ''}),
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
