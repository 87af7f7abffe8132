import moment from 'moment-timezone';
import type { AppStateMonitor } from '../AppStateMonitor';
import type { Clock } from '../Clock';

function detectTimezone(): string {
  const ignoreCache = true;
  // `guess` returns undefined when no known zone has the device's offsets.
  return moment.tz.guess(ignoreCache) ?? 'UTC';
}

export function createNativeClock(appStateMonitor: AppStateMonitor): Clock {
  // Detection constructs an Intl formatter, which is too slow for each render.
  let timezone = detectTimezone();
  appStateMonitor.subscribe(() => {
    timezone = detectTimezone();
  });

  return {
    getNow: () => new Date(),
    getTimezone: () => timezone,
    setTimeout(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
