import { mergeExcerpts } from '../excerpt';
import { resolveTimeRange, type ClockTime } from '../timeRange';
import { hasKind, type Token } from '../tokens/token';
import type { PhraseMatch } from './phrase';

/** Reads "8-10", "8AM-10" or "8 10AM", which are times unless they are in a date. */
export function readIncompleteTimeRange(
  tokens: Token[],
  index: number
): PhraseMatch | null {
  const hasSeparator = hasKind(tokens[index + 1], 'dash', 'through');
  const endIndex = hasSeparator ? index + 2 : index + 1;
  const nextIndex = endIndex + 1;
  const start = getClockTime(tokens[index]);
  const end = getClockTime(tokens[endIndex]);
  const isBare =
    hasKind(tokens[index], 'number') && hasKind(tokens[endIndex], 'number');
  if (!start || !end || (isBare && !hasSeparator)) {
    return null;
  }
  // "CALL 3-1-1"
  if (
    hasKind(tokens[nextIndex], 'dash') &&
    hasKind(tokens[nextIndex + 1], 'number')
  ) {
    return { value: [{ kind: 'unknown' }], nextIndex: nextIndex + 2 };
  }
  // "ORD 9-12"
  if (isBare && hasKind(tokens[index - 1], 'unknown')) {
    return null;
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
