import type {JSONColumnType} from 'kysely';
import type {
  Application,
  ApplicationStatus,
  Attachment,
  CoreFailure,
  TimelineEntry,
} from '@vereda/domain/records/application';
import type {Tables} from '../platform/database/connect';
import {sealedJson} from '../platform/sealing/seal';

export const sealedForm =
  sealedJson<
    Pick<Application, 'answers' | 'typed' | 'step' | 'submitLat' | 'submitLng'>
  >('application');

export const sealedReasons = sealedJson<string[]>('decisionReasons');

declare module '../platform/database/connect' {
  interface Tables {
    applications: {
      id: string;
      applicantId: string;
      productId: string;
      templateId: string;
      templateVersion: number;
      agentId: string;
      status: ApplicationStatus;
      attempt: number;
      replaces: string | null;
      replacedBy: string | null;
      coreRef: string | null;
      failure: CoreFailure | null;
      timeline: JSONColumnType<TimelineEntry[]>;
      sealedForm: Buffer | null;
      sealedReasons: Buffer | null;
      // The figures, in the clear, for metrics. A draft has none.
      amount: string | null;
      term: number | null;
      numbers: Record<string, string> | null;
      choices: Record<string, string> | null;
      createdAt: string;
      /** When the agent pressed Submit. Null for a draft. */
      submittedAt: string | null;
      syncedAt: string;
      updatedAt: string;
      edit: NonNullable<Application['edit']> | null;
    };
    attachments: {
      id: string;
      applicationId: string;
      kind: Attachment['kind'];
      bytes: number;
      /** Equal to `bytes` once the whole file has arrived and been checked. */
      received: number;
    };
    attachmentPieces: {attachmentId: string; position: number; sealed: Buffer};
  }
}

/** As much of a stored application as decides what may be done to it. */
export type Standing = Pick<
  Tables['applications'],
  | 'id'
  | 'agentId'
  | 'applicantId'
  | 'status'
  | 'attempt'
  | 'replaces'
  | 'replacedBy'
  | 'updatedAt'
  | 'edit'
>;

export const migrations = {
  '001-f-applications': `
    create table applications (
      id uuid primary key,
      applicant_id uuid not null references applicants,
      product_id uuid not null,
      template_id uuid not null,
      template_version integer not null,
      agent_id uuid not null,
      status text not null,
      attempt integer not null,
      replaces uuid,
      replaced_by uuid,
      core_ref text,
      failure text,
      timeline jsonb not null,
      sealed_form bytea,
      sealed_reasons bytea,
      amount numeric,
      term double precision,
      numbers jsonb,
      choices jsonb,
      created_at timestamptz not null,
      submitted_at timestamptz,
      synced_at timestamptz not null,
      updated_at timestamptz not null,
      edit jsonb
    );
    create index on applications (applicant_id);
    create index on applications (agent_id, submitted_at);
    create index on applications (submitted_at);
    create unique index on applications (replaces)
      where replaces is not null and status <> 'draft';

    create table attachments (
      id uuid primary key,
      application_id uuid not null references applications on delete cascade,
      kind text not null,
      bytes integer not null,
      received integer not null
    );
    create index on attachments (application_id);
    create table attachment_pieces (
      attachment_id uuid not null references attachments on delete cascade,
      position integer not null,
      sealed bytea not null,
      primary key (attachment_id, position)
    );
    -- Sealed bytes do not compress.
    alter table attachment_pieces alter sealed set storage external;
  `,
};
