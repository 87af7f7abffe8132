import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { formatCount } from './formatList';

// Every value is rounded down, so a countdown never overstates the time left.

/** Returns ["5d", "21h"], ["20h", "00m"] or, under an hour, ["42:10"]. */
export function getCountdownParts(remainingMs: number): string[] {
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor(remainingMs / HOUR_MS) % 24;
  const minutes = Math.floor(remainingMs / MINUTE_MS) % 60;
  const seconds = Math.floor(remainingMs / SECOND_MS) % 60;
  if (days > 0) {
    return [`${days}d`, `${hours}h`];
  }
  if (hours > 0) {
    return [`${hours}h`, `${padNumber(minutes)}m`];
  }
  return [`${padNumber(minutes)}:${padNumber(seconds)}`];
}

/** Returns the delay until the next second under an hour, or else the next minute. */
export function getTickDelayMs(remainingMs: number): number {
  if (remainingMs <= 0) {
    return Infinity;
  }
  const intervalMs = remainingMs < HOUR_MS ? SECOND_MS : MINUTE_MS;
  return (remainingMs % intervalMs) + 1;
}

/** Returns "5 days", "42 hours" or "10 minutes". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) {
    return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  }
  if (durationMs >= HOUR_MS) {
    return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  }
  return formatCount(Math.floor(durationMs / MINUTE_MS), 'minute');
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
