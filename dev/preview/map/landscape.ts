import {TOWN} from '../../town';
import type {Spot} from './viewport';

// An endless, invented countryside. Everything in it follows from its place in a
// grid of road junctions, so the same spot always looks the same.

export const JUNCTION_GAP_M = 1400;
export const BLOCK_M = 100;
/** Every so many roads, one is a highway. Where two of those cross is a town. */
export const HIGHWAY_EVERY = 8;
/** Streets seldom run due north, so the whole landscape is turned a little. */
export const TILT = -0.3;

const VILLAGES = `
  El Mesón, La Vega, San Isidro, Los Sauces, Buenavista, El Recreo, La Pita,
  Las Delicias, Santa Marta, El Paraíso, Miraflores, La Esperanza, Filo Rico,
  El Cedral, Agua Blanca, La Cabaña, Monserrate, Los Pinos, La Florida, El Batán,
  San Rafael, Alto Bello, La Aurora, El Vergel, Las Brisas, Campoamor, El Rosario,
  La Cañada, Los Naranjos, San Gerardo, El Mirador, La Palma, Villa Rica,
  El Progreso, Los Cauchos, La Azulita, Guacanas, El Socorro, Las Mercedes,
  Panorama, La Trinidad, El Líbano, Providencia, Los Medios, El Encanto,
  La Estrella, Bella Vista`
  .trim()
  .split(/,\s+/);

export interface Settlement extends Spot {
  name: string;
  radiusM: number;
  isTown: boolean;
}

/** A number from 0 to 1 that looks random and depends only on its arguments. */
export function noise(column: number, row: number, salt: number) {
  const wave =
    Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5453;
  return wave - Math.floor(wave);
}

export const turn = ({x, y}: Spot, angle: number): Spot => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

const isHighway = (line: number) => line % HIGHWAY_EVERY === 0;

function junction(column: number, row: number): Spot {
  const stray = (line: number, salt: number) =>
    isHighway(line) ? 0 : (noise(column, row, salt) - 0.5) * 0.66;
  return {
    x: (column + stray(column, 1)) * JUNCTION_GAP_M,
    y: (row + stray(row, 2)) * JUNCTION_GAP_M,
  };
}

export function settlementAt(
  column: number,
  row: number,
): Settlement | undefined {
  const isTown = isHighway(column) && isHighway(row);
  if (!isTown && noise(column, row, 3) > 0.42) {
    return undefined;
  }
  const isHome = column === 0 && row === 0;
  const name = VILLAGES.at((column * 7 + row) % VILLAGES.length);
  return {
    ...junction(column, row),
    name: isHome || !name ? TOWN.name : name,
    radiusM: isHome ? 950 : isTown ? 560 : 95 + noise(column, row, 4) * 90,
    isTown,
  };
}

/** The top left corner of each of a settlement's blocks, counted from its centre. */
export function blocksOf({x, y, radiusM}: Settlement) {
  const reach = Math.ceil((radiusM * 1.4) / BLOCK_M);
  const phase = noise(x, y, 5) * 6;
  const blocks: {column: number; row: number}[] = [];
  for (let column = -reach; column < reach; column++) {
    for (let row = -reach; row < reach; row++) {
      const angle = Math.atan2(row + 0.5, column + 0.5) + phase;
      const edgeM =
        radiusM * (1 + 0.2 * Math.sin(2 * angle) + 0.12 * Math.sin(5 * angle));
      if (Math.hypot(column + 0.5, row + 0.5) * BLOCK_M < edgeM) {
        blocks.push({column, row});
      }
    }
  }
  return blocks;
}

/** The road from a junction to its neighbour, if there is one. */
export function roadFrom(column: number, row: number, way: 'east' | 'south') {
  const [toColumn, toRow, line, salt] =
    way === 'east' ? [column + 1, row, row, 6] : [column, row + 1, column, 7];
  const luck = noise(column, row, salt);
  if (!isHighway(line) && luck < 0.24) {
    return undefined;
  }
  const from = junction(column, row);
  const to = junction(toColumn, toRow);
  const crossesTown =
    (isHighway(column) && isHighway(row)) ||
    (isHighway(toColumn) && isHighway(toRow));
  const points = Array.from({length: 33}, (_, step) => {
    const along = step / 32;
    const ease = Math.sin(along * Math.PI);
    const bend = isHighway(line)
      ? ease ** 2 * Math.sin(along * 4 + luck * 40) * (crossesTown ? 0 : 0.11)
      : ease *
        (0.11 * Math.sin(along * 7 + luck * 40) +
          0.03 * Math.sin(along * 21 + luck * 90));
    return {
      x: from.x + (to.x - from.x) * along - (to.y - from.y) * bend,
      y: from.y + (to.y - from.y) * along + (to.x - from.x) * bend,
    };
  });
  return {points, isHighway: isHighway(line)};
}

/** How far a river strays from a straight course, at some distance along it. */
export const meander = (distanceM: number, river: number) =>
  520 * Math.sin(distanceM / 1500 + river * 2.1) +
  170 * Math.sin(distanceM / 390 + river) +
  45 * Math.sin(distanceM / 131);

/** The outline of a wood within one cell of a grid, if it has one. */
export function woodAt(column: number, row: number, cellM: number) {
  if (noise(column, row, cellM) > 0.5) {
    return undefined;
  }
  const x = (column + noise(column, row, 8)) * cellM;
  const y = (row + noise(column, row, 9)) * cellM;
  const phase = noise(column, row, 10) * 20;
  return Array.from({length: 48}, (_, step) => {
    const angle = (step / 48) * 2 * Math.PI;
    const radius =
      cellM *
      (0.42 +
        0.13 * Math.sin(2 * angle + phase) +
        0.08 * Math.sin(3 * angle + 2 * phase) +
        0.03 * Math.sin(7 * angle + 3 * phase));
    return {x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle)};
  });
}
