import { foldHomoglyphs } from './homoglyphs';
import type { TokenPattern, TokenValue } from './token';

const MONTH = '(1[0-2]|0?[1-9])';
const DAY = '(3[01]|[12]\\d|0?[1-9])';
const YEAR = '((?:20)?\\d\\d)';
const MISREAD_NUMBER = '([0-9OILZSGB]{1,2})';
const NUMBER_START = '(?<![\\d:])';
/** Not within a number, and not before the rest of a time. */
const DATE_END = '(?!\\d|:\\d|[A-Z]\\b| ?[AP] ?M?\\b)';

/** Time limits and numeric dates, whose digits must not be read as times. */
export const NUMBER_PATTERNS: TokenPattern[] = [
  // 1/2 HOUR, 2 HRS, 1 H
  createPattern(
    '(?:1/[24] ?(?:HOUR|HR|H)|\\d\\d? ?(?:HOURS?|HRS?|MIN(?:S|UTES?)?|H(?= PARKING)))\\b',
    () => ({ kind: 'timeLimit' })
  ),
  // 2026-04-15
  createPattern(
    `(20\\d\\d)[-/]${MONTH}[-/]${DAY}${DATE_END}`,
    ([, year, month, day]) => createDate(month, day, year)
  ),
  // 4-15-26
  createPattern(`${MONTH}-${DAY}-${YEAR}${DATE_END}`, ([, month, day, year]) =>
    createDate(month, day, year)
  ),
  // 4/15, 4/15/2026
  createPattern(
    `${MONTH} ?/ ?${DAY}(?: ?/ ?${YEAR})?${DATE_END}`,
    ([, month, day, year]) => createDate(month, day, year)
  ),
  // 4/I5
  createPattern(
    `\\b(?=\\S{0,3}\\d)${MISREAD_NUMBER}/${MISREAD_NUMBER}\\b${DATE_END}`,
    repairDate
  ),
];

function repairDate([text = '']: string[]): ReturnType<
  TokenPattern['parseMatch']
> {
  const replacement = foldHomoglyphs(text);
  const [month, day] = replacement.split('/');
  return Number(month) >= 1 && Number(month) <= 12
    ? {
        ...createDate(month, day),
        warnings: [{ kind: 'repairedWord', text, replacement }],
      }
    : { kind: 'fragment' };
}

function createPattern(
  source: string,
  parseMatch: TokenPattern['parseMatch']
): TokenPattern {
  return { pattern: new RegExp(NUMBER_START + source, 'g'), parseMatch };
}

function createDate(month?: string, day?: string, year?: string): TokenValue {
  return {
    kind: 'date',
    date: {
      month: Number(month),
      day: Number(day),
      year: year ? 2000 + (Number(year) % 100) : undefined,
    },
  };
}
