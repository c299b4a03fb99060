import {useState} from 'react';
import {useTranslation} from 'react-i18next';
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

/** With no editor, it only shows. */
export function SectionList({
  content,
  editor,
}: {
  content: FormContent;
  editor?: Editor;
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
    <>
      <GroupLabel
        title={t('fieldCount', {count: fields.length})}
        action={
          editor && (reordering || fields.length > 1 || sections.length > 1)
            ? toggleReordering
            : undefined
        }
      />
      {sections.map(section => (
        <SectionCard
          key={section.key}
          editor={editor}
          section={section}
          reordering={reordering}
          logicOf={logicOf}
        />
      ))}
      {editor && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('section.add')}
          onPress={() => editor.open({kind: 'section'})}
        />
      )}
    </>
  );
}
