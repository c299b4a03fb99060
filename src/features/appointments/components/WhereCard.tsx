import {useTranslation} from 'react-i18next';
import {MAX_ADDRESS_LENGTH} from '@vereda/domain/records/appointment';
import type {Point} from '@vereda/domain/records/values';
import {Card, TextField} from '@shared/components';
import type {VisitDraft} from '../services/draft';
import {PlaceField} from './PlaceField';

interface WhereCardProps {
  draft: VisitDraft;
  onChange: (changes: Partial<VisitDraft>) => void;
  savedPoint?: Point;
  pointError?: string;
}

export function WhereCard({
  draft,
  onChange,
  savedPoint,
  pointError,
}: WhereCardProps) {
  const {t} = useTranslation('appointments');
  return (
    <Card>
      <TextField
        label={t('form.address')}
        optional
        wraps
        placeholder={t('form.addressHint')}
        maxLength={MAX_ADDRESS_LENGTH}
        value={draft.address}
        onChangeText={address => onChange({address})}
      />
      <PlaceField
        value={draft.point}
        onChange={point => onChange({point})}
        saved={savedPoint}
        error={pointError}
      />
    </Card>
  );
}
