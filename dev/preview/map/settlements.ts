import {BLOCK_M, blocksOf, noise, type Settlement} from './landscape';
import {rectangle, type Sheet} from './sheet';
import type {Spot} from './viewport';

const PARK = {fill: '#C5E4BC', text: '#3B7444'};
const CIVIC = {fill: '#EFE3CF', text: '#80633A'};
const HEALTH = {fill: '#F7DCDC', text: '#A8504F'};
const LANDMARKS = [
  {name: 'Parque Principal', column: 0, row: -1, ...PARK},
  {name: 'Plaza de Mercado', column: -3, row: 2, ...CIVIC},
  {name: 'Hospital', column: 4, row: 3, ...HEALTH},
  {name: 'Colegio', column: -5, row: -4, ...CIVIC},
  {name: 'Polideportivo', column: 3, row: -6, ...PARK},
  {name: 'Terminal', column: -1, row: 6, ...CIVIC},
];
/** The number of the street and of the avenue that cross at a town's centre. */
const MAIN_STREET = 13;
const LOTS = [0, 1, 2, 3];
const LOT_M = 20;

const cornerOf = ({x, y}: Spot, column: number, row: number) => ({
  x: x + column * BLOCK_M,
  y: y + row * BLOCK_M,
});

/** Houses line a block's edges, around its yards. */
const housesOf = ({x, y}: Spot) =>
  LOTS.flatMap(across =>
    LOTS.flatMap(down => {
      const lot = {x: x + 11 + across * LOT_M, y: y + 11 + down * LOT_M};
      const isYard = across % 3 !== 0 && down % 3 !== 0;
      const side = (salt: number) => 13 + 5.5 * noise(lot.x, lot.y, salt);
      return isYard || noise(lot.x, lot.y, 1) < 0.15
        ? []
        : [rectangle(lot, side(2), side(3))];
    }),
  );

export function drawBlocks(sheet: Sheet, settlement: Settlement) {
  const {scale} = sheet;
  const corners = blocksOf(settlement)
    .map(({column, row}) => cornerOf(settlement, column, row))
    .filter(corner => sheet.shows(corner, 2 * BLOCK_M));
  const blocks = corners.map(corner => rectangle(corner, BLOCK_M));

  sheet.fill(blocks, scale < 26 ? '#EBEAE6' : '#DFDEDA');
  if (scale < 2.6) {
    sheet.fill(corners.flatMap(housesOf), '#E0DED8');
  }
  for (const {column, row, fill} of settlement.isTown ? LANDMARKS : []) {
    sheet.fill([rectangle(cornerOf(settlement, column, row), BLOCK_M)], fill);
  }
  if (scale < 7) {
    sheet.stroke(blocks, '#D8D7D2', 11 / scale + 1.5);
  }
  if (scale < 26) {
    sheet.stroke(blocks, '#FFFFFF', Math.max(1, 11 / scale));
  }
}

function labelStreets(sheet: Sheet, town: Settlement) {
  const every = sheet.scale < 1.6 ? 1 : 2;
  for (const {column, row} of blocksOf(town)) {
    if (row % every === 0 && (column + 2) % (3 * every) === 0) {
      const spot = cornerOf(town, column + 0.5, row);
      sheet.label(`Calle ${MAIN_STREET - row}`, spot, '10px', '#6B7280', 0);
    }
    if (column % every === 0 && (row + 3) % (3 * every) === 0) {
      const spot = cornerOf(town, column, row + (every === 1 ? 0.5 : 0));
      const name = `Carrera ${MAIN_STREET + column}`;
      sheet.label(name, spot, '10px', '#6B7280', Math.PI / 2);
    }
  }
}

export function labelSettlement(sheet: Sheet, settlement: Settlement) {
  const {scale} = sheet;
  const {name, isTown} = settlement;
  if (!isTown) {
    if (scale < 30) {
      sheet.label(name, settlement, '500 11px', '#5F6B5A');
    }
    return;
  }
  if (scale < 3.4) {
    labelStreets(sheet, settlement);
  } else {
    const above = {x: settlement.x, y: settlement.y - 30 * scale};
    sheet.label(name, scale < 30 ? above : settlement, '600 14px', '#374151');
  }
  for (const landmark of scale < 6 ? LANDMARKS : []) {
    const spot = cornerOf(
      settlement,
      landmark.column + 0.5,
      landmark.row + 0.5,
    );
    sheet.label(landmark.name, spot, '500 10px', landmark.text);
  }
}
