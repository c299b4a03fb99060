import {useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {MapProps} from '@core/device/views';
import {useDevice} from '@core/hooks';
import {PinMap} from '@features/visits';
import {IconButton, MapSheet, Page} from '@shared/components';
import {sizes, spacing} from '@shared/constants/theme';

interface MapPageProps extends ComponentProps<typeof Page> {
  map: MapProps;
  mapKey?: ReactNode;
}

/** A map under a sheet. With no map in the build, or nothing to put on it, the sheet's content alone. */
export function MapPage({map, mapKey, children, ...page}: MapPageProps) {
  const {t} = useTranslation('supervision');
  const {views} = useDevice();
  const [framings, setFramings] = useState(0);

  // With nothing left to frame, the map stays where it was.
  const [frame, setFrame] = useState(map.frame);
  const hasPoints = map.frame.points.length > 0;
  if (hasPoints && (frame.key !== map.frame.key || frame.points.length === 0)) {
    setFrame(map.frame);
  }

  if (!views.Map || frame.points.length === 0) {
    return <Page {...page}>{children}</Page>;
  }
  return (
    <Page {...page} scroll={false}>
      <MapSheet
        renderMap={covered => (
          <>
            <PinMap
              {...map}
              frame={{
                key: `${frame.key} ${framings}`,
                points: (hasPoints ? map.frame : frame).points,
              }}
              insets={{top: sizes.touch, bottom: covered}}
            />
            <View style={styles.reframe}>
              <IconButton
                raised
                icon="crosshairs"
                label={t('map.reframe')}
                onPress={() => setFramings(framings + 1)}
              />
            </View>
            {mapKey}
          </>
        )}>
        {children}
      </MapSheet>
    </Page>
  );
}

const styles = StyleSheet.create({
  reframe: {position: 'absolute', top: spacing.md, left: spacing.md},
});
