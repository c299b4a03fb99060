import type {conditions as english} from '../en/conditions';
import type {Translation} from '../translation';

export const conditions: Translation<typeof english> = {
  add: 'Agregar condición',
  clause: 'Condición {{position}}',
  subject: 'Campo',
  operator: 'Comparación',
  operand: 'Valor',
  chooseSubject: 'Elige un campo.',
  giveOperand: 'Indica un valor válido para este campo.',
  missingSubject: '(un campo que se quitó)',
  and: 'y',
  or: 'o',
  join: {
    label: 'Condiciones por cumplir',
    all: 'Cumple todas',
    any: 'Cumple alguna',
  },
  operators: {
    equals: 'es',
    not: 'no es',
    greater: 'es mayor que',
    less: 'es menor que',
    before: 'es anterior al',
    after: 'es posterior al',
    contains: 'contiene',
    includes: 'incluye',
    excludes: 'no incluye',
    answered: 'tiene valor',
    unanswered: 'está en blanco',
  },
};
