import type { Clock } from '../../adapters/Clock';
import type { Unsubscribe } from '../../adapters/Unsubscribe';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';

const INITIAL_DELAY_MS = 5 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Calls `retry` with exponential backoff. At most one call is pending. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private cancelTimeout: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly retry: () => void
  ) {}

  schedule(): void {
    this.cancelTimeout ??= this.clock.setTimeout(() => {
      this.cancelTimeout = null;
      this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
      this.retry();
    }, this.delayMs);
  }

  reset(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
    this.delayMs = INITIAL_DELAY_MS;
  }
}
