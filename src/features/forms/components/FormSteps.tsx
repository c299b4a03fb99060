import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {
  AppText,
  FilterChips,
  ProgressBar,
  Row,
  Stack,
} from '@shared/components';
import {currentStep, stepMark, stepsOf} from '../services/formState';
import type {FormStore} from '../services/formStore';
import {stepTitle} from '../services/stepTitle';

const DONE = {icon: 'check', tone: 'success'} as const;
const FAULTY = {icon: 'exclamation-circle', tone: 'error'} as const;

export function FormSteps({form}: {form: FormStore}) {
  const {t} = useTranslation('forms');
  const template = useStore(form.store, state => state.template);
  const steps = useStore(form.store, useShallow(stepsOf));
  const current = useStore(form.store, currentStep);
  const marks = useStore(
    form.store,
    useShallow(state =>
      state.template.sections.map(section => stepMark(state, section)),
    ),
  );

  const position = steps.indexOf(current) + 1;
  const progress = t('steps.progress', {position, total: steps.length});
  return (
    <Stack gap="xs">
      <Row gap="md">
        <Stack fill>
          <ProgressBar label={progress} value={position / steps.length} />
        </Stack>
        <AppText aria-live="polite" variant="caption" tone="secondary" tabular>
          {progress}
        </AppText>
      </Row>
      <FilterChips
        label={t('steps.label')}
        options={steps.map(step => {
          const mark = marks[step];
          return {
            value: step,
            label: stepTitle(t, template, step),
            ...(mark === 'done' && DONE),
            ...(typeof mark === 'number' && {...FAULTY, count: mark}),
          };
        })}
        value={current}
        onChange={form.goTo}
      />
    </Stack>
  );
}
