import type {Note} from '@vereda/domain/records/note';
import {sealedJson} from '../platform/sealing/seal';

export const sealedText = sealedJson<string>('note');

declare module '../platform/database/connect' {
  interface Tables {
    notes: {
      id: string;
      subjectType: Note['subjectType'];
      subjectId: string;
      applicantId: string;
      authorId: string;
      createdAt: string;
      sealed: Buffer;
    };
  }
}

export const migrations = {
  '001-j-notes': `
    create table notes (
      id uuid primary key,
      subject_type text not null,
      subject_id uuid not null,
      applicant_id uuid not null references applicants,
      author_id uuid not null references users,
      created_at timestamptz not null,
      sealed bytea not null
    );
    create index on notes (subject_id);
    create index on notes (applicant_id);
  `,
};
