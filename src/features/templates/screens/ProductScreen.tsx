import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecord, useRecords} from '@core/hooks';
import {ProductGone} from '@features/institution';
import {Button, GroupLabel, Page} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {FormContent} from '@vereda/domain/forms/fields';
import {currentVersion, versionsOf} from '@vereda/domain/forms/versions';
import type {Product} from '@vereda/domain/records/product';
import {ProductConflictPage} from '../components/products/ProductConflictPage';
import {ProductDetails} from '../components/products/ProductDetails';
import {ProductSheet} from '../components/products/ProductSheet';
import {StartingPoints} from '../components/products/StartingPoints';
import {TemplateCard} from '../components/products/TemplateCard';
import {useProductConflict} from '../hooks/useProductConflict';
import {useStartDraft} from '../hooks/useStartDraft';
import {draftsOf} from '../services/drafts';

function ProductPage({product}: {product: Product}) {
  const productId = product.id;
  const {t} = useTranslation('templates');
  const navigation = useNavigation();
  const theirs = useProductConflict(product);
  const templates = useRecords('formTemplate');
  const startDraft = useStartDraft();
  const [editing, setEditing] = useState(false);
  if (theirs && !editing) {
    return <ProductConflictPage mine={product} theirs={theirs} />;
  }

  const drafts = draftsOf(templates, productId);
  const versions = versionsOf(templates, productId);
  const latest = currentVersion(templates, productId) ?? versions[0];
  const open = (templateId?: string) =>
    templateId && navigation.navigate('TemplateEditor', {id: templateId});
  const start = (content: FormContent) => open(startDraft(productId, content));

  return (
    <Page
      title={t('product.title')}
      footer={
        latest &&
        drafts.length === 0 && (
          <Button
            icon="plus"
            label={t('version.new')}
            onPress={() => start(latest)}
          />
        )
      }>
      <ProductDetails product={product} onEdit={() => setEditing(true)} />
      {latest || drafts.length > 0 ? (
        <GroupLabel title={t('version.list')} />
      ) : (
        <StartingPoints product={product} onStart={start} />
      )}
      {[...drafts, ...versions].map(template => (
        <TemplateCard
          key={template.id}
          template={template}
          onPress={() => open(template.id)}
        />
      ))}
      {editing && (
        <ProductSheet product={product} onClose={() => setEditing(false)} />
      )}
    </Page>
  );
}

export function ProductScreen({route}: ScreenProps<'Product'>) {
  const product = useRecord('product', route.params.id);
  return product ? <ProductPage product={product} /> : <ProductGone />;
}
