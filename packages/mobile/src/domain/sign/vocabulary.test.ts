import {
  GRAMMAR_WORDS,
  LABEL_WORDS,
  MONTH_WORDS,
  ORDINAL_WORDS,
  SIDE_WORDS,
  WEEKDAY_SET_WORDS,
  WEEKDAY_WORDS,
} from './vocabulary';

test('no entry is listed twice', () => {
  const entries = [
    ...WEEKDAY_WORDS,
    ...MONTH_WORDS,
    ...[...WEEKDAY_SET_WORDS, ...ORDINAL_WORDS, ...SIDE_WORDS].map(
      ([, words]) => words
    ),
    ...Object.values({ ...LABEL_WORDS, ...GRAMMAR_WORDS }),
  ].flatMap(words => words.replace(/\s/g, '').split(','));

  expect(
    entries.filter((entry, index) => entries.indexOf(entry) !== index)
  ).toEqual([]);
});
