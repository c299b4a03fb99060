import {
  isCalculated,
  isNumeric,
  takesPattern,
} from '@vereda/domain/forms/fields';
import {MEANING_TYPES} from '@vereda/domain/forms/meanings';
import {formatNumber} from '@vereda/domain/numbers/format';
import type {Condition} from '@vereda/domain/records/condition';
import type {
  Field,
  FieldMeaning,
  FieldType,
} from '@vereda/domain/records/formTemplate';
import type {NumberFormat} from '@vereda/domain/records/institution';
import {FIELD_MEANINGS} from '@vereda/domain/records/formTemplate';
import {namesOf, writeFormula} from './formulaText';
import {suggestMeaning} from './suggestMeaning';

/** A field as its sheet holds it, with everything still as typed. */
export interface FieldDraft {
  label: string;
  type: FieldType;
  required: boolean;
  help: string;
  options: string;
  min: string;
  max: string;
  regex: string;
  calculated: boolean;
  formula: string;
  showIf: Condition | undefined;
  /** Follows the label until the administrator chooses. */
  meaning: FieldMeaning | 'none' | 'suggested';
  figure: boolean;
  coreField: string;
}

export function toDraft(
  field: Field,
  others: Field[],
  format: NumberFormat,
): FieldDraft {
  const limitText = (limit?: number) =>
    limit === undefined ? '' : formatNumber(limit, format);
  return {
    label: field.label,
    type: field.type,
    required: field.required,
    help: field.help ?? '',
    options: field.options?.map(option => `${option}\n`).join('') ?? '',
    min: limitText(field.min),
    max: limitText(field.max),
    regex: field.regex ?? '',
    calculated: isCalculated(field),
    formula: writeFormula(field.formula ?? '', namesOf(others), format),
    showIf: field.showIf,
    meaning: field.meaning ?? (field.key ? 'none' : 'suggested'),
    figure: field.figure ?? false,
    coreField: field.coreField ?? '',
  };
}

/** It has no key until it is saved. */
export const blankField = (type: FieldType): Field => ({
  key: '',
  label: '',
  type,
  required: false,
});

export const freeMeanings = (type: FieldType, others: Field[]) =>
  FIELD_MEANINGS.filter(
    meaning =>
      MEANING_TYPES[meaning].includes(type) &&
      !others.some(other => other.meaning === meaning),
  );

export function meaningOf({meaning, label, type}: FieldDraft, others: Field[]) {
  const wanted =
    meaning === 'suggested' ? suggestMeaning(label, type) : meaning;
  return freeMeanings(type, others).find(free => free === wanted);
}

/** What a minimum and a maximum bound, where they apply. */
export function limitKind(type: FieldType, meaning: FieldMeaning | undefined) {
  if (isNumeric(type)) {
    return 'value';
  }
  if (takesPattern(type)) {
    return 'length';
  }
  if (type === 'multiselect') {
    return 'choices';
  }
  return meaning === 'dateOfBirth' ? 'age' : undefined;
}

/** Takes a column or a row of a spreadsheet, a bulleted list, or one line with commas. */
export function readOptions(text: string) {
  const list = text.normalize('NFC');
  const separator =
    [/[\r\n\t]/, /;/].find(each => each.test(list)) ?? /,(?!\d{3})/;
  const options = list.split(separator).map(option =>
    option
      .replace(/^\s*[-*•·]\s+/, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return [...new Set(options)].filter(option => option && option !== '•');
}
