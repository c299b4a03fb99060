import {useTranslation} from 'react-i18next';
import {useRecords, useWorkspace} from '@core/hooks';
import {
  Button,
  SelectField,
  Sheet,
  SwitchRow,
  TextField,
} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {PRODUCT_TYPES, type Product} from '@vereda/domain/records/product';
import {isNameTaken} from '@vereda/domain/text/names';
import {useSheetDraft} from '../../hooks/useSheetDraft';

const NEW_PRODUCT = {
  name: '',
  type: 'loan',
  coreProductCode: '',
  active: true,
  revision: 0,
} as const;

/** A core's code for a loan may be its code for some savings account too. */
const NO_TERMS = {
  coreProductCode: '',
  rate: undefined,
  autoApproveUpTo: undefined,
};

interface ProductSheetProps {
  product?: Product;
  onSaved?: (productId: string) => void;
  onClose: () => void;
}

export function ProductSheet({product, onSaved, onClose}: ProductSheetProps) {
  const {t} = useTranslation('templates');
  const {records, newId} = useWorkspace();
  const products = useRecords('product');
  const trySaving = useTrySaving();
  // Only what was changed here is held, so that a colleague's other changes stand.
  const {draft, change, dirty, showErrors, revealErrors} = useSheetDraft<
    Partial<Product>
  >(() => ({}));
  const edited = {...(product ?? NEW_PRODUCT), ...draft};
  const isRetyped = product && edited.type !== product.type;
  const name = edited.name.trim();
  const isNamed = name && !isNameTaken(edited, products);

  function save() {
    revealErrors();
    const id = product?.id ?? newId();
    const saved = {...edited, ...(isRetyped && NO_TERMS), id, name};
    if (isNamed && trySaving(() => records.save('product', saved))) {
      onClose();
      onSaved?.(id);
    }
  }

  return (
    <Sheet
      visible
      title={t(product ? 'product.edit' : 'product.new')}
      dirty={dirty}
      onClose={onClose}
      footer={<Button label={t('product.save')} onPress={save} />}>
      <TextField
        wraps
        label={t('product.name')}
        error={
          showErrors && !isNamed
            ? t(name ? 'product.nameTaken' : 'product.needsName')
            : undefined
        }
        maxLength={120}
        value={edited.name}
        onChangeText={text => change({name: text})}
      />
      <SelectField
        label={t('product.type')}
        help={isRetyped ? t('product.retyped') : undefined}
        options={PRODUCT_TYPES.map(value => ({
          value,
          label: t(`productTypes.${value}`),
        }))}
        value={edited.type}
        onChange={type => change({type})}
      />
      {product && (
        <SwitchRow
          label={t('product.active')}
          help={t('product.activeHelp')}
          value={edited.active}
          onChange={active => change({active})}
        />
      )}
    </Sheet>
  );
}
