import {z} from 'zod';
import {id, instant, optional} from '../records/values';

const PHONES_REMEMBERED = 8;

const markSchema = z.object({phone: id, count: z.int32().min(1)});

/** Which phone made an edit, its count, and the last edit of each other phone that it builds on. */
const editSchema = markSchema.extend({
  after: optional(z.array(markSchema).max(PHONES_REMEMBERED)),
});
type Edit = z.infer<typeof editSchema>;

/** What a record needs for the latest of two edits to win. */
export const editStamps = {
  updatedAt: optional(instant),
  edit: optional(editSchema),
};

export type EditStamps = z.infer<z.ZodObject<typeof editStamps>>;

export function nextEdit(phone: string, last: Edit | undefined): Edit {
  const count = (last?.count ?? 0) + 1;
  if (!last || last.phone === phone) {
    return {...last, phone, count};
  }
  const {after = [], ...mark} = last;
  const others = [mark, ...after].filter(other => other.phone !== phone);
  return {phone, count, after: others.slice(0, PHONES_REMEMBERED)};
}

const buildsOn = (later?: Edit, earlier?: Edit) =>
  later?.after?.some(
    ({phone, count}) => phone === earlier?.phone && count >= earlier.count,
  );

/** Time decides only between edits that knew nothing of each other, since clocks go wrong. */
export function isOlderEdit(sent: EditStamps, stored: EditStamps) {
  if (sent.edit && sent.edit.phone === stored.edit?.phone) {
    return sent.edit.count < stored.edit.count;
  }
  if (buildsOn(sent.edit, stored.edit)) {
    return false;
  }
  return Boolean(
    buildsOn(stored.edit, sent.edit) ||
    (sent.updatedAt && stored.updatedAt && sent.updatedAt < stored.updatedAt),
  );
}
