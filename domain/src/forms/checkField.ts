import {compareDecimals, isDecimal} from '../numbers/decimal';
import type {NumberProblem} from '../numbers/parse';
import type {Answer} from '../records/application';
import type {Field} from '../records/formTemplate';
import type {CompiledField} from './compile';
import {ADULT_AGE, ageOn, isDay, OLDEST_AGE} from './dates';
import type {FormContext} from './fields';

type AnswerProblemCode =
  | NumberProblem
  | 'required'
  | 'not_calculable'
  | 'wrong_type'
  | 'below_min'
  | 'above_max'
  | 'not_whole_months'
  | 'too_short'
  | 'too_long'
  | 'too_few_choices'
  | 'too_many_choices'
  | 'not_an_option'
  | 'no_match'
  | 'not_a_phone'
  | 'not_an_id'
  | 'not_a_date'
  | 'future_birth'
  | 'too_young'
  | 'too_old'
  | 'attachment_missing'
  | 'too_many_photos';

export interface FieldProblem {
  code: AnswerProblemCode;
  /** The bound that the answer broke. It is never the answer itself. */
  limit?: number;
}

const PHONE = /^\+?[ ()./-]*(\d[ ()./-]*){5,17}$/;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;

export const isWholeMonths = (text: string) =>
  /^0*[1-9]\d{0,3}(\.0+)?$/.test(text);

function outside(
  value: string | number,
  {min, max}: Pick<Field, 'min' | 'max'>,
  under: AnswerProblemCode,
  over: AnswerProblemCode,
): FieldProblem | undefined {
  if (min !== undefined && compareDecimals(value, min) < 0) {
    return {code: under, limit: min};
  }
  if (max !== undefined && compareDecimals(value, max) > 0) {
    return {code: over, limit: max};
  }
  return undefined;
}

function checkNumber(
  {field, meaning, formula}: CompiledField,
  answer: string,
  {currencyDecimals}: FormContext,
): FieldProblem | undefined {
  if (!isDecimal(answer)) {
    return {code: formula ? 'too_many_digits' : 'not_a_number'};
  }
  const isMoney = field.type === 'currency' || meaning === 'amount';
  const point = answer.indexOf('.');
  if (isMoney && point > 0) {
    if (/[1-9]/.test(answer.slice(point + 1 + currencyDecimals))) {
      return {code: 'too_many_decimals', limit: currencyDecimals};
    }
  }
  // Income less expenses may fall below zero, and the lender must see that.
  const mayBeNegative = !isMoney || (formula && meaning !== 'amount');
  const min = mayBeNegative ? field.min : Math.max(field.min ?? 0, 0);
  return (
    outside(answer, {min, max: field.max}, 'below_min', 'above_max') ??
    (meaning === 'term' && !isWholeMonths(answer)
      ? {code: 'not_whole_months'}
      : undefined)
  );
}

function checkDate(
  {field, meaning}: CompiledField,
  answer: string,
  {today}: FormContext,
): FieldProblem | undefined {
  if (!isDay(answer)) {
    return {code: 'not_a_date'};
  }
  if (meaning !== 'dateOfBirth') {
    return undefined;
  }
  if (answer > today) {
    return {code: 'future_birth'};
  }
  const ages = {
    min: Math.max(field.min ?? 0, ADULT_AGE),
    max: field.max ?? OLDEST_AGE,
  };
  return outside(ageOn(today, answer), ages, 'too_young', 'too_old');
}

export function checkText(
  {field, pattern}: CompiledField,
  answer: string,
): FieldProblem | undefined {
  if (pattern) {
    if (!pattern(answer)) {
      return {code: 'no_match'};
    }
  } else if (field.type === 'phone' && !PHONE.test(answer)) {
    return {code: 'not_a_phone'};
  } else if (field.type === 'idNumber' && !ALPHANUMERIC.test(answer)) {
    return {code: 'not_an_id'};
  }
  return outside(answer.length, field, 'too_short', 'too_long');
}

function checkChoices(
  {field, options}: CompiledField,
  choices: string[],
): FieldProblem | undefined {
  const repeats = new Set(choices).size < choices.length;
  return repeats || !choices.every(choice => options.has(choice))
    ? {code: 'not_an_option'}
    : outside(choices.length, field, 'too_few_choices', 'too_many_choices');
}

/** The first rule of a shown field that its answer breaks. */
export function checkField(
  compiled: CompiledField,
  answer: Answer | undefined,
  context: FormContext,
): FieldProblem | undefined {
  const {field, kind, options, formula} = compiled;
  if (answer === undefined) {
    return field.required
      ? {code: formula ? 'not_calculable' : 'required'}
      : undefined;
  }
  if (Array.isArray(answer)) {
    return kind === 'choices'
      ? checkChoices(compiled, answer)
      : {code: 'wrong_type'};
  }
  if (typeof answer !== 'string') {
    return field.type === 'geo' ? undefined : {code: 'wrong_type'};
  }
  switch (field.type) {
    case 'text':
    case 'phone':
    case 'idNumber':
      return checkText(compiled, answer);
    case 'number':
    case 'currency':
      return checkNumber(compiled, answer, context);
    case 'date':
      return checkDate(compiled, answer, context);
    case 'select':
      return options.has(answer) ? undefined : {code: 'not_an_option'};
    case 'photo':
    case 'signature':
      return undefined;
    case 'multiselect':
    case 'geo':
      return {code: 'wrong_type'};
  }
}
