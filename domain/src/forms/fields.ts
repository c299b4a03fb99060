import type {SubjectKind} from '../conditions/comparisons';
import type {Field, FieldType, FormTemplate} from '../records/formTemplate';

/** The part of a template that an administrator writes. */
export type FormContent = Pick<FormTemplate, 'sections' | 'rules'>;
export type FormLayout = Pick<FormTemplate, 'sections'>;

/** What a form's rules need to know of the world. */
export interface FormContext {
  /** The calendar day in the institution's zone. */
  today: string;
  currencyDecimals: number;
}

export const SUBJECT_KINDS: Record<FieldType, SubjectKind> = {
  text: 'text',
  number: 'number',
  currency: 'number',
  date: 'date',
  select: 'choice',
  multiselect: 'choices',
  phone: 'text',
  idNumber: 'text',
  photo: 'presence',
  signature: 'presence',
  geo: 'presence',
};

export const isNumeric = (type: FieldType) => SUBJECT_KINDS[type] === 'number';
export const takesPattern = (type: FieldType) => SUBJECT_KINDS[type] === 'text';
export const takesOptions = (type: FieldType) =>
  type === 'select' || type === 'multiselect';
export const isAttachment = (type: FieldType) =>
  type === 'photo' || type === 'signature';

export const isCalculated = (field: Field) =>
  isNumeric(field.type) && Boolean(field.formula);

export const fieldsOf = ({sections}: FormLayout) =>
  sections.flatMap(section => section.fields);

/** Reads by key, where "constructor" is a key like any other. */
export const entryOf = <Value>(record: Record<string, Value>, key: string) =>
  Object.hasOwn(record, key) ? record[key] : undefined;
