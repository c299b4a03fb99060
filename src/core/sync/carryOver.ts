import type {Applicant} from '@vereda/domain/records/applicant';
import type {AnyRecord} from '@vereda/domain/sync/entities';
import type {Entry} from '../records/entry';
import type {SyncContext} from './context';
import {dependentsOf, parentIdsOf} from './parents';

/** What the server once held is erased, and so are the answers that a copy took from it. */
const isWhollyNew = ({record, theirs, isWithdrawn}: Entry) =>
  !theirs &&
  !isWithdrawn &&
  !(record && 'answers' in record && (record.syncedAt ?? record.replaces));

const renamed = (record: AnyRecord, formerId: string, id: string) => ({
  ...record,
  ...('applicantId' in record && {applicantId: id}),
  ...('subjectId' in record &&
    record.subjectId === formerId && {subjectId: id}),
});

/**
 * An erased person may have consented again before this phone heard of the erasure.
 * Their new work moves to a new record, which the server takes only if that is so.
 */
export function carryOverNewConsent(
  {records, user}: SyncContext,
  formerId: string,
) {
  const former = records.get('applicant', formerId);
  const {item, theirs, isWithdrawn} =
    records.entry('applicant', formerId) ?? {};
  const knownConsentAt = (theirs as Applicant | undefined)?.consentAt ?? '';
  if (
    !item ||
    !(theirs ?? isWithdrawn) ||
    !former?.consentAt ||
    former.consentAt <= knownConsentAt
  ) {
    return false;
  }
  // The same after a crash, so that a repeat makes no second record.
  const {id} = item;
  records.enqueue('applicant', id, {
    ...former,
    id,
    formerId,
    createdBy: user().id,
  });
  const work = records
    .queue()
    .filter(
      entry => parentIdsOf(entry).includes(formerId) && isWhollyNew(entry),
    )
    .flatMap(entry => [...dependentsOf(records, entry), entry]);
  for (const {entity, id: workId, record} of work) {
    records.enqueue(entity, workId, record && renamed(record, formerId, id));
  }
  return true;
}
