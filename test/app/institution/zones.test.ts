import moment from 'moment-timezone';
import {searchMatcher} from '@vereda/domain/text/search';
import {zoneOptions} from '@features/institution/services/zones';
import {createI18n} from '@shared/i18n';

function searchIn(language) {
  const options = zoneOptions(
    '',
    createI18n(language).getFixedT(null, 'zones'),
  );
  return query => {
    const matches = searchMatcher(query);
    return options
      .filter(({label, description}) => matches(label, description))
      .map(({value}) => value);
  };
}

test.each([
  ['ciudad de mexico', 'America/Mexico_City'],
  ['Colombia', 'America/Bogota'],
  ['Perú', 'America/Lima'],
  ['quito', 'America/Guayaquil'],
  ['Panamá', 'America/Panama'],
  ['buenos aires', 'America/Argentina/Buenos_Aires'],
  ['Kampala', 'Africa/Kampala'],
])('a search in Spanish for “%s” finds only %s', (query, zone) => {
  expect(searchIn('es')(query)).toEqual([zone]);
});

// With no result at all, the list says what to try instead.
test.each(['en', 'es'])(
  'no country’s name in %s finds only other countries’ zones',
  language => {
    const names = new Intl.DisplayNames(language, {type: 'region'});
    const search = searchIn(language);
    const misled = moment.tz.countries().filter(country => {
      const found = search(names.of(country));
      const own = moment.tz.zonesForCountry(country);
      return found.length > 0 && !found.some(zone => own.includes(zone));
    });
    expect(misled.map(country => names.of(country))).toEqual([]);
  },
);
