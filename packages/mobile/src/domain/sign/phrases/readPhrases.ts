import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { resolveTimeRange, type ClockTime } from '../timeRange';
import { hasKind, type Token } from '../tokens/token';
import type { Phrase, PhraseMatch, PhraseValue } from './phrase';
import { readDates } from './readDates';
import { readDays, readWeeks } from './readDays';
import { readSeason } from './readSeason';

/** Groups tokens into phrases. `today` is an epoch day. */
export function readPhrases(tokens: Token[], today: number): Phrase[] {
  const phrases: Phrase[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) {
      return;
    }
    const match: PhraseMatch = readSchedulePhrase(tokens, index, today) ??
      readUnsupportedException(tokens, index, today) ?? {
        value: convertToken(token, tokens[index - 1], tokens[index + 1]),
        nextIndex: index + 1,
      };
    nextIndex = match.nextIndex;
    const excerpt = mergeExcerpts(tokens.slice(index, nextIndex));
    excerpt.warnings.push(...(match.warnings ?? []));
    if (match.warningKind) {
      excerpt.warnings.push(quoteExcerpt(match.warningKind, excerpt));
    }
    phrases.push(...match.value.map(value => ({ ...value, ...excerpt })));
  });
  return phrases;
}

function readSchedulePhrase(
  tokens: Token[],
  index: number,
  today: number
): PhraseMatch | null {
  return (
    readSeason(tokens, index) ??
    readDates(tokens, index, today) ??
    readIncompleteTimeRange(tokens, index) ??
    readWeeks(tokens, index) ??
    readDays(tokens, index)
  );
}

/** Reads "EXCEPT 9AM-3PM", "EXCEPT 5TH MONDAY" or "EXCEPT DEC-MAR". */
function readUnsupportedException(
  tokens: Token[],
  index: number,
  today: number
): PhraseMatch | null {
  if (!hasKind(tokens[index], 'except')) {
    return null;
  }
  const nextIndex = hasKind(tokens[index + 1], 'timeRange')
    ? index + 2
    : readSchedulePhrase(tokens, index + 1, today)?.nextIndex;
  return nextIndex ? { value: [{ kind: 'unsupported' }], nextIndex } : null;
}

/** Reads "8-10" or "8AM-10", which are times only if they are not part of a date. */
function readIncompleteTimeRange(
  tokens: Token[],
  index: number
): PhraseMatch | null {
  const nextIndex = index + 3;
  const start = getClockTime(tokens[index]);
  const end = getClockTime(tokens[index + 2]);
  if (!start || !end || !hasKind(tokens[index + 1], 'dash', 'through')) {
    return null;
  }
  // "CALL 3-1-1"
  if (
    hasKind(tokens[nextIndex], 'dash') &&
    hasKind(tokens[nextIndex + 1], 'number')
  ) {
    return { value: [{ kind: 'unknown' }], nextIndex: nextIndex + 2 };
  }
  const resolution = resolveTimeRange(start, end);
  if (!resolution) {
    return null;
  }
  const { range, warnings } = resolution;
  const { text, warnings: repairs } = mergeExcerpts(
    tokens.slice(index, nextIndex)
  );
  const hasWarning = warnings.length > 0 || repairs.length > 0;
  return {
    value: [{ kind: 'timeRange', range }],
    nextIndex,
    warnings: hasWarning
      ? warnings
      : [{ kind: 'repairedTime', text, ...range }],
  };
}

function getClockTime(token: Token | undefined): ClockTime | null {
  if (token?.kind === 'number' && token.value <= 24) {
    const hour = token.value;
    return {
      hour,
      minute: 0,
      notation: hour === 0 || hour > 12 ? '24-hour' : 'unmarked',
    };
  }
  return token?.kind === 'time' ? token.time : null;
}

/** Converts a token that is not part of a longer phrase. */
function convertToken(
  token: Token,
  previous: Token | undefined,
  next: Token | undefined
): PhraseValue[] {
  switch (token.kind) {
    case 'separator':
    case 'dash':
      return [];
    case 'and':
    case 'through':
      // "MON &" and "THRU FRI" have lost an item.
      return (isListItem(previous) && !isScheduleToken(next)) ||
        (isListItem(next) && !isScheduleToken(previous))
        ? [{ kind: 'fragment' }]
        : [];
    case 'between':
    case 'every':
    case 'only':
    case 'starting':
    case 'street':
      return [{ kind: 'filler' }];
    case 'number':
    case 'except':
    case 'excepted':
    case 'including':
    case 'included':
      return [{ kind: 'unknown' }];
    case 'weekday':
    case 'weekdaySet':
    case 'week':
    case 'ordinal':
    case 'month':
    case 'date':
    case 'time':
    case 'holiday':
      return [{ kind: 'fragment' }];
    default:
      return [token];
  }
}

function isListItem(token: Token | undefined): boolean {
  return hasKind(token, 'weekday', 'ordinal', 'month');
}

function isScheduleToken(token: Token | undefined): boolean {
  return (
    isListItem(token) ||
    hasKind(
      token,
      'timeRange',
      'number',
      'date',
      'side',
      'every',
      'monthly',
      'separator'
    )
  );
}
