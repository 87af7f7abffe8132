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
  notation: 'AM' | 'PM' | 'midnight' | '24-hour' | 'unmarked';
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
  if (start.notation === 'unmarked' && isEndUnreliable(start, end, range)) {
    return resolveTimeRange(start, { ...end, notation: 'unmarked' });
  }
  const isAssumedOvernight =
    [start, end].some(time => time.notation === 'unmarked') &&
    end.notation !== 'midnight' &&
    range.endTime < range.startTime;
  return {
    range,
    warnings:
      isUnmarked || isAssumedOvernight
        ? [{ kind: 'missingMeridiem', ...range }]
        : [],
  };
}

/**
 * Detects an `end` that must not decide the AM or PM of `start`. "9-12AM"
 * probably ends at noon, and "11:00-01:00" is not on a 24-hour clock.
 */
function isEndUnreliable(
  start: ClockTime,
  end: ClockTime,
  range: TimeRange
): boolean {
  const isStartShifted =
    parseTimeOfDay(range.startTime) !== start.hour * 60 + start.minute;
  const isTwelveAm =
    end.notation === 'AM' && end.hour === 12 && start.hour !== 12;
  return (
    isStartShifted &&
    (isTwelveAm || (end.notation === '24-hour' && end.hour < 12))
  );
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
    midnight: [morningMinutes],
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
