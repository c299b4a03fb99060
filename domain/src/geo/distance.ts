import type {Point} from '../records/values';

const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** The straight-line distance between two points, over the Earth's surface. */
export function distanceM(a: Point, b: Point) {
  const spread =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      haversine(b.lng - a.lng);
  // Rounding can push opposite points just past 1.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, spread)));
}
