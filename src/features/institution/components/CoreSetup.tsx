import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {PRODUCT_ICONS, SettingsGroup, SettingsRow} from '@shared/components';
import {useFormat} from '@shared/format';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import type {Product} from '@vereda/domain/records/product';
import {useConnections} from '../hooks/useCore';

const hostOf = (address: string) => address.split('/')[2];

export function CoreSetup() {
  const {t} = useTranslation('institution');
  const navigation = useNavigation();
  const format = useFormat();
  const {connections} = useConnections();
  const products = useRecords('product')
    .filter(({active}) => active)
    .sort((a, b) => a.name.localeCompare(b.name));

  function productRow(product: Product) {
    const {id, name, type, coreProductCode: code, rate} = product;
    const isUnconnected = connections && !connectionFor(product, connections);
    const lack = isUnconnected
      ? t('hub.noConnection')
      : !code && t('hub.noCode');
    const terms = [
      t('hub.code', {code}),
      rate && t('hub.rate', {percent: format.number(rate.annualPercent)}),
    ];
    return (
      <SettingsRow
        key={id}
        icon={PRODUCT_ICONS[type]}
        tone={lack ? 'warning' : 'info'}
        label={name}
        help={lack || terms.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ProductTerms', {productId: id})}
      />
    );
  }

  return (
    <>
      {connections && connections.length > 0 && (
        <SettingsGroup title={t('hub.connections')}>
          {connections.map(({id, name, baseUrl}) => (
            <SettingsRow
              key={id}
              icon="plug"
              label={name}
              help={hostOf(baseUrl)}
              onPress={() => navigation.navigate('CoreConnection', {id})}
            />
          ))}
          <SettingsRow
            icon="plus"
            tone="neutral"
            label={t('hub.addConnection')}
            onPress={() => navigation.navigate('CoreConnection', {})}
          />
        </SettingsGroup>
      )}
      {products.length > 0 && (
        <SettingsGroup title={t('hub.products')}>
          {products.map(productRow)}
        </SettingsGroup>
      )}
    </>
  );
}
