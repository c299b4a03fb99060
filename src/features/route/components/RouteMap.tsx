import {useTranslation} from 'react-i18next';
import {isUpcoming} from '@vereda/domain/visits/steps';
import type {MapMarker, MapProps} from '@core/device/views';
import {
  type DayRoute,
  PinMap,
  PositionDot,
  useVisitPin,
} from '@features/visits';
import {colors} from '@shared/constants/theme';

interface RouteMapProps extends Pick<MapProps, 'insets'> {
  day: DayRoute;
}

export function RouteMap({day, insets}: RouteMapProps) {
  const {t} = useTranslation('route');
  const pinOf = useVisitPin();

  const here: MapMarker[] = day.position
    ? [{...day.position, id: 'here', label: t('you'), view: <PositionDot />}]
    : [];
  const behind = day.visits
    .filter(({status}) => !isUpcoming(status))
    .map(visit => pinOf(visit, {status: visit.status}));
  const ahead = day.stops.map(({visit}, place) =>
    pinOf(visit, {number: place + 1}),
  );
  const way = [...here, ...ahead];
  const framed = [...way, ...day.underWay];

  return (
    <PinMap
      label={t('map')}
      markers={[...behind, ...[...way].reverse()]}
      lines={[{id: 'way', points: way, color: colors.primary}]}
      frame={{
        key: framed
          .map(({id}) => id)
          .sort()
          .join(),
        points: framed,
      }}
      insets={insets}
    />
  );
}
