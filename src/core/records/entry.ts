import type {AnyRecord, Entity} from '@vereda/domain/sync/entities';
import type {SyncItem} from '@vereda/domain/wire/sync';
import type {ProblemCode} from '../Fault';

/** How sending something has gone so far. */
export interface Delivery {
  attempts: number;
  /** The earliest next attempt, by the corrected clock. */
  nextAt?: number;
  lastError?: ProblemCode;
  /** The server said no for good, so it is not tried again until someone asks. */
  isRefused?: boolean;
}

/** A record's place in the queue. Every edit gives it a new id. */
export type QueueItem = Omit<SyncItem, 'data'> & Delivery;

/** A record and its queue item, stored as one value so that both are saved or neither. */
export interface Entry {
  entity: Entity;
  id: string;
  /** Absent while its deletion waits to be sent. */
  record?: AnyRecord;
  item?: QueueItem;
  /** The server's version beneath an unsent edit. */
  theirs?: AnyRecord;
  /** It has left the user's scope, and stays only while unsent work needs it. */
  isWithdrawn?: boolean;
}

/** Whom a record is about, if anyone. */
export function applicantIdOf({entity, id, record, theirs}: Entry) {
  const held = record ?? theirs;
  if (entity === 'applicant') {
    return id;
  }
  return held && 'applicantId' in held ? held.applicantId : undefined;
}
