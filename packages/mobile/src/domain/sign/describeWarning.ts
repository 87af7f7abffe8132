import {
  formatMonths,
  formatSweepDate,
  formatTimeRange,
} from '../format/formatRule';
import { MAX_RULE_COUNT } from '../limits';
import type { WarningCause } from './signReading';

/** Returns one sentence for the driver that names the warning's cause. */
export function describeWarning(warning: WarningCause): string {
  switch (warning.kind) {
    case 'repairedWord':
      return `We read “${warning.text}” as ${warning.replacement}.`;
    case 'repairedTime':
      return `We read “${warning.text}” as ${formatTimeRange(warning.startTime, warning.endTime)}.`;
    case 'missingMeridiem':
      return `We couldn’t see AM or PM, so we assumed ${formatTimeRange(warning.startTime, warning.endTime)}.`;
    case 'unusualTime':
      return `${formatTimeRange(warning.startTime, warning.endTime)} is an unusual time for sweeping.`;
    case 'unusualSeason':
      return `${formatMonths(warning.months)} is an unusual season for sweeping.`;
    case 'unparsedText':
      return `We didn’t understand “${warning.text}”.`;
    case 'unsupportedWording':
      return `We can’t turn “${warning.text}” into a schedule.`;
    case 'ambiguousRange':
      return `“${warning.text}” could be a list or a range.`;
    case 'ambiguousException':
      return `“${warning.text}” could be when parking is allowed.`;
    case 'ambiguousSign':
      return 'We aren’t sure that this is the sweeping sign.';
    case 'ambiguousGrouping':
      return 'We had to guess which parts of the sign go together.';
    case 'missingDays':
      return 'We found a time but not its days.';
    case 'missingTime':
      return 'We couldn’t read the time.';
    case 'missingWeeks':
      return 'We couldn’t read which weeks of the month.';
    case 'weekdayMismatch':
      return `${formatSweepDate(warning.date)} doesn’t match the weekday on the sign.`;
    case 'pastDate':
      return `${formatSweepDate(warning.date)} has already passed.`;
    case 'tooManyRules':
      return `We kept only the first ${MAX_RULE_COUNT} schedules.`;
    case 'textTooLong':
      return 'There’s too much text here to read as a sign.';
  }
}
