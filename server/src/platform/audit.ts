import type {AuditAction} from '@vereda/domain/privacy/auditLog';
import type {Transaction} from './transaction';

/** Takes ids alone, so that the log can hold no personal value. */
export async function audit(
  tx: Transaction,
  actorId: string | null,
  action: AuditAction,
  subjectId?: string,
) {
  await tx.db
    .insertInto('auditLog')
    .values({at: tx.now, actorId, action, subjectId})
    .execute();
}
