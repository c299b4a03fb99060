import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {addsUp} from '@vereda/domain/metrics/formula';
import {lengthOf} from '@vereda/domain/metrics/periods';
import type {MetricFigures, Report} from '@vereda/domain/metrics/wire';
import {AppText, Row, Stack} from '@shared/components';
import {colors, tones} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useMeasure} from '@shared/hooks/useMeasure';
import {useValueText} from '../../hooks/useValueText';
import {layOutChart, nearestDay, WEEK} from '../../services/chartLayout';
import {AxisLabels} from './AxisLabels';
import {Bars, Trend} from './marks';

const TARGET_STROKE = {
  stroke: tones.success.text,
  strokeWidth: 1.5,
  strokeDasharray: '4 3',
};
const KEY_WIDTH = 18;

interface MetricChartProps {
  figures: MetricFigures;
  report: Report;
}

/** Bars for what adds up, and a line for a rate or an average. A tap reads out a day. */
export function MetricChart({figures, report}: MetricChartProps) {
  const {t} = useTranslation('metrics');
  const format = useFormat();
  const {definition, series, target} = figures;
  const {unit, symbol, valueText, tickText} = useValueText(definition);
  const [{width, height}, onLayout] = useMeasure();
  const [tapped, setTapped] = useState<string>();

  const isTotal = addsUp(definition.aggregate);
  const isBlank = series.every(
    ({value}) => value === null || (isTotal && Number(value) === 0),
  );
  const layout = layOutChart({
    // A month's chart grows with the month, from a week's width.
    series: series.filter(
      ({day}, index) => index < WEEK || day <= report.today,
    ),
    width,
    height,
    tickText,
    isWhole: definition.aggregate === 'count',
    target:
      target === null
        ? undefined
        : Number(target) / (isTotal ? lengthOf(report.days) : 1),
  });
  const dayText = ({day, value}: (typeof series)[number]) =>
    `${format.day(day, 'short')}: ${valueText(value)}`;
  const readOut = layout.drawn.find(({day}) => day === tapped);
  const picked =
    readOut?.day ?? (report.period === 'day' ? report.days.from : undefined);
  const caption =
    symbol && unit !== 'ratio'
      ? t('chart.unitByDay', {unit: symbol})
      : t('chart.byDay');
  const Marks = isTotal ? Bars : Trend;
  const across = (y: number) => ({x1: layout.left, x2: width, y1: y, y2: y});

  if (isBlank) {
    return (
      <AppText variant="meta" tone="muted">
        {t('chart.blank')}
      </AppText>
    );
  }
  return (
    <Stack gap="xs" style={styles.chart}>
      <Row wrap justify="space-between">
        <AppText variant="caption" tone={readOut ? 'info' : 'muted'} tabular>
          {readOut ? dayText(readOut) : caption}
        </AppText>
        {target !== null && (
          <Row gap="xs" aria-hidden>
            <Svg width={KEY_WIDTH} height={2}>
              <Line x2={KEY_WIDTH} y1={1} y2={1} {...TARGET_STROKE} />
            </Svg>
            <AppText variant="caption" tone="muted">
              {t(isTotal ? 'chart.dailyTarget' : 'chart.target')}
            </AppText>
          </Row>
        )}
      </Row>
      <View
        accessible
        role="img"
        aria-label={[caption, ...layout.drawn.map(dayText)].join('; ')}
        style={styles.plot}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({nativeEvent}) => {
          const day = nearestDay(layout, nativeEvent.locationX);
          setTapped(day === tapped ? undefined : day);
        }}>
        {width > 0 && (
          <View style={styles.drawing}>
            <Svg width={width} height={height}>
              {layout.ticks.map(({y}) => (
                <Line key={y} {...across(y)} stroke={colors.border} />
              ))}
              <Marks layout={layout} picked={picked} />
              {layout.target !== undefined && (
                <Line {...across(layout.target)} {...TARGET_STROKE} />
              )}
            </Svg>
            <AxisLabels layout={layout} />
          </View>
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Beside a taller card, the chart takes up the difference.
  chart: {flexGrow: 1},
  plot: {flexGrow: 1, minHeight: 140},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
