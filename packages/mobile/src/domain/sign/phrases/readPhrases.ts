import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { hasKind, type Token } from '../tokens/token';
import { discardIfExcepted, findNextItemIndex } from './discardIfExcepted';
import type { Phrase, PhraseMatch, PhraseValue } from './phrase';
import { readDamagedDate, readDates } from './readDates';
import { readDays } from './readDays';
import { readExceptedSeason } from './readExceptedSeason';
import { readIncompleteTimeRange } from './readIncompleteTimeRange';
import { readSeason } from './readSeason';
import { readDaysWithWeeks, readWeeks } from './readWeeks';

/** Groups tokens into phrases. `today` is an epoch day. */
export function readPhrases(tokens: Token[], today: number): Phrase[] {
  const phrases: Phrase[] = [];
  let nextIndex = 0;
  let exceptedItemIndex: number | null = null;
  tokens.forEach((token, index) => {
    if (index < nextIndex) {
      return;
    }
    const schedule = readSchedulePhrase(tokens, index, today);
    const match: PhraseMatch = (schedule &&
      discardIfExcepted(schedule, tokens, index === exceptedItemIndex)) ??
      readExceptedSeason(tokens, index) ??
      readUnsupportedException(tokens, index, today) ?? {
        value: convertToken(token, tokens[index - 1], tokens[index + 1]),
        nextIndex: index + 1,
      };
    nextIndex = match.nextIndex;
    if (token.kind === 'except' || index === exceptedItemIndex) {
      exceptedItemIndex = findNextItemIndex(tokens, nextIndex);
    }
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
    readDamagedDate(tokens, index) ??
    readIncompleteTimeRange(tokens, index) ??
    readWeeks(tokens, index) ??
    readDaysWithWeeks(tokens, index) ??
    readDays(tokens, index)
  );
}

/** Reads "EXCEPT 9AM-3PM", "EXCEPT 5TH MONDAY" or "EXCEPT JULY 4". */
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
    case 'weekly':
      return [{ kind: 'weeks', weeksOfMonth: [] }];
    case 'allYear':
      return [{ kind: 'season', months: [] }];
    case 'negation':
      return [{ kind: 'unsupported' }];
    case 'preposition':
    case 'between':
    case 'every':
    case 'only':
    case 'starting':
    case 'street':
      return [{ kind: 'filler' }];
    case 'number':
    case 'except':
    case 'excepted':
    case 'notExempt':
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
