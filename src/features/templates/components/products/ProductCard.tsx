import {useTranslation} from 'react-i18next';
import {useEntry, useRecords} from '@core/hooks';
import {ListCard, Pill, PRODUCT_ICONS} from '@shared/components';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {Product} from '@vereda/domain/records/product';
import {draftsOf} from '../../services/drafts';
import {UnsentPill} from './UnsentPill';

interface ProductCardProps {
  product: Product;
  onPress: () => void;
}

export function ProductCard({product, onPress}: ProductCardProps) {
  const {t} = useTranslation('templates');
  const templates = useRecords('formTemplate');
  const unsent = useEntry('product', product.id)?.item;
  const {id, name, type, active, coreProductCode} = product;
  const current = currentVersion(templates, id);
  const drafts = draftsOf(templates, id).length;

  return (
    <ListCard
      icon={PRODUCT_ICONS[type]}
      tone={active ? 'info' : 'neutral'}
      title={name}
      meta={t(`productTypes.${type}`)}
      pill={
        <>
          {unsent && <UnsentPill delivery={unsent} />}
          {!active && <Pill icon="pause" label={t('product.inactive')} />}
          {active && current && (
            <Pill
              tone="success"
              icon="check"
              label={t('version.name', {version: current.version})}
            />
          )}
          {active && current && !coreProductCode && (
            <Pill
              tone="warning"
              icon="university"
              label={t('product.noCode')}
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
      }
      onPress={onPress}
    />
  );
}
