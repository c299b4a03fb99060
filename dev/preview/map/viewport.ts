import type {Point} from '@vereda/domain/records/values';
import type {MapProps} from '@core/device/views';
import {TOWN} from '../../town';
import type {Size} from '../useSize';

/** Metres east and south of the town's centre, or pixels right and down. */
export interface Spot {
  x: number;
  y: number;
}

/** The spot in the middle of the map, and the metres in one pixel. */
export interface Viewport extends Spot {
  scale: number;
}

const EARTH_RADIUS_M = 6_378_137;
const RADIANS = Math.PI / 180;
const SCALE = {nearest: 0.4, framed: 2.4, farthest: 60_000};
const FRAME_MARGIN_PX = 44;

const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

const mercator = (lat: number) =>
  Math.asinh(Math.tan(clamp(lat, -85, 85) * RADIANS));

export const project = ({lat, lng}: Point): Spot => ({
  x: (lng - TOWN.center.lng) * RADIANS * EARTH_RADIUS_M,
  y: (mercator(TOWN.center.lat) - mercator(lat)) * EARTH_RADIUS_M,
});

export const toDegrees = (metresEast: number) =>
  metresEast / EARTH_RADIUS_M / RADIANS;

export const unproject = ({x, y}: Spot): Point => ({
  lat:
    Math.atan(Math.sinh(mercator(TOWN.center.lat) - y / EARTH_RADIUS_M)) /
    RADIANS,
  lng: clamp(TOWN.center.lng + toDegrees(x), -180, 180),
});

export const toPixel = (spot: Spot, view: Viewport, size: Size): Spot => ({
  x: (spot.x - view.x) / view.scale + size.width / 2,
  y: (spot.y - view.y) / view.scale + size.height / 2,
});

export const fromPixel = (pixel: Spot, view: Viewport, size: Size): Spot => ({
  x: view.x + (pixel.x - size.width / 2) * view.scale,
  y: view.y + (pixel.y - size.height / 2) * view.scale,
});

/** Magnifies the map, and moves what was under one pixel to another. */
export function drag(
  view: Viewport,
  size: Size,
  {from, to, zoom}: {from: Spot; to: Spot; zoom: number},
): Viewport {
  const held = fromPixel(from, view, size);
  const scale = clamp(view.scale / zoom, SCALE.nearest, SCALE.farthest);
  return {
    x: held.x - (to.x - size.width / 2) * scale,
    y: held.y - (to.y - size.height / 2) * scale,
    scale,
  };
}

export function fit(
  points: Point[],
  size: Size,
  {top, bottom}: MapProps['insets'] = {top: 0, bottom: 0},
): Viewport {
  const spots = (points.length > 0 ? points : [TOWN.center]).map(project);
  function extent(axis: keyof Spot, roomPx: number) {
    const values = spots.map(spot => spot[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const usablePx = Math.max(FRAME_MARGIN_PX, roomPx - 2 * FRAME_MARGIN_PX);
    return {middle: (min + max) / 2, scale: (max - min) / usablePx};
  }
  const across = extent('x', size.width);
  const down = extent('y', size.height - top - bottom);
  const scale = Math.max(across.scale, down.scale, SCALE.framed);
  return {
    x: across.middle,
    y: down.middle + ((bottom - top) / 2) * scale,
    scale,
  };
}
