import {useTranslation} from 'react-i18next';
import {takesField} from '@vereda/domain/metrics/formula';
import {
  AGGREGATES,
  MAX_METRIC_NAME,
  METRIC_SOURCES,
  type MetricSource,
} from '@vereda/domain/records/metricDefinition';
import {useInstitution} from '@core/hooks';
import {ConditionEditor} from '@features/conditions';
import {Card, SelectField, TextField, useConfirm} from '@shared/components';
import type {MetricEditor} from '../../hooks/useMetricEditor';
import {useSubjects} from '../../hooks/useSubjects';

export function FormulaFields({editor}: {editor: MetricEditor}) {
  const {t} = useTranslation('metrics');
  const confirm = useConfirm();
  const {draft, errors, showErrors, change} = editor;
  const subjects = useSubjects(draft.source);
  const conditions = {subjects, showErrors, institution: useInstitution()};

  async function pickSource(source: MetricSource) {
    if (source === draft.source) {
      return;
    }
    const isSure =
      !(draft.filter || draft.numerator) ||
      (await confirm({
        title: t('editor.changeSourceTitle'),
        message: t('editor.changeSourceMessage'),
        confirmLabel: t('actions.continue'),
      }));
    if (isSure) {
      change({
        source,
        field: undefined,
        filter: undefined,
        numerator: undefined,
      });
    }
  }

  return (
    <>
      <Card gap="lg">
        <TextField
          wraps
          label={t('editor.name')}
          placeholder={t('editor.nameExample')}
          maxLength={MAX_METRIC_NAME}
          error={errors?.name}
          value={draft.name}
          onChangeText={name => change({name})}
        />
        <SelectField
          label={t('editor.source')}
          options={METRIC_SOURCES.map(value => ({
            value,
            label: t(`sources.${value}.label`),
            description: t(`sources.${value}.description`),
          }))}
          value={draft.source}
          onChange={pickSource}
        />
        <SelectField
          label={t('editor.aggregate')}
          options={AGGREGATES.map(value => ({
            value,
            label: t(`aggregates.${value}.label`),
            description: t(`aggregates.${value}.description`),
          }))}
          value={draft.aggregate}
          onChange={aggregate => change({aggregate})}
        />
        {takesField(draft.aggregate) && (
          <SelectField
            label={t(
              draft.aggregate === 'sum' ? 'editor.sumOf' : 'editor.averageOf',
            )}
            error={errors?.field}
            options={subjects
              .filter(({kind}) => kind === 'number')
              .map(({key, label}) => ({value: key, label}))}
            value={draft.field}
            onChange={field => change({field})}
          />
        )}
      </Card>
      <Card gap="lg">
        <ConditionEditor
          {...conditions}
          label={t('editor.filter')}
          optional
          value={draft.filter}
          onChange={filter => change({filter})}
        />
        {draft.aggregate === 'rate' && (
          <ConditionEditor
            {...conditions}
            label={t('editor.numerator')}
            help={t('editor.numeratorHelp')}
            error={errors?.numerator}
            value={draft.numerator}
            onChange={numerator => change({numerator})}
          />
        )}
      </Card>
    </>
  );
}
