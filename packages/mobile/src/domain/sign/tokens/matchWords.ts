import { mergeExcerpts } from '../excerpt';
import {
  findEntry,
  findHomoglyphEntry,
  findNearestEntries,
  isKeyPrefix,
  type Entry,
} from './lexicon';
import { hasKind, type Token } from './token';

const SCHEDULE_LIKE_WORD = /DAYS?$|\d[AP]M/;

/** Gives each word its meaning from the vocabulary, repairing misread words. */
export function matchWords(tokens: Token[]): Token[] {
  // A repair can complete a phrase ("NO PARKNG"), hence the second join.
  return joinWords(repairWordPairs(joinWords(tokens)).map(repairWord));
}

/** Returns `token` as `entry`, with a warning that names the repair. */
export function replaceWord(
  token: Token,
  { value, spelling }: Pick<Entry, 'value' | 'spelling'>
): Token {
  const replacement = spelling.charAt(0) + spelling.slice(1).toLowerCase();
  return {
    ...value,
    text: spelling,
    lineIndexes: token.lineIndexes,
    warnings: [{ kind: 'repairedWord', text: token.text, replacement }],
  };
}

/** Matches entries across spaces: "NO PARKING", and also "THU RSDAY". */
function joinWords(tokens: Token[]): Token[] {
  const joinedTokens: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) {
      return;
    }
    const match = findLongestEntry(tokens, index);
    nextIndex = match?.nextIndex ?? index + 1;
    joinedTokens.push(
      match
        ? {
            ...match.entry.value,
            ...mergeExcerpts(tokens.slice(index, nextIndex)),
          }
        : token
    );
  });
  return joinedTokens;
}

function findLongestEntry(
  tokens: Token[],
  startIndex: number
): { entry: Entry; nextIndex: number } | null {
  let match = null;
  let key = '';
  for (let index = startIndex; index < tokens.length; index++) {
    key += tokens[index]?.text.replaceAll(' ', '');
    if (!isKeyPrefix(key)) {
      break;
    }
    const entry = findEntry(key);
    // An unknown entry is never joined: "MON TO WED" does not contain TOWED.
    if (entry && entry.value.kind !== 'unknown') {
      match = { entry, nextIndex: index + 1 };
    }
  }
  return match;
}

/** Repairs an entry that has both a space and a misread letter: "NOF PARKING", "WEDNE SOAY". */
function repairWordPairs(tokens: Token[]): Token[] {
  const repairedTokens: Token[] = [];
  for (const token of tokens) {
    const previous = repairedTokens.at(-1);
    const pair =
      previous?.kind === 'unknown' &&
      hasKind(token, 'unknown', 'fragment', 'parking')
        ? repairWord({
            kind: 'unknown',
            ...mergeExcerpts([previous, token]),
            text: previous.text + token.text,
          })
        : undefined;
    if (pair && hasKind(pair, 'weekday', 'noParking', 'sweeping')) {
      repairedTokens.splice(-1, 1, pair);
    } else {
      repairedTokens.push(token);
    }
  }
  return repairedTokens;
}

function repairWord(token: Token): Token {
  if (token.kind !== 'unknown' || findEntry(token.text)) {
    return token;
  }
  const homoglyphEntry = findHomoglyphEntry(token.text);
  if (homoglyphEntry) {
    return replaceWord(token, homoglyphEntry);
  }
  const candidates = findNearestEntries(token.text);
  const weekdays = candidates.filter(({ value }) => hasKind(value, 'weekday'));
  const [entry, ...equallyNearEntries] =
    weekdays.length > 0 ? weekdays : candidates;
  if (entry && equallyNearEntries.length === 0) {
    return replaceWord(token, entry);
  }
  const isScheduleLike =
    SCHEDULE_LIKE_WORD.test(token.text) ||
    candidates.some(({ value }) =>
      hasKind(value, 'weekday', 'month', 'ordinal')
    );
  return isScheduleLike ? { ...token, kind: 'fragment' } : token;
}
