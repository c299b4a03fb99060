import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MapMarker, MapProps} from '@core/device/views';
import {useDevice} from '@core/hooks';
import {AppText, ListCard, Sheet, Stack} from '@shared/components';
import {colors, radius, sizes, spacing} from '@shared/constants/theme';
import {pileUp} from '../services/piles';

export interface Pin extends MapMarker {
  /** Its row in the list of a pile. With none, it is a dot that joins no pile. */
  row?: {title: string; meta: string};
  widthPx?: number;
}

interface PinMapProps extends MapProps {
  markers: Pin[];
}

/** A map on which a pin that covers others counts them, and opens a list of them all. */
export function PinMap({markers, ...map}: PinMapProps) {
  const {t} = useTranslation('route');
  const {views} = useDevice();
  const [degreesPerPixel, setDegreesPerPixel] = useState(0);
  const [listedIds, setListedIds] = useState<string[]>([]);
  const listed = listedIds.flatMap(id => markers.filter(pin => pin.id === id));
  const close = () => setListedIds([]);

  function open(pin: Pin) {
    close();
    pin.onPress?.();
  }

  function toMarker(pile: [Pin, ...Pin[]]): MapMarker {
    const [top] = pile;
    const count = pile.length - 1;
    if (count === 0) {
      return top;
    }
    return {
      ...top,
      label: t('pile.label', {top: top.label, count}),
      onPress: () => setListedIds(pile.map(({id}) => id)),
      view: (
        <View style={styles.pile}>
          {top.view}
          <View style={styles.badge}>
            <AppText variant="caption" tone="inverse" allowFontScaling={false}>
              +{count}
            </AppText>
          </View>
        </View>
      ),
    };
  }

  if (!views.Map) {
    return null;
  }
  const pins = markers.filter(({row}) => row);
  const dots = markers.filter(marker => !pins.includes(marker));
  return (
    <>
      <views.Map
        {...map}
        markers={[...dots, ...pileUp(pins, degreesPerPixel).map(toMarker)]}
        onZoom={setDegreesPerPixel}
      />
      <Sheet
        visible={listed.length > 0}
        title={t('pile.title')}
        onClose={close}>
        <Stack gap="sm">
          {listed.map(pin => (
            <ListCard
              key={pin.id}
              leading={
                <View aria-hidden style={styles.pile}>
                  {pin.view}
                </View>
              }
              title={pin.label}
              {...pin.row}
              onPress={pin.onPress && (() => open(pin))}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.toast,
  },
});
