import {holds} from '../conditions/evaluate';
import type {Answers} from '../records/application';
import type {Recommendation} from '../records/formTemplate';
import type {FormContent} from './fields';
import {resolveForm} from './resolve';

/**
 * Takes answers that checkAnswers has given back. A decline outranks a
 * referral, and the reasons are those of the outcome.
 */
export function recommend(
  template: FormContent,
  answers: Answers,
): Recommendation {
  if (template.rules.length === 0) {
    return {outcome: 'approve', reasons: []};
  }
  const {factOf} = resolveForm(template, answers);
  const met = template.rules.filter(rule => holds(rule.when, factOf));
  const declining = met.filter(rule => rule.outcome === 'decline');
  const deciding = declining.length > 0 ? declining : met;
  return {
    outcome: deciding[0]?.outcome ?? 'approve',
    reasons: [...new Set(deciding.map(rule => rule.reason))],
  };
}
