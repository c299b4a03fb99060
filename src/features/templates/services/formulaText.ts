import {compileFormula} from '@vereda/domain/forms/formula';
import {formatNumber} from '@vereda/domain/numbers/format';
import {parseNumber} from '@vereda/domain/numbers/parse';
import type {Field} from '@vereda/domain/records/formTemplate';
import type {NumberFormat} from '@vereda/domain/records/institution';
import {toAsciiDigits} from '@vereda/domain/text/digits';
import {foldText} from '@vereda/domain/text/search';

// A formula is stored as min(income * 0.3, 500), and an administrator reads
// and writes it as min([Income] × 0,3; 500).

const STORED_TOKEN = /([a-z_$][\w$]*)(\s*\()?|(\d+(?:\.\d+)?)|[*/,-]/gi;
const WRITTEN_TOKEN =
  /\[([^\]]*)\]|(\d+(?:[.,'\s]\d+)*)|(\p{L}+)(\s*\()?|[×÷;−–]/gu;

const WRITTEN_SIGNS = new Map([
  ['*', '×'],
  ['/', '÷'],
  [',', ';'],
  ['-', '−'],
]);
const STORED_SIGNS = new Map(
  [...WRITTEN_SIGNS].map(([stored, written]) => [written, stored]),
)
  .set('–', '-')
  .set('x', '*');

/** Each field's label by its key, told apart where two are alike. */
export function namesOf(fields: readonly Field[]) {
  const taken = new Set<string>();
  return new Map(
    fields.map(({key, label}) => {
      const plain = label.replace(/[[\]]/g, '').trim();
      let name = plain;
      for (let copy = 2; taken.has(foldText(name)); copy++) {
        name = `${plain} (${copy})`;
      }
      taken.add(foldText(name));
      return [key, name];
    }),
  );
}

export const withKeysChanged = (
  formula: string,
  changed: (key: string) => string,
) =>
  formula.replace(STORED_TOKEN, (token, key?: string, call?: string) =>
    key && !call ? changed(key) : token,
  );

export function writeFormula(
  formula: string,
  names: Map<string, string>,
  format: NumberFormat,
) {
  return formula.replace(
    STORED_TOKEN,
    (token, key?: string, call?: string, number?: string) => {
      if (key && !call) {
        return `[${names.get(key) ?? '?'}]`;
      }
      return number
        ? formatNumber(number, format)
        : (WRITTEN_SIGNS.get(token) ?? token);
    },
  );
}

type FormulaTextProblem =
  'unknownField' | 'unclearNumber' | 'unclearComma' | 'notAFormula';

export function readFormula(
  written: string,
  fields: readonly Field[],
  format: NumberFormat,
): {formula?: string; problem?: FormulaTextProblem} {
  const keys = new Map(
    [...namesOf(fields)].map(([key, name]) => [foldText(name), key]),
  );
  const bare = written.replace(/\[[^\]]*\]/g, '');
  // In round([A] ÷ 3,2) the comma may be in a number or between two.
  const commasAreUnclear =
    /(min|max|round)\s*\(/i.test(bare) && !bare.includes(';');
  const problems: FormulaTextProblem[] = [];

  function refuse(problem: FormulaTextProblem) {
    problems.push(problem);
    return '';
  }

  function store(
    token: string,
    name?: string,
    number?: string,
    word?: string,
    call?: string,
  ) {
    if (name !== undefined) {
      return keys.get(foldText(name)) ?? refuse('unknownField');
    }
    if (number) {
      return commasAreUnclear && number.includes(',')
        ? refuse('unclearComma')
        : (parseNumber(number, format).decimal ?? refuse('unclearNumber'));
    }
    return word && call
      ? `${word.toLowerCase()}(`
      : (STORED_SIGNS.get(token) ?? refuse('unknownField'));
  }

  // The spaces keep [A][B] from joining into the key of a third field.
  const formula = toAsciiDigits(written)
    .replace(
      WRITTEN_TOKEN,
      (token, name, number, word, call) =>
        ` ${store(token, name, number, word, call)} `,
    )
    .replace(/\s+/g, ' ')
    .replace(/(\() | (?=[),])/g, '$1')
    .trim();
  const problem =
    problems[0] ?? (compileFormula(formula) ? undefined : 'notAFormula');
  return problem ? {problem} : {formula};
}
