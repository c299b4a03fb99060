import {useTranslation} from 'react-i18next';
import {addsUp} from '@vereda/domain/metrics/formula';
import {DIRECTIONS} from '@vereda/domain/records/metricDefinition';
import {PERIODS} from '@vereda/domain/time/calendar';
import {Card, Field, SegmentedControl, TextField} from '@shared/components';
import type {MetricEditor} from '../../hooks/useMetricEditor';
import {useValueText} from '../../hooks/useValueText';

export function TargetFields({editor}: {editor: MetricEditor}) {
  const {t} = useTranslation('metrics');
  const {draft, definition, errors, change} = editor;
  const {unit, symbol} = useValueText(definition);
  const isTotal = addsUp(draft.aggregate);
  return (
    <Card gap="lg">
      <TextField
        label={t(isTotal ? 'editor.agentTarget' : 'editor.target')}
        help={isTotal ? t('editor.agentTargetHelp') : undefined}
        optional
        keyboardType="numeric"
        {...(unit === 'money' ? {prefix: symbol} : {suffix: symbol})}
        error={errors?.target}
        value={draft.target}
        onChangeText={target => change({target})}
      />
      {isTotal && draft.target !== '' && (
        <Field label={t('editor.targetPer')}>
          <SegmentedControl
            label={t('editor.targetPer')}
            options={PERIODS.map(value => ({
              value,
              label: t(`period.${value}`),
            }))}
            value={draft.targetPer}
            onChange={targetPer => change({targetPer})}
          />
        </Field>
      )}
      <Field label={t('editor.better')}>
        <SegmentedControl
          label={t('editor.better')}
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`directions.${value}`),
          }))}
          value={draft.better}
          onChange={better => change({better})}
        />
      </Field>
    </Card>
  );
}
