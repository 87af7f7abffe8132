import { resolveTimeRange, type ClockTime } from '../timeRange';
import { foldHomoglyphs } from './homoglyphs';
import type { TokenPattern } from './token';

// Digit classes include the letters of homoglyphs.ts.
const HOUR = '(?:[1IL] ?[0O]|[1IL][12ILZ]|0?[1-9]|[ILZSGB])';
const MINUTE = '[0-5OILS] ?[0-9OILS]';
/** Limited, so that the "108" of "6PM108AM" is "TO 8" and not 1:08. */
const CLOCK_WITHOUT_COLON = `${HOUR} ?(?:[03O][0O]|[14]5)|12 ?01|11 ?59`;
const CLOCK = `(?:${HOUR} ?: ?${MINUTE}|${CLOCK_WITHOUT_COLON}|${HOUR}:?)`;
const CLOCK_24_HOUR = '(?:[01]?\\d|2[0-4]) ?: ?[0-5]\\d';
const CLOCK_MILITARY = '(?:[01]\\d|2[0-4])[03]0';

const MERIDIEM = '[AP](?:M| M\\b(?! ?[-/] ?[WF]\\b)|(?![A-Z]))';
const MISREAD_MERIDIEM = '(?:[A-Z4]?M|[AP][A-Z]{1,2})(?![A-Z])';
const TWELVE = '[1IL][2Z](?::00)? ?';
const NOON_OR_MIDNIGHT = 'N[O0]{2}N|MID[ -]?(?:NIGHT|NITE)';
const NAMED_TIME = `(?:${TWELVE}(?:[AP] ?M )?)?(?:${NOON_OR_MIDNIGHT})|${TWELVE}(?:N|MN|MID)\\b`;

const MARKED_TIME = `${NAMED_TIME}|${CLOCK} ?${MERIDIEM}`;
const MISREAD_TIME = `${CLOCK} ?${MISREAD_MERIDIEM}`;
const SPLIT_HOUR_TIME = `1 [12](?::${MINUTE})? ?${MERIDIEM}`;

const SEPARATOR = '-(?: ?TO ?-)?|TO|THRU|THROUGH|UNTIL|TILL?';
const MISREAD_TO = '[T17I][O0Q]|T';
/** A digit after a dash is part of the hour. */
const ANY_SHORT_TEXT = '(?!-\\d)[A-Z0-9:,/&+-]{1,2}?';

/** Not within a number, and not at the last letter of a word such as "FRI". */
const TIME_START = '(?:\\b|(?<=[A-Z])(?=\\d|NOON|MID))(?<!\\d:)';
const HOURS_SUFFIX = '(?!\\d)(?: ?(?:HOURS|HRS|H)\\b)?';

const CLOCK_PREFIX = /^[0-9OILZSGB:]*?(?=4M|[^0-9OILZSGB:]|$)/;
const CLEAN_TIME =
  /^(?:\d\d?(?::\d\d)?(?:[AP]M?)?|\d{4}|12M?N|(?:12\S*)?(?:NOON|MID\S*))$/;
const CLOCK_24_HOUR_PREFIX = /^(?:0\d|1[3-9]|2[0-4]):|^\d{4}$/;
const NOTATIONS: [suffix: RegExp, notation: ClockTime['notation']][] = [
  [/N[O0]{2}N|^N$/, 'PM'],
  [/MID|^MN$/, 'midnight'],
  [/^A/, 'AM'],
  [/^P/, 'PM'],
];

