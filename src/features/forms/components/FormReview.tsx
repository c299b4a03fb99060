import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Banner} from '@shared/components';
import {recommend} from '@vereda/domain/forms/eligibility';
import type {Field} from '@vereda/domain/records/formTemplate';
import type {FormStore} from '../services/formStore';
import {problemText} from '../services/problemText';
import {AnswersSummary} from './AnswersSummary';

export function FormReview({
  form,
  children,
}: {
  form: FormStore;
  children: ReactNode;
}) {
  const {t} = useTranslation('forms');
  const {template, answers, problems, institution} = useStore(form.store);
  const {outcome, reasons} = recommend(template, answers);

  function errorOf({key, type}: Field) {
    const problem = problems.get(key);
    return problem && problemText(t, type, problem, institution);
  }

  return (
    <>
      {problems.size > 0 ? (
        <Banner
          tone="error"
          message={t('review.problems', {count: problems.size})}
          action={{label: t('review.fix'), onPress: form.finish}}
        />
      ) : outcome === 'approve' ? (
        <Banner message={t('review.ready')} />
      ) : (
        <Banner
          tone="warning"
          title={t(`review.${outcome}`)}
          message={[...reasons, t('review.advice')].join('\n')}
        />
      )}
      {problems.size === 0 && children}
      <AnswersSummary
        template={template}
        answers={answers}
        loadAttachment={form.loadAttachment}
        errorOf={errorOf}
        onEdit={form.goTo}
      />
    </>
  );
}
