import { MINUTES_PER_DAY, parseTimeOfDay } from '../time';
import type { WarningCause } from './signReading';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
/** Without AM or PM, a start from 12:00 to 5:59 is assumed to be PM. */
const FIRST_MORNING_HOUR = 6;
/** One misread AM or PM always gives a range at least this long. */
const UNUSUAL_DURATION_MINUTES = 10 * 60;

/** One end of a range, as printed. */
export interface ClockTime {
  hour: number;
  minute: number;
  notation: 'AM' | 'PM' | '24-hour' | 'unmarked';
}

export interface TimeRange {
  startTime: string;
  endTime: string;
}

/** Infers a missing AM or PM. Returns null when both ends are the same time. */
export function resolveTimeRange(
  start: ClockTime,
  end: ClockTime
): { range: TimeRange; warnings: WarningCause[] } | null {
  const isUnmarked =
    start.notation === 'unmarked' && end.notation === 'unmarked';
  const assumedNotation = start.hour % 12 < FIRST_MORNING_HOUR ? 'PM' : 'AM';
  const startTimes = listCandidateTimes(
    isUnmarked ? { ...start, notation: assumedNotation } : start
  );
  const [range] = startTimes
    .flatMap(startTime =>
      listCandidateTimes(end).map(endTime => ({ startTime, endTime }))
    )
    .filter(({ startTime, endTime }) => startTime !== endTime)
    .sort((a, b) => getDurationMinutes(a) - getDurationMinutes(b));
  if (!range) {
    return null;
  }
  return {
    range,
    warnings: isUnmarked ? [{ kind: 'missingMeridiem', ...range }] : [],
  };
}

export function getDurationMinutes({ startTime, endTime }: TimeRange): number {
  const difference = parseTimeOfDay(endTime) - parseTimeOfDay(startTime);
  return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function isUnusuallyLong(range: TimeRange): boolean {
  return getDurationMinutes(range) >= UNUSUAL_DURATION_MINUTES;
}

function listCandidateTimes({ hour, minute, notation }: ClockTime): string[] {
  const morningMinutes = (hour % 12) * 60 + minute;
  const candidateMinutes = {
    AM: [morningMinutes],
    PM: [morningMinutes + HALF_DAY_MINUTES],
    '24-hour': [(hour % 24) * 60 + minute],
    unmarked: [morningMinutes, morningMinutes + HALF_DAY_MINUTES],
  };
  return candidateMinutes[notation].map(formatMinuteOfDay);
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
