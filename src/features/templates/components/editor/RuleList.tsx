import {useTranslation} from 'react-i18next';
import {useConditionText} from '@features/conditions';
import {
  APPLICATION_STATUS_LOOKS,
  AppText,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListCard,
  Pill,
  useConfirm,
} from '@shared/components';
import {fieldsOf, type FormContent} from '@vereda/domain/forms/fields';
import type {EligibilityRule} from '@vereda/domain/records/formTemplate';
import type {Editor} from '../../services/editor';
import {removeRule} from '../../services/edits';
import {subjectsOf} from '../../services/subjects';

const LOOKS = {
  refer: APPLICATION_STATUS_LOOKS.referred,
  decline: APPLICATION_STATUS_LOOKS.declined,
};

/** With no editor, it only shows. */
export function RuleList({
  content,
  editor,
}: {
  content: FormContent;
  editor?: Editor;
}) {
  const {t} = useTranslation('templates');
  const confirm = useConfirm();
  const {rules} = content;
  const fields = fieldsOf(content);
  const conditionText = useConditionText(subjectsOf(fields));
  const add = {
    icon: 'plus',
    label: t('rule.add'),
    onPress: () => editor?.open({kind: 'rule'}),
  } as const;

  async function remove(rule: EligibilityRule) {
    if (
      await confirm({
        title: t('rule.removeTitle'),
        message: rule.reason && `“${rule.reason}”`,
        confirmLabel: t('actions.remove'),
        danger: true,
      })
    ) {
      editor?.apply(removeRule(rule));
    }
  }

  if (rules.length === 0) {
    return (
      <EmptyState
        icon="balance-scale"
        title={t('rule.none')}
        message={t(fields.length > 0 ? 'rule.about' : 'rule.needsFields')}
        action={editor && fields.length > 0 ? add : undefined}
      />
    );
  }
  return (
    <>
      <Banner message={t('rule.about')} />
      {rules.map((rule, index) => {
        const problem = editor?.problems.find(each => each.rule === index);
        const name = rule.reason || t('rule.numbered', {position: index + 1});
        return (
          <ListCard
            key={index}
            title={name}
            meta={t('rule.appliesWhen', {condition: conditionText(rule.when)})}
            pill={
              <Pill
                {...LOOKS[rule.outcome]}
                label={t(`rule.${rule.outcome}`)}
              />
            }
            actions={
              editor && (
                <IconButton
                  icon="trash-o"
                  label={`${t('actions.remove')}: ${name}`}
                  onPress={() => remove(rule)}
                />
              )
            }
            onPress={editor && (() => editor.open({kind: 'rule', rule}))}>
            {problem && (
              <AppText variant="meta" tone="error">
                {t(`problems.${problem.code}`)}
              </AppText>
            )}
          </ListCard>
        );
      })}
      {editor && <Button {...add} variant="secondary" />}
    </>
  );
}
