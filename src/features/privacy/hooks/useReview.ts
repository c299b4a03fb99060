import {useTranslation} from 'react-i18next';
import {readUserActivity} from '@vereda/domain/accounts/wire';
import {
  closeDeletionRequest,
  reviewDeletionRequest,
} from '@vereda/domain/privacy/wire';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {useRecord, useServerCommand, useServerQuery} from '@core/hooks';
import {useConfirm} from '@shared/components';
import {useRequestLook} from './useRequestLook';

/** What an open request would erase, and the way to erase it. */
export function useReview(request: DeletionRequest) {
  const {t} = useTranslation('privacy');
  const confirm = useConfirm();
  const {id, subjectType, subjectId} = request;
  const {stage, name} = useRequestLook(request);
  const isSent = stage === 'open';
  const user = useRecord('user', subjectId);
  const queries = {
    applicant: useServerQuery(
      reviewDeletionRequest,
      {params: {id}},
      {isEnabled: isSent && subjectType === 'applicant'},
    ),
    user: useServerQuery(
      readUserActivity,
      {params: {id: subjectId}},
      {isEnabled: isSent && subjectType === 'user'},
    ),
  };
  const close = useServerCommand(closeDeletionRequest);
  const holdings = queries.applicant.data;

  async function erase() {
    const isSure = await confirm({
      title: t('review.confirm', {name: holdings?.names[0] ?? name}),
      message: t(`review.confirmHint.${subjectType}`),
      confirmLabel: t('review.eraseForGood'),
      danger: true,
    });
    if (isSure) {
      const body = {status: 'done', idNumber: holdings?.idNumber} as const;
      if (!(await close.run({params: {id}, body}))) {
        await queries[subjectType].refetch();
      }
    }
  }

  return {
    name,
    isSent,
    user,
    holdings,
    activity: queries.user.data,
    query: queries[subjectType],
    erase,
    eraseError: close.error,
  };
}
