import {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MAX_TARGET} from '@vereda/domain/metrics/problems';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {useInstitution, useWorkspace} from '@core/hooks';
import {problemText} from '@features/forms';
import {useConfirm, useLeaveGuard, useToast} from '@shared/components';
import {useFormat} from '@shared/format';
import {useMetricName} from '@shared/hooks/useMetricName';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {
  readDraft,
  TARGET_DECIMALS,
  toDraft,
  type MetricDraft,
} from '../services/draft';

export function useMetricEditor(stored: MetricDefinition | undefined) {
  const {t} = useTranslation('metrics');
  const forms = useTranslation('forms');
  const {records, newId} = useWorkspace();
  const institution = useInstitution();
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useMetricName();
  const trySaving = useTrySaving();
  const confirm = useConfirm();
  const toast = useToast();

  const [opened] = useState(() =>
    toDraft(
      stored
        ? {...stored, name: nameOf(stored)}
        : {id: newId(), name: '', source: 'applications', aggregate: 'count'},
      institution.numberFormat,
    ),
  );
  const [draft, setDraft] = useState(opened);
  const [showErrors, setShowErrors] = useState(false);
  const allowLeaving = useLeaveGuard(draft !== opened);
  const {definition, problems, typingProblem} = useMemo(
    () => readDraft(draft, institution),
    [draft, institution],
  );

  function targetError() {
    if (typingProblem) {
      const problem = {code: typingProblem, limit: TARGET_DECIMALS};
      return problemText(forms.t, 'number', problem, institution);
    }
    const max = format.number(draft.aggregate === 'rate' ? 100 : MAX_TARGET);
    return problems.includes('target')
      ? t('editor.errors.target', {max})
      : undefined;
  }

  const errors = {
    name: definition.name ? undefined : t('editor.errors.name'),
    field: problems.includes('field') ? t('editor.errors.field') : undefined,
    numerator:
      problems.includes('numerator') && !draft.numerator
        ? t('editor.errors.numerator')
        : undefined,
    target: targetError(),
  };

  const mistakes = new Set(
    [...problems, errors.name && 'name', errors.target && 'target'].filter(
      Boolean,
    ),
  ).size;

  function finish(write: () => void, message: string) {
    if (trySaving(write)) {
      toast(message);
      allowLeaving();
      navigation.goBack();
    }
  }

  return {
    draft,
    definition,
    showErrors,
    errors: showErrors ? errors : undefined,
    mistakes: showErrors ? mistakes : 0,
    canPreview: problems.length === 0,
    change: (changes: Partial<MetricDraft>) =>
      setDraft(current => ({...current, ...changes})),

    save() {
      if (mistakes > 0) {
        return setShowErrors(true);
      }
      // A name left as it was shown keeps a built-in metric translated.
      const name =
        stored && definition.name === opened.name
          ? stored.name
          : definition.name;
      finish(
        () => records.save('metricDefinition', {...definition, name}),
        t('editor.saved'),
      );
    },

    async remove() {
      const isSure = await confirm({
        title: t('editor.deleteTitle', {name: opened.name}),
        message: t('editor.deleteMessage'),
        confirmLabel: t('actions.delete'),
        danger: true,
      });
      if (isSure) {
        finish(
          () => records.remove('metricDefinition', draft.id),
          t('editor.deleted'),
        );
      }
    },
  };
}

export type MetricEditor = ReturnType<typeof useMetricEditor>;
