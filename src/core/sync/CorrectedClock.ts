import {CLOCK_TOLERANCE_MS} from '@vereda/domain/sync/stamps';
import {SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Clock} from '../device/system';
import type {Slot} from '../vault/Vault';

// Less than this is the reply's time on the way, not an error in the clock.
const NOISE_MS = 5 * SECOND_MS;

/** The phone's clock, corrected by what the server last said the time was. */
export class CorrectedClock {
  private offsetMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly slot: Slot<number>,
  ) {
    this.offsetMs = slot.get() ?? 0;
  }

  get isPhoneWrong() {
    return Math.abs(this.offsetMs) > CLOCK_TOLERANCE_MS;
  }

  now() {
    return this.clock.now() + this.offsetMs;
  }

  /** Now, or a moment read from the phone's own clock, as a corrected instant. */
  stamp(byPhone?: string) {
    return toInstant(
      byPhone ? Date.parse(byPhone) + this.offsetMs : this.now(),
    );
  }

  setTo(serverMs: number) {
    if (Math.abs(serverMs - this.now()) > NOISE_MS) {
      this.offsetMs = serverMs - this.clock.now();
      this.slot.set(this.offsetMs);
    }
  }
}
