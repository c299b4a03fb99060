import {useTranslation} from 'react-i18next';
import {closeDeletionRequest} from '@vereda/domain/privacy/wire';
import {MAX_REJECTION_LENGTH} from '@vereda/domain/records/deletionRequest';
import {useServerCommand} from '@core/hooks';
import {TextSheet} from '@shared/components';

export function RejectSheet({id, onClose}: {id: string; onClose: () => void}) {
  const {t} = useTranslation('privacy');
  const {run, error} = useServerCommand(closeDeletionRequest);
  return (
    <TextSheet
      title={t('reject.title')}
      label={t('reject.reason')}
      help={t('reject.reasonHelp')}
      required={t('reject.required')}
      maxLength={MAX_REJECTION_LENGTH}
      submitLabel={t('reject.confirm')}
      error={error}
      onSubmit={rejectionReason =>
        run({params: {id}, body: {status: 'rejected', rejectionReason}})
      }
      onClose={onClose}
    />
  );
}
