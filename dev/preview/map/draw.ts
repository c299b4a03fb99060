import type {Size} from '../useSize';
import {
  HIGHWAY_EVERY,
  JUNCTION_GAP_M,
  meander,
  noise,
  roadFrom,
  settlementAt,
  woodAt,
} from './landscape';
import {drawBlocks, labelSettlement} from './settlements';
import {openSheet, rectangle, type Sheet} from './sheet';
import type {Viewport} from './viewport';

const WOODS = [
  {cellM: 600_000, color: '#E6EFDD'},
  {cellM: 60_000, color: '#E9F0E0'},
  {cellM: 7_000, color: '#E0ECD5'},
  {cellM: 1_100, color: '#D2E6C6'},
];
const FIELD_M = 210;
const RIVER_GAP_M = 13_000;
const STREAM_GAP_M = 4_300;
/** Metres in a pixel beyond which the map leaves out villages and their roads. */
const COUNTRY_SCALE = 48;

function drawLand(sheet: Sheet) {
  for (const {cellM, color} of WOODS) {
    const woods = sheet.collect(cellM, 28, (column, row) =>
      woodAt(column, row, cellM),
    );
    sheet.fill(woods, color);
  }
  const fields = sheet.collect(FIELD_M, 18, (column, row) =>
    noise(column, row, 11) < 0.22
      ? rectangle(
          {x: (column + noise(row, 0, 12)) * FIELD_M, y: row * FIELD_M},
          FIELD_M * (0.5 + 0.45 * noise(column, row, 13)),
          FIELD_M * (0.5 + 0.45 * noise(column, row, 14)),
        )
      : undefined,
  );
  sheet.fill(fields, '#C9D6A42E');
}

function drawWater(sheet: Sheet) {
  const {scale} = sheet;
  if (RIVER_GAP_M / scale < 60) {
    return;
  }
  const stepM = 2 ** Math.ceil(Math.log2(scale * 4));
  const rivers = sheet.lines('x', RIVER_GAP_M).map(river =>
    sheet.lines('y', stepM).map(step => ({
      x: (river - 0.2) * RIVER_GAP_M + 1.7 * meander((step * stepM) / 2, river),
      y: step * stepM,
    })),
  );
  sheet.stroke(rivers, '#A9D3F0', Math.max(2.5, 80 / scale));
  if (scale < COUNTRY_SCALE) {
    const streams = sheet.lines('y', STREAM_GAP_M).map(stream =>
      sheet.lines('x', stepM).map(step => ({
        x: step * stepM,
        y: (stream + 0.33) * STREAM_GAP_M + meander(step * stepM, stream),
      })),
    );
    sheet.stroke(streams, '#A9D3F0', Math.max(1.4, 13 / scale));
  }
}

export function drawMap(canvas: HTMLCanvasElement, view: Viewport, size: Size) {
  const sheet = openSheet(canvas, view, size);
  const isNear = view.scale < COUNTRY_SCALE;
  const roads = (['east', 'south'] as const).flatMap(way =>
    sheet.collect(JUNCTION_GAP_M, 7, (column, row) =>
      isNear || (way === 'east' ? row : column) % HIGHWAY_EVERY === 0
        ? roadFrom(column, row, way)
        : undefined,
    ),
  );
  const settlements = sheet
    .collect(JUNCTION_GAP_M, 7, settlementAt)
    .filter(({isTown}) => isNear || isTown);

  function drawRoads(isHighway: boolean, edge: string, surface: string) {
    const shapes = roads
      .filter(road => road.isHighway === isHighway)
      .map(road => road.points);
    const width = Math.max(1.6, 9 / view.scale) * (isHighway ? 1.8 : 1);
    sheet.stroke(shapes, edge, width + 1.5);
    sheet.stroke(shapes, surface, width);
  }

  drawLand(sheet);
  drawWater(sheet);
  drawRoads(false, '#CFD4C8', '#FFFFFF');
  settlements.forEach(settlement => drawBlocks(sheet, settlement));
  drawRoads(true, '#E6C46E', '#FDE9A9');
  settlements.forEach(settlement => labelSettlement(sheet, settlement));
}
