import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_REASON_LENGTH} from '@vereda/domain/records/appointment';
import {Button, Chip, ChipRow, Sheet, TextField} from '@shared/components';

const USUAL_REASONS = ['asked', 'uninterested', 'road', 'mistake'] as const;

interface CancelSheetProps {
  /** Gives whether the visit was cancelled. */
  onCancelVisit: (reason: string) => boolean;
  onClose: () => void;
}

export function CancelSheet({onCancelVisit, onClose}: CancelSheetProps) {
  const {t} = useTranslation('appointments');
  const [typed, setTyped] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const reason = typed.trim();

  function cancelVisit() {
    setHasTried(true);
    if (reason && onCancelVisit(reason)) {
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={t('cancel.action')}
      dirty={Boolean(reason)}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t('cancel.action')}
          onPress={cancelVisit}
        />
      }>
      <TextField
        label={t('cancel.reason')}
        help={t('isFinal')}
        error={hasTried && !reason ? t('cancel.needsReason') : undefined}
        multiline
        maxLength={MAX_REASON_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {!reason && (
        <ChipRow>
          {USUAL_REASONS.map(usual => t(`cancel.usual.${usual}`)).map(text => (
            <Chip key={text} label={text} onPress={() => setTyped(text)} />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
