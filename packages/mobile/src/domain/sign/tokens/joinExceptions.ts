import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { hasKind, isPlainWord, type Token } from './token';

/**
 * Reduces "EXCEPT FOR", "NOT ENFORCED DURING THE MONTHS OF" and the like to one
 * `except` token directly before the days, weeks or season that it governs.
 */
export function joinExceptions(tokens: Token[]): Token[] {
  const joinedTokens: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) {
      return;
    }
    const objectIndex = findObjectIndex(tokens, index);
    if (objectIndex === null) {
      joinedTokens.push(token);
      return;
    }
    nextIndex = objectIndex;
    const excerpt = mergeExcerpts(tokens.slice(index, objectIndex));
    if (
      token.kind === 'negation' &&
      mayGovernEarlierText(tokens, index, objectIndex)
    ) {
      excerpt.warnings.push(quoteExcerpt('unparsedText', excerpt));
    }
    joinedTokens.push({ kind: 'except', ...excerpt });
  });
  return joinedTokens;
}

/** Returns the index of the calendar wording that the token at `index` excepts. */
function findObjectIndex(tokens: Token[], index: number): number | null {
  if (!hasKind(tokens[index], 'except', 'negation')) {
    return null;
  }
  let objectIndex = hasKind(tokens[index], 'negation')
    ? skipSweepingLabel(tokens, index + 1)
    : index + 1;
  while (
    hasKind(tokens[objectIndex], 'preposition', 'every', 'dash') ||
    tokens[objectIndex]?.text === 'THE'
  ) {
    objectIndex++;
  }
  return isCalendarToken(tokens, objectIndex) ||
    hasKind(tokens[objectIndex], 'between')
    ? objectIndex
    : null;
}

/** Skips the label in "DONT SWEEP" or "NO SCHEDULED SWEEPING". */
function skipSweepingLabel(tokens: Token[], index: number): number {
  const hasAdjective =
    tokens[index - 1]?.text === 'NO' && isPlainWord(tokens[index]);
  const labelIndex = hasAdjective ? index + 1 : index;
  return hasKind(tokens[labelIndex], 'sweeping') ? labelIndex + 1 : index;
}

/**
 * Returns whether the negation at `index` may end a statement instead:
 * "DEC-MAR NO SWEEPING / APR-NOV", "SWEEPING SUSPENDED / SAT 8-10AM".
 */
function mayGovernEarlierText(
  tokens: Token[],
  index: number,
  objectIndex: number
): boolean {
  const links = tokens.slice(index + 1, objectIndex);
  if (links.some(token => hasKind(token, 'unknown', 'sweeping'))) {
    return true;
  }
  if (hasKind(tokens[objectIndex], 'holiday')) {
    return false;
  }
  const previousIndex =
    index - (hasKind(tokens[index - 1], 'separator', 'dash') ? 2 : 1);
  return (
    isCalendarToken(tokens, previousIndex) ||
    (!hasKind(links[0], 'preposition') &&
      hasKind(tokens[objectIndex], 'weekday', 'weekdaySet'))
  );
}

function isCalendarToken(tokens: Token[], index: number): boolean {
  const isDayOfMonth =
    hasKind(tokens[index], 'number') &&
    [-1, 1].some(offset => hasKind(tokens[index + offset], 'month'));
  return (
    isDayOfMonth ||
    hasKind(
      tokens[index],
      'weekday',
      'weekdaySet',
      'holiday',
      'ordinal',
      'week',
      'month',
      'date'
    )
  );
}
