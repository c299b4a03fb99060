import type {Attachment} from '@vereda/domain/records/application';
import type {Delivery, Entry} from '../records/entry';
import type {Records} from '../records/Records';
import type {Attachments, Upload} from './Attachments';
import {needsAttention} from './delivery';

/** A record with anything that is still only on this phone. */
export interface UnsentWork extends Entry {
  files: (Attachment & Upload)[];
  /** The record's own, or else that of its file that fares worst. */
  delivery: Delivery;
}

export function unsentWork(
  records: Records,
  attachments: Attachments,
): UnsentWork[] {
  const work = new Map<string, UnsentWork>(
    records
      .queue()
      .map(entry => [
        entry.entity + entry.id,
        {...entry, files: [], delivery: entry.item},
      ]),
  );
  for (const attachment of attachments.unsent()) {
    const entry = records.entry('application', attachment.applicationId);
    if (entry) {
      const upload = attachments.uploadOf(attachment.id);
      const unsent = work.get(entry.entity + entry.id) ?? {
        ...entry,
        files: [],
        delivery: upload,
      };
      unsent.files.push({...attachment, ...upload});
      if (!entry.item && needsAttention(upload)) {
        unsent.delivery = upload;
      }
      work.set(entry.entity + entry.id, unsent);
    }
  }
  return [...work.values()];
}
