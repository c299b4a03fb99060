import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Button, Row} from '@shared/components';
import {currentStep, reviewStep, stepsOf} from '../services/formState';
import type {FormDraft, FormStore} from '../services/formStore';

interface FormFooterProps {
  form: FormStore;
  onSubmit: (draft: FormDraft) => unknown;
}

export function FormFooter({form, onSubmit}: FormFooterProps) {
  const {t} = useTranslation('forms');
  const isFirst = useStore(
    form.store,
    state => currentStep(state) === stepsOf(state)[0],
  );
  const isReview = useStore(
    form.store,
    state => currentStep(state) === reviewStep(state),
  );

  function submit() {
    const draft = form.finish();
    return draft && onSubmit(draft);
  }

  return (
    <Row gap="md">
      {!isFirst && (
        <Button
          variant="secondary"
          label={t('steps.previous')}
          onPress={form.back}
        />
      )}
      {isReview ? (
        <Button
          fill
          icon="paper-plane"
          label={t('actions.submit')}
          onPress={submit}
        />
      ) : (
        <Button fill label={t('actions.next')} onPress={form.next} />
      )}
    </Row>
  );
}
