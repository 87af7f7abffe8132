import moment from 'moment-timezone';
import { LAST_WEEK, type StreetSide, type SweepRule } from '../sweepRule';
import { formatList } from './formatList';
import { formatTimeOfDay } from './formatTime';

export const SIDE_LABELS: Record<StreetSide, string> = {
  unknown: 'Not posted',
  thisSide: 'This side',
  both: 'Both sides',
  left: 'Left side',
  right: 'Right side',
  even: 'Even side',
  odd: 'Odd side',
};

/** Returns "2nd & 4th Thu, 8:00–10:00 AM". */
export function formatRule(rule: SweepRule, separator = ', '): string {
  return `${formatRuleDays(rule)}${separator}${formatTimeRange(rule.startTime, rule.endTime)}`;
}

/** Returns "Apr–Nov · Even side · Except holidays". */
export function formatRuleDetails(rule: SweepRule): string {
  const details = [
    rule.sweepDates.length > 0
      ? 'Posted dates only'
      : formatMonths(rule.months),
  ];
  if (rule.side !== 'unknown') {
    details.push(SIDE_LABELS[rule.side]);
  }
  if (rule.excludeHolidays) {
    details.push('Except holidays');
  }
  return details.join(' · ');
}

export function formatTimeRange(startTime: string, endTime: string): string {
  const start = formatTimeOfDay(startTime);
  if (endTime === '00:00') {
    return `${start}–midnight`;
  }
  const end = formatTimeOfDay(endTime);
  const hasSameMeridiem =
    startTime < endTime && start.slice(-2) === end.slice(-2);
  return `${hasSameMeridiem ? start.slice(0, -3) : start}–${end}`;
}

export function formatMonths(months: number[]): string {
  return months.length === 0 || new Set(months).size === 12
    ? 'All year'
    : formatCyclicValues(months, 12, formatMonth);
}

export function formatMonth(month: number): string {
  return moment.monthsShort(month - 1);
}

export function formatWeekOfMonth(week: number): string {
  return week === LAST_WEEK ? 'Last' : moment.localeData().ordinal(week);
}

/** Formats "2026-04-15" as "Wed Apr 15". */
export function formatSweepDate(isoDate: string): string {
  return moment.utc(isoDate).format('ddd\u00a0MMM\u00a0D');
}

function formatRuleDays(rule: SweepRule): string {
  if (rule.sweepDates.length > 0) {
    return formatList(
      [...new Set(rule.sweepDates)].sort().map(formatSweepDate)
    );
  }
  const weeks = [1, 2, 3, 4, 5, LAST_WEEK]
    .filter(week => rule.weeksOfMonth.includes(week))
    .map(formatWeekOfMonth);
  if (new Set(rule.weekdays).size === 7) {
    return weeks.length > 0 ? `${formatList(weeks)} Mon–Sun` : 'Every day';
  }
  const weekdays = formatCyclicValues(rule.weekdays, 7, weekday =>
    moment.weekdaysShort(weekday % 7)
  );
  return `${weeks.length > 0 ? formatList(weeks) : 'Every'} ${weekdays}`;
}

/**
 * Formats a proper subset of 1..`cycleLength`, with three or more consecutive
 * values as a range. A range may wrap: "Nov–Mar".
 */
function formatCyclicValues(
  values: number[],
  cycleLength: number,
  formatValue: (value: number) => string
): string {
  const getNextValue = (value: number): number => (value % cycleLength) + 1;
  const rangeStarts = [...new Set(values)]
    .filter(value => !values.some(other => getNextValue(other) === value))
    .sort((a, b) => a - b);

  const labels = rangeStarts.flatMap(rangeStart => {
    const names: string[] = [];
    let value = rangeStart;
    for (; values.includes(value); value = getNextValue(value)) {
      names.push(formatValue(value));
    }
    return names.length >= 3 ? [names[0], names.at(-1)].join('–') : names;
  });
  return formatList(labels);
}
