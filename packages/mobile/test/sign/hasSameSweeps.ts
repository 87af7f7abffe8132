import type { SweepRule } from '../../src/domain/sweepRule';

export type Schedule = Pick<
  SweepRule,
  'weekdays' | 'weeksOfMonth' | 'months' | 'startTime' | 'endTime'
> &
  Partial<Pick<SweepRule, 'sweepDates'>>;

const ALL_WEEKS = [1, 2, 3, 4, 5];
const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Compares the sweeps that two lists describe, however they are grouped into rules. */
export function hasSameSweeps(a: Schedule[], b: Schedule[]): boolean {
  return serializeSweeps(a) === serializeSweeps(b);
}

function serializeSweeps(schedules: Schedule[]): string {
  const sweeps = schedules.flatMap(schedule =>
    listDays(schedule).map(
      day => `${day} ${schedule.startTime}-${schedule.endTime}`
    )
  );
  return [...new Set(sweeps)].sort().join();
}

function listDays({
  weekdays,
  weeksOfMonth,
  months,
  sweepDates = [],
}: Schedule): string[] {
  if (sweepDates.length > 0) {
    return sweepDates;
  }
  return weekdays.flatMap(weekday =>
    (weeksOfMonth.length > 0 ? weeksOfMonth : ALL_WEEKS).flatMap(week =>
      (months.length > 0 ? months : ALL_MONTHS).map(
        month => `${weekday}/${week}/${month}`
      )
    )
  );
}
