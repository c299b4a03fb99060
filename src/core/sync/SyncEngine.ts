import {createStore, type StoreApi} from 'zustand/vanilla';
import {awaitsDecision} from '@vereda/domain/applications/status';
import type {Entity} from '@vereda/domain/sync/entities';
import {MINUTE_MS} from '@vereda/domain/time/units';
import type {Page} from '@vereda/domain/wire/sync';
import type {Stop} from '../device/system';
import {codeOf, type ProblemCode} from '../Fault';
import type {Attachments} from './Attachments';
import type {SyncContext} from './context';
import {costsAnAttempt} from './delivery';
import {Download} from './Download';
import {Exchange} from './Exchange';
import {oneAtATime} from './oneAtATime';

export const SYNC_EVERY_MS = MINUTE_MS;
const SOONEST_POLL_MS = 400;

export interface SyncStatus {
  /** Whether the server answered last time, or the phone has since found or lost signal. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last sync failed as a whole. */
  problem?: ProblemCode;
  lastSyncedAt?: string;
  isClockWrong: boolean;
  hasDownloaded: boolean;
  downloadedCount: number;
}

/** Decides when to sync: on an edit, on reconnecting, every minute, and sooner for a decision. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  /** Syncs what is due. It never rejects: `status` tells how it went. */
  readonly run = oneAtATime(() => this.syncRecords());

  private readonly upload = oneAtATime(() =>
    this.attachments.sendDue(this.run),
  );
  private readonly download: Download;
  private readonly exchange: Exchange;
  private watchers?: Stop[];
  private stopTimer?: Stop;
  private stopSoon?: Stop;
  private hasSignal = true;
  /** When something last happened that the user is waiting to see through. */
  private eagerSince = -Infinity;

  constructor(
    private readonly context: SyncContext,
    private readonly attachments: Attachments,
  ) {
    this.download = new Download(context);
    this.exchange = new Exchange(context, this.download);
    this.status = createStore<SyncStatus>(() => ({
      isOnline: true,
      isSyncing: false,
      lastSyncedAt: context.vault.get('lastSyncedAt'),
      ...this.progress(),
    }));
  }

  start(firstPage?: Page) {
    const {device, records} = this.context;
    if (firstPage) {
      records.batch(() => this.exchange.receiveFirst(firstPage));
      this.status.setState(this.progress());
    }
    this.watchers = [
      records.changes.subscribe(
        (now, before) => now.urgent !== before.urgent && this.runSoon(),
      ),
      this.attachments.uploads.subscribe(
        () => (this.eagerSince = device.clock.now()),
      ),
      device.lifecycle.watch(
        isInForeground => isInForeground && this.runSoon(),
      ),
      device.connectivity.watch(hasSignal => {
        this.hasSignal = hasSignal;
        this.status.setState({isOnline: hasSignal});
        if (hasSignal) {
          this.skipBackoff();
          this.runSoon();
        }
      }),
    ];
    this.runSoon();
  }

  stop() {
    this.watchers?.forEach(stop => stop());
    this.watchers = undefined;
    this.stopTimer?.();
  }

  /** "Sync now": skips the backoff. */
  syncNow() {
    this.skipBackoff();
    return this.run();
  }

  /** Sends a refused item once more. */
  sendAgain(entity: Entity, id: string) {
    const {records} = this.context;
    if (records.entry(entity, id)?.item) {
      records.enqueue(entity, id, records.get(entity, id));
    }
    return this.syncNow();
  }

  private skipBackoff() {
    this.exchange.skipBackoff();
    this.attachments.skipBackoff();
  }

  // On a timer, so that the edits of one action travel together.
  private runSoon() {
    this.eagerSince = this.context.device.clock.now();
    this.stopSoon?.();
    this.stopSoon = this.context.device.clock.after(0, this.run);
  }

  private progress() {
    return {
      isClockWrong: this.context.clock.isPhoneWrong,
      hasDownloaded: this.download.hasCompleted,
      downloadedCount: this.download.arrivedCount,
    };
  }

  private async syncRecords() {
    if (!this.watchers) {
      return;
    }
    this.status.setState({isSyncing: true});
    const problem = await this.exchangeAll().then(() => undefined, codeOf);
    if (problem) {
      this.reportIfNew(problem);
    }
    this.status.setState({
      isSyncing: false,
      isOnline: !problem || (this.hasSignal && problem !== 'unreachable'),
      problem,
      ...this.progress(),
    });
    // Sending files takes no room, and is how a full phone gets some back.
    if (!problem || problem === 'storage_full') {
      void this.upload();
    }
    this.scheduleNext();
  }

  private async exchangeAll() {
    const {vault, clock, device, notices} = this.context;
    if (vault.isDamaged) {
      notices.add('vaultDamaged');
      this.download.startAfresh('restored');
      vault.setDamageAside();
      device.crashes.report('vault.damaged');
    }
    while (await this.exchange.run(this.hasSignal)) {
      this.eagerSince = device.clock.now();
      this.status.setState(this.progress());
    }
    if (this.watchers) {
      await this.attachments.purge();
      const lastSyncedAt = clock.stamp();
      vault.set('lastSyncedAt', lastSyncedAt);
      this.status.setState({lastSyncedAt});
    }
  }

  private reportIfNew(problem: ProblemCode) {
    const isNew = problem !== this.status.getState().problem;
    if (this.watchers && isNew && costsAnAttempt(problem)) {
      this.context.device.crashes.report(`sync.${problem}`);
    }
  }

  private scheduleNext() {
    const {device, records} = this.context;
    this.stopTimer?.();
    if (!this.watchers) {
      return;
    }
    const isWaiting =
      this.status.getState().problem === 'unreachable' ||
      records.all('application').some(({status}) => awaitsDecision(status));
    // The longer the wait has been, the less often it is worth asking.
    const waitedMs =
      this.hasSignal && isWaiting
        ? Math.abs(device.clock.now() - this.eagerSince)
        : Infinity;
    const delayMs = Math.min(SOONEST_POLL_MS + waitedMs / 4, SYNC_EVERY_MS);
    this.stopTimer = device.clock.after(delayMs, this.run);
  }
}
