import {useTranslation} from 'react-i18next';
import type {TemplateProblem} from '@vereda/domain/forms/templateProblems';
import {MenuSheet} from '@shared/components';
import type {Editor, EditorSheet} from '../../services/editor';

/** The sheet in which a problem is mended. */
function sheetFor(
  {content}: Editor,
  {code, key, rule}: TemplateProblem,
): EditorSheet | undefined {
  if (code === 'no_fields') {
    const [section] = content.sections;
    return section ? {kind: 'fieldType', section} : {kind: 'section'};
  }
  if (rule !== undefined) {
    return {kind: 'rule', rule: content.rules[rule]};
  }
  for (const section of content.sections) {
    const field = section.fields.find(each => each.key === key);
    if (field) {
      return {kind: 'field', section, field};
    }
  }
  return undefined;
}

export function ProblemsSheet({editor}: {editor: Editor}) {
  const {t} = useTranslation('templates');

  function culprit({label, rule}: TemplateProblem) {
    if (rule !== undefined) {
      return t('rule.numbered', {position: rule + 1});
    }
    return label === undefined
      ? t('publish.wholeForm')
      : label || t('field.unlabelled');
  }

  return (
    <MenuSheet
      title={t('publish.problems', {count: editor.problems.length})}
      onClose={editor.close}
      items={editor.problems.map(problem => {
        const sheet = sheetFor(editor, problem);
        return {
          icon: 'exclamation-circle',
          tone: 'warning',
          label: culprit(problem),
          help: t(`problems.${problem.code}`, {
            name: problem.coreField ? t(`coreFields.${problem.coreField}`) : '',
          }),
          onPress: () => sheet && editor.open(sheet),
        };
      })}
    />
  );
}
