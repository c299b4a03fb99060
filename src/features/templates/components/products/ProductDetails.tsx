import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useTermsText} from '@features/institution';
import {SyncTrouble} from '@features/sync';
import {Banner, SettingsGroup, SettingsRow} from '@shared/components';
import type {Product} from '@vereda/domain/records/product';

export function ProductDetails({product}: {product: Product}) {
  const {t} = useTranslation('templates');
  const navigation = useNavigation();
  const {id, active} = product;
  const {isLacking, summary} = useTermsText()(product);

  return (
    <>
      <SyncTrouble entity="product" id={id} />
      {!active && (
        <Banner tone="warning" message={t('product.inactiveNotice')} />
      )}
      <SettingsGroup>
        <SettingsRow
          icon="university"
          tone={isLacking ? 'warning' : 'info'}
          label={t('product.terms')}
          help={summary}
          onPress={() => navigation.navigate('ProductTerms', {productId: id})}
        />
      </SettingsGroup>
    </>
  );
}
