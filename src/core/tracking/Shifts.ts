import {
  INSTITUTION_ID,
  NEW_INSTITUTION,
} from '@vereda/domain/records/institution';
import {isRunning, shiftSpan} from '@vereda/domain/tracking/shifts';
import type {TrackingNotice} from '../device/sensors';
import type {SyncContext} from '../sync/context';
import {keptStore, type KeptStore} from '../vault/keptStore';

/** A phone tracks only a shift that the agent started or joined on it. */
interface Duty {
  shiftId: string;
  since: string;
  /** Kept, so that tracking can resume before any screen is shown. */
  notice: TrackingNotice;
}

/** Whether the agent is on shift on this phone. It needs no signal. */
export class Shifts {
  private readonly duty: KeptStore<Duty>;

  constructor(private readonly context: SyncContext) {
    this.duty = keptStore(context.vault.slot('duty'));
  }

  get current() {
    const {shift, hours} = this;
    const duty = this.duty.get();
    return duty && shift && isRunning(shift, hours, this.context.clock.now())
      ? {...duty, span: shiftSpan(shift, hours)}
      : undefined;
  }

  /** Joins the shift that another of the agent's phones began, if it still runs. */
  start(notice: TrackingNotice) {
    const {records, clock, device, user} = this.context;
    const since = clock.stamp();
    const {id} =
      records
        .all('shift')
        .find(shift => isRunning(shift, this.hours, clock.now())) ??
      records.save('shift', {
        id: device.ciphers.randomUuid(),
        agentId: user().id,
        startedAt: since,
      });
    this.duty.set({shiftId: id, since, notice});
  }

  /** Leaves the duty first, so that tracking stops even when the storage is full. */
  end() {
    const {records, clock} = this.context;
    const {shift, hours} = this;
    if (this.duty.get()) {
      this.duty.set(undefined);
    }
    if (shift && !shift.endedAt) {
      const {to} = shiftSpan({...shift, endedAt: clock.stamp()}, hours);
      records.save('shift', {...shift, endedAt: to});
    }
  }

  private get shift() {
    const {records, user} = this.context;
    const duty = user().role === 'agent' ? this.duty.get() : undefined;
    return duty && records.get('shift', duty.shiftId);
  }

  private get hours() {
    const {records} = this.context;
    return records.get('institution', INSTITUTION_ID) ?? NEW_INSTITUTION;
  }
}
