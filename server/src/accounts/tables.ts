import type {Generated} from 'kysely';
import type {MailLanguage} from '@vereda/domain/accounts/codes';
import type {Role} from '@vereda/domain/records/user';

declare module '../platform/database/connect' {
  interface Tables {
    teams: {id: string; name: string; supervisorIds: string[]};
    users: {
      id: string;
      email: string;
      name: string;
      role: Role;
      teamId: string | null;
      active: Generated<boolean>;
      erased: Generated<boolean>;
      language: Generated<MailLanguage>;
      /** Null until the invitation is accepted. */
      passwordHash: string | null;
      createdAt: string;
      lastSyncAt: string | null;
    };
    sessions: {
      id: string;
      userId: string;
      tokenHash: Buffer;
      lastUsedAt: string;
      /** A revoked session is kept, so that its phone still learns of a deactivation. */
      revoked: Generated<boolean>;
    };
    mailedCodes: {
      userId: string;
      codeHash: Buffer;
      expiresAt: string;
      triesLeft: number;
    };
    /** Keyed hashes, since people mistype passwords into the email field. */
    countedTries: {emailHash: Buffer; sourceHash: Buffer; expiresAt: string};
  }
}

export const migrations = {
  '001-b-accounts': `
    create table teams (
      id uuid primary key,
      name text not null,
      supervisor_ids uuid[] not null
    );
    create table users (
      id uuid primary key,
      email text not null unique,
      name text not null,
      role text not null,
      team_id uuid references teams,
      active boolean not null default true,
      erased boolean not null default false,
      language text not null default 'en',
      password_hash text,
      created_at timestamptz not null,
      last_sync_at timestamptz
    );
    create index on users (team_id);
    create table sessions (
      id uuid primary key,
      user_id uuid not null references users,
      token_hash bytea not null unique,
      last_used_at timestamptz not null,
      revoked boolean not null default false
    );
    create index on sessions (user_id);
    create table mailed_codes (
      user_id uuid primary key references users,
      code_hash bytea not null,
      expires_at timestamptz not null,
      tries_left integer not null
    );
    create table counted_tries (
      email_hash bytea not null,
      source_hash bytea not null,
      expires_at timestamptz not null
    );
    create index on counted_tries (email_hash);
  `,
};
