import Big from 'big.js';
import fc from 'fast-check';
import {checkAnswers} from '@vereda/domain/forms/checkAnswers';
import type {FormContent} from '@vereda/domain/forms/fields';
import type {Field, FieldType} from '@vereda/domain/records/formTemplate';

export const CONTEXT = {today: '2027-03-10', currencyDecimals: 2};

export const field = (
  key: string,
  type: FieldType,
  rules: Partial<Field> = {},
): Field => ({key, label: key, type, required: false, ...rules});

export const formOf = (...fields: Field[]): FormContent => ({
  sections: [{key: 'main', title: 'Main', fields}],
  rules: [],
});

export const check = (form: FormContent, answers, attachments = []) =>
  checkAnswers(form, {answers, attachments}, CONTEXT);

export const anyDecimal = fc
  .tuple(
    fc.oneof(fc.bigInt(-99999n, 99999n), fc.bigInt(-(10n ** 17n), 10n ** 17n)),
    fc.nat(8),
  )
  .map(([units, places]) => new Big(`${units}e-${places}`).toFixed());
