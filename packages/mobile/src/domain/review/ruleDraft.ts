import moment from 'moment-timezone';
import { v4 as generateUuid } from 'uuid';
import type { SweepRule } from '../sweepRule';

/** A rule while it is being edited, when it may be incomplete. */
export interface RuleDraft extends Omit<SweepRule, 'startTime' | 'endTime'> {
  startTime: string | null;
  endTime: string | null;
  /** Selects `sweepDates` over the recurring fields; both are kept while editing. */
  isDated: boolean;
  isOvernightConfirmed: boolean;
}

export type RuleError =
  | 'missingDayAndTime'
  | 'missingDay'
  | 'missingDate'
  | 'missingTime'
  | 'equalTimes'
  | 'unconfirmedOvernight';

export function createEmptyRuleDraft(): RuleDraft {
  return {
    id: generateUuid(),
    weekdays: [],
    weeksOfMonth: [],
    startTime: null,
    endTime: null,
    months: [],
    side: 'unknown',
    excludeHolidays: false,
    sweepDates: [],
    isDated: false,
    isOvernightConfirmed: false,
  };
}

export function createRuleDraft(
  rule: SweepRule,
  { isOvernightConfirmed }: Pick<RuleDraft, 'isOvernightConfirmed'>
): RuleDraft {
  return { ...rule, isDated: rule.sweepDates.length > 0, isOvernightConfirmed };
}

/** Returns the end picker's initial time: most sweeps last two hours. */
export function getDefaultEndTime({ startTime }: RuleDraft): string {
  return moment
    .utc(startTime ?? '08:00', 'HH:mm')
    .add(2, 'hours')
    .format('HH:mm');
}

/** An end of 00:00 is midnight, not an overnight span. */
export function isOvernight({ startTime, endTime }: RuleDraft): boolean {
  return (
    startTime !== null &&
    endTime !== null &&
    endTime !== '00:00' &&
    endTime < startTime
  );
}

export function findRuleError(draft: RuleDraft): RuleError | null {
  const hasTimes = draft.startTime !== null && draft.endTime !== null;
  if (draft.isDated && draft.sweepDates.length === 0) {
    return 'missingDate';
  }
  if (!draft.isDated && draft.weekdays.length === 0) {
    return hasTimes ? 'missingDay' : 'missingDayAndTime';
  }
  if (!hasTimes) {
    return 'missingTime';
  }
  if (draft.startTime === draft.endTime) {
    return 'equalTimes';
  }
  return isOvernight(draft) && !draft.isOvernightConfirmed
    ? 'unconfirmedOvernight'
    : null;
}

/** Returns the rules of the drafts that have no error. */
export function buildValidRules(drafts: RuleDraft[]): SweepRule[] {
  return drafts.flatMap(draft => {
    const { isDated, isOvernightConfirmed, startTime, endTime, ...fields } =
      draft;
    if (startTime === null || endTime === null || findRuleError(draft)) {
      return [];
    }
    const unusedFields = isDated
      ? { weekdays: [], weeksOfMonth: [], months: [] }
      : { sweepDates: [] };
    return { ...fields, ...unusedFields, startTime, endTime };
  });
}
