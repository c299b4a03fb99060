import {z} from 'zod';
import {id, instant, optional} from '../records/values';

/** What a record needs for the latest of two edits to win. */
export const editStamps = {
  updatedAt: optional(instant),
  /** Which phone made this edit, and how many edits the record has had. */
  edit: optional(z.object({phone: id, count: z.int32().min(1)})),
};

export type EditStamps = z.infer<z.ZodObject<typeof editStamps>>;

/** One phone's edits go by their count, since its clock may have been corrected between them. */
export function isOlderEdit(sent: EditStamps, stored: EditStamps) {
  if (sent.edit && sent.edit.phone === stored.edit?.phone) {
    return sent.edit.count < stored.edit.count;
  }
  return Boolean(
    sent.updatedAt && stored.updatedAt && sent.updatedAt < stored.updatedAt,
  );
}
