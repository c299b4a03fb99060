import type {StoreApi} from 'zustand/vanilla';
import {entryOf, fieldsOf, isAttachment} from '@vereda/domain/forms/fields';
import type {Attachment} from '@vereda/domain/records/application';
import type {Field} from '@vereda/domain/records/formTemplate';
import type {FormState} from './formState';

/** Gives undefined when the file is lost, and rejects when it cannot tell. */
export type LoadAttachment = (id: string) => Promise<Uint8Array | undefined>;

export interface AttachmentsPort {
  /** Gives the new attachment's id. */
  save(kind: Attachment['kind'], bytes: Uint8Array): Promise<string>;
  load: LoadAttachment;
}

interface Outcomes {
  onRestored(field: Field, id: string): void;
  onLost(id: string): void;
}

/**
 * A hidden photo leaves the draft, and then its file is purged. Retyping an
 * amount can hide one for a moment, so a copy waits in memory for its return.
 */
export function attachmentLoader(
  store: StoreApi<FormState>,
  files: AttachmentsPort,
  {onRestored, onLost}: Outcomes,
): LoadAttachment {
  const copies = new Map<string, ReturnType<LoadAttachment>>();

  function fieldOf(id: string) {
    const {template, entered} = store.getState();
    return fieldsOf(template).find(({key}) => entryOf(entered, key) === id);
  }

  async function load(id: string) {
    const bytes = (await copies.get(id)) ?? (await files.load(id));
    if (!bytes) {
      onLost(id);
    }
    return bytes;
  }

  async function restore(id: string) {
    const bytes = await load(id);
    const field = fieldOf(id);
    if (bytes && field && isAttachment(field.type)) {
      const newId = await files.save(field.type, bytes);
      if (store.getState().attachmentIds.includes(id)) {
        onRestored(field, newId);
      }
    }
  }

  store.subscribe(({attachmentIds: shown}, {attachmentIds: before}) => {
    before
      .filter(id => !shown.includes(id) && !copies.has(id) && fieldOf(id))
      .forEach(id =>
        copies.set(
          id,
          files.load(id).catch(() => undefined),
        ),
      );
    shown
      .filter(id => !before.includes(id) && copies.has(id))
      .forEach(id => restore(id).catch(() => onLost(id)));
    [...copies.keys()]
      .filter(id => !fieldOf(id))
      .forEach(id => copies.delete(id));
  });
  return load;
}
