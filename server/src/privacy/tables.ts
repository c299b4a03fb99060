import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';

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
};
