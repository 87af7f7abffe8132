// Indexes the vocabulary for exact, prefix and approximate lookups.

import { distance } from 'fastest-levenshtein';
import moment from 'moment-timezone';
import {
  GRAMMAR_WORDS,
  LABEL_WORDS,
  MONTH_WORDS,
  ORDINAL_WORDS,
  SIDE_WORDS,
  WEEKDAY_SET_WORDS,
  WEEKDAY_WORDS,
} from '../vocabulary';
import { foldHomoglyphs } from './homoglyphs';
import { hasKind, type TokenValue } from './token';

const ABBREVIATION_LENGTH = 3;
/** An entry of this length tolerates two edits; a shorter one, one edit. */
const LONG_WORD_LENGTH = 7;
const MAX_EDIT_COUNT = 2;

export interface Entry {
  spelling: string;
  /** `spelling` without spaces. */
  key: string;
  /** Synonyms share one object. */
  value: TokenValue;
}

interface Candidate {
  entry: Entry;
  editLimit: number;
}

const entries = listDefinitions().flatMap(([value, words]) =>
  words.split(',').map((word): Entry => {
    const spelling = word.trim();
    return { spelling, key: spelling.replaceAll(' ', ''), value };
  })
);
const entriesByKey = new Map(entries.map(entry => [entry.key, entry]));
const entriesByFoldedKey = new Map(
  entries.map(entry => [foldHomoglyphs(entry.key), entry])
);
const weekdayAbbreviations = entries.filter(
  ({ key, value }) =>
    key.length === ABBREVIATION_LENGTH && hasKind(value, 'weekday')
);
const keyPrefixes = new Set(
  entries.flatMap(({ key }) =>
    Array.from(key, (_, index) => key.slice(0, index + 1))
  )
);

/** Filled on demand, to keep the work out of the app's launch. */
const candidatesByLength: Record<number, Candidate[]> = {};

export function findEntry(key: string): Entry | undefined {
  return entriesByKey.get(key);
}

export function isKeyPrefix(text: string): boolean {
  return keyPrefixes.has(text);
}

/** Finds the entry that differs from `text` in homoglyphs at most: "0CT", "IST". */
export function findHomoglyphEntry(text: string): Entry | undefined {
  return entriesByFoldedKey.get(foldHomoglyphs(text));
}

/** Returns the nearest entries within the edit limit, one for each meaning. */
export function findNearestEntries(text: string): Entry[] {
  let nearestEntries: Entry[] = [];
  let nearestDistance = Infinity;
  const candidates = (candidatesByLength[text.length] ??= listCandidates(
    text.length
  ));
  for (const { entry, editLimit } of candidates) {
    const editCount = distance(text, entry.key);
    if (editCount > editLimit || editCount > nearestDistance) {
      continue;
    }
    if (editCount < nearestDistance) {
      nearestEntries = [];
      nearestDistance = editCount;
    }
    if (!nearestEntries.some(({ value }) => value === entry.value)) {
      nearestEntries.push(entry);
    }
  }
  return [...nearestEntries, ...listTiedWeekdays(text, nearestEntries)];
}

/**
 * An extra letter is too weak to repair a word into an abbreviation, but the
 * abbreviation still ties with another weekday: THUE is THUR or TUE.
 */
function listTiedWeekdays(text: string, nearestEntries: Entry[]): Entry[] {
  const nearest = nearestEntries.find(({ value }) => hasKind(value, 'weekday'));
  if (!nearest) {
    return [];
  }
  return weekdayAbbreviations.filter(
    ({ key, value }) =>
      distance(text, key) === distance(text, nearest.key) &&
      nearestEntries.every(entry => entry.value !== value)
  );
}

/** Lists the entries that a misread word of `length` characters may be. */
function listCandidates(length: number): Candidate[] {
  return entries
    .filter(({ key }) => Math.abs(key.length - length) <= MAX_EDIT_COUNT)
    .map(entry => ({ entry, editLimit: getEditLimit(length, entry) }))
    .filter(
      ({ entry, editLimit }) =>
        editLimit >= Math.max(1, Math.abs(entry.key.length - length))
    );
}

function getEditLimit(length: number, { key, value }: Entry): number {
  const shorterLength = Math.min(length, key.length);
  // A word that is repaired into a filler would be dropped without a warning,
  // and one that is repaired into a negation would invert the schedule.
  if (
    shorterLength < ABBREVIATION_LENGTH ||
    hasKind(value, 'filler', 'preposition', 'negation', 'unknown')
  ) {
    return 0;
  }
  if (shorterLength === ABBREVIATION_LENGTH) {
    // Most three-letter strings are one edit from some entry.
    return length <= key.length && hasKind(value, 'weekday', 'month', 'ordinal')
      ? 1
      : 0;
  }
  return key.length >= LONG_WORD_LENGTH ? MAX_EDIT_COUNT : 1;
}

type Definition = [value: TokenValue, words: string];

function listDefinitions(): Definition[] {
  const keywords = Object.entries({ ...LABEL_WORDS, ...GRAMMAR_WORDS });
  const numericOrdinals = Array.from(
    { length: 31 },
    (_, index): [number, string] => [
      index + 1,
      moment
        .localeData('en')
        .ordinal(index + 1)
        .toUpperCase(),
    ]
  );
  return [
    ...WEEKDAY_WORDS.map((words, index): Definition => [
      { kind: 'weekday', value: index + 1 },
      words,
    ]),
    ...WEEKDAY_SET_WORDS.map(([weekdays, words]): Definition => [
      { kind: 'weekdaySet', weekdays },
      words,
    ]),
    ...MONTH_WORDS.map((words, index): Definition => [
      { kind: 'month', value: index + 1 },
      words,
    ]),
    // THE is not an entry by itself, because it is one edit from TUE and THU.
    ...[...ORDINAL_WORDS, ...numericOrdinals].map(
      ([value, word]): Definition => [
        { kind: 'ordinal', value },
        `${word}, THE ${word}`,
      ]
    ),
    ...SIDE_WORDS.map(([side, words]): Definition => [
      { kind: 'side', side },
      words,
    ]),
    ...keywords.map(([kind, words]): Definition => [
      { kind } as TokenValue,
      words,
    ]),
    [
      { kind: 'time', time: { hour: 12, minute: 0, notation: 'PM' } },
      'NOON, 12 NOON',
    ],
    [
      { kind: 'time', time: { hour: 12, minute: 0, notation: 'midnight' } },
      'MIDNIGHT, 12 MIDNIGHT',
    ],
  ];
}
