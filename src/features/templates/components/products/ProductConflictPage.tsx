import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {useTermsText} from '@features/institution';
import {Banner, Button, Card, ChoiceRow, Page} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import type {Product} from '@vereda/domain/records/product';
import {
  differingParts,
  withParts,
  type ProductPart,
} from '../../services/productParts';

const SIDES = ['theirs', 'mine'] as const;

/** The colleague's values stand, except those that are picked here. */
export function ProductConflictPage(versions: {
  mine: Product;
  theirs: Product;
}) {
  const {mine, theirs} = versions;
  const {t} = useTranslation('templates');
  const {records} = useWorkspace();
  const trySaving = useTrySaving();
  const termsText = useTermsText();
  const [kept, setKept] = useState<ProductPart[]>([]);

  const inWords = (product: Product) => ({
    ...termsText(product),
    name: product.name,
    type: t(`productTypes.${product.type}`),
    active: t(product.active ? 'words.yes' : 'words.no'),
  });
  const settle = () =>
    trySaving(() =>
      kept.length > 0
        ? records.save('product', withParts(theirs, mine, kept))
        : records.discard('product', mine.id),
    );

  return (
    <Page
      title={t('product.title')}
      footer={<Button label={t('productConflict.settle')} onPress={settle} />}>
      <Banner
        tone="warning"
        title={t('productConflict.title')}
        message={t('productConflict.message')}
      />
      {differingParts(mine, theirs).map(part => {
        const title = t(`productConflict.parts.${part}`);
        const others = kept.filter(each => each !== part);
        return (
          <Card
            key={part}
            role="group"
            aria-label={title}
            title={title}
            gap="xxs">
            {SIDES.map(side => (
              <ChoiceRow
                key={side}
                label={inWords(versions[side])[part]}
                description={t(`productConflict.${side}`)}
                selected={kept.includes(part) === (side === 'mine')}
                onPress={() =>
                  setKept(side === 'mine' ? [...others, part] : others)
                }
              />
            ))}
          </Card>
        );
      })}
    </Page>
  );
}
