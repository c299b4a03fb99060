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
};
