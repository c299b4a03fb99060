import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '@core/hooks';
import {useDayRoute, usePosition} from '@features/visits';
import {MapSheet, Page} from '@shared/components';
import {sizes, spacing} from '@shared/constants/theme';
import {RouteMap} from '../components/RouteMap';
import {ShiftControl} from '../components/ShiftControl';
import {StopList} from '../components/StopList';

const SHEET_AT_REST = 230;
const SHIFT_CONTROL_HEIGHT = 68;

export function RouteScreen() {
  const {t} = useTranslation('route');
  const {Map: MapView} = useDevice().views;
  const day = useDayRoute();
  usePosition();

  if (!MapView || day.stops.length + day.underWay.length === 0) {
    return (
      <Page title={t('tabs.route')}>
        <ShiftControl />
        <StopList day={day} />
      </Page>
    );
  }
  return (
    <Page title={t('tabs.route')} scroll={false}>
      <MapSheet
        peek={SHEET_AT_REST}
        renderMap={bottom => (
          <>
            <RouteMap
              MapView={MapView}
              day={day}
              insets={{top: SHIFT_CONTROL_HEIGHT, bottom}}
            />
            <View style={styles.shift}>
              <ShiftControl />
            </View>
          </>
        )}>
        <StopList day={day} />
      </MapSheet>
    </Page>
  );
}

const styles = StyleSheet.create({
  shift: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
