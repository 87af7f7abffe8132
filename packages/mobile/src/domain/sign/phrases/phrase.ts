import type { StreetSide } from '../../sweepRule';
import type { Excerpt } from '../excerpt';
import type { WarningCause } from '../signReading';
import type { TimeRange } from '../timeRange';
import { hasKind } from '../tokens/token';
import type { LabelKind } from '../vocabulary';

export type PhraseValue =
  /** `isWeekly` is true when the sign says so: "EVERY MON". */
  | {
      kind: 'days';
      weekdays: number[];
      weeksOfMonth: number[];
      isWeekly?: boolean;
    }
  | { kind: 'exceptDays'; weekdays: number[] }
  /** `weekdays` are those printed between the dates. */
  | { kind: 'dates'; epochDays: number[]; weekdays: number[]; isRange: boolean }
  | { kind: 'timeRange'; range: TimeRange }
  | { kind: 'weeks'; weeksOfMonth: number[] }
  | { kind: 'season'; months: number[] }
  /** `months` are those excepted from their first day to their last. */
  | { kind: 'exceptSeason'; months: number[] }
  | { kind: 'side'; side: StreetSide }
  | { kind: 'holidays'; excludeHolidays: boolean }
  | { kind: LabelKind | 'invalidDate' };

export type Phrase = PhraseValue & Excerpt;
export type PhraseOf<Kind> = Extract<Phrase, { kind: Kind }>;

/** A value read from the tokens before `nextIndex`. */
export interface Match<Value> {
  value: Value;
  nextIndex: number;
}

export interface PhraseMatch extends Match<PhraseValue[]> {
  /** Adds a warning of this kind that quotes the matched tokens. */
  warningKind?: 'ambiguousRange' | 'unparsedText';
  warnings?: WarningCause[];
}

export function isDayPhrase(phrase: Phrase | undefined): boolean {
  return hasKind(phrase, 'days', 'exceptDays', 'dates');
}

export function isSchedulePhrase(phrase: Phrase | undefined): boolean {
  return (
    isDayPhrase(phrase) ||
    hasKind(phrase, 'timeRange', 'weeks', 'season', 'exceptSeason')
  );
}

export function filterPhrases<Kind extends Phrase['kind']>(
  phrases: Phrase[],
  kind: Kind
): PhraseOf<Kind>[] {
  return phrases.filter(
    (phrase): phrase is PhraseOf<Kind> => phrase.kind === kind
  );
}
