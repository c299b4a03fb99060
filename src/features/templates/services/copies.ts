import {fieldsOf, type FormContent} from '@vereda/domain/forms/fields';
import type {Comparison, Condition} from '@vereda/domain/records/condition';
import type {Field} from '@vereda/domain/records/formTemplate';
import {withKeysChanged} from './formulaText';
import {newKey} from './keys';

/** Copies that read one another, as the originals do. What must be unique stays behind. */
export function copiesOf(fields: Field[], content: FormContent): Field[] {
  const taken: {key: string}[] = fieldsOf(content);
  const keys = new Map<string, string>();
  for (const field of fields) {
    const key = newKey(field.label, taken);
    keys.set(field.key, key);
    taken.push({key});
  }
  const keyOf = (key: string) => keys.get(key) ?? key;
  const follow = (comparison: Comparison) => ({
    ...comparison,
    key: keyOf(comparison.key),
  });

  function followAll(condition: Condition): Condition {
    if ('all' in condition) {
      return {all: condition.all.map(follow)};
    }
    return 'any' in condition
      ? {any: condition.any.map(follow)}
      : follow(condition);
  }

  return fields.map(field => ({
    ...field,
    key: keyOf(field.key),
    showIf: field.showIf && followAll(field.showIf),
    formula: field.formula && withKeysChanged(field.formula, keyOf),
    meaning: undefined,
    coreField: undefined,
  }));
}
