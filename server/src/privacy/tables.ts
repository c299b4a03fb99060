import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import type {AccountChange, Fact} from './receipts';

declare module '../platform/database/connect' {
  interface Tables {
    deletionRequests: {
      id: string;
      userId: string;
      subjectType: DeletionRequest['subjectType'];
      subjectId: string;
      status: DeletionRequest['status'];
      createdAt: string;
      closedAt: string | null;
      closedBy: string | null;
      /** Why it was rejected. A later erasure of the subject takes it too. */
      wrappedReason: Buffer | null;
    };
    /** The latest of each kind, for each user. */
    accountChanges: Fact<AccountChange>;
  }
}

export const migrations = {
  '001-n-privacy': `
    create table deletion_requests (
      id uuid primary key,
      user_id uuid not null references users,
      subject_type text not null,
      subject_id uuid not null,
      status text not null,
      created_at timestamptz not null,
      closed_at timestamptz,
      closed_by uuid references users,
      wrapped_reason bytea
    );
    create index on deletion_requests (subject_id);

    create index on audit_log (action, seq);
    create index on audit_log (actor_id);
    create index on audit_log (subject_id);
  `,
  '002-n-privacy': `
    create table account_changes (
      key uuid not null,
      kind text not null,
      at timestamptz not null,
      primary key (key, kind)
    );
    insert into account_changes
    select subject_id, kind, max(at) from audit_log join (
      values ('userDeactivated', 'deactivated:user'), ('userReactivated', 'reactivated:user')
    ) kinds (action, kind) using (action)
    group by subject_id, kind;

    create table origin (table_id oid not null, transaction_id xid not null);
    insert into origin values ('origin'::regclass, pg_current_xact_id()::xid);
  `,
};
