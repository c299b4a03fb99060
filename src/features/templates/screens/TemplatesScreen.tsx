import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {SyncBadge, SyncNotices} from '@features/sync';
import {
  EmptyState,
  ListCard,
  Page,
  Pill,
  PRODUCT_ICONS,
} from '@shared/components';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {Product} from '@vereda/domain/records/product';
import {ProductSheet} from '../components/products/ProductSheet';
import {draftsOf} from '../services/drafts';

const activeFirst = (a: Product, b: Product) =>
  Number(b.active) - Number(a.active) || a.name.localeCompare(b.name);

export function TemplatesScreen() {
  const {t} = useTranslation('templates');
  const navigation = useNavigation();
  const products = useRecords('product');
  const templates = useRecords('formTemplate');
  const [creating, setCreating] = useState(false);
  const create = {
    icon: 'plus',
    label: t('product.new'),
    onPress: () => setCreating(true),
  } as const;
  const open = (productId: string) =>
    navigation.navigate('Product', {productId});

  function pillsOf({id, active}: Product) {
    const current = currentVersion(templates, id);
    const drafts = draftsOf(templates, id).length;
    return (
      <>
        {!active && <Pill icon="pause" label={t('product.inactive')} />}
        {active && current && (
          <Pill
            tone="success"
            icon="check"
            label={t('version.name', {version: current.version})}
          />
        )}
        {active && !current && <Pill label={t('product.unpublished')} />}
        {drafts > 0 && (
          <Pill
            tone="warning"
            icon="pencil"
            label={t('draft.count', {count: drafts})}
          />
        )}
      </>
    );
  }

  return (
    <Page
      title={t('tabs.templates')}
      right={<SyncBadge />}
      action={products.length > 0 ? create : undefined}>
      <SyncNotices />
      {products.length === 0 && (
        <EmptyState
          icon="file-text-o"
          title={t('empty.title')}
          message={t('empty.message')}
          action={create}
        />
      )}
      {[...products].sort(activeFirst).map(product => (
        <ListCard
          key={product.id}
          icon={PRODUCT_ICONS[product.type]}
          tone={product.active ? 'info' : 'neutral'}
          title={product.name}
          meta={t(`productTypes.${product.type}`)}
          pill={pillsOf(product)}
          onPress={() => open(product.id)}
        />
      ))}
      {creating && (
        <ProductSheet onSaved={open} onClose={() => setCreating(false)} />
      )}
    </Page>
  );
}
