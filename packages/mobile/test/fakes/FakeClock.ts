import type { Clock } from '../../src/adapters/Clock';
import type { Unsubscribe } from '../../src/adapters/Unsubscribe';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private nowMs: number;
  private readonly timers = new Set<Timer>();

  constructor(
    now: Date,
    public timezone = 'America/Los_Angeles'
  ) {
    this.nowMs = now.getTime();
  }

  get timerCount(): number {
    return this.timers.size;
  }

  getNow(): Date {
    return new Date(this.nowMs);
  }

  getTimezone(): string {
    return this.timezone;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { dueMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Jumps to `now`, then runs the timers that are due, earliest first. */
  setNow(now: Date): void {
    this.nowMs = now.getTime();
    const dueTimers = [...this.timers]
      .filter(timer => timer.dueMs <= this.nowMs)
      .sort((first, second) => first.dueMs - second.dueMs);
    for (const timer of dueTimers) {
      // An earlier callback may have canceled this timer.
      if (this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  advanceBy(durationMs: number): void {
    this.setNow(new Date(this.nowMs + durationMs));
  }
}
