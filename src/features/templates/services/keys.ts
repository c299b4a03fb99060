import {foldText} from '@vereda/domain/text/search';

const MAX_STEM_LENGTH = 32;

// A formula would not read these as a field.
const UNUSABLE = /^(\d|$|(true|false|null|this)$)/;

/** A key is made once, from the first label, and outlives every change of wording. */
export function newKey(label: string, others: readonly {key: string}[]) {
  const words = foldText(label).match(/[a-z\d]+/g) ?? [];
  const stem = (UNUSABLE.test(words.join('_')) ? ['field', ...words] : words)
    .join('_')
    .slice(0, MAX_STEM_LENGTH);

  const taken = new Set(others.map(({key}) => key));
  let key = stem;
  for (let copy = 2; taken.has(key); copy++) {
    key = `${stem}_${copy}`;
  }
  return key;
}
