import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner, SettingsGroup, SettingsRow} from '@shared/components';
import {useFormat} from '@shared/format';
import type {Product} from '@vereda/domain/records/product';

export function ProductDetails({product}: {product: Product}) {
  const {t} = useTranslation('templates');
  const navigation = useNavigation();
  const format = useFormat();
  const {id, active, coreProductCode: code, rate} = product;
  const terms = [
    code ? t('product.code', {code}) : t('product.noCode'),
    rate && t('product.rate', {percent: format.number(rate.annualPercent)}),
  ];

  return (
    <>
      {!active && (
        <Banner tone="warning" message={t('product.inactiveNotice')} />
      )}
      <SettingsGroup>
        <SettingsRow
          icon="university"
          tone={code ? 'info' : 'warning'}
          label={t('product.terms')}
          help={terms.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('ProductTerms', {productId: id})}
        />
      </SettingsGroup>
    </>
  );
}
