import type {TFunction} from 'i18next';
import moment from 'moment-timezone';
import {zones as english} from '@shared/i18n/en/zones';
import {byLabel} from '@vereda/domain/text/order';

const zonesOf = (country: string) => moment.tz.zonesForCountry(country);

/** "America/Mexico_City" is Mexico City, in Mexico. */
export function zoneOption(zone: string, t: TFunction<'zones'>) {
  const [region = '', ...places] = zone.split('/');
  const city = places.pop();
  const country = Object.keys(english.countries).find(code =>
    zonesOf(code).includes(zone),
  );
  const nameOf = (kind: keyof typeof english, place: string) =>
    t(`${kind}.${place}`, {defaultValue: place.replace(/_/g, ' ')});
  return {
    value: zone,
    label: nameOf('cities', city ?? zone),
    description: country
      ? nameOf('countries', country)
      : city && nameOf('regions', region),
  };
}

/** Only the zones of countries, which leaves out old aliases such as "US/Central". */
export function zoneOptions(chosen: string, t: TFunction<'zones'>) {
  const current = moment.tz.countries().flatMap(zonesOf);
  return [...new Set([...current, 'UTC', chosen])]
    .filter(Boolean)
    .map(zone => zoneOption(zone, t))
    .sort(byLabel);
}
