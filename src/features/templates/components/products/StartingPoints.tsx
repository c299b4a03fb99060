import {useTranslation} from 'react-i18next';
import {useRecords} from '@core/hooks';
import {GroupLabel, ListCard} from '@shared/components';
import {fieldsOf, type FormContent} from '@vereda/domain/forms/fields';
import {starterForm} from '@vereda/domain/forms/starterForm';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {Product} from '@vereda/domain/records/product';
import {addSection} from '../../services/edits';

interface StartingPointsProps {
  product: Product;
  onStart: (content: FormContent) => void;
}

export function StartingPoints({
  product: {type},
  onStart,
}: StartingPointsProps) {
  const {t, i18n} = useTranslation('templates');
  const products = useRecords('product');
  const templates = useRecords('formTemplate');

  return (
    <>
      <GroupLabel title={t('start.title')} />
      {(type === 'loan' || type === 'savings') && (
        <ListCard
          icon="magic"
          title={t(`start.${type}`)}
          meta={t(`start.${type}Hint`)}
          onPress={() =>
            onStart(starterForm(type, i18n.language === 'es' ? 'es' : 'en'))
          }
        />
      )}
      <ListCard
        icon="file-o"
        tone="neutral"
        title={t('start.blank')}
        meta={t('start.blankHint')}
        onPress={() =>
          onStart(addSection(t('section.first'))({sections: [], rules: []}))
        }
      />
      {products.map(({id, name}) => {
        const form = currentVersion(templates, id);
        return (
          form && (
            <ListCard
              key={id}
              icon="clone"
              tone="neutral"
              title={t('start.copy', {name})}
              meta={t('fieldCount', {count: fieldsOf(form).length})}
              onPress={() => onStart(form)}
            />
          )
        );
      })}
    </>
  );
}
