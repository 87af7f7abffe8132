import { hasKind, isPlainWord, type Token } from '../tokens/token';
import type { PhraseMatch } from './phrase';
import { isWorkday } from './readDayList';
import { readConnector } from './readList';

/**
 * Keeps a season or weeks that may be an exception from narrowing a rule:
 * "DEC-MAR NOT ENFORCED" or, with `continuesException`, "EXCEPT HOLIDAYS &
 * JUL-AUG". Weekend days that continue an exception are kept, with a warning.
 */
export function discardIfExcepted(
  match: PhraseMatch,
  tokens: Token[],
  continuesException: boolean
): PhraseMatch {
  const [value] = match.value;
  if (value?.kind === 'days') {
    return continuesException && !value.weekdays.some(isWorkday)
      ? { ...match, warningKind: 'unparsedText' }
      : match;
  }
  if (!hasKind(value, 'season', 'weeks')) {
    return match;
  }
  const negationIndex = findNegationIndex(tokens, match.nextIndex);
  if (negationIndex !== null) {
    return { value: [{ kind: 'unsupported' }], nextIndex: negationIndex + 1 };
  }
  return continuesException
    ? { value: [{ kind: 'unsupported' }], nextIndex: match.nextIndex }
    : match;
}

/** Returns the index of the item that a comma or AND at `index` introduces. */
export function findNextItemIndex(
  tokens: Token[],
  index: number
): number | null {
  const connector = readConnector(tokens, index, false);
  if (connector.value !== 'and') {
    return null;
  }
  let itemIndex = connector.nextIndex;
  while (hasKind(tokens[itemIndex], 'preposition')) {
    itemIndex++;
  }
  return itemIndex;
}

/** Finds the negation of ", NOT ENFORCED" or "SWEEPING IS SUSPENDED" at `index`. */
function findNegationIndex(tokens: Token[], index: number): number | null {
  let { nextIndex } = readConnector(tokens, index, false);
  if (hasKind(tokens[nextIndex], 'sweeping')) {
    nextIndex += isPlainWord(tokens[nextIndex + 1]) ? 2 : 1;
  }
  return hasKind(tokens[nextIndex], 'negation', 'excepted') ? nextIndex : null;
}
