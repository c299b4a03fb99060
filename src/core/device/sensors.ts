import type {Fix} from '@vereda/domain/records/values';
import type {Stop} from './system';

/** "blocked" can be changed only in the phone's settings. */
export type Permission = 'granted' | 'denied' | 'blocked';

/** What the phone shows for as long as it tracks. */
export interface TrackingNotice {
  title: string;
  body: string;
}

/** A fix's time is by the phone's own clock. */
export interface Location {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Undefined when there is none in time, or no permission. Never asks for it. */
  currentFix(limits: {
    timeoutMs: number;
    maxAgeMs: number;
  }): Promise<Fix | undefined>;
  /**
   * Gives a fix about every 15 s, in the background too. Start it only while the
   * app is in view and has permission, and only once at a time.
   */
  track(notice: TrackingNotice, onFix: (fix: Fix) => void): Promise<Stop>;
  batteryPercent(): Promise<number | undefined>;
}

export type PhotoOutcome =
  {kind: 'taken'; jpeg: Uint8Array} | {kind: 'cancelled'} | {kind: 'denied'};

export interface Camera {
  /** Quality runs from 0 to just under 1. The result has no size cap in bytes. */
  takePhoto(options: {maxPx: number; quality: number}): Promise<PhotoOutcome>;
  /** Deletes the plaintext copies that the camera leaves behind. */
  sweep(): Promise<void>;
}
