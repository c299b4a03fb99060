import type {CoreField} from '@vereda/domain/coreBanking/coreFields';
import {isDecimal} from '@vereda/domain/numbers/decimal';
import {CoreError, type CoreApplication} from '../adapter';

export function textOf({fields}: CoreApplication, name: CoreField) {
  const answer = fields[name];
  return (typeof answer === 'string' && answer.trim()) || undefined;
}

export function decimalOf(application: CoreApplication, name: CoreField) {
  const answer = textOf(application, name);
  if (answer !== undefined && !isDecimal(answer)) {
    throw new CoreError(
      'core_misconfigured',
      `The form maps an answer that is not a number to "${name}"`,
    );
  }
  return answer;
}
