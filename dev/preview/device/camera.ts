import {toByteArray} from 'base64-js';
import type {Camera} from '@core/device/sensors';
import {contextOf, toBase64} from '../canvas';
import type {ConditionsStore} from './conditions';
import {openCamera} from './systemUi';

function compress(picture: HTMLImageElement, maxPx: number, quality: number) {
  const scale = Math.min(1, maxPx / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(picture.width * scale));
  canvas.height = Math.max(1, Math.round(picture.height * scale));

  const context = contextOf(canvas);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return toByteArray(toBase64(canvas, 'image/jpeg', quality));
}

export const createCamera = (conditions: ConditionsStore): Camera => ({
  async takePhoto({maxPx, quality}) {
    if (!conditions.getState().isCameraAllowed) {
      return {kind: 'denied'};
    }
    const picture = await openCamera();
    return picture
      ? {kind: 'taken', jpeg: compress(picture, maxPx, quality)}
      : {kind: 'cancelled'};
  },
  // This camera writes no file.
  sweep: async () => {},
});
