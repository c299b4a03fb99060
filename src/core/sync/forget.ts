import {ENTITY_NAMES} from '@vereda/domain/sync/entities';
import {applicantIdOf} from '../records/entry';
import type {SyncContext} from './context';

/** Drops an erased person and all about them, sent or not. They go last, so a crash repeats it. */
export function forgetApplicant(
  {records, notices, files}: SyncContext,
  applicantId: string,
) {
  const about = ENTITY_NAMES.flatMap(entity => records.entries(entity)).filter(
    entry => applicantIdOf(entry) === applicantId,
  );
  if (about.some(({item}) => item)) {
    notices.add('workErased');
  }
  for (const {entity, id, record} of about.reverse()) {
    records.adopt(entity, id, undefined);
    if (record && 'attachments' in record) {
      record.attachments.forEach(attachment => files.release(attachment.id));
    }
  }
}

/** Drops applicants who had stayed only for the sake of work that has now been sent. */
export function forgetWithdrawn({records}: SyncContext) {
  const needed = new Set(records.queue().map(applicantIdOf));
  for (const {id, isWithdrawn} of records.entries('applicant')) {
    if (isWithdrawn && !needed.has(id)) {
      records.adopt('applicant', id, undefined);
    }
  }
}
