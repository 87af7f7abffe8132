import type { RuleError } from '../../../domain/review/ruleDraft';

export const RULE_ERROR_MESSAGES: Record<RuleError, string> = {
  missingDayAndTime: 'Pick a day and a time to save',
  missingDay: 'Pick at least one day to save',
  missingDate: 'Add at least one date to save',
  missingTime: 'Set a start and an end time to save',
  equalTimes: 'The start and end times can’t be the same',
  unconfirmedOvernight: 'Confirm the overnight sweep to save',
};
