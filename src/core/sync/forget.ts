import {ENTITY_NAMES, type Entity} from '@vereda/domain/sync/entities';
import {applicantIdOf} from '../records/entry';
import {carryOverNewConsent} from './carryOver';
import type {SyncContext} from './context';
import {dependentsOf, parentIdsOf} from './parents';

/** What unsent work cannot be shown without. */
export const KEPT_FOR_UNSENT_WORK: Entity[] = [
  'applicant',
  'formTemplate',
  'product',
];

/** Drops an erased person and all about them, sent or not. They go last, so a crash repeats it. */
export function forgetApplicant(context: SyncContext, applicantId: string) {
  const {records, notices, files} = context;
  const isCarriedOver = carryOverNewConsent(context, applicantId);
  const about = ENTITY_NAMES.flatMap(entity => records.entries(entity)).filter(
    entry => applicantIdOf(entry) === applicantId,
  );
  if (
    about.some(({id, item}) => item && !(isCarriedOver && id === applicantId))
  ) {
    notices.add('workErased');
  }
  // A reassignment names only its visit, and would wait for it for ever.
  const dependents = about.flatMap(entry => dependentsOf(records, entry));
  for (const {entity, id, record} of [...about, ...dependents].reverse()) {
    records.adopt(entity, id, undefined);
    if (record && 'attachments' in record) {
      record.attachments.forEach(attachment => files.release(attachment.id));
    }
  }
}

/** Drops what had stayed only for the sake of work that has now been sent or discarded. */
export function forgetWithdrawn({records}: SyncContext) {
  const needed = new Set(records.queue().flatMap(parentIdsOf));
  for (const entity of KEPT_FOR_UNSENT_WORK) {
    for (const {id, item, isWithdrawn} of records.entries(entity)) {
      if (isWithdrawn && !item && !needed.has(id)) {
        records.adopt(entity, id, undefined);
      }
    }
  }
}
