import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useTermsText} from '@features/institution';
import {SyncTrouble} from '@features/sync';
import {Banner, IconButton, ListCard, PRODUCT_ICONS} from '@shared/components';
import type {Product} from '@vereda/domain/records/product';

interface ProductDetailsProps {
  product: Product;
  onEdit: () => void;
}

export function ProductDetails({product, onEdit}: ProductDetailsProps) {
  const {t} = useTranslation('templates');
  const navigation = useNavigation();
  const {id, name, type, active} = product;
  const {isLacking, summary} = useTermsText()(product);

  return (
    <>
      <ListCard
        icon={PRODUCT_ICONS[type]}
        tone={active ? 'info' : 'neutral'}
        title={name}
        meta={t(`productTypes.${type}`)}
        actions={
          <IconButton
            icon="pencil"
            tone="info"
            label={t('product.edit')}
            onPress={onEdit}
          />
        }
      />
      <SyncTrouble entity="product" id={id} />
      {!active && (
        <Banner tone="warning" message={t('product.inactiveNotice')} />
      )}
      <ListCard
        icon="university"
        tone={isLacking ? 'warning' : 'info'}
        title={t('product.terms')}
        meta={summary}
        onPress={() => navigation.navigate('ProductTerms', {productId: id})}
      />
    </>
  );
}
