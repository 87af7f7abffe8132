import { hasKind, type Token } from '../tokens/token';
import type { PhraseMatch } from './phrase';
import {
  expandList,
  hasUnjoinedItems,
  readConnector,
  readList,
  sortUnique,
  type ListItem,
} from './readList';

const MONDAY = 1;
const FRIDAY = 5;

export interface DayList extends Omit<PhraseMatch, 'value'> {
  weekdays: number[];
  hasHolidays: boolean;
  hasUnjoinedItems: boolean;
}

export function isWorkday(weekday: number): boolean {
  return weekday <= FRIDAY;
}

/** Reads a list or range of weekdays, which may include "HOLIDAYS". */
export function readDayList(
  tokens: Token[],
  startIndex: number
): DayList | null {
  const followsExcept = hasKind(tokens[startIndex - 1], 'except');
  const { value: items, nextIndex } = readList<Token>(
    tokens,
    startIndex,
    (index, previous) => {
      const token = tokens[index];
      if (!token || !hasKind(token, 'weekday', 'weekdaySet', 'holiday')) {
        return null;
      }
      return previous &&
        endsList(previous.value, tokens[index - 1], token, followsExcept)
        ? null
        : { value: token, nextIndex: index + 1 };
    }
  );
  if (items.length === 0) {
    return null;
  }
  const namedDays = items.flatMap(({ value: token, connector }) =>
    token.kind === 'weekday' ? { value: token.value, connector } : []
  );
  // In "DAILY MON-FRI", the named days are the schedule.
  const setDays = items.flatMap(({ value: token }) =>
    token.kind === 'weekdaySet' &&
    (token.weekdays.length < 7 || namedDays.length < 2)
      ? token.weekdays
      : []
  );
  // "EXCEPT SUN MON" may except both days.
  const mayExceptMore =
    followsExcept &&
    !hasKind(items.at(-1)?.value, 'holiday') &&
    hasKind(
      tokens[readConnector(tokens, nextIndex, false).nextIndex],
      'weekday'
    );
  const isPartlyDashed = isPartlyDashedList(namedDays);
  const weekdays = isPartlyDashed
    ? namedDays.map(day => day.value)
    : expandList(namedDays, 7);
  return {
    weekdays: sortUnique([...weekdays, ...setDays]),
    hasHolidays: items.some(item => item.value.kind === 'holiday'),
    hasUnjoinedItems: hasUnjoinedItems(items),
    nextIndex,
    warnings:
      mayExceptMore ||
      hasCommaAfterHolidays(tokens.slice(startIndex, nextIndex))
        ? [{ kind: 'ambiguousGrouping' }]
        : [],
    warningKind:
      isPartlyDashed || isRangeWithoutDash(namedDays)
        ? 'ambiguousRange'
        : undefined,
  };
}

/** Returns whether `item` starts another list. `connector` is the token before it. */
function endsList(
  previous: Token,
  connector: Token | undefined,
  item: Token,
  followsExcept: boolean
): boolean {
  if (hasKind(connector, 'and')) {
    return false;
  }
  // TUESDAY is not excepted in "TUESDAY, HOLIDAYS EXCEPTED".
  if (!followsExcept) {
    return previous.kind === 'holiday' || item.kind === 'holiday';
  }
  // Nor is it in "EXCEPT HOLIDAYS, TUESDAY", whereas SUNDAY probably would be.
  if (previous.kind === 'holiday') {
    return (
      !hasKind(connector, 'separator') || getWeekdays(item).some(isWorkday)
    );
  }
  // In "EXCEPT SUNDAY / MON WED FRI", the week starts again after the exception.
  const lastWeekday = Math.max(...getWeekdays(previous));
  return (
    !hasKind(connector, 'dash', 'through') &&
    getWeekdays(item).some(
      weekday => isWorkday(weekday) && weekday < lastWeekday
    )
  );
}

function getWeekdays(token: Token): number[] {
  if (token.kind === 'weekdaySet') {
    return token.weekdays;
  }
  return token.kind === 'weekday' ? [token.value] : [];
}

/** "EXCEPT HOLIDAYS, SATURDAY" may also be a Saturday sweep. */
function hasCommaAfterHolidays(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      token.kind === 'holiday' && hasKind(tokens[index + 1], 'separator')
  );
}

/** "TUE THU-SAT" is probably "TUE-THU-SAT" with one dash lost. */
function isPartlyDashedList(days: ListItem<number>[]): boolean {
  const laterDays = days.slice(1);
  return (
    laterDays.some(day => day.connector === 'dash') &&
    laterDays.some(day => day.connector === 'none') &&
    laterDays.every((day, index) => day.value - 2 === days[index]?.value)
  );
}

/** "MON FRI" may be "MON-FRI" with its dash lost. */
function isRangeWithoutDash([first, second]: ListItem<number>[]): boolean {
  return (
    first?.value === MONDAY &&
    second?.connector === 'none' &&
    second.value >= FRIDAY
  );
}
