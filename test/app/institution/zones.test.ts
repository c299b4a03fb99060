import {searchMatcher} from '@vereda/domain/text/search';
import {zoneOptions} from '@features/institution/services/zones';
import {createI18n} from '@shared/i18n';

const options = zoneOptions('', createI18n('es').getFixedT(null, 'zones'));

test.each([
  ['ciudad de mexico', 'America/Mexico_City'],
  ['Colombia', 'America/Bogota'],
  ['Perú', 'America/Lima'],
  ['quito', 'America/Guayaquil'],
  ['Panamá', 'America/Panama'],
  ['buenos aires', 'America/Argentina/Buenos_Aires'],
  ['Kampala', 'Africa/Kampala'],
])('a search in Spanish for “%s” finds only %s', (query, zone) => {
  const matches = searchMatcher(query);
  expect(
    options
      .filter(({label, description}) => matches(label, description))
      .map(({value}) => value),
  ).toEqual([zone]);
});
