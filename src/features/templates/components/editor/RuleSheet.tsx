import {useTranslation} from 'react-i18next';
import {ConditionEditor, isComplete} from '@features/conditions';
import {
  Button,
  Field,
  FormProblem,
  SegmentedControl,
  Sheet,
  TextField,
} from '@shared/components';
import {fieldsOf} from '@vereda/domain/forms/fields';
import type {Condition} from '@vereda/domain/records/condition';
import type {EligibilityRule} from '@vereda/domain/records/formTemplate';
import {useSheetDraft} from '../../hooks/useSheetDraft';
import type {Editor} from '../../services/editor';
import {putRule} from '../../services/edits';
import {subjectsOf} from '../../services/subjects';

type RuleDraft = Omit<EligibilityRule, 'when'> & {when?: Condition};

const NEW_RULE: RuleDraft = {
  when: {key: '', equals: ''},
  outcome: 'refer',
  reason: '',
};

export function RuleSheet({
  editor,
  rule,
}: {
  editor: Editor;
  rule?: EligibilityRule;
}) {
  const {t} = useTranslation('templates');
  const {draft, change, dirty, showErrors, revealErrors} =
    useSheetDraft<RuleDraft>(() => rule ?? NEW_RULE, Boolean(rule));
  const {when, outcome} = draft;
  const reason = draft.reason.trim();
  const subjects = subjectsOf(fieldsOf(editor.content));
  const errors = {
    when:
      when && isComplete(when, subjects)
        ? undefined
        : t(when ? 'problems.bad_condition' : 'rule.needsCondition'),
    reason: reason ? undefined : t('problems.no_reason'),
  };
  const shown: Partial<typeof errors> = showErrors ? errors : {};

  function save() {
    revealErrors();
    if (
      when &&
      !errors.when &&
      reason &&
      editor.apply(putRule({when, outcome, reason}, rule))
    ) {
      editor.close();
    }
  }

  return (
    <Sheet
      visible
      tall
      title={t(rule ? 'rule.edit' : 'rule.new')}
      dirty={dirty}
      onClose={editor.close}
      footer={
        <>
          <FormProblem mistakes={Object.values(shown).filter(Boolean).length} />
          <Button label={t('rule.save')} onPress={save} />
        </>
      }>
      <ConditionEditor
        label={t('rule.when')}
        error={shown.when}
        subjects={subjects}
        institution={editor.institution}
        showErrors={showErrors}
        value={when}
        onChange={condition => change({when: condition})}
      />
      <Field label={t('rule.outcome')}>
        <SegmentedControl
          label={t('rule.outcome')}
          options={[
            {value: 'refer', label: t('rule.refer')},
            {value: 'decline', label: t('rule.decline')},
          ]}
          value={outcome}
          onChange={chosen => change({outcome: chosen})}
        />
      </Field>
      <TextField
        multiline
        label={t('rule.reason')}
        help={t('rule.reasonHelp')}
        error={shown.reason}
        maxLength={300}
        value={draft.reason}
        onChangeText={text => change({reason: text})}
      />
    </Sheet>
  );
}
