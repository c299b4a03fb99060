import type {Generated} from 'kysely';
import type {WebhookTopic} from '@vereda/domain/integrations/events';
import type {ExportOrder} from '@vereda/domain/integrations/exports';
import type {Delivery} from '@vereda/domain/integrations/webhooks';

declare module '../platform/database/connect' {
  interface Tables {
    webhooks: {
      id: string;
      name: string;
      topics: WebhookTopic[];
      paused: Generated<boolean>;
      /** The address is wrapped with the secrets, since it often holds a token. */
      wrappedTarget: Buffer;
      /** Until when one worker has this webhook to itself. */
      leasedUntil: string | null;
      lastDeliveredAt: string | null;
    };
    webhookDeliveries: Delivery & {seq: Generated<number>; webhookId: string};
    apiKeys: {
      id: string;
      name: string;
      keyHash: Buffer;
      ending: string;
      createdBy: string;
      createdAt: string;
      lastUsedAt: string | null;
      revoked: Generated<boolean>;
    };
    exportLinks: {
      tokenHash: Buffer;
      sessionId: string;
      wanted: ExportOrder;
      expiresAt: string;
    };
  }
}

export const migrations = {
  '001-m-integrations': `
    create table webhooks (
      id uuid primary key,
      name text not null,
      topics text[] not null,
      paused boolean not null default false,
      wrapped_target bytea not null,
      leased_until timestamptz,
      last_delivered_at timestamptz
    );
    create table webhook_deliveries (
      id uuid primary key,
      seq bigint generated always as identity,
      webhook_id uuid not null references webhooks on delete cascade,
      event json not null,
      status text not null,
      attempts integer not null,
      tried_at timestamptz,
      due_at timestamptz,
      http_status integer,
      failure text
    );
    create index on webhook_deliveries (webhook_id, seq);
    create index on webhook_deliveries (webhook_id, seq) where failure is not null;
    create index on webhook_deliveries (webhook_id, due_at) where due_at is not null;

    create table api_keys (
      id uuid primary key,
      name text not null,
      key_hash bytea not null unique,
      ending text not null,
      created_by uuid not null references users,
      created_at timestamptz not null,
      last_used_at timestamptz,
      revoked boolean not null default false
    );

    create table export_links (
      token_hash bytea primary key,
      session_id uuid not null,
      wanted jsonb not null,
      expires_at timestamptz not null
    );
  `,
};
