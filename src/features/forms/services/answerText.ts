import type {Format} from '@shared/format';
import {isDay} from '@vereda/domain/forms/dates';
import {isNumeric} from '@vereda/domain/forms/fields';
import {isDecimal} from '@vereda/domain/numbers/decimal';
import type {Answer} from '@vereda/domain/records/application';
import type {Field} from '@vereda/domain/records/formTemplate';
import {formatPoint} from '@vereda/domain/text/coordinates';

export function answerText({type}: Field, answer: Answer, format: Format) {
  if (typeof answer !== 'string') {
    return Array.isArray(answer) ? answer.join(', ') : formatPoint(answer);
  }
  if (isNumeric(type) && isDecimal(answer)) {
    return type === 'currency' ? format.money(answer) : format.number(answer);
  }
  return type === 'date' && isDay(answer) ? format.day(answer) : answer;
}
