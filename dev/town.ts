import type {Point} from '@vereda/domain/records/values';

/** Where the sample lender works. The town is real; its streets here are not. */
export const TOWN = {
  name: 'Garzón',
  timeZone: 'America/Bogota',
  center: {lat: 2.1959, lng: -75.6278},
};

const METERS_PER_DEGREE = 111_195;

export const offsetBy = (
  from: Point,
  eastM: number,
  northM: number,
): Point => ({
  lat: from.lat + northM / METERS_PER_DEGREE,
  lng:
    from.lng +
    eastM / (METERS_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180)),
});
