import {createStore} from 'zustand/vanilla';
import {locationPingSchema} from '@vereda/domain/records/shift';
import type {Fix} from '@vereda/domain/records/values';
import {isWithin, type Span} from '@vereda/domain/time/calendar';
import {SECOND_MS} from '@vereda/domain/time/units';
import {
  GAP_MS,
  isFresh,
  isPingDue,
  isSound,
  PING_EVERY_MS,
} from '@vereda/domain/tracking/fixes';
import type {Permission, TrackingNotice} from '../device/sensors';
import type {Stop} from '../device/system';
import {codeOf} from '../Fault';
import type {SyncContext} from '../sync/context';
import {oneAtATime} from '../sync/oneAtATime';
import {SYNC_EVERY_MS, type SyncEngine} from '../sync/SyncEngine';
import {keptStore, type KeptStore} from '../vault/keptStore';
import {PingBuffer} from './PingBuffer';
import {Shifts} from './Shifts';

const REVIEW_EVERY_MS = 30 * SECOND_MS;
const SILENT_AFTER_MS = 2 * PING_EVERY_MS;
const OLDEST_CACHED_FIX_MS = 30 * SECOND_MS;

export interface TrackingStatus {
  /** When the running shift will end by itself. Absent off shift. */
  shiftEndsAt?: string;
  permission?: Permission;
  /** On shift, but the phone has given no position for minutes. */
  isSilent: boolean;
  unsentPings: number;
  /** The last that was believable. It is held in memory only. */
  position?: Fix;
}

/** Follows the agent's position during a shift, and at no other time. */
export class Tracker {
  readonly status = createStore<TrackingStatus>(() => ({
    isSilent: false,
    unsentPings: 0,
  }));
  /** The shift's latest stretch with no position, until the agent has read of it. */
  readonly gap: KeptStore<Span>;
  /** Brings tracking in line with the shift and the permission. It never rejects. */
  readonly review = oneAtATime(() => this.guarded(this.align()));

  private readonly shifts: Shifts;
  private readonly buffer: PingBuffer;
  private readonly lastPing: KeptStore<Fix>;
  private readonly reported = new Set<string>();
  private watchers?: Stop[];
  private stopFixes?: Stop;
  private stopTimer?: Stop;
  private isInForeground = true;
  private syncTriedAt = -Infinity;

  constructor(
    private readonly context: SyncContext,
    private readonly sync: SyncEngine,
  ) {
    this.shifts = new Shifts(context);
    this.buffer = new PingBuffer(context, unsentPings =>
      this.status.setState({unsentPings}),
    );
    this.gap = keptStore(context.vault.slot('trackingGap'));
    this.lastPing = keptStore(context.vault.slot('lastPing'));
  }

  start() {
    const {device} = this.context;
    this.watchers = [
      this.sync.status.subscribe((now, before) => {
        if (now.isSyncing) {
          this.syncTriedAt = device.clock.now();
        } else if (before.isSyncing && now.isOnline) {
          void this.buffer.send();
        }
      }),
      device.lifecycle.watch(isInForeground => {
        this.isInForeground = isInForeground;
        // The system may have ended the watch, and only now can a new one begin.
        if (isInForeground && this.isSilent) {
          this.stopTracking();
        }
        void this.review();
      }),
    ];
    void this.review();
  }

  stop() {
    this.watchers?.forEach(stop => stop());
    this.watchers = undefined;
    this.stopTimer?.();
    this.stopTracking();
  }

  startShift(notice: TrackingNotice) {
    this.forgetShift();
    this.shifts.start(notice);
    void this.review();
  }

  endShift() {
    try {
      this.shifts.end();
    } finally {
      void this.review();
    }
  }

  sendPings() {
    return this.buffer.send();
  }

  async askPermission() {
    const asking = this.context.device.location.requestPermission();
    await this.guarded(
      asking.then(permission => this.status.setState({permission})),
    );
    await this.review();
  }

