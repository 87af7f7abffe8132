import { getValue, hasKind, type Token } from '../tokens/token';
import type { PhraseMatch } from './phrase';
import { readSeasonList } from './readSeason';

/** Reads "EXCEPT DEC-MAR", "EXCEPT DEC 15 - MAR 15" or "EXCEPT JULY". */
export function readExceptedSeason(
  tokens: Token[],
  index: number
): PhraseMatch | null {
  if (!hasKind(tokens[index], 'except')) {
    return null;
  }
  const startIndex = index + (hasKind(tokens[index + 1], 'between') ? 2 : 1);
  const { value: seasons, nextIndex } = readSeasonList(tokens, startIndex);
  if (seasons.length === 0) {
    return readExceptedMonth(tokens, index + 1);
  }
  // "EXCEPT JULY / APR-NOV" may except July alone, and a dated exception does not recur.
  if (seasons.some(season => season.hasUnjoinedItems || season.hasYear)) {
    return null;
  }
  const months = seasons.flatMap(season => season.wholeMonths);
  return { value: [{ kind: 'exceptSeason', months }], nextIndex };
}

function readExceptedMonth(tokens: Token[], index: number): PhraseMatch | null {
  const month = getValue(tokens[index], 'month');
  const startsDateOrRange = hasKind(
    tokens[index + 1],
    'number',
    'ordinal',
    'dash',
    'through'
  );
  return month && !startsDateOrRange
    ? {
        value: [{ kind: 'exceptSeason', months: [month] }],
        nextIndex: index + 1,
      }
    : null;
}
