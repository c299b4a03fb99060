import type {Field, FieldMeaning, FieldType} from '../records/formTemplate';

export const MEANING_TYPES: Record<FieldMeaning, readonly FieldType[]> = {
  amount: ['currency', 'number'],
  term: ['number', 'select'],
  dateOfBirth: ['date'],
  name: ['text'],
  idNumber: ['idNumber', 'text'],
  phone: ['phone', 'text'],
};

const MEANT_BY_CORE_FIELD = new Map<string | undefined, FieldMeaning>([
  ['amount', 'amount'],
  ['termMonths', 'term'],
  ['dateOfBirth', 'dateOfBirth'],
]);

export type Meaningful = Pick<Field, 'type' | 'meaning' | 'coreField'> & {
  key?: string;
};

/** The meaning that a field was given, or else the one that its core field or key spells out. */
export function impliedMeaning({key, type, meaning, coreField}: Meaningful) {
  if (meaning) {
    return meaning;
  }
  const implied =
    key === 'dateOfBirth' ? key : MEANT_BY_CORE_FIELD.get(coreField?.trim());
  return implied && MEANING_TYPES[implied].includes(type) ? implied : undefined;
}
