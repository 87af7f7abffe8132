import { applyContext } from './applyContext';
import { joinExceptions } from './joinExceptions';
import { matchWords } from './matchWords';
import { normalizeText } from './normalizeText';
import { NUMBER_PATTERNS } from './numberPatterns';
import { isNumeral, splitWord } from './splitWord';
import { TIME_PATTERNS } from './timePatterns';
import type { Token } from './token';

const TOKEN_PATTERNS = [...NUMBER_PATTERNS, ...TIME_PATTERNS];
/** Replaces matched text. Normalized text never contains it. */
const PLACEHOLDER = '#';
const WORD_OR_SYMBOL = /[A-Z0-9]+|[^ -~]+|[^ :]/g;

/**
 * Converts consecutive lines to tokens. A line break counts as a space, so a
 * token may span lines. `firstLineIndex` is the line index of `texts[0]`.
 */
export function tokenize(texts: string[], firstLineIndex = 0): Token[] {
  let text = '';
  const lineIndexesByOffset: number[] = [];
  texts.map(normalizeText).forEach((lineText, index) => {
    text += lineText && `${lineText} `;
    while (lineIndexesByOffset.length < text.length) {
      lineIndexesByOffset.push(firstLineIndex + index);
    }
  });
  const getLineIndexes = (match: RegExpExecArray): number[] => [
    ...new Set(
      lineIndexesByOffset.slice(match.index, match.index + match[0].length)
    ),
  ];

  const patternTokensByOffset = new Map<number, Token>();
  for (const { pattern, parseMatch } of TOKEN_PATTERNS) {
    let maskedText = '';
    for (const match of text.matchAll(pattern)) {
      patternTokensByOffset.set(match.index, {
        text: match[0],
        lineIndexes: getLineIndexes(match),
        warnings: [],
        ...parseMatch(match),
      });
      maskedText +=
        text.slice(maskedText.length, match.index) +
        PLACEHOLDER.padEnd(match[0].length);
    }
    text = maskedText + text.slice(maskedText.length);
  }

  const tokens = [...text.matchAll(WORD_OR_SYMBOL)].flatMap(
    match =>
      patternTokensByOffset.get(match.index) ??
      splitWord(match[0]).map(word =>
        createWordToken(word, getLineIndexes(match))
      )
  );
  return joinExceptions(applyContext(matchWords(tokens)));
}

function createWordToken(text: string, lineIndexes: number[]): Token {
  const excerpt = { text, lineIndexes, warnings: [] };
  if (isNumeral(text)) {
    return { kind: 'number', value: Number(text), ...excerpt };
  }
  return { kind: text === ',' ? 'separator' : 'unknown', ...excerpt };
}
