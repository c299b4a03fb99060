import type {Generated} from 'kysely';
import type {ConnectionSettings} from '@vereda/domain/coreBanking/connection';
import type {ProductType} from '@vereda/domain/records/product';
import {sealedJson} from '../platform/sealing/seal';
import type {JournalEntry} from './adapters/adapter';

/** Sealed because a core may say more than it should. */
export const sealedDetail = sealedJson<string>('coreFailure');

declare module '../platform/database/connect' {
  interface Tables {
    coreConnections: {
      id: string;
      settings: ConnectionSettings;
      wrappedSecret: Buffer;
    };
    /** An application's dealings with the core. */
    coreCases: {
      applicationId: string;
      /** Whose line it stands in, or last stood in. */
      connectionId: string | null;
      /** Set before it is first sent. With the connection, says where its account may be. */
      productType: ProductType | null;
      /** Names the worker that has it, until `dueAt`. */
      lease: string | null;
      /** When it next needs a worker. Null while it is decided or in error. */
      dueAt: string | null;
      /** Follow-ups wait behind applications that have no decision yet. */
      isFollowUp: Generated<boolean>;
      sealedDetail: Buffer | null;
      /** When it last sent the core a write that has had no definite answer. */
      unansweredAt: string | null;
    };
    coreJournal: {
      connectionId: string;
      name: string;
      /** The last to use it, so that erasure can find it. */
      applicationId: string | null;
      entry: JournalEntry;
    };
  }
}

export const migrations = {
  '001-g-core-banking': `
    create table core_connections (
      id uuid primary key,
      settings jsonb not null,
      wrapped_secret bytea not null
    );
    create table core_cases (
      application_id uuid primary key references applications on delete cascade,
      connection_id uuid references core_connections on delete set null,
      product_type text,
      lease uuid,
      due_at timestamptz,
      is_follow_up boolean not null default false,
      sealed_detail bytea
    );
    create index on core_cases (connection_id, is_follow_up, due_at)
      where due_at is not null;
    create index on core_cases (connection_id) where lease is not null;
    create table core_journal (
      connection_id uuid not null references core_connections on delete cascade,
      name text not null,
      application_id uuid,
      entry jsonb not null,
      primary key (connection_id, name)
    );
    create index on applications (status, updated_at)
      where status in ('submitted', 'qualifying', 'referred', 'error');
  `,
  '002-g-core-banking': `
    alter table core_cases add unanswered_at timestamptz;
    update core_cases set unanswered_at = updated_at from applications
    where id = application_id and (status = 'qualifying' or failure = 'core_unavailable');
  `,
};
