import {isDecimal} from '../numbers/decimal';
import type {Answers} from '../records/application';
import type {Field} from '../records/formTemplate';
import {entryOf, isNumeric, type FormLayout} from './fields';

/** The answers that are not personal: metrics read them, and erasure keeps them. */
interface Figures {
  amount?: string;
  /** In months. */
  term?: number;
  numbers: Record<string, string>;
  choices: Record<string, string>;
}

export const isAlwaysFigure = ({
  type,
  meaning,
}: Pick<Field, 'type' | 'meaning'>) =>
  type === 'currency' || meaning === 'amount' || meaning === 'term';

export const canBeFigure = ({type}: Pick<Field, 'type'>) =>
  isNumeric(type) || type === 'select';

export const isFigure = (field: Field) =>
  canBeFigure(field) && (field.figure === true || isAlwaysFigure(field));

/** Takes answers that checkAnswers has given back. */
export function figuresOf(template: FormLayout, answers: Answers): Figures {
  const meant: Pick<Figures, 'amount' | 'term'> = {};
  const numbers: [string, string][] = [];
  const choices: [string, string][] = [];

  for (const section of template.sections) {
    for (const field of section.fields) {
      const answer = isFigure(field) && entryOf(answers, field.key);
      if (typeof answer !== 'string') {
        continue;
      }
      if (field.type === 'select' && field.options?.includes(answer)) {
        choices.push([field.key, answer]);
      } else if (field.type !== 'select' && isDecimal(answer)) {
        numbers.push([field.key, answer]);
      }
      if (field.meaning === 'amount' && isDecimal(answer)) {
        meant.amount = answer;
      } else if (field.meaning === 'term' && isDecimal(answer)) {
        meant.term = Number(answer);
      }
    }
  }
  return {
    ...meant,
    numbers: Object.fromEntries(numbers),
    choices: Object.fromEntries(choices),
  };
}