  /** One fresh fix, on the corrected clock, for the agent's own use. It is no ping. */
  async locate(timeoutMs: number) {
    const found = await this.context.device.location
      .currentFix({timeoutMs, maxAgeMs: OLDEST_CACHED_FIX_MS})
      .catch(() => undefined);
    return found && this.accept(found);
  }

  private get heardAt() {
    return this.lastPing.get()?.at ?? this.shifts.current?.since;
  }

  private get isSilent() {
    const {heardAt, context} = this;
    return Boolean(
      heardAt && context.clock.now() - Date.parse(heardAt) > SILENT_AFTER_MS,
    );
  }

  private async align() {
    const {clock, location} = this.context.device;
    if (!this.watchers) {
      return;
    }
    const shift = this.shifts.current;
    this.status.setState({
      shiftEndsAt: shift?.span.to,
      isSilent: this.isSilent,
    });
    this.stopTimer?.();
    if (shift) {
      this.stopTimer = clock.after(REVIEW_EVERY_MS, this.review);
    } else {
      this.stopTracking();
      this.forgetShift();
      this.shifts.end();
    }

    const permission = await location.permission();
    // Android admits that it is blocked only when asked for it.
    if (
      permission !== 'denied' ||
      this.status.getState().permission !== 'blocked'
    ) {
      this.status.setState({permission});
    }
    if (permission !== 'granted') {
      this.stopTracking();
    } else if (shift && this.isInForeground) {
      this.stopFixes ??= await location.track(
        shift.notice,
        fix => this.watchers && this.guarded(this.record(fix)),
      );
    }
    if (!this.watchers) {
      this.stopTracking();
    }
  }

  private accept(byPhone: Fix) {
    const {clock} = this.context;
    const fix = {...byPhone, at: clock.stamp(byPhone.at)};
    if (!isFresh(fix, clock.now())) {
      return undefined;
    }
    if (isSound(fix)) {
      this.status.setState({position: fix});
    }
    return fix;
  }

  // Out of view, timers may not fire, so each fix also does their work.
  private async record(byPhone: Fix) {
    const shift = this.shifts.current;
    if (!shift) {
      return this.review();
    }
    const sinceSyncMs = this.context.device.clock.now() - this.syncTriedAt;
    if (Math.abs(sinceSyncMs) > SYNC_EVERY_MS) {
      void this.sync.run();
    }
    const fix = this.accept(byPhone);
    if (
      fix &&
      isWithin(fix.at, shift.span) &&
      isPingDue(this.lastPing.get(), fix)
    ) {
      await this.ping(fix);
    }
  }

  private async ping(fix: Fix) {
    const {ciphers, location} = this.context.device;
    const {heardAt = fix.at} = this;
    if (Date.parse(fix.at) - Date.parse(heardAt) > GAP_MS) {
      this.gap.set({from: heardAt, to: fix.at});
    }
    this.lastPing.set(fix);
    this.status.setState({isSilent: false});

    const battery = await location.batteryPercent().catch(() => undefined);
    // Checked here, since one bad ping would have its whole batch refused for ever.
    this.buffer.add(
      locationPingSchema.parse({...fix, id: ciphers.randomUuid(), battery}),
    );
    await this.buffer.send();
  }

  private stopTracking() {
    this.stopFixes?.();
    this.stopFixes = undefined;
  }

  private forgetShift() {
    for (const kept of [this.lastPing, this.gap]) {
      if (kept.get()) {
        kept.set(undefined);
      }
    }
  }

  /** A fault here comes back with every fix, so each kind is reported once. */
  private async guarded(work: Promise<unknown>) {
    try {
      await work;
    } catch (error) {
      const code = `tracking.${codeOf(error)}`;
      if (this.watchers && !this.reported.has(code)) {
        this.reported.add(code);
        this.context.device.crashes.report(code);
      }
    }
  }
}
