import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {SetupGuide, WaitingWork} from '@features/institution';
import {SyncBadge, SyncNotices} from '@features/sync';
import {EmptyState, ListPage} from '@shared/components';
import type {Product} from '@vereda/domain/records/product';
import {byName} from '@vereda/domain/text/order';
import {ProductCard} from '../components/products/ProductCard';
import {ProductSheet} from '../components/products/ProductSheet';

const activeFirst = (a: Product, b: Product) =>
  Number(b.active) - Number(a.active) || byName(a, b);

export function TemplatesScreen() {
  const {t} = useTranslation('templates');
  const navigation = useNavigation();
  const products = useRecords('product');
  const [creating, setCreating] = useState(false);
  const create = {
    icon: 'plus',
    label: t('product.new'),
    onPress: () => setCreating(true),
  } as const;
  const open = (id: string) => navigation.navigate('Product', {id});

  return (
    <>
      <ListPage
        paired
        title={t('tabs.templates')}
        right={<SyncBadge />}
        action={products.length > 0 ? create : undefined}
        before={
          <>
            <SyncNotices />
            <SetupGuide onNewProduct={create.onPress} />
            <WaitingWork />
          </>
        }
        items={[...products].sort(activeFirst)}
        keyOf={({id}) => id}
        groupOf={() => t('product.list')}
        renderItem={product => (
          <ProductCard product={product} onPress={() => open(product.id)} />
        )}
        empty={
          <EmptyState
            icon="file-text-o"
            title={t('empty.title')}
            message={t('empty.message')}
            action={create}
          />
        }
      />
      {creating && (
        <ProductSheet onSaved={open} onClose={() => setCreating(false)} />
      )}
    </>
  );
}
