import {useRef, useState} from 'react';
import {useDevice} from '@core/device/context';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_PHOTO_PX,
} from '@vereda/domain/records/application';

const FIRST_QUALITY = 0.7;
const RETAKE_FACTOR = 0.6;

type CameraFailure = 'denied' | 'camera' | 'tooLarge' | 'notSaved';

/** Takes a photo within the limits. After one that is too large, it compresses more. */
export function useCamera(onTaken: (jpeg: Uint8Array) => Promise<void>) {
  const {camera} = useDevice();
  const [failure, setFailure] = useState<CameraFailure>();
  const quality = useRef(FIRST_QUALITY);

  async function capture(): Promise<CameraFailure | undefined> {
    const outcome = await camera.takePhoto({
      maxPx: MAX_PHOTO_PX,
      quality: quality.current,
    });
    if (outcome.kind !== 'taken') {
      return outcome.kind === 'denied' ? 'denied' : undefined;
    }
    if (outcome.jpeg.length === 0) {
      return 'camera';
    }
    if (outcome.jpeg.length > MAX_ATTACHMENT_BYTES) {
      quality.current *= RETAKE_FACTOR;
      return 'tooLarge';
    }
    return onTaken(outcome.jpeg).then(
      () => undefined,
      () => 'notSaved',
    );
  }

  return {
    failure,
    take: () => capture().then(setFailure, () => setFailure('camera')),
  };
}
