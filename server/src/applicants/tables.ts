import type {Applicant} from '@vereda/domain/records/applicant';
import {sealedJson} from '../platform/sealing/seal';

export const sealedDetails =
  sealedJson<Omit<Applicant, 'id' | 'createdBy' | 'updatedAt' | 'erased'>>(
    'applicant',
  );

declare module '../platform/database/connect' {
  interface Tables {
    /** Erasure sets the last three to null. */
    applicants: {
      id: string;
      createdBy: string;
      updatedAt: string;
      wrappedKey: Buffer | null;
      idHash: Buffer | null;
      sealed: Buffer | null;
    };
    /** An applicant as they were on leaving a user, with that user's own edits since. */
    applicantCopies: {
      id: string;
      userId: string;
      updatedAt: string;
      sealed: Buffer;
    };
    /** Links to no record. It only stops a late upload from bringing a person back. */
    erasedIdNumbers: {idHash: Buffer; erasedAt: string};
  }
}

export const migrations = {
  '001-e-applicants': `
    create table applicants (
      id uuid primary key,
      created_by uuid not null references users,
      updated_at timestamptz not null,
      wrapped_key bytea,
      id_hash bytea,
      sealed bytea
    );
    create index on applicants (id_hash);
    create table erased_id_numbers (
      id_hash bytea primary key,
      erased_at timestamptz not null
    );
  `,
  '002-e-applicants': `
    create table applicant_copies (
      id uuid not null references applicants,
      user_id uuid not null,
      updated_at timestamptz not null,
      sealed bytea not null,
      primary key (id, user_id)
    );
    insert into applicant_copies
    select id, stream, updated_at, sealed from applicants join feed on entity_id = id
    where entity = 'applicant' and state = 'withdrawn' and sealed is not null;
  `,
};
