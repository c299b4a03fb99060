import type {Generated} from 'kysely';
import type {Entity} from '@vereda/domain/sync/entities';

/** "private" reaches only the stream's own user. The last two arrive as deletes. */
export type FeedState = 'shared' | 'private' | 'withdrawn' | 'erased';

declare module './database/connect' {
  interface Tables {
    masterKeys: {id: Buffer};
    serverKeys: {id: string; wrappedKey: Buffer};
    feed: {
      entityId: string;
      stream: string;
      seq: number;
      entity: Entity;
      state: FeedState;
    };
    feedSteps: {stream: string; seq: number; token: number; at: string};
    auditLog: {
      seq: Generated<number>;
      at: string;
      actorId: string | null;
      action: string;
      subjectId: string | null;
    };
  }
}

export const platformMigrations = {
  '001-a-platform': `
    create table master_keys (id bytea primary key);
    create table server_keys (id text primary key, wrapped_key bytea not null);

    create table feed_heads (stream uuid primary key, seq bigint not null);
    create table feed_steps (
      stream uuid not null,
      seq bigint not null,
      token bigint not null,
      at timestamptz not null,
      primary key (stream, seq)
    );
    create table feed (
      entity_id uuid not null,
      stream uuid not null,
      seq bigint not null,
      entity text not null,
      state text not null,
      primary key (entity_id, stream, entity)
    );
    create index on feed (stream, seq);

    create table audit_log (
      seq bigint generated always as identity primary key,
      at timestamptz not null,
      actor_id uuid,
      action text not null,
      subject_id uuid
    );
    create function refuse_change() returns trigger language plpgsql as
      $$ begin raise exception '% is append-only', tg_table_name; end $$;
    create trigger append_only before update or delete or truncate on audit_log
      execute function refuse_change();
  `,
};
