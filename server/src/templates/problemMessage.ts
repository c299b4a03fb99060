import type {
  TemplateProblem,
  TemplateProblemCode,
} from '@vereda/domain/forms/templateProblems';
import {MAX_PHOTOS, MAX_SIGNATURES} from '@vereda/domain/records/application';

const FAULTS: Record<TemplateProblemCode, string> = {
  no_fields: 'has no fields',
  no_label: 'has no label',
  duplicate_key: 'has the key of another field',
  reserved_key: 'has a key that cannot be used',
  min_above_max: 'has a minimum above its maximum',
  impossible_limit: 'has a limit that no answer can meet',
  bad_pattern: 'has a pattern that is not valid',
  no_options: 'has no options',
  bad_options: 'has a blank or repeated option',
  bad_formula: 'has a formula that is not valid',
  bad_condition: 'has a condition that does not fit the field it reads',
  missing_reference: 'refers to a field that is not in the form',
  cycle: 'depends on itself',
  meaning_mismatch: 'has a meaning that does not fit its type or options',
  duplicate_meaning: 'has the meaning of another field',
  duplicate_core_field: 'fills the same core field as another field',
  missing_core_field: 'has no required, unconditional field for the core field',
  too_many_photos: `is past the limit of ${MAX_PHOTOS} required photos`,
  too_many_signatures: `is past the limit of ${MAX_SIGNATURES} signatures`,
  no_reason: 'has no reason',
};

function culprit({key, label, rule}: TemplateProblem) {
  if (key !== undefined) {
    return `Field “${label}” (${key})`;
  }
  return rule === undefined ? 'The form' : `Eligibility rule ${rule + 1}`;
}

export const problemMessage = (problem: TemplateProblem) =>
  `${[culprit(problem), FAULTS[problem.code], problem.coreField].filter(Boolean).join(' ')}.`;
