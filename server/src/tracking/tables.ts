import type {Shift} from '@vereda/domain/records/shift';
import {sealOpenPings} from './sealOpenPings';

declare module '../platform/database/connect' {
  interface Tables {
    shifts: {
      id: string;
      agentId: string;
      startedAt: string;
      /** Null too when the phone has been silent since before the cut-off. */
      endedAt: string | null;
      updatedAt: string;
      edit: NonNullable<Shift['edit']> | null;
    };
    /** All that was sent within a shift, plausible or not. */
    pings: {id: string; agentId: string; at: string; sealed: Buffer};
    /** By the agent's id: the key that seals their pings, and the latest plausible one while it is kept. */
    trails: {
      id: string;
      wrappedKey: Buffer;
      latestPingId: string | null;
      sealedTally: Buffer | null;
    };
    /** By the institution's day. These outlive the pings. */
    pingDays: {
      agentId: string;
      day: string;
      pings: number;
      mocked: number;
      jumps: number;
      distanceM: number;
      tripM: number;
      tripMs: number;
    };
  }
}

export const migrations = {
  '001-i-tracking': `
    create table shifts (
      id uuid primary key,
      agent_id uuid not null references users,
      started_at timestamptz not null,
      ended_at timestamptz,
      updated_at timestamptz not null,
      edit jsonb
    );
    create index on shifts (agent_id, started_at);

    create table pings (
      id uuid primary key,
      agent_id uuid not null,
      at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      accuracy_m double precision not null,
      battery double precision,
      mocked boolean not null
    );
    create index on pings (agent_id, at);

    create table agent_positions (
      agent_id uuid primary key,
      at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      accuracy_m double precision not null,
      battery double precision
    );

    create table ping_days (
      agent_id uuid not null,
      day date not null,
      pings integer not null,
      implausible integer not null,
      mocked integer not null,
      jumps integer not null,
      distance_m integer not null,
      trip_m integer not null,
      trip_ms integer not null,
      primary key (agent_id, day)
    );
    create index on ping_days (day);
  `,
  '002-i-tracking': sealOpenPings,
};
