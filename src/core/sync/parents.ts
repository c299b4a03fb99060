import type {Entry} from '../records/entry';
import type {Records} from '../records/Records';

const LINKS = [
  'applicantId',
  'appointmentId',
  'productId',
  'subjectId',
  'templateId',
] as const;

/** The records that the server must hold before it can take this one. */
export function parentIdsOf({record}: Entry) {
  const links = record as
    Partial<Record<(typeof LINKS)[number], string>> | undefined;
  return LINKS.flatMap(link => links?.[link] ?? []);
}

/** The unsent work that could never arrive if this were discarded. */
export function dependentsOf(records: Records, entry: Entry): Entry[] {
  const isOnServer = entry.theirs ?? entry.isWithdrawn;
  const children = isOnServer
    ? []
    : records.queue().filter(child => parentIdsOf(child).includes(entry.id));
  return [
    ...new Set(
      children.flatMap(child => [...dependentsOf(records, child), child]),
    ),
  ];
}

/** Children go first, so that a crash leaves none without its parent. */
export function discardWithDependents(
  records: Records,
  {entity, id}: Pick<Entry, 'entity' | 'id'>,
) {
  const entry = records.entry(entity, id);
  if (entry?.item) {
    for (const each of [...dependentsOf(records, entry), entry]) {
      records.discard(each.entity, each.id);
    }
  }
}
