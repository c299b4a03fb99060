import {resetCanvas} from '../canvas';
import type {Size} from '../useSize';
import {TILT, turn} from './landscape';
import type {Spot, Viewport} from './viewport';

/** A canvas that takes the landscape's metres, and knows which of them it shows. */
export function openSheet(
  canvas: HTMLCanvasElement,
  view: Viewport,
  size: Size,
) {
  const {scale} = view;
  const context = resetCanvas(canvas, size);
  const middle = turn(view, -TILT);
  const reachM = (Math.hypot(size.width, size.height) / 2) * scale;
  // A canvas keeps single-precision numbers, too coarse for places far away.
  const place = ({x, y}: Spot) =>
    [(x - middle.x) / scale, (y - middle.y) / scale] as const;
  context.translate(size.width / 2, size.height / 2);
  context.rotate(TILT);

  function trace(shapes: Spot[][]) {
    context.beginPath();
    for (const shape of shapes) {
      shape.forEach((spot, index) =>
        index ? context.lineTo(...place(spot)) : context.moveTo(...place(spot)),
      );
    }
  }

  /** The grid lines in view along one axis, and a few more on each side. */
  function lines(axis: keyof Spot, gapM: number) {
    const first = Math.floor((middle[axis] - reachM) / gapM) - 1;
    const length = Math.ceil((2 * reachM) / gapM) + 3;
    return Array.from({length}, (_, index) => first + index);
  }

  return {
    scale,
    lines,
    /** What a grid's cells in view hold. Nothing once they are too small to see. */
    collect<Found>(
      gapM: number,
      smallestPx: number,
      find: (column: number, row: number) => Found | undefined,
    ): Found[] {
      return gapM / scale < smallestPx
        ? []
        : lines('x', gapM)
            .flatMap(column => lines('y', gapM).map(row => find(column, row)))
            .filter(found => found !== undefined);
    },
    shows: ({x, y}: Spot, marginM: number) =>
      Math.hypot(x - middle.x, y - middle.y) < reachM + marginM,
    fill(shapes: Spot[][], color: string) {
      trace(shapes);
      context.fillStyle = color;
      context.fill();
    },
    stroke(shapes: Spot[][], color: string, widthPx: number) {
      context.strokeStyle = color;
      context.lineWidth = widthPx;
      // Many short strokes are drawn far sooner than one that crosses itself.
      for (const shape of shapes) {
        trace([shape]);
        context.stroke();
      }
    },
    /** Upright, unless it is given an angle in the landscape. */
    label(
      text: string,
      spot: Spot,
      font: string,
      color: string,
      angle = -TILT,
    ) {
      context.save();
      context.translate(...place(spot));
      context.rotate(angle);
      context.font = `${font} Inter, system-ui, sans-serif`;
      context.textAlign = 'center';
      context.textBaseline = 'middle';
      context.lineWidth = 3;
      context.strokeStyle = '#FFFFFFE6';
      context.fillStyle = color;
      context.strokeText(text, 0, 0);
      context.fillText(text, 0, 0);
      context.restore();
    },
  };
}

export type Sheet = ReturnType<typeof openSheet>;

export const rectangle = ({x, y}: Spot, width: number, height = width) => [
  {x, y},
  {x: x + width, y},
  {x: x + width, y: y + height},
  {x, y: y + height},
  {x, y},
];
