import {useTranslation} from 'react-i18next';
import {byLabel} from '@vereda/domain/text/order';
import {useRecords} from '@core/hooks';
import {SelectField} from '@shared/components';

const UNDECIDED = '';

interface ProductFieldProps {
  value: string | undefined;
  onChange: (productId: string | undefined) => void;
}

export function ProductField({value, onChange}: ProductFieldProps) {
  const {t} = useTranslation('appointments');
  const offered = useRecords('product')
    .filter(({id, active}) => active || id === value)
    .map(({id, name}) => ({value: id, label: name}))
    .sort(byLabel);
  if (offered.length === 0) {
    return null;
  }
  return (
    <SelectField
      label={t('form.product')}
      optional
      options={[...offered, {value: UNDECIDED, label: t('form.noProduct')}]}
      value={value ?? UNDECIDED}
      onChange={picked => onChange(picked === UNDECIDED ? undefined : picked)}
    />
  );
}
