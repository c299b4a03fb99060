import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {closeDeletionRequest} from '@vereda/domain/privacy/wire';
import {MAX_REJECTION_LENGTH} from '@vereda/domain/records/deletionRequest';
import {useServerCommand} from '@core/hooks';
import {Button, FormProblem, Sheet, TextField} from '@shared/components';

export function RejectSheet({id, onClose}: {id: string; onClose: () => void}) {
  const {t} = useTranslation('privacy');
  const {run, error} = useServerCommand(closeDeletionRequest);
  const [typed, setTyped] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const rejectionReason = typed.trim();

  async function reject() {
    setWasTried(true);
    const body = {status: 'rejected', rejectionReason} as const;
    if (rejectionReason && (await run({params: {id}, body}))) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={t('reject.title')}
      dirty={Boolean(rejectionReason)}
      onClose={onClose}
      footer={
        <>
          <FormProblem error={error} />
          <Button label={t('reject.confirm')} onPress={reject} />
        </>
      }>
      <TextField
        autoFocus
        multiline
        label={t('reject.reason')}
        help={t('reject.reasonHelp')}
        error={wasTried && !rejectionReason ? t('reject.required') : undefined}
        maxLength={MAX_REJECTION_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
