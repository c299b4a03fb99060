import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '@core/hooks';
import {
  TrackingSign,
  useDayRoute,
  usePosition,
  useShift,
} from '@features/visits';
import {Button, MapSheet, Page, Stack} from '@shared/components';
import {sizes, spacing} from '@shared/constants/theme';
import {useMeasure} from '@shared/hooks/useMeasure';
import {RouteMap} from '../components/RouteMap';
import {RouteSummary} from '../components/RouteSummary';
import {StopList} from '../components/StopList';
import {useOptimize} from '../hooks/useOptimize';

const SHEET_AT_REST = 230;

export function RouteScreen() {
  const {t} = useTranslation('route');
  const {views} = useDevice();
  const {endsAt, start} = useShift();
  const [overlay, measureOverlay] = useMeasure();
  const day = useDayRoute();
  const optimizer = useOptimize(day);
  usePosition();

  const startRoute = {
    icon: 'play',
    label: t('shift.start'),
    onPress: start,
  } as const;
  const stops = (
    <>
      <RouteSummary day={day} {...optimizer} />
      <StopList day={day} />
    </>
  );

  if (!views.Map || day.stops.length + day.underWay.length === 0) {
    return (
      <Page
        title={t('tabs.route')}
        footer={!endsAt && <Button {...startRoute} />}>
        <TrackingSign />
        {stops}
      </Page>
    );
  }
  return (
    <Page title={t('tabs.route')} scroll={false}>
      <MapSheet
        peek={SHEET_AT_REST}
        renderMap={bottom => (
          <>
            <RouteMap day={day} insets={{top: overlay.height, bottom}} />
            <View style={styles.shift} onLayout={measureOverlay}>
              {endsAt ? (
                <TrackingSign />
              ) : (
                <Stack align="center">
                  <Button compact {...startRoute} />
                </Stack>
              )}
            </View>
          </>
        )}>
        {stops}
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
