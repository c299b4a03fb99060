import type {Size} from './useSize';

export function contextOf(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('This browser cannot draw on a canvas');
  }
  return context;
}

/** Clears the canvas, and gives a context that draws sharply in CSS pixels. */
export function resetCanvas(canvas: HTMLCanvasElement, {width, height}: Size) {
  const scale = window.devicePixelRatio;
  canvas.width = width * scale;
  canvas.height = height * scale;
  const context = contextOf(canvas);
  context.scale(scale, scale);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

export const toBase64 = (
  canvas: HTMLCanvasElement,
  type: string,
  quality?: number,
) => canvas.toDataURL(type, quality).replace(/^data:.*?,/, '');
