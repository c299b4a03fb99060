import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {PRODUCT_ICONS, SettingsGroup, SettingsRow} from '@shared/components';
import type {Product} from '@vereda/domain/records/product';
import {byName} from '@vereda/domain/text/order';
import {useConnections} from '../hooks/useCore';
import {useTermsText} from '../hooks/useTermsText';
import {hostOf} from '../services/webAddress';

export function CoreSetup() {
  const {t} = useTranslation('institution');
  const navigation = useNavigation();
  const termsText = useTermsText();
  const {connections} = useConnections();
  const products = useRecords('product')
    .filter(({active}) => active)
    .sort(byName);

  function productRow(product: Product) {
    const {id, name, type} = product;
    const {isLacking, summary} = termsText(product);
    return (
      <SettingsRow
        key={id}
        icon={PRODUCT_ICONS[type]}
        tone={isLacking ? 'warning' : 'info'}
        label={name}
        help={summary}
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
