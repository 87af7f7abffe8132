import type { WarningCause } from './signReading';

const MAX_QUOTE_LENGTH = 40;

/** The part of the sign that a token or a phrase was read from. */
export interface Excerpt {
  /** Normalized text. */
  text: string;
  /** Indexes into `SignReading.lines`. */
  lineIndexes: number[];
  /** The guesses made while reading `text`. */
  warnings: WarningCause[];
}

export function mergeExcerpts(excerpts: Excerpt[]): Excerpt {
  return {
    text: excerpts.map(excerpt => excerpt.text).join(' '),
    lineIndexes: excerpts.flatMap(excerpt => excerpt.lineIndexes),
    warnings: excerpts.flatMap(excerpt => excerpt.warnings),
  };
}

/** Creates a warning that quotes the start of `excerpt`. */
export function quoteExcerpt(
  kind:
    | 'unparsedText'
    | 'unsupportedWording'
    | 'ambiguousRange'
    | 'ambiguousException',
  { text }: Excerpt
): WarningCause {
  const isTruncated = text.length > MAX_QUOTE_LENGTH;
  return {
    kind,
    text: isTruncated ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text,
  };
}
