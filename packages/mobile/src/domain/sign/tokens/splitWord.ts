import { foldHomoglyphs } from './homoglyphs';
import { findEntry, findHomoglyphEntry, findNearestEntries } from './lexicon';
import { hasKind } from './token';

/** Bounds the quadratic search; no line of a sign is longer. */
const MAX_WORD_LENGTH = 48;
const MAX_PART_LENGTH = 16;
const MIN_PART_LENGTH = 3;
const MIN_MISREAD_PART_LENGTH = 5;
/** Other short entries would split ordinary words: SAT-IN, MAY-OR. */
const SHORT_PARTS = ['NO', 'OF', 'TO'];
const DIGITS = /^\d+$/;

/**
 * Restores missing spaces: "MONTHRUFRI" gives MON, THRU and FRI. A word is split
 * only when every part is known, so "SUNSET" does not give SUN.
 */
export function splitWord(word: string): string[] {
  if (word.length > MAX_WORD_LENGTH || findEntry(word) || isNumeral(word)) {
    return [word];
  }
  return (
    splitIntoKnownParts(word) ??
    splitOffMisreadDay(word) ??
    splitOffMisreadPart(word) ?? [word]
  );
}

export function isNumeral(text: string): boolean {
  return DIGITS.test(text);
}

/** Returns the split with the fewest parts. */
function splitIntoKnownParts(word: string): string[] | undefined {
  const splitsByLength: (string[] | undefined)[] = [[]];
  for (let start = 0; start < word.length; start++) {
    const parts = splitsByLength[start];
    const maxEnd = Math.min(word.length, start + MAX_PART_LENGTH);
    for (let end = start + 1; parts && end <= maxEnd; end++) {
      const bestPartCount = splitsByLength[end]?.length ?? Infinity;
      if (parts.length + 1 < bestPartCount && isKnownPart(word, start, end)) {
        splitsByLength[end] = [...parts, word.slice(start, end)];
      }
    }
  }
  return splitsByLength[word.length];
}

function isKnownPart(word: string, start: number, end: number): boolean {
  const part = word.slice(start, end);
  if (isNumeral(part)) {
    return !isNumeral(word.charAt(end));
  }
  if (part.length < MIN_PART_LENGTH) {
    return SHORT_PARTS.includes(part);
  }
  const entry = findHomoglyphEntry(part);
  return entry !== undefined && !hasKind(entry.value, 'fragment', 'unknown');
}

/** Splits "APRILI" or "NOV3O" into a month and its day. */
function splitOffMisreadDay(word: string): string[] | undefined {
  return [1, 2]
    .map((length): [string, string] => [
      word.slice(0, -length),
      word.slice(-length),
    ])
    .find(
      ([month, day]) =>
        findHomoglyphEntry(month)?.value.kind === 'month' &&
        isNumeral(foldHomoglyphs(day))
    );
}

/** Splits "TUESDAVFRIDAY" into one known and one repairable word. */
function splitOffMisreadPart(word: string): string[] | undefined {
  const maxIndex = word.length - MIN_MISREAD_PART_LENGTH;
  for (let index = MIN_MISREAD_PART_LENGTH; index <= maxIndex; index++) {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index);
    if (
      (findEntry(prefix) && isRepairable(suffix)) ||
      (findEntry(suffix) && isRepairable(prefix))
    ) {
      return [prefix, suffix];
    }
  }
  return undefined;
}

function isRepairable(text: string): boolean {
  return findNearestEntries(text).length > 0;
}
