import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {SyncTrouble} from '@features/sync';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';
import {useRequestLook} from '../hooks/useRequestLook';

/** Tells the requester where a request that has erased nobody stands. */
export function Outcome({request}: {request: DeletionRequest}) {
  const {t} = useTranslation('privacy');
  const format = useFormat();
  const {stage, pill} = useRequestLook(request);
  const day = format.day(request.closedAt ?? request.createdAt);

  if (stage === 'done') {
    return null;
  }
  return (
    <>
      {stage !== 'refused' && (
        <Banner
          tone={stage === 'rejected' ? 'error' : 'info'}
          icon={pill.icon}
          title={t(`outcome.${stage}`, {day})}
          message={
            stage === 'rejected'
              ? (request.rejectionReason ?? '')
              : t(`outcome.${stage}Hint`)
          }
        />
      )}
      <SyncTrouble entity="deletionRequest" id={request.id} />
    </>
  );
}
