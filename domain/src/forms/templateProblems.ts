import {conditionProblem, type ConditionProblem} from '../conditions/problems';
import type {AdapterKind} from '../coreBanking/connection';
import {
  missingCoreFields,
  targetsOf,
  type CoreField,
} from '../coreBanking/coreFields';
import {MAX_PHOTOS, MAX_SIGNATURES} from '../records/application';
import type {Field} from '../records/formTemplate';
import type {ProductType} from '../records/product';
import {isWholeMonths} from './checkField';
import {compileForm, type CompiledField} from './compile';
import {ADULT_AGE} from './dates';
import {
  fieldsOf,
  isCalculated,
  takesOptions,
  takesPattern,
  type FormContent,
} from './fields';
import {MEANING_TYPES} from './meanings';

export type TemplateProblemCode =
  | ConditionProblem
  | 'no_fields'
  | 'no_label'
  | 'duplicate_key'
  | 'reserved_key'
  | 'min_above_max'
  | 'impossible_limit'
  | 'bad_pattern'
  | 'no_options'
  | 'bad_options'
  | 'bad_formula'
  | 'cycle'
  | 'meaning_mismatch'
  | 'duplicate_meaning'
  | 'duplicate_core_field'
  | 'missing_core_field'
  | 'too_many_photos'
  | 'too_many_signatures'
  | 'no_reason';

export interface TemplateProblem {
  code: TemplateProblemCode;
  /** The field at fault, unless it is a rule or the form as a whole. */
  key?: string;
  label?: string;
  /** The position of the eligibility rule at fault, from 0. */
  rule?: number;
  /** What the core needs and no field supplies. */
  coreField?: CoreField;
}

type Found = TemplateProblemCode | false | undefined;

function hasImpossibleLimit({field, meaning}: CompiledField) {
  const {type, min = -Infinity, max = Infinity, options = []} = field;
  if (meaning === 'dateOfBirth') {
    return max < ADULT_AGE;
  }
  if (type === 'multiselect') {
    return max < 1 || min > options.length;
  }
  if (takesPattern(type) || meaning === 'term') {
    return max < 1;
  }
  return type === 'currency' && !isCalculated(field) && max < 0;
}

function optionsProblem({field, options}: CompiledField): Found {
  const listed = field.options ?? [];
  if (listed.length === 0) {
    return 'no_options';
  }
  const repeats = options.size < listed.length;
  return (repeats || listed.some(option => !option.trim())) && 'bad_options';
}

function fitsMeaning({type, meaning, options = []}: Field) {
  if (meaning === 'term' && type === 'select') {
    return options.every(isWholeMonths);
  }
  return !meaning || MEANING_TYPES[meaning].includes(type);
}

function formulaProblem(
  {formula}: CompiledField,
  byKey: Map<string, CompiledField>,
): Found {
  if (formula?.references.some(({key}) => !byKey.has(key))) {
    return 'missing_reference';
  }
  const isSound = formula?.references.every(
    ({key, kind}) => byKey.get(key)?.kind === kind,
  );
  return !isSound && 'bad_formula';
}

/** Everything that stops a template from being published, in the order shown. */
export function templateProblems(
  template: FormContent,
  core?: {kind: AdapterKind; productType: ProductType},
): TemplateProblem[] {
  const {fields, byKey, circular} = compileForm(template);
  const subjectOf = (key: string) => byKey.get(key);
  const problems: TemplateProblem[] = [];
  const report = (where: Omit<TemplateProblem, 'code'>, found: Found[]) =>
    new Set(found).forEach(code => code && problems.push({code, ...where}));

  const counts = new Map<string, number>();
  const pastLimit = (code: TemplateProblemCode, name = '', limit = 1) => {
    const count = (counts.get(`${code} ${name}`) ?? 0) + 1;
    counts.set(`${code} ${name}`, count);
    return count > limit && code;
  };

  report({}, [fields.length === 0 && 'no_fields']);
  for (const compiled of fields) {
    const {field, pattern} = compiled;
    const {key, label, type, meaning, showIf} = field;
    const {min = -Infinity, max = Infinity} = field;
    const repeatedMeaning = meaning && pastLimit('duplicate_meaning', meaning);
    const targets = [...new Set(targetsOf(field))];
    report({key, label}, [
      !label.trim() && 'no_label',
      pastLimit('duplicate_key', key),
      // JSON parsers refuse or drop this key, so its answer could never arrive.
      key === '__proto__' && 'reserved_key',
      min > max && 'min_above_max',
      hasImpossibleLimit(compiled) && 'impossible_limit',
      takesPattern(type) && !!field.regex && !pattern && 'bad_pattern',
      takesOptions(type) && optionsProblem(compiled),
      isCalculated(field) && formulaProblem(compiled, byKey),
      showIf && conditionProblem(showIf, subjectOf),
      circular.has(compiled) && 'cycle',
      !fitsMeaning(field) && 'meaning_mismatch',
      repeatedMeaning,
      ...(repeatedMeaning
        ? []
        : targets.map(name => pastLimit('duplicate_core_field', name))),
      type === 'photo' &&
        field.required &&
        pastLimit('too_many_photos', type, MAX_PHOTOS),
      type === 'signature' &&
        pastLimit('too_many_signatures', type, MAX_SIGNATURES),
    ]);
  }
  template.rules.forEach(({when, reason}, rule) =>
    report({rule}, [
      conditionProblem(when, subjectOf),
      !reason.trim() && 'no_reason',
    ]),
  );
  if (core) {
    missingCoreFields(core.kind, core.productType, fieldsOf(template)).forEach(
      coreField => report({coreField}, ['missing_core_field']),
    );
  }
  return problems;
}
