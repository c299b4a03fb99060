import {isDecimal, MAX_DECIMALS} from '../numbers/decimal';
import {formatNumber, type MoneyFormat} from '../numbers/format';
import {parseMoney, parseNumber} from '../numbers/parse';
import type {Field} from '../records/formTemplate';
import {toAsciiDigits} from '../text/digits';
import {idNumberKey} from '../text/idNumber';
import {checkText, type FieldProblem} from './checkField';
import {compileField} from './compile';
import {parseDay} from './dates';

/** Blank text reads as neither an answer nor a problem. */
interface Reading {
  answer?: string;
  problem?: FieldProblem;
}

const tidyCode = (typed: string) =>
  toAsciiDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Spellings of one phone or ID number, from the one typed to the barest. */
function spellingsOf(field: Field, typed: string): [string, ...string[]] {
  const tidy = tidyCode(typed);
  const unspaced = tidy.replace(/[ .]/g, '');
  return field.type === 'phone'
    ? [tidy, unspaced, tidy.replace(/[ ()./-]/g, '')]
    : [tidy, tidy.toUpperCase(), unspaced.toUpperCase(), idNumberKey(tidy)];
}

/** A phone or ID number takes the spelling that the field's pattern asks for. */
export function readText(field: Field, typed: string) {
  if (field.type === 'text') {
    return typed.normalize('NFC').trim();
  }
  const spellings = spellingsOf(field, typed);
  const compiled = compileField(field);
  const fitting = spellings.find(each => each && !checkText(compiled, each));
  return fitting ?? spellings[0];
}

function readNumber(field: Field, typed: string, money: MoneyFormat): Reading {
  const isMoney = field.type === 'currency';
  const {decimal, problem} = isMoney
    ? parseMoney(typed, money)
    : parseNumber(typed, money.numberFormat);
  const limit = isMoney ? money.currencyDecimals : MAX_DECIMALS;
  return problem ? {problem: {code: problem, limit}} : {answer: decimal};
}

/** Turns what was typed into the answer that it stands for. */
export function readTyped(
  field: Field,
  typed: string,
  money: MoneyFormat,
): Reading {
  if (typed.trim() === '') {
    return {};
  }
  switch (field.type) {
    case 'number':
    case 'currency':
      return readNumber(field, typed, money);
    case 'date': {
      const answer = parseDay(typed);
      return answer ? {answer} : {problem: {code: 'not_a_date'}};
    }
    default:
      return {answer: readText(field, typed)};
  }
}

/** An answer as text for its input. readTyped gives the same value back. */
export function toTyped(field: Field, answer: string, money: MoneyFormat) {
  if (field.type === 'number' && isDecimal(answer)) {
    return formatNumber(answer, money.numberFormat);
  }
  if (field.type === 'currency' && isDecimal(answer)) {
    const given = answer.split('.')[1]?.length ?? 0;
    const decimals = given && Math.max(given, money.currencyDecimals);
    return formatNumber(answer, money.numberFormat, decimals);
  }
  return answer;
}
