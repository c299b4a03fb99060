import {useState} from 'react';
import {entryOf, fieldsOf} from '@vereda/domain/forms/fields';
import {MAX_PHOTOS} from '@vereda/domain/records/application';
import {useCamera} from './useCamera';
import type {FieldInputProps} from './useField';

export function usePhoto({form, field}: FieldInputProps) {
  const camera = useCamera(jpeg => form.attach(field, 'photo', jpeg));
  const [wasFull, setWasFull] = useState(false);

  async function take() {
    const {template, answers} = form.store.getState();
    const others = fieldsOf(template).filter(
      ({key, type}) =>
        type === 'photo' && key !== field.key && entryOf(answers, key),
    );
    const isFull = others.length >= MAX_PHOTOS;
    setWasFull(isFull);
    if (!isFull) {
      // A phone that is short of memory kills the app while the camera is open.
      form.checkpoint();
      await camera.take();
    }
  }

  return {take, failure: wasFull ? ('limit' as const) : camera.failure};
}
