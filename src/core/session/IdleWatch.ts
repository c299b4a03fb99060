import {MINUTE_MS} from '@vereda/domain/time/units';
import type {Device} from '../device';
import type {Stop} from '../device/system';

const IDLE_LIMIT_MS = 15 * MINUTE_MS;

/** Goes by timestamps, since a phone stops timers in the background. */
export class IdleWatch {
  private lastTouchAt = 0;
  private stopTimer?: Stop;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'lifecycle'>,
    private readonly onIdle: () => void,
  ) {
    device.lifecycle.watch(() => this.check());
  }

  restart() {
    this.lastTouchAt = this.device.clock.now();
    this.check();
  }

  /** A touch that comes too late locks, and does not count. */
  touch() {
    if (this.check()) {
      this.lastTouchAt = this.device.clock.now();
    }
  }

  private check() {
    this.stopTimer?.();
    const idleMs = this.device.clock.now() - this.lastTouchAt;
    // Setting the clock back must not keep a phone open.
    if (idleMs >= IDLE_LIMIT_MS || idleMs < -MINUTE_MS) {
      this.onIdle();
      return false;
    }
    this.stopTimer = this.device.clock.after(IDLE_LIMIT_MS - idleMs, () =>
      this.check(),
    );
    return true;
  }
}
