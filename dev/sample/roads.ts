import type {Point} from '@vereda/domain/records/values';
import {roadFrom, settlementAt, TILT, turn} from '../preview/map/landscape';
import {unproject, type Spot} from '../preview/map/viewport';

// The sample's people live in the villages, and travel the roads, that the map
// stand-in draws.

export interface Junction {
  column: number;
  row: number;
}

export interface Village extends Junction, Point {
  name: string;
}

export const BRANCH: Junction = {column: 0, row: 0};
const NEARBY = [-3, -2, -1, 0, 1, 2, 3];

const pointAt = (spot: Spot) => unproject(turn(spot, TILT));

/** From west to east. */
export const villagesToThe = (side: 'north' | 'south'): Village[] =>
  NEARBY.flatMap(column =>
    NEARBY.filter(row => (side === 'north' ? row <= 0 : row > 0)).flatMap(
      row => {
        const place = settlementAt(column, row);
        return place && !place.isTown
          ? {column, row, name: place.name, ...pointAt(place)}
          : [];
      },
    ),
  );

const roadsOutOf = ({column, row}: Junction) => [
  {column: column + 1, row, spots: roadFrom(column, row, 'east')?.points},
  {column, row: row + 1, spots: roadFrom(column, row, 'south')?.points},
  {
    column: column - 1,
    row,
    spots: roadFrom(column - 1, row, 'east')?.points.reverse(),
  },
  {
    column,
    row: row - 1,
    spots: roadFrom(column, row - 1, 'south')?.points.reverse(),
  },
];

const keyOf = ({column, row}: Junction) => `${column},${row}`;

const DISTRICT = [-4, ...NEARBY, 4];
const ROADS = new Map(
  DISTRICT.flatMap(column => DISTRICT.map(row => ({column, row}))).map(
    junction => [keyOf(junction), roadsOutOf(junction)],
  ),
);

/** The way that passes the fewest junctions. */
export function wayBetween(from: Junction, to: Junction): Point[] {
  const ways = new Map<string, Spot[][]>([[keyOf(from), []]]);
  for (const [reached, way] of ways) {
    if (reached === keyOf(to)) {
      return way.flat().map(pointAt);
    }
    for (const {spots, ...next} of ROADS.get(reached) ?? []) {
      if (spots && !ways.has(keyOf(next))) {
        ways.set(keyOf(next), [...way, spots]);
      }
    }
  }
  throw new Error(`No road leads to ${keyOf(to)}`);
}
