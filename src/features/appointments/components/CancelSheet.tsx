import {useTranslation} from 'react-i18next';
import {MAX_REASON_LENGTH} from '@vereda/domain/records/appointment';
import {TextSheet} from '@shared/components';

const USUAL_REASONS = ['asked', 'uninterested', 'road', 'mistake'] as const;

interface CancelSheetProps {
  /** Gives whether the visit was cancelled. */
  onCancelVisit: (reason: string) => boolean;
  onClose: () => void;
}

export function CancelSheet({onCancelVisit, onClose}: CancelSheetProps) {
  const {t} = useTranslation('appointments');
  return (
    <TextSheet
      danger
      title={t('cancel.action')}
      label={t('cancel.reason')}
      help={t('isFinal')}
      required={t('cancel.needsReason')}
      maxLength={MAX_REASON_LENGTH}
      suggestions={USUAL_REASONS.map(usual => t(`cancel.usual.${usual}`))}
      submitLabel={t('cancel.action')}
      onSubmit={onCancelVisit}
      onClose={onClose}
    />
  );
}
