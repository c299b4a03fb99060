import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {useEntry, useRecord, useUserNames} from '@core/hooks';

const LOOKS = {
  unsent: {tone: 'neutral', icon: 'cloud-upload'},
  refused: {tone: 'error', icon: 'exclamation-circle'},
  open: {tone: 'warning', icon: 'clock-o'},
  done: {tone: 'success', icon: 'check'},
  rejected: {tone: 'error', icon: 'ban'},
} as const;

/** Where a request stands, and whom it is about as far as this phone knows. */
export function useRequestLook(request: DeletionRequest) {
  const {t} = useTranslation('privacy');
  const {id, status, subjectType, subjectId} = request;
  const applicant = useRecord('applicant', subjectId);
  const nameOf = useUserNames();
  const item = useEntry('deletionRequest', id)?.item;
  const queued = item?.isRefused ? 'refused' : 'unsent';
  const stage = item && status === 'open' ? queued : status;
  return {
    stage,
    name:
      applicant?.fullName ?? nameOf(subjectId) ?? t(`unnamed.${subjectType}`),
    pill: {...LOOKS[stage], label: t(`stages.${stage}`)},
  } as const;
}
