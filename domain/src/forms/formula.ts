import Big from 'big.js';
import jsep from 'jsep';
import {isDecimal} from '../numbers/decimal';
import type {Answer} from '../records/application';
import {ageOn, isDay} from './dates';

interface Inputs {
  answerOf: (key: string) => Answer | undefined;
  today: string;
}

/** Gives undefined for a blank. */
type Term = (inputs: Inputs) => Big | undefined;

interface FormulaReference {
  key: string;
  kind: 'number' | 'date';
}

export interface Formula {
  references: FormulaReference[];
  /** Gives nothing while every input is blank, or on a division by zero. */
  calculate: Term;
}

const ZERO = new Big(0);

const ARITHMETIC = new Map<string, (a: Big, b: Big) => Big>([
  ['+', (a, b) => a.plus(b)],
  ['-', (a, b) => a.minus(b)],
  ['*', (a, b) => a.times(b)],
  ['/', (a, b) => a.div(b)],
]);

function unsupported(): never {
  throw new SyntaxError('Not part of the formula language');
}

function compileCall(
  {callee, arguments: args}: jsep.CallExpression,
  references: FormulaReference[],
): Term {
  const name = callee.type === 'Identifier' ? String(callee.name) : '';
  const [first = unsupported(), second] = args;

  if (name === 'age' && args.length === 1 && first.type === 'Identifier') {
    const key = String(first.name);
    references.push({key, kind: 'date'});
    return ({answerOf, today}) => {
      const day = answerOf(key);
      return isDay(day) ? new Big(ageOn(today, day)) : undefined;
    };
  }
  const places = String(second?.raw);
  if (name === 'round' && args.length === 2 && /^[0-8]$/.test(places)) {
    const term = compileTerm(first, references);
    return inputs => term(inputs)?.round(Number(places));
  }
  if ((name === 'min' || name === 'max') && second) {
    const terms = args.map(arg => compileTerm(arg, references));
    const direction = name === 'min' ? 1 : -1;
    return inputs =>
      terms
        .flatMap(term => term(inputs) ?? [])
        .sort((a, b) => direction * a.cmp(b))[0];
  }
  return unsupported();
}

function compileTerm(
  expression: jsep.Expression,
  references: FormulaReference[],
): Term {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal': {
      const value = isDecimal(node.raw) ? new Big(node.raw) : unsupported();
      return () => value;
    }
    case 'Identifier':
      references.push({key: node.name, kind: 'number'});
      return ({answerOf}) => {
        const answer = answerOf(node.name);
        return isDecimal(answer) ? new Big(answer) : undefined;
      };
    case 'UnaryExpression': {
      const term = compileTerm(node.argument, references);
      return node.operator === '-'
        ? inputs => term(inputs)?.neg()
        : unsupported();
    }
    case 'BinaryExpression': {
      const apply = ARITHMETIC.get(node.operator) ?? unsupported();
      const left = compileTerm(node.left, references);
      const right = compileTerm(node.right, references);
      return inputs => apply(left(inputs) ?? ZERO, right(inputs) ?? ZERO);
    }
    case 'CallExpression':
      return compileCall(node, references);
    default:
      return unsupported();
  }
}

/**
 * Compiles + - * /, brackets, min, max, round and age over field keys, or gives
 * undefined. As in a spreadsheet, a blank counts as 0, and min and max skip it.
 */
export function compileFormula(source: string): Formula | undefined {
  const references: FormulaReference[] = [];
  let term: Term;
  try {
    term = compileTerm(jsep(source), references);
  } catch {
    return undefined;
  }
  const calculate: Term = inputs => {
    const isBlank = ({key}: FormulaReference) =>
      inputs.answerOf(key) === undefined;
    if (references.length > 0 && references.every(isBlank)) {
      return undefined;
    }
    try {
      return term(inputs);
    } catch {
      // Big throws on a division by zero.
      return undefined;
    }
  };
  return {references, calculate};
}
