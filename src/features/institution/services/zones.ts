import {timeZones} from '@vereda/domain/time/calendar';

/** Places, without the database's old aliases such as "US/Central". */
const PLACE =
  /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** "America/Mexico_City" is Mexico City, in America. */
export function zoneOption(zone: string) {
  const parts = zone.replace(/_/g, ' ').split('/');
  return {
    value: zone,
    label: parts.pop() ?? zone,
    description: parts.join(' · '),
  };
}

export const zoneOptions = (chosen: string) =>
  timeZones()
    .filter(zone => PLACE.test(zone) || zone === 'UTC' || zone === chosen)
    .map(zoneOption);
