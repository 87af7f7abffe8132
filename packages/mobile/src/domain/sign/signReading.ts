import type { SweepRule } from '../sweepRule';

/** The cause of a warning. `text` is an upper-case excerpt of the sign. */
export type WarningCause =
  | { kind: 'repairedWord'; text: string; replacement: string }
  | { kind: 'repairedTime'; text: string; startTime: string; endTime: string }
  | { kind: 'missingMeridiem'; startTime: string; endTime: string }
  | { kind: 'unusualTime'; startTime: string; endTime: string }
  | { kind: 'unusualSeason'; months: number[] }
  | { kind: 'unparsedText'; text: string }
  | { kind: 'unsupportedWording'; text: string }
  | { kind: 'ambiguousRange'; text: string }
  | { kind: 'ambiguousException'; text: string }
  | { kind: 'ambiguousSign' }
  | { kind: 'ambiguousGrouping' }
  | { kind: 'missingDays' }
  | { kind: 'missingTime' }
  | { kind: 'missingWeeks' }
  | { kind: 'weekdayMismatch'; date: string }
  | { kind: 'pastDate'; date: string }
  | { kind: 'tooManyRules' }
  | { kind: 'textTooLong' };

/** `ruleId` is null when the warning concerns the whole sign. */
export type SignWarning = WarningCause & { ruleId: string | null };

export interface SignLine {
  text: string;
  /** Whether the line contributed to a rule. */
  isSchedule: boolean;
}

export interface SignReading {
  rules: SweepRule[];
  warnings: SignWarning[];
  /** The non-empty input lines, in reading order. */
  lines: SignLine[];
  /** Whether the text includes a restriction other than sweeping. */
  hasOtherSigns: boolean;
}