/** In order of precedence: a pattern sees only the text that earlier ones left. */
export const TIME_PATTERNS: TokenPattern[] = [
  // BETWEEN 8AM AND 10AM
  createRangePattern({
    prefix: 'BETWEEN (?:THE HOURS OF )?',
    start: `${MARKED_TIME}|${CLOCK}`,
    separator: `AND|&|${SEPARATOR}`,
  }),
  // MONDAY 1 1AM-1PM, but not APR 1 1AM-3AM
  createRangePattern({
    prefix: '(?<=^|DAYS? |ING )',
    start: SPLIT_HOUR_TIME,
    isGuess: true,
  }),
  // 8AM-10AM
  createRangePattern({}),
  // 8-10AM
  createRangePattern({ start: CLOCK }),
  // 8AM-1 1AM
  createRangePattern({ end: SPLIT_HOUR_TIME, isGuess: true }),
  // 8AM 12PM, which is also "8AM TO 2PM" with TO misread as 1
  createRangePattern({
    separator: '',
    end: '12(?::\\d\\d)? ?P ?M',
    isGuess: true,
  }),
  // 8AM 10AM
  createRangePattern({ separator: '(?! ?0)' }),
  // 9AMT012NOON
  createRangePattern({ separator: ANY_SHORT_TEXT, isGuess: true }),
  // 8T010AM
  createRangePattern({ start: CLOCK, separator: MISREAD_TO, isGuess: true }),
  // 8AN-10AM
  createRangePattern({
    start: `${MARKED_TIME}|(?=\\d)${MISREAD_TIME}`,
    separator: `${SEPARATOR}|${MISREAD_TO}|`,
    end: `${MARKED_TIME}|(?=\\d)${MISREAD_TIME}`,
    isGuess: true,
  }),
  // 08:00-10:00
  createRangePattern({
    start: CLOCK_24_HOUR,
    end: CLOCK_24_HOUR,
    suffix: HOURS_SUFFIX,
  }),
  // 0800-1000
  createRangePattern({
    start: `(?=0)${CLOCK_MILITARY}`,
    end: CLOCK_MILITARY,
    suffix: HOURS_SUFFIX,
  }),
  // 1300-1500, which is also a range of house numbers
  createRangePattern({
    start: CLOCK_MILITARY,
    end: CLOCK_MILITARY,
    suffix: HOURS_SUFFIX,
    isGuess: true,
  }),
  // A time outside any range above
  {
    pattern: new RegExp(
      `${TIME_START}(?=\\d)(?:${MARKED_TIME}|${CLOCK_24_HOUR})`,
      'g'
    ),
    parseMatch: ([text = '']) => ({
      kind: 'time',
      time: parseClockTime(text.replaceAll(' ', '')),
    }),
  },
];

function createRangePattern({
  prefix = TIME_START,
  start = MARKED_TIME,
  separator = SEPARATOR,
  end = MARKED_TIME,
  suffix = '',
  isGuess = false,
}): TokenPattern {
  return {
    pattern: new RegExp(
      `${prefix}(${start}) ?(?:${separator}) ?(${end})${suffix}`,
      'g'
    ),
    parseMatch: match => parseRange(match, isGuess),
  };
}

function parseRange(
  [text = '', ...groups]: string[],
  isGuess: boolean
): ReturnType<TokenPattern['parseMatch']> {
  const [start = '', end = ''] = groups.map(group => group.replaceAll(' ', ''));
  const resolution = resolveTimeRange(
    parseClockTime(start),
    parseClockTime(end)
  );
  if (!resolution) {
    return { kind: 'fragment' };
  }
  const { range, warnings } = resolution;
  const isRepaired =
    isGuess || !CLEAN_TIME.test(start) || !CLEAN_TIME.test(end);
  return {
    kind: 'timeRange',
    range,
    warnings: isRepaired
      ? [{ kind: 'repairedTime', text, ...range }]
      : warnings,
  };
}

/** `text` is one matched time without spaces. */
function parseClockTime(text: string): ClockTime {
  const clockText = CLOCK_PREFIX.exec(text)?.[0] ?? '';
  const suffix = text.slice(clockText.length);
  const digits = foldHomoglyphs(clockText).replace(':', '') || '12';
  const hasMinute = digits.length > 2;
  const defaultNotation = CLOCK_24_HOUR_PREFIX.test(text)
    ? '24-hour'
    : 'unmarked';
  return {
    hour: Number(hasMinute ? digits.slice(0, -2) : digits),
    minute: hasMinute ? Number(digits.slice(-2)) : 0,
    notation:
      NOTATIONS.find(([pattern]) => pattern.test(suffix))?.[1] ??
      defaultNotation,
  };
}
