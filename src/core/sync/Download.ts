import {
  ENTITY_NAMES,
  isEntity,
  type AnyRecord,
} from '@vereda/domain/sync/entities';
import {isClosed} from '@vereda/domain/visits/steps';
import type {Change, Page} from '@vereda/domain/wire/sync';
import {forgetKeptReplies} from '../api/keptReplies';
import type {Slot} from '../vault/Vault';
import type {SyncContext} from './context';
import {forgetApplicant, forgetWithdrawn} from './forget';
import {receive, withdraw} from './reconcile';

type Reset = NonNullable<Page['reset']>;

/** A fresh download stores no cursor until it ends, so that a crash starts it over. */
interface Position {
  cursor?: string;
  reset?: Reset;
  hasCompleted: boolean;
}

/** Applies pages of changes, and keeps the cursor behind what is safely stored. */
export class Download {
  cursor?: string;
  private readonly slot: Slot<Position>;
  private position: Position;
  /** During a fresh download: what has arrived, so that the rest is known to be gone. */
  private readonly arrived = new Set<string>();

  constructor(private readonly context: SyncContext) {
    this.slot = context.vault.slot('download');
    this.position = this.slot.get() ?? {reset: 'restored', hasCompleted: false};
    this.cursor = this.position.cursor;
  }

  /** Whether this phone has ever held all of its user's records. */
  get hasCompleted() {
    return this.position.hasCompleted;
  }

  get arrivedCount() {
    return this.arrived.size;
  }

  startAfresh(reason: Reset) {
    const reset = this.position.reset === 'restored' ? 'restored' : reason;
    this.save({reset, hasCompleted: this.hasCompleted});
    this.cursor = undefined;
    this.arrived.clear();
  }

  apply({changes, cursor, more, reset}: Page) {
    if (reset) {
      forgetKeptReplies(this.context.vault);
      this.startAfresh(reset);
    }
    changes.forEach(change => this.applyChange(change));
    if (!more) {
      this.withdrawWhatNeverArrived();
      forgetWithdrawn(this.context);
    }
    const isHalfFresh = this.position.reset && more;
    if (!isHalfFresh && cursor !== this.position.cursor) {
      this.save({cursor, hasCompleted: true});
      this.arrived.clear();
    }
    this.cursor = cursor;
  }

  private applyChange({entity, entityId, data, erased}: Change) {
    if (!isEntity(entity)) {
      return;
    }
    const {records, notices, user} = this.context;
    const {reset} = this.position;
    const entry = records.entry(entity, entityId);
    if (reset) {
      this.arrived.add(entity + entityId);
    }
    if (data) {
      receive(this.context, entity, data as AnyRecord, reset === 'restored');
    } else if (erased && entity === 'applicant') {
      forgetApplicant(this.context, entityId);
    } else if (erased) {
      records.adopt(entity, entityId, undefined);
    } else if (entry) {
      const visit =
        entity === 'appointment' ? records.get(entity, entityId) : undefined;
      if (visit?.agentId === user().id && !isClosed(visit.status)) {
        notices.add('visitReassigned', visit.applicantId);
      }
      withdraw(this.context, entry, false);
    }
  }

  private withdrawWhatNeverArrived() {
    const {reset} = this.position;
    if (!reset) {
      return;
    }
    // Children first, so that an applicant stays for any that are sent again.
    for (const entity of [...ENTITY_NAMES].reverse()) {
      for (const entry of this.context.records.entries(entity)) {
        if (!this.arrived.has(entity + entry.id)) {
          withdraw(this.context, entry, reset === 'restored');
        }
      }
    }
  }

  private save(position: Position) {
    this.slot.set(position);
    this.position = position;
  }
}
