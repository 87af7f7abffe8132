import { NIGHT_END_HOUR } from '../format/formatTime';
import {
  getEpochDay,
  getInstantMs,
  getZone,
  type Zone,
} from '../schedule/epochDay';
import { MINUTE_MS } from '../time';
import type { AlertSettings } from './alertSettings';
import {
  findEnclosingInterval,
  listQuietIntervals,
  type QuietInterval,
} from './quietHours';
import type { AlertReason } from './scheduledAlert';

export interface AlertTime {
  fireMs: number;
  reason: AlertReason;
}

export const FALLBACK_LEAD_MS = 10 * MINUTE_MS;
const EVENING_ALERT_HOUR = 21;
const MIN_LEAD_AFTER_QUIET_HOURS_MS = 30 * MINUTE_MS;

/** Returns the future alert times of the sweep at `startMs`, earliest first. */
export function getAlertTimes(
  startMs: number,
  timezone: string,
  settings: AlertSettings,
  nowMs: number
): AlertTime[] {
  const zone = getZone(timezone);
  const requestedTimes = getRequestedTimes(startMs, zone, settings);
  const fallbackMs = startMs - FALLBACK_LEAD_MS;
  const firstMs = Math.min(
    fallbackMs,
    ...requestedTimes.map(({ fireMs }) => fireMs)
  );
  const quietIntervals = listQuietIntervals(settings, zone, firstMs, startMs);

  const futureTimes = mergeEqualTimes(
    applyQuietHours(requestedTimes, quietIntervals, startMs)
  ).filter(({ fireMs }) => fireMs > nowMs);

  const usesFallback =
    futureTimes.length === 0 &&
    fallbackMs > nowMs &&
    !findEnclosingInterval(quietIntervals, fallbackMs);
  return usesFallback
    ? [{ fireMs: fallbackMs, reason: 'fallback' }]
    : futureTimes;
}

function getRequestedTimes(
  startMs: number,
  zone: Zone,
  { leadMinutes, eveningAlertEnabled = true }: AlertSettings
): AlertTime[] {
  const times = leadMinutes.map<AlertTime>(minutes => ({
    fireMs: startMs - minutes * MINUTE_MS,
    reason: 'leadTime',
  }));
  const sweepDay = getEpochDay(startMs, zone);
  if (
    eveningAlertEnabled &&
    startMs < getInstantMs(sweepDay, NIGHT_END_HOUR * 60, zone)
  ) {
    times.push({
      fireMs: getInstantMs(sweepDay - 1, EVENING_ALERT_HOUR * 60, zone),
      reason: 'evening',
    });
  }
  return times;
}

/**
 * Moves the last alert to the end of quiet hours if that leaves time to move
 * the car, and any other alert inside quiet hours to their start.
 */
function applyQuietHours(
  times: AlertTime[],
  quietIntervals: QuietInterval[],
  sweepStartMs: number
): AlertTime[] {
  const lastMs = Math.max(...times.map(({ fireMs }) => fireMs));
  const postponedLastMs = quietIntervals.find(
    ({ endMs }) =>
      endMs > lastMs && endMs <= sweepStartMs - MIN_LEAD_AFTER_QUIET_HOURS_MS
  )?.endMs;

  return times.map(time => {
    if (time.fireMs === lastMs && postponedLastMs !== undefined) {
      return { fireMs: postponedLastMs, reason: 'quietHours' };
    }
    const interval = findEnclosingInterval(quietIntervals, time.fireMs);
    return interval ? { fireMs: interval.startMs, reason: 'quietHours' } : time;
  });
}

/** Sorts `times`. Of equal ones it keeps one that was not moved, if any. */
function mergeEqualTimes(times: AlertTime[]): AlertTime[] {
  const getRank = ({ reason }: AlertTime): number =>
    reason === 'quietHours' ? 1 : 0;
  return [...times]
    .sort((a, b) => a.fireMs - b.fireMs || getRank(a) - getRank(b))
    .filter(({ fireMs }, index, all) => fireMs !== all[index - 1]?.fireMs);
}
