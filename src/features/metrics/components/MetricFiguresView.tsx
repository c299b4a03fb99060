import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  changeOf,
  standingOf,
  type Standing,
} from '@vereda/domain/metrics/targets';
import type {MetricFigures, Report} from '@vereda/domain/metrics/wire';
import {AppText, Pill, ProgressBar, Row, Stack} from '@shared/components';
import {spacing, type Tone} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useBasisText} from '../hooks/useBasisText';
import {useValueText} from '../hooks/useValueText';
import {MetricChart} from './chart/MetricChart';

const STANDING_TONES: Record<Standing, Tone> = {
  reached: 'success',
  within: 'success',
  onPace: 'info',
  underway: 'info',
  below: 'warning',
  over: 'warning',
};

interface FiguresProps {
  figures: MetricFigures;
  report: Report;
}

function ChangePill({figures}: Pick<FiguresProps, 'figures'>) {
  const {t} = useTranslation('metrics');
  const format = useFormat();
  const change = changeOf(figures);
  if (!change) {
    return null;
  }
  const {ratio, isGood} = change;
  if (ratio === 0) {
    return <Pill label={t('change.none')} />;
  }
  const percent = (ratio > 0 ? '+' : '−') + format.percent(Math.abs(ratio));
  const judged = isGood ? 'success' : 'error';
  return (
    <Pill
      icon={ratio > 0 ? 'arrow-up' : 'arrow-down'}
      tone={isGood === undefined ? 'neutral' : judged}
      label={
        figures.definition.aggregate === 'rate'
          ? t('change.points', {number: percent.replace('%', '')})
          : percent
      }
    />
  );
}

function TargetProgress({figures, report}: FiguresProps) {
  const {t} = useTranslation('metrics');
  const {valueText} = useValueText(figures.definition);
  const {value, target} = figures;
  if (target === null) {
    return null;
  }
  const standing = standingOf(figures, report);
  const tone = standing && STANDING_TONES[standing];
  const label = t(figures.definition.better === 'lower' ? 'limit' : 'target', {
    value: valueText(target),
  });
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="meta" tone="secondary" tabular>
          {label}
        </AppText>
        {standing && (
          <AppText variant="caption" tone={tone}>
            {t(`standing.${standing}`)}
          </AppText>
        )}
      </Row>
      <ProgressBar
        label={label}
        value={Number(value) / Number(target)}
        tone={tone}
      />
    </Stack>
  );
}

export function MetricFiguresView({figures, report}: FiguresProps) {
  const {t} = useTranslation('metrics');
  const {definition, value, previous} = figures;
  const {valueText} = useValueText(definition);
  const basis = useBasisText(definition)(figures);
  return (
    <>
      <Stack gap="xs">
        <Row wrap gap="none" align="baseline" style={styles.headline}>
          <AppText variant="display" tabular maxFontSizeMultiplier={1.2}>
            {valueText(value)}
          </AppText>
          {basis ? (
            <AppText variant="meta" tone="secondary" tabular>
              {basis}
            </AppText>
          ) : null}
        </Row>
        {previous !== null && (
          <Row wrap>
            <ChangePill figures={figures} />
            <AppText variant="meta" tone="secondary" tabular>
              {t('change.before', {value: valueText(previous)})}
            </AppText>
          </Row>
        )}
      </Stack>
      <TargetProgress figures={figures} report={report} />
      <MetricChart figures={figures} report={report} />
    </>
  );
}

const styles = StyleSheet.create({headline: {columnGap: spacing.sm}});
