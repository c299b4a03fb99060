import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ViewStyle} from 'react-native';
import {useInstitution} from '@core/hooks';
import {useConditionText} from '@features/conditions';
import {Button, GroupLabel} from '@shared/components';
import {
  fieldsOf,
  isCalculated,
  type FormContent,
} from '@vereda/domain/forms/fields';
import type {Field} from '@vereda/domain/records/formTemplate';
import type {Editor} from '../../services/editor';
import {namesOf, writeFormula} from '../../services/formulaText';
import {subjectsOf} from '../../services/subjects';
import {SectionCard} from './SectionCard';

/** A longer form is drawn a section at a time, as it is scrolled. */
const SHORT_FORM_FIELDS = 30;

/** With no editor, it only shows. */
export function SectionList({
  content,
  editor,
  style,
}: {
  content: FormContent;
  editor?: Editor;
  style: ViewStyle;
}) {
  const {numberFormat} = useInstitution();
  const {t} = useTranslation('templates');
  const [reordering, setReordering] = useState(false);
  const {sections} = content;
  const fields = fieldsOf(content);
  const names = namesOf(fields);
  const conditionText = useConditionText(subjectsOf(fields));

  const logicOf = (field: Field) => [
    ...(isCalculated(field)
      ? [`= ${writeFormula(field.formula ?? '', names, numberFormat)}`]
      : []),
    ...(field.showIf
      ? [t('field.shownWhen', {condition: conditionText(field.showIf)})]
      : []),
  ];
  const toggleReordering = {
    icon: reordering ? 'check' : 'sort',
    label: t(reordering ? 'actions.done' : 'editor.reorder'),
    onPress: () => setReordering(!reordering),
  } as const;

  return (
    <FlatList
      tabIndex={0}
      contentContainerStyle={style}
      data={sections}
      renderItem={({item}) => (
        <SectionCard
          editor={editor}
          section={item}
          reordering={reordering}
          logicOf={logicOf}
        />
      )}
      ListHeaderComponent={
        <GroupLabel
          title={t('fieldCount', {count: fields.length})}
          action={
            editor && (reordering || fields.length > 1 || sections.length > 1)
              ? toggleReordering
              : undefined
          }
        />
      }
      ListFooterComponent={
        editor && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('section.add')}
            onPress={() => editor.open({kind: 'section'})}
          />
        )
      }
      initialNumToRender={
        fields.length > SHORT_FORM_FIELDS ? 1 : Math.max(sections.length, 1)
      }
      maxToRenderPerBatch={1}
      windowSize={7}
    />
  );
}
