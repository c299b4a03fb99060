import {useRef, useState} from 'react';
import {useDevice} from '@core/device/context';
import {entryOf, fieldsOf} from '@vereda/domain/forms/fields';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_PHOTO_PX,
  MAX_PHOTOS,
} from '@vereda/domain/records/application';
import type {FieldInputProps} from './useField';

const FIRST_QUALITY = 0.7;
const RETAKE_FACTOR = 0.6;

type PhotoFailure = 'limit' | 'denied' | 'camera' | 'tooLarge' | 'notSaved';

export function usePhoto({form, field}: FieldInputProps) {
  const {camera} = useDevice();
  const [failure, setFailure] = useState<PhotoFailure>();
  const quality = useRef(FIRST_QUALITY);

  function otherPhotos() {
    const {template, answers} = form.store.getState();
    return fieldsOf(template).filter(
      ({key, type}) =>
        type === 'photo' && key !== field.key && entryOf(answers, key),
    );
  }

  async function capture(): Promise<PhotoFailure | undefined> {
    if (otherPhotos().length >= MAX_PHOTOS) {
      return 'limit';
    }
    // A phone that is short of memory kills the app while the camera is open.
    form.checkpoint();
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
    return form.attach(field, 'photo', outcome.jpeg).then(
      () => undefined,
      () => 'notSaved',
    );
  }

  return {
    failure,
    take: () => capture().then(setFailure, () => setFailure('camera')),
  };
}
