import {sql, type Selectable} from 'kysely';
import {canMove, isDecided} from '@vereda/domain/applications/status';
import type {
  ApplicationStatus,
  CoreFailure,
  TimelineEntry,
  TimelineStep,
} from '@vereda/domain/records/application';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Tables} from '../platform/database/connect';
import {PREPARED} from '../platform/database/statements';
import type {Transaction} from '../platform/transaction';
import {sealedReasons, type Standing} from './tables';

declare module '../platform/transaction' {
  interface Jobs {
    /** Takes an open application one step further with the core, whatever its status. */
    qualify: {applicationId: string};
  }
}

/** The most that the column holds. A client may have sent it, and a retry adds one. */
const LAST_ATTEMPT = 2 ** 31 - 1;

export type ApplicationRow = Selectable<Tables['applications']>;

/** The key is absent once the applicant is erased. */
export type LockedApplication = ApplicationRow & {key?: Buffer};

/** Locks the applicant against erasure first, as every writer does, then the application. */
export async function lockApplication(
  tx: Transaction,
  id: string,
): Promise<LockedApplication | undefined> {
  const found = await tx.db
    .with('applicant', db =>
      db
        .selectFrom('applicants')
        .select(['id', 'wrappedKey'])
        .where(
          'id',
          '=',
          db
            .selectFrom('applications')
            .select('applicantId')
            .where('id', '=', id),
        )
        .forShare(),
    )
    .selectFrom('applications')
    .innerJoin('applicant', 'applicant.id', 'applicantId')
    .selectAll('applications')
    .select('wrappedKey')
    .where('applications.id', '=', id)
    .forUpdate('applications')
    .executeTakeFirst();
  if (!found) {
    return undefined;
  }
  const {wrappedKey, ...row} = found;
  return {
    ...row,
    key: wrappedKey
      ? tx.keyring.unwrap(wrappedKey, row.applicantId)
      : undefined,
  };
}

const timelinePlus = (entries: TimelineEntry[]) =>
  sql<string>`timeline || ${JSON.stringify(entries)}::jsonb`;

const timelineWith = (tx: Transaction, ...steps: TimelineStep[]) =>
  timelinePlus(steps.map(step => ({step, at: tx.now})));

/** Adds a step to a locked application's timeline. */
export async function recordStep(
  tx: Transaction,
  {id, agentId}: Standing,
  step: TimelineStep,
) {
  await tx.db
    .updateTable('applications')
    .set({timeline: timelineWith(tx, step)})
    .where('id', '=', id)
    .execute();
  tx.feed.publish(agentId, 'application', id);
}

interface Move {
  status: ApplicationStatus;
  coreRef?: string;
  reasons?: string[];
  failure?: CoreFailure;
  /** What was done on the way to this status. */
  steps?: TimelineEntry[];
}

/** Moves a locked application on, or updates the reference and reasons of its status. */
export function moveApplication(
  tx: Transaction,
  application: LockedApplication,
  move: Move,
) {
  const {id, agentId, key} = application;
  const {status, coreRef, reasons, failure = null, steps = []} = move;
  const isNewStatus = status !== application.status;
  if (isNewStatus && !canMove(application.status, status)) {
    throw new Refusal('wrong_state');
  }
  tx.send(
    tx.db
      .updateTable('applications')
      .set({
        status,
        failure,
        coreRef: key && coreRef,
        sealedReasons:
          key && reasons ? sealedReasons.seal(key, id, reasons) : null,
        timeline: timelinePlus(
          isNewStatus ? [...steps, {step: status, at: tx.now}] : steps,
        ),
        updatedAt: isNewStatus ? tx.now : undefined,
      })
      .where('id', '=', id)
      .modifyEnd(PREPARED),
  );
  if (key) {
    tx.feed.publish(agentId, 'application', id);
  }
  if (isNewStatus && isDecided(status)) {
    tx.announce({type: 'application.decided', id, status});
  }
}

/** Takes a locked application that `canRetry` back to submitted, and on to the core. */
export async function retryApplication(
  tx: Transaction,
  {id, agentId}: Standing,
  attempt: number,
) {
  await tx.db
    .updateTable('applications')
    .set({
      status: 'submitted',
      attempt: Math.min(attempt, LAST_ATTEMPT),
      failure: null,
      timeline: timelineWith(tx, 'retried', 'submitted'),
      updatedAt: tx.now,
    })
    .where('id', '=', id)
    .execute();
  tx.feed.publish(agentId, 'application', id);
  tx.enqueue('qualify', {applicationId: id});
}

export async function markReplaced(
  tx: Transaction,
  original: Standing,
  copyId: string,
) {
  await tx.db
    .updateTable('applications')
    .set({replacedBy: copyId})
    .where('id', '=', original.id)
    .execute();
  await recordStep(tx, original, 'replaced');
}

/** Takes up a replaced application again, since its error hid an account. */
export async function reinstate(tx: Transaction, original: Standing) {
  await tx.db
    .updateTable('applications')
    .set({replacedBy: null})
    .where('id', '=', original.id)
    .execute();
  await retryApplication(tx, original, original.attempt);
}
