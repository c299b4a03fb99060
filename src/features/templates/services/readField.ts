import type {TFunction} from 'i18next';
import {problemText} from '@features/forms/services/problemText';
import {
  isNumeric,
  takesOptions,
  takesPattern,
} from '@vereda/domain/forms/fields';
import {canBeFigure} from '@vereda/domain/forms/figures';
import {
  templateProblems,
  type TemplateProblemCode,
} from '@vereda/domain/forms/templateProblems';
import {readTyped} from '@vereda/domain/forms/typing';
import {compareDecimals} from '@vereda/domain/numbers/decimal';
import type {MoneyFormat} from '@vereda/domain/numbers/format';
import {fieldSchema, type Field} from '@vereda/domain/records/formTemplate';
import {comparisonsOf} from '@vereda/domain/conditions/comparisons';
import {
  blankField,
  limitKind,
  meaningOf,
  readOptions,
  type FieldDraft,
} from './fieldDraft';
import {readFormula} from './formulaText';
import {newKey} from './keys';

interface Texts {
  forms: TFunction<'forms'>;
  templates: TFunction<'templates'>;
}

export type FieldErrors = Partial<Record<keyof Field, string>>;

/** The input under which each problem shows. */
const INPUTS: Partial<Record<TemplateProblemCode, keyof Field>> = {
  no_label: 'label',
  min_above_max: 'max',
  impossible_limit: 'max',
  bad_pattern: 'regex',
  no_options: 'options',
  bad_formula: 'formula',
  bad_condition: 'showIf',
  missing_reference: 'showIf',
  meaning_mismatch: 'meaning',
  duplicate_core_field: 'coreField',
  too_many_photos: 'type',
  too_many_signatures: 'type',
};

function readLimit(
  text: string,
  {type}: FieldDraft,
  money: MoneyFormat,
  texts: Texts,
) {
  const readAs = type === 'currency' ? type : 'number';
  const {answer: decimal, problem} = readTyped(blankField(readAs), text, money);
  const error = problem && problemText(texts.forms, readAs, problem, money);
  if (decimal && compareDecimals(decimal, Number(decimal)) !== 0) {
    return {error: texts.forms('problems.too_many_digits')};
  }
  return {limit: decimal ? Number(decimal) : undefined, error};
}

/** The field that a sheet describes, checked by the rules of publishing. */
export function readField(
  draft: FieldDraft,
  key: string,
  others: Field[],
  money: MoneyFormat,
  texts: Texts,
) {
  const {type} = draft;
  const t = texts.templates;
  const meaning = meaningOf(draft, others);
  const hasLimits = limitKind(type, meaning);
  const min = hasLimits && readLimit(draft.min, draft, money, texts);
  const max = hasLimits && readLimit(draft.max, draft, money, texts);
  const {formula, problem} =
    isNumeric(type) && draft.calculated
      ? readFormula(draft.formula, others, money.numberFormat)
      : {};

  const field: Field = {
    key: key || newKey(draft.label, others),
    label: draft.label.trim(),
    type,
    required: draft.required,
    help: draft.help.trim() || undefined,
    options: takesOptions(type) ? readOptions(draft.options) : undefined,
    min: min?.limit,
    max: max?.limit,
    regex: (takesPattern(type) && draft.regex.trim()) || undefined,
    formula,
    showIf: draft.showIf,
    meaning,
    figure: (draft.figure && canBeFigure(draft)) || undefined,
    coreField: draft.coreField.trim() || undefined,
  };

  const errors: FieldErrors = {
    min: min?.error,
    max: max?.error,
    formula: problem && t(`formula.${problem}`),
    showIf: comparisonsOf(draft.showIf).every(each => each.key)
      ? undefined
      : t('problems.bad_condition'),
  };
  // Placed last, this field is the one blamed for whatever it repeats.
  const sections = [{key: '', title: '', fields: [...others, field]}];
  for (const {code, key: culprit} of templateProblems({sections, rules: []})) {
    if (culprit === field.key) {
      const fallback = formula ? 'formula' : 'showIf';
      errors[INPUTS[code] ?? fallback] ??= t(`problems.${code}`);
    }
  }
  for (const {path} of fieldSchema.safeParse(field).error?.issues ?? []) {
    errors[path[0] as keyof Field] ??= t(
      path[0] === 'options' ? 'field.optionsTooLong' : 'field.tooLong',
    );
  }
  return {field, errors, isValid: !Object.values(errors).some(Boolean)};
}
