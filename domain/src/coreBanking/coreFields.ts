import {isCalculated} from '../forms/fields';
import type {Answers} from '../records/application';
import type {Field, FieldMeaning, FieldType} from '../records/formTemplate';
import type {ProductType} from '../records/product';
import type {AdapterKind} from './connection';

/**
 * The names that every adapter understands, so that a form outlives a change of
 * core, each with the field types that can fill it.
 */
const CORE_FIELDS = {
  amount: ['currency', 'number'],
  termMonths: ['number', 'select'],
  repayments: ['number', 'select'],
  firstName: ['text'],
  middleName: ['text'],
  lastName: ['text'],
  dateOfBirth: ['date'],
  phone: ['phone', 'text'],
  email: ['text'],
  purpose: ['text', 'select'],
} satisfies Record<string, FieldType[]>;
export type CoreField = keyof typeof CORE_FIELDS;

const IMPLIED_BY_MEANING: Partial<Record<FieldMeaning, CoreField>> = {
  amount: 'amount',
  term: 'termMonths',
  dateOfBirth: 'dateOfBirth',
  phone: 'phone',
};

const NEEDED: Record<AdapterKind, {[Type in ProductType]?: CoreField[]}> = {
  http: {},
  fineract: {loan: ['amount']},
};

type Mappable = Pick<Field, 'key' | 'type' | 'coreField' | 'meaning'>;

/** The core fields that a form field of this type can fill. */
export const coreFieldsFor = (type: FieldType) =>
  (Object.keys(CORE_FIELDS) as CoreField[]).filter(name =>
    CORE_FIELDS[name].some(fitting => fitting === type),
  );

/** Whether the adapter also passes on names of the lender's own. */
export const takesOwnNames = (kind: AdapterKind) => kind === 'http';

/** Where an answer goes: to the field's mapping, and to what its meaning implies. */
export const targetsOf = ({coreField, meaning}: Mappable) =>
  [coreField?.trim(), meaning && IMPLIED_BY_MEANING[meaning]].flatMap(
    name => name || [],
  );

const isAlwaysAnswered = (field: Field) =>
  (field.required || isCalculated(field)) && !field.showIf;

/** What the core needs and no field is sure to supply. Publishing names these. */
export const missingCoreFields = (
  kind: AdapterKind,
  productType: ProductType,
  fields: Field[],
) =>
  (NEEDED[kind][productType] ?? []).filter(
    name =>
      !fields.some(
        field =>
          isAlwaysAnswered(field) &&
          targetsOf(field).includes(name) &&
          coreFieldsFor(field.type).includes(name),
      ),
  );

/** The answers that go to the core, by core field. No other answer does. */
export const coreValues = (fields: Mappable[], answers: Answers): Answers => {
  const given = new Map(Object.entries(answers));
  return Object.fromEntries(
    fields.flatMap(field => {
      const answer = given.get(field.key);
      return answer ? targetsOf(field).map(name => [name, answer]) : [];
    }),
  );
};
