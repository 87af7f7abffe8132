import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNow(): Date;
  /** Returns the device's IANA time zone, always one that moment-timezone knows. */
  getTimezone(): string;
  /** Calls `callback` once after `delayMs`. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
