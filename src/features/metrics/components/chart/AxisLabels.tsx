import {StyleSheet, View} from 'react-native';
import {AppText} from '@shared/components';
import {spacing} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {WEEK, type ChartLayout} from '../../services/chartLayout';

const LINE_HEIGHT = 14;
const DAY_WIDTH = 48;

export function AxisLabels({layout}: {layout: ChartLayout}) {
  const format = useFormat();
  const {ticks, points, left, width, step} = layout;
  const every = Math.ceil((DAY_WIDTH + spacing.sm) / step);
  const isWeek = points.length <= WEEK;
  const labelled = points.filter(
    ({x}, index) =>
      isWeek || (index % every === 0 && x + DAY_WIDTH / 3 < width),
  );
  return (
    <View aria-hidden style={styles.labels}>
      {ticks.map(({y, text}) => (
        <AppText
          key={y}
          tone="muted"
          align="right"
          tabular
          allowFontScaling={false}
          style={[
            styles.label,
            {top: y - LINE_HEIGHT / 2, right: width - left + spacing.sm},
          ]}>
          {text}
        </AppText>
      ))}
      {labelled.map(({day, x}) => (
        <AppText
          key={day}
          tone="muted"
          align="center"
          allowFontScaling={false}
          style={[styles.label, styles.day, {left: x - DAY_WIDTH / 2}]}>
          {format.day(day, isWeek ? 'weekday' : 'short')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  label: {position: 'absolute', fontSize: 11, lineHeight: LINE_HEIGHT},
  day: {bottom: 0, width: DAY_WIDTH},
});
