import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Point} from '@vereda/domain/records/values';
import {formatPoint} from '@vereda/domain/text/coordinates';
import type {MapMarker} from '@core/device/views';
import {useDevice} from '@core/hooks';
import {PositionDot, StopPin} from '@features/visits';
import {colors, radius} from '@shared/constants/theme';
import {useIsTablet} from '@shared/hooks/useIsTablet';

interface PlaceMapProps {
  point: Point;
  /** Where the agent stood to check in. */
  stoodAt?: Point;
}

/** A picture of the place. It takes no touches, so that the page scrolls over it. */
export function PlaceMap({point: {lat, lng}, stoodAt}: PlaceMapProps) {
  const {t} = useTranslation('appointments');
  const {views} = useDevice();
  const isTablet = useIsTablet();
  if (!views.Map) {
    return null;
  }
  const markers: MapMarker[] = [
    {id: 'place', lat, lng, label: t('place.label'), view: <StopPin />},
  ];
  if (stoodAt) {
    markers.push({
      ...stoodAt,
      id: 'checkIn',
      label: t('detail.checkedIn'),
      view: <PositionDot />,
    });
  }
  return (
    <View style={[styles.map, isTablet && styles.tall]}>
      <views.Map
        label={t('place.map')}
        markers={markers}
        lines={
          stoodAt && [
            {id: 'apart', points: markers, color: colors.warning, dashed: true},
          ]
        }
        frame={{key: markers.map(formatPoint).join(), points: markers}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 140,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.group,
  },
  tall: {height: 200},
});
