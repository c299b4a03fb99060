import {CLOCK_TOLERANCE_MS, couldFollow} from '@vereda/domain/sync/stamps';
import {SECOND_MS, toInstant} from '@vereda/domain/time/units';
import type {Clock} from '../device/system';
import type {Slot} from '../vault/Vault';

// Less than this is the reply's time on the way, not an error in the clock.
const NOISE_MS = 5 * SECOND_MS;

interface Correction {
  offsetMs: number;
  /** The server's time when it last bore the offset out. */
  serverMs: number;
}

/** The phone's clock, corrected by what the server last said the time was. */
export class CorrectedClock {
  private correction: Correction;

  constructor(
    private readonly clock: Clock,
    private readonly slot: Slot<Correction>,
  ) {
    this.correction = slot.get() ?? {offsetMs: 0, serverMs: 0};
  }

  get isPhoneWrong() {
    return Math.abs(this.offsetMs()) > CLOCK_TOLERANCE_MS;
  }

  now() {
    return this.clock.now() + this.offsetMs();
  }

  /** Now, or a moment read from the phone's own clock, as a corrected instant. */
  stamp(byPhone?: string) {
    return toInstant(
      byPhone ? Date.parse(byPhone) + this.offsetMs() : this.now(),
    );
  }

  setTo(serverMs: number) {
    if (Math.abs(serverMs - this.now()) > NOISE_MS) {
      this.keep({offsetMs: serverMs - this.clock.now(), serverMs});
    } else if (this.isPhoneWrong) {
      this.keep({...this.correction, serverMs});
    }
  }

  /** Drops the correction when the phone's clock has plainly been put right since. */
  private offsetMs() {
    const {offsetMs, serverMs} = this.correction;
    const phoneMs = this.clock.now();
    if (
      couldFollow(phoneMs, serverMs) &&
      !couldFollow(phoneMs + offsetMs, serverMs)
    ) {
      this.keep({offsetMs: 0, serverMs});
    }
    return this.correction.offsetMs;
  }

  // With no room to store it, it holds until the app closes.
  private keep(correction: Correction) {
    this.correction = correction;
    try {
      this.slot.set(correction);
    } catch {}
  }
}
