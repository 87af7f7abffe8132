import { formatFullAddress } from '../format/formatAddress';
import type { Location } from '../location';

/** Addresses are stored abbreviated or as typed; a query may use either form. */
const ABBREVIATIONS = new Map([
  ['avenue', 'ave'],
  ['boulevard', 'blvd'],
  ['court', 'ct'],
  ['drive', 'dr'],
  ['lane', 'ln'],
  ['place', 'pl'],
  ['road', 'rd'],
  ['street', 'st'],
  ['east', 'e'],
  ['north', 'n'],
  ['south', 's'],
  ['west', 'w'],
]);

const SYNONYMS = new Map([
  ...ABBREVIATIONS,
  ...[...ABBREVIATIONS].map(
    ([word, abbreviation]) => [abbreviation, word] as const
  ),
]);

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const WORD_SEPARATORS = /[\s.,#\-–—]+/;

// A location is replaced on each change, so its entry never becomes stale.
const searchTextCache = new WeakMap<Location, string>();

/**
 * Returns a predicate for locations whose nickname or address contains every
 * word of `query`, ignoring case, accents, punctuation and word order.
 */
export function createSearchFilter(
  query: string
): (location: Location) => boolean {
  const queryWords = splitWords(query);
  return location =>
    queryWords.every(word => getSearchText(location).includes(word));
}

function getSearchText(location: Location): string {
  let searchText = searchTextCache.get(location);
  if (searchText === undefined) {
    const words = splitWords(
      `${location.nickname} ${formatFullAddress(location) ?? ''}`
    );
    const synonyms = words.flatMap(word => SYNONYMS.get(word) ?? []);
    searchText = [...words, ...synonyms].join(' ');
    searchTextCache.set(location, searchText);
  }
  return searchText;
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(WORD_SEPARATORS)
    .filter(Boolean);
}
