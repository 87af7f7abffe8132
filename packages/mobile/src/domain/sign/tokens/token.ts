import type { StreetSide } from '../../sweepRule';
import type { Excerpt } from '../excerpt';
import type { WarningCause } from '../signReading';
import type { ClockTime, TimeRange } from '../timeRange';
import type { GrammarKind, LabelKind } from '../vocabulary';

export interface PrintedDate {
  month: number;
  day: number;
  year?: number;
}

export type NumericKind = 'weekday' | 'month' | 'ordinal' | 'number';

/** One union member for each kind, so that a `switch` narrows the token. */
type KeywordValue<Kind> = Kind extends string ? { kind: Kind } : never;

export type TokenValue =
  | { kind: NumericKind; value: number }
  | { kind: 'weekdaySet'; weekdays: number[] }
  | { kind: 'side'; side: StreetSide }
  | { kind: 'time'; time: ClockTime }
  | { kind: 'timeRange'; range: TimeRange }
  | { kind: 'date'; date: PrintedDate }
  | KeywordValue<LabelKind | GrammarKind>;

export type Token = TokenValue & Excerpt;

/** A token that is recognized by its shape instead of by the vocabulary. */
export interface TokenPattern {
  /** A global expression over normalized text. */
  pattern: RegExp;
  parseMatch: (match: string[]) => TokenValue & { warnings?: WarningCause[] };
}

export function hasKind<Item extends { kind: string }>(
  item: Item | undefined,
  ...kinds: Item['kind'][]
): boolean {
  return item !== undefined && kinds.includes(item.kind);
}

/** Returns the value of `token` if it has one of `kinds`. */
export function getValue(
  token: Token | undefined,
  ...kinds: NumericKind[]
): number | undefined {
  return token && 'value' in token && kinds.includes(token.kind)
    ? token.value
    : undefined;
}

/** Returns whether `token` has no meaning for a schedule or a sign's subject. */
export function isPlainWord(token: Token | undefined): boolean {
  return hasKind(token, 'unknown', 'filler');
}
