import {isDecimal} from '../numbers/decimal';
import type {Answers} from '../records/application';
import type {Field} from '../records/formTemplate';
import {entryOf, isNumeric, type FormLayout} from './fields';
import {impliedMeaning, type Meaningful} from './meanings';

/** The answers that are not personal: metrics read them, and erasure keeps them. */
interface Figures {
  amount?: string;
  /** In months. */
  term?: number;
  numbers: Record<string, string>;
  choices: Record<string, string>;
}

export function isAlwaysFigure(field: Meaningful) {
  const meaning = impliedMeaning(field);
  return (
    field.type === 'currency' || meaning === 'amount' || meaning === 'term'
  );
}

export const canBeFigure = ({type}: Pick<Field, 'type'>) =>
  isNumeric(type) || type === 'select';

export const isFigure = (field: Field) =>
  canBeFigure(field) && (field.figure === true || isAlwaysFigure(field));

/** Takes answers that checkAnswers has given back. */
export function figuresOf(template: FormLayout, answers: Answers): Figures {
  const figures: Figures = {numbers: {}, choices: {}};

  for (const section of template.sections) {
    for (const field of section.fields) {
      const answer = isFigure(field) && entryOf(answers, field.key);
      if (typeof answer !== 'string') {
        continue;
      }
      if (field.type === 'select' && field.options?.includes(answer)) {
        figures.choices[field.key] = answer;
      } else if (field.type !== 'select' && isDecimal(answer)) {
        figures.numbers[field.key] = answer;
      }
      const meaning = impliedMeaning(field);
      if (meaning === 'amount' && isDecimal(answer)) {
        figures.amount = answer;
      } else if (meaning === 'term' && isDecimal(answer)) {
        figures.term = Number(answer);
      }
    }
  }
  return figures;
}
