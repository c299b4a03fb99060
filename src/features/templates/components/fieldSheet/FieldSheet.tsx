import {useTranslation} from 'react-i18next';
import {ConditionEditor} from '@features/conditions';
import {
  Button,
  Divider,
  FormProblem,
  SelectField,
  Sheet,
  SwitchRow,
  TextField,
} from '@shared/components';
import {
  fieldsOf,
  isNumeric,
  takesOptions,
  takesPattern,
} from '@vereda/domain/forms/fields';
import {
  FIELD_TYPES,
  type Field,
  type Section,
} from '@vereda/domain/records/formTemplate';
import {useConfirmOverwrite} from '../../hooks/useConfirmOverwrite';
import {useSheetDraft} from '../../hooks/useSheetDraft';
import type {Editor} from '../../services/editor';
import {putField} from '../../services/edits';
import {toDraft} from '../../services/fieldDraft';
import {readField} from '../../services/readField';
import {subjectsOf} from '../../services/subjects';
import {FormulaPart} from './FormulaPart';
import {LimitsPart} from './LimitsPart';
import {OptionsPart} from './OptionsPart';
import {PatternPart} from './PatternPart';
import {UsePart} from './UsePart';

interface FieldSheetProps {
  editor: Editor;
  section: Section;
  field: Field;
}

export function FieldSheet({editor, section, field}: FieldSheetProps) {
  const {t} = useTranslation('templates');
  const texts = {templates: t, forms: useTranslation('forms').t};
  const confirmOverwrite = useConfirmOverwrite();
  const {content, institution, problems} = editor;
  const fields = fieldsOf(content);
  const others = fields.filter(({key}) => key !== field.key);
  const {draft, change, dirty, showErrors, revealErrors} = useSheetDraft(
    () => toDraft(field, others, institution.numberFormat),
    problems.some(({key}) => key === field.key),
  );
  const read = () => readField(draft, field.key, others, institution, texts);
  const errors = showErrors ? read().errors : {};
  const part = {draft, errors, others, change};

  async function save() {
    revealErrors();
    const {field: edited, isValid} = read();
    const stored = field.key
      ? fields.find(({key}) => key === field.key)
      : field;
    if (
      isValid &&
      (await confirmOverwrite(field, stored)) &&
      editor.apply(putField(section, edited))
    ) {
      editor.close();
    }
  }

  return (
    <Sheet
      visible
      tall
      title={t(field.key ? 'field.edit' : 'field.new')}
      dirty={dirty}
      onClose={editor.close}
      footer={
        <>
          <FormProblem
            mistakes={Object.values(errors).filter(Boolean).length}
          />
          <Button label={t('field.save')} onPress={save} />
        </>
      }>
      <TextField
        wraps
        label={t('field.label')}
        error={errors.label}
        maxLength={200}
        value={draft.label}
        onChangeText={label => change({label})}
      />
      <SelectField
        label={t('field.type')}
        error={errors.type}
        options={FIELD_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
        value={draft.type}
        onChange={type =>
          type !== draft.type && change({type, min: '', max: '', coreField: ''})
        }
      />
      {takesOptions(draft.type) && <OptionsPart {...part} />}
      <SwitchRow
        label={t('field.required')}
        help={t('field.requiredHelp')}
        value={draft.required}
        onChange={required => change({required})}
      />
      <LimitsPart {...part} currency={institution.currency} />
      {takesPattern(draft.type) && <PatternPart {...part} />}
      <TextField
        optional
        wraps
        label={t('field.help')}
        help={t('field.helpHelp')}
        maxLength={500}
        value={draft.help}
        onChangeText={help => change({help})}
      />
      <Divider />
      {isNumeric(draft.type) && <FormulaPart {...part} />}
      <ConditionEditor
        optional
        label={t('field.showIf')}
        help={
          draft.showIf
            ? undefined
            : t(others.length > 0 ? 'field.alwaysShown' : 'field.noOthers')
        }
        error={errors.showIf}
        subjects={subjectsOf(others)}
        institution={institution}
        showErrors={showErrors}
        value={draft.showIf}
        onChange={showIf => change({showIf})}
      />
      <UsePart {...part} takesOwnNames={editor.takesOwnNames} />
    </Sheet>
  );
}
