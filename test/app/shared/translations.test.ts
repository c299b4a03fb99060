import {createI18n} from '@shared/i18n';
import {en} from '@shared/i18n/en';
import {es} from '@shared/i18n/es';

const entriesOf = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[prefix + key, text]]
      : entriesOf(text, `${prefix}${key}.`),
  );

function placeholdersByKey(texts: object) {
  return Object.fromEntries(
    entriesOf(texts).map(([key, text]) => {
      const names = new Set(
        [...text.matchAll(/{{\s*([\w.]+)/g)].map(match => match[1]),
      );
      // Either language may spell out "one".
      if (key.endsWith('_one')) {
        names.delete('count');
      }
      return [key, [...names].sort()];
    }),
  );
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
});

test('no text is blank', () => {
  expect(entriesOf({en, es}).filter(([, text]) => !text.trim())).toEqual([]);
});

test('every singular has its plural', () => {
  const keys = entriesOf(en).map(([key]) => key);
  const plurals = keys.map(key => key.replace(/_one$/, '_other'));
  expect(plurals.filter(key => !keys.includes(key))).toEqual([]);
});

test('each instance keeps its own language, with common words in every namespace', () => {
  const [english, spanish] = [createI18n('en'), createI18n('es')];
  expect(english.t('actions.save', {ns: 'audit'})).toBe('Save');
  expect(spanish.t('actions.save', {ns: 'audit'})).toBe('Guardar');
});
