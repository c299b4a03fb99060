import {holds, type Fact} from '../conditions/evaluate';
import {MAX_DECIMALS} from '../numbers/decimal';
import type {Answer, Answers} from '../records/application';
import {compileForm} from './compile';
import {
  entryOf,
  isCalculated,
  type FormContext,
  type FormLayout,
} from './fields';

interface ResolvedForm {
  /** The answers that count: known, shown, not blank, and calculated afresh. */
  values: Map<string, Answer>;
  hidden: Set<string>;
  factOf: (key: string) => Fact | undefined;
}

const isBlank = (answer: Answer) =>
  typeof answer === 'string'
    ? answer.trim() === ''
    : Array.isArray(answer) && answer.length === 0;

/**
 * Works out which fields show and what each holds. With no context, the
 * answers have been checked already and calculated ones are taken as given.
 */
export function resolveForm(
  template: FormLayout,
  answers: Answers,
  context?: FormContext,
): ResolvedForm {
  const {fields, byKey, derived} = compileForm(template);
  const values = new Map<string, Answer>();
  const hidden = new Set<string>();
  const answerOf = (key: string) => values.get(key);
  const factOf = (key: string) => {
    const kind = byKey.get(key)?.kind;
    return kind && !hidden.has(key)
      ? {kind, value: values.get(key)}
      : undefined;
  };

  for (const {field} of fields) {
    const answer = entryOf(answers, field.key);
    if (answer && !isBlank(answer) && !(context && isCalculated(field))) {
      values.set(field.key, answer);
    }
  }
  for (const {field, formula} of derived) {
    if (field.showIf && !holds(field.showIf, factOf)) {
      hidden.add(field.key);
      values.delete(field.key);
    } else if (formula && context) {
      const {today, currencyDecimals} = context;
      const result = formula.calculate({answerOf, today});
      const decimals = field.type === 'currency' ? currencyDecimals : undefined;
      if (result) {
        const rounded = result.round(decimals ?? MAX_DECIMALS);
        values.set(field.key, rounded.toFixed(decimals));
      }
    }
  }
  return {values, hidden, factOf};
}
