import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useIsOnline} from '@core/hooks';
import {APPLICATION_STATUS_LOOKS} from '@shared/components';
import type {Standing} from './useStanding';

/** The headline of an application, and a sentence on what happens or what to do next. */
export function useOutcome(
  {status, failure, attachments, replacedBy}: Application,
  {refusal, successor}: Standing,
  isOwn: boolean,
) {
  const {t} = useTranslation(['applications', 'applicants', 'errors']);
  const isOnline = useIsOnline();
  const title = t(`applicationStatus.${status}`);
  const look = APPLICATION_STATUS_LOOKS[status];
  const count = attachments.filter(({remoteKey}) => !remoteKey).length;

  function explain() {
    if (refusal) {
      return t(`errors:${refusal}`);
    }
    switch (status) {
      case 'error':
        return failure?.code === 'core_rejected' && !isOwn
          ? t('failures.rejectedForSupervisor')
          : t(`failures.${failure?.code ?? 'core_unavailable'}`);
      case 'draft':
      case 'queued':
        return t(isOnline ? 'outcome.sending' : 'outcome.queued');
      case 'submitted':
        return count > 0
          ? t('outcome.awaitingFiles', {count})
          : t('outcome.submitted');
      default:
        return t(`outcome.${status}`);
    }
  }

  if (!(status in APPLICATION_STATUS_LOOKS)) {
    return {
      tone: 'neutral',
      icon: 'question',
      title,
      message: t('outcome.unknown'),
    } as const;
  }
  if (successor || replacedBy) {
    return {
      tone: 'neutral',
      icon: 'clone',
      title: t('applicants:row.replaced'),
      message: t('outcome.replaced'),
    } as const;
  }
  return {
    ...(refusal ? APPLICATION_STATUS_LOOKS.error : look),
    title: refusal ? t('outcome.refused') : title,
    message: explain(),
  };
}
