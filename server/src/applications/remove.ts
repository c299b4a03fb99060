import type {Application} from '@vereda/domain/records/application';
import {DAY_MS, toInstant} from '@vereda/domain/time/units';
import {DAYS_ON_PHONE} from '@vereda/domain/sync/entities';
import {Refusal} from '@vereda/domain/wire/errors';
import {lockToChangeHands, takeBackApplicant} from '../applicants/copies';
import {anyOf} from '../platform/database/rows';
import {withdrawAll} from '../platform/feed/withdrawAll';
import type {Services} from '../platform/subject';
import type {Transaction} from '../platform/transaction';
import type {Viewer} from '../platform/viewer';
import {lockApplication} from './progress';
import {loadApplications} from './read';

export async function deleteDraft(
  tx: Transaction,
  viewer: Viewer,
  {id}: {id: string},
) {
  const applicant = await lockToChangeHands(
    tx,
    tx.db.selectFrom('applications').select('applicantId').where('id', '=', id),
  );
  const stored = await lockApplication(tx, id);
  if (stored && stored.agentId !== viewer.id) {
    return new Refusal('forbidden');
  }
  if (stored && stored.status !== 'draft') {
    const [held] = await loadApplications(tx, [id]);
    return stored.key
      ? new Refusal('already_submitted', undefined, held)
      : new Refusal('erased');
  }
  await tx.db.deleteFrom('applications').where('id', '=', id).execute();
  tx.feed.withdraw(viewer.id, 'application', id);
  if (applicant) {
    await takeBackApplicant(tx, viewer.id, applicant);
  }
}

/** A delayed request must not bring a deleted draft back. Another phone may still submit it. */
export async function findDeletedDrafts(
  tx: Transaction,
  viewer: Viewer,
  sent: Application[],
) {
  const ids = sent.filter(({status}) => status === 'draft').map(({id}) => id);
  const deleted =
    ids.length > 0
      ? await tx.db
          .selectFrom('feed')
          .select('entityId')
          .where('entityId', '=', anyOf(ids))
          .where('stream', '=', viewer.id)
          .where('entity', '=', 'application')
          .where('state', '=', 'withdrawn')
          .execute()
      : [];
  return new Set(deleted.map(({entityId}) => entityId));
}

/** Keeps only the figures of what was submitted. The core's reference names a person too. */
export async function eraseApplications(
  tx: Transaction,
  applicantIds: string[],
) {
  const erased = await tx.db
    .updateTable('applications')
    .set({sealedForm: null, sealedReasons: null, coreRef: null})
    .where('applicantId', '=', anyOf(applicantIds))
    .returning('id')
    .execute();
  const ids = erased.map(({id}) => id);
  await tx.db
    .deleteFrom('attachments')
    .where('applicationId', '=', anyOf(ids))
    .execute();
  await tx.db
    .deleteFrom('applications')
    .where('id', '=', anyOf(ids))
    .where('status', '=', 'draft')
    .execute();
  await tx.feed.tellHolders('application', ids, 'erased');
}

export function withdrawFinishedApplications({write, clock}: Services) {
  const longAgo = toInstant(clock.now() - DAYS_ON_PHONE * DAY_MS);
  return withdrawAll(write, 'application', held =>
    held
      .innerJoin('applications', 'applications.id', 'feed.entityId')
      .where(eb =>
        eb('status', 'in', ['approved', 'declined']).or(
          'replacedBy',
          'is not',
          null,
        ),
      )
      .where('updatedAt', '<', longAgo),
  );
}
