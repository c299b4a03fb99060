import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDevice} from '@core/device/context';
import {Button, Sheet, TextField} from '@shared/components';
import {colors, radius} from '@shared/constants/theme';
import type {Point} from '@vereda/domain/records/values';
import {formatPoint, parsePoint} from '@vereda/domain/text/coordinates';

const MAP_SHARE = 0.45;

interface PointSheetProps {
  title: string;
  initial?: Point;
  /** Where the map opens when there is no point yet. */
  near?: Point;
  onSave: (point: Point) => void;
  onClose: () => void;
}

/** Places a point with no GPS: by a tap on the map, or by its coordinates. */
export function PointSheet({
  title,
  initial,
  near,
  onSave,
  onClose,
}: PointSheetProps) {
  const {t} = useTranslation('forms');
  const {views} = useDevice();
  const {height} = useWindowDimensions();
  const initialText = initial ? formatPoint(initial) : '';
  const [text, setText] = useState(initialText);
  const [framed, setFramed] = useState(initial ?? near);
  const [tried, setTried] = useState(false);
  const point = parsePoint(text);

  function type(typed: string) {
    setText(typed);
    setFramed(parsePoint(typed) ?? framed);
  }

  function save() {
    setTried(true);
    if (point) {
      onSave(point);
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={title}
      dirty={text !== initialText}
      onClose={onClose}
      footer={<Button label={t('geo.save')} onPress={save} />}>
      {views.Map && (
        <View style={[styles.map, {height: height * MAP_SHARE}]}>
          <views.Map
            label={t('geo.map')}
            markers={
              point
                ? [
                    {
                      ...point,
                      id: 'pin',
                      label: title,
                      view: <View style={styles.pin} />,
                    },
                  ]
                : []
            }
            frame={
              framed
                ? {key: formatPoint(framed), points: [framed]}
                : {key: '', points: []}
            }
            onPress={tapped => setText(formatPoint(tapped))}
          />
        </View>
      )}
      <TextField
        label={t('geo.coordinates')}
        help={t(views.Map ? 'geo.tapOrType' : 'geo.type')}
        error={tried && !point ? t('geo.notCoordinates') : undefined}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={text}
        onChangeText={type}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {overflow: 'hidden', borderRadius: radius.group},
  pin: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
