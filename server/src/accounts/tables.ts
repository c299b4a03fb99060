import type {Generated} from 'kysely';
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
  `,
};
