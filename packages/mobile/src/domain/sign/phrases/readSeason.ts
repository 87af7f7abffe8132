import {
  getValue,
  hasKind,
  type PrintedDate,
  type Token,
} from '../tokens/token';
import type { Match, PhraseMatch } from './phrase';
import {
  countDaysBetween,
  getLastDayOfMonth,
  MAX_DAY_OF_MONTH,
  readPrintedDate,
} from './printedDate';
import {
  expandCyclicRange,
  expandList,
  hasUnjoinedItems,
  readConnector,
  readList,
  readValueList,
  sortUnique,
} from './readList';

// A shorter range is a run of dated sweeps.
const MIN_SEASON_DAY_COUNT = 27;
const MIN_SEASON_DAY_COUNT_WITH_YEAR = 60;
const MIN_SEASON_DAY_COUNT_WITHOUT_DASH = 85;

const SEASON_BOUNDARY_DAYS = [1, 15, 16, 28, 30, 31];

interface Season {
  months: number[];
  /** `months` without those that the season covers only in part. */
  wholeMonths: number[];
  hasYear: boolean;
  /** Whether only a space separates two of its months, or it from the previous season. */
  hasUnjoinedItems: boolean;
  isDashMissing: boolean;
}

/** Reads "APR 1 - NOV 30", "4/1-11/30", "APRIL THRU NOVEMBER" or "APR, JUL & OCT". */
export function readSeason(
  tokens: Token[],
  startIndex: number
): PhraseMatch | null {
  const { value: seasons, nextIndex } = readSeasonList(tokens, startIndex);
  if (seasons.length === 0) {
    return null;
  }
  const months = sortUnique(seasons.flatMap(season => season.months));
  return {
    value: [{ kind: 'season', months: months.length === 12 ? [] : months }],
    nextIndex,
    warningKind: seasons.some(season => season.isDashMissing)
      ? 'ambiguousRange'
      : undefined,
  };
}

export function readSeasonList(
  tokens: Token[],
  startIndex: number
): Match<Season[]> {
  const { value: items, nextIndex } = readList(
    tokens,
    startIndex,
    index => readDateRange(tokens, index) ?? readMonthList(tokens, index)
  );
  return {
    value: items.map(({ value, connector }, index) => ({
      ...value,
      hasUnjoinedItems:
        value.hasUnjoinedItems || (index > 0 && connector === 'none'),
    })),
    nextIndex,
  };
}

function readDateRange(tokens: Token[], index: number): Match<Season> | null {
  const start = readPrintedDate(tokens, index);
  if (!start) {
    return null;
  }
  const connector = readConnector(
    tokens,
    start.nextIndex,
    hasKind(tokens[index - 1], 'between')
  );
  const end =
    readPrintedDate(tokens, connector.nextIndex) ??
    readMonthEnd(tokens, connector.nextIndex);
  if (!end || connector.value === 'and') {
    return null;
  }
  const isDashMissing = connector.value === 'none';
  if (isDashMissing && !isSeasonWithoutDash(tokens, start, end)) {
    return null;
  }
  const isReversed =
    start.value.month === end.value.month && start.value.day > end.value.day;
  if (
    isReversed ||
    countDaysBetween(start.value, end.value) <
      getMinDayCount(end.value, isDashMissing)
  ) {
    return null;
  }
  const months = expandCyclicRange(start.value.month, end.value.month, 12);
  const wholeMonths = months.slice(
    start.value.day === 1 ? 0 : 1,
    end.value.day >= getLastDayOfMonth(end.value.month) ? undefined : -1
  );
  const hasYear = [start, end].some(({ value }) => value.year !== undefined);
  return {
    value: {
      months,
      wholeMonths,
      hasYear,
      hasUnjoinedItems: isDashMissing,
      isDashMissing,
    },
    nextIndex: end.nextIndex,
  };
}

/** "APR 1 NOV 30" is a season, whereas "APR 8 JUL 22" and longer lists are dates. */
function isSeasonWithoutDash(
  tokens: Token[],
  start: Match<PrintedDate>,
  end: Match<PrintedDate>
): boolean {
  return (
    [start, end].every(({ value }) =>
      SEASON_BOUNDARY_DAYS.includes(value.day)
    ) && !readPrintedDate(tokens, end.nextIndex)
  );
}

function getMinDayCount(end: PrintedDate, isDashMissing: boolean): number {
  if (isDashMissing) {
    return MIN_SEASON_DAY_COUNT_WITHOUT_DASH;
  }
  return end.year ? MIN_SEASON_DAY_COUNT_WITH_YEAR : MIN_SEASON_DAY_COUNT;
}

/** Reads the NOV of "APR 15 - NOV". */
function readMonthEnd(
  tokens: Token[],
  index: number
): Match<PrintedDate> | null {
  const month = getValue(tokens[index], 'month');
  return month
    ? { value: { month, day: getLastDayOfMonth(month) }, nextIndex: index + 1 }
    : null;
}

/** One month alone is not a season: it may be a name or half of a misread range. */
function readMonthList(tokens: Token[], index: number): Match<Season> | null {
  const { value: items, nextIndex } = readValueList(tokens, index, 'month');
  const [first, second] = items;
  if (!first || !second) {
    return null;
  }
  const isDashMissing = items.length === 2 && second.connector === 'none';
  const months = isDashMissing
    ? expandCyclicRange(first.value, second.value, 12)
    : expandList(items, 12);
  // "DEC - MAR 15" ends with a day, and "DEC-MAR 2027" with a year.
  const trailingNumber = getValue(tokens[nextIndex], 'number', 'ordinal') ?? 0;
  const wholeMonths = months.filter(
    month => trailingNumber === 0 || month !== items.at(-1)?.value
  );
  const hasYear = trailingNumber > MAX_DAY_OF_MONTH;
  return {
    value: {
      months,
      wholeMonths,
      hasYear,
      hasUnjoinedItems: hasUnjoinedItems(items),
      isDashMissing,
    },
    nextIndex,
  };
}
