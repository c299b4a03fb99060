import {pointSchema, type Point} from '../records/values';
import {toAsciiDigits} from './digits';

// Five decimals of a degree are about a metre.
const DECIMALS = 5;
const PAIR = /^(-?\d+[.,]\d+)[ ,;]+(-?\d+[.,]\d+)$/;

export const formatPoint = ({lat, lng}: Point) =>
  `${lat.toFixed(DECIMALS)}, ${lng.toFixed(DECIMALS)}`;

/** Reads latitude and longitude in degrees, as a maps app shows them. */
export function parsePoint(typed: string): Point | undefined {
  const text = toAsciiDigits(typed)
    .replace(/[−–]/g, '-')
    .replace(/[\s()°]+/g, ' ')
    .trim();
  const [lat, lng] = (PAIR.exec(text) ?? [])
    .slice(1)
    .map(part => Number(part.replace(',', '.')));
  return pointSchema.safeParse({lat, lng}).data;
}
