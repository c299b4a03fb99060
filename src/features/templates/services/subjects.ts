import type {Subject} from '@features/conditions';
import {SUBJECT_KINDS} from '@vereda/domain/forms/fields';
import type {Field} from '@vereda/domain/records/formTemplate';
import {namesOf} from './formulaText';

export function subjectsOf(fields: readonly Field[]): Subject[] {
  const names = namesOf(fields);
  return fields.map(({key, label, type, options}) => ({
    key,
    label: names.get(key) ?? label,
    kind: SUBJECT_KINDS[type],
    options: options?.map(option => ({value: option, label: option})),
  }));
}
