import { hasKind, type Token } from '../tokens/token';
import type { PhraseMatch } from './phrase';
import { expandList, readList, sortUnique, type ListItem } from './readList';

const MONDAY = 1;
const FRIDAY = 5;

export interface DayList extends Omit<PhraseMatch, 'value'> {
  weekdays: number[];
  hasHolidays: boolean;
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
      // TUESDAY is not excepted in "EXCEPT HOLIDAYS, TUESDAY" or in
      // "TUESDAY, HOLIDAYS EXCEPTED".
      const needsAnd =
        previous &&
        (previous.value.kind === 'holiday' ||
          (token.kind === 'holiday' && !followsExcept));
      return needsAnd && !hasKind(tokens[index - 1], 'and')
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
  const isPartlyDashed = isPartlyDashedList(namedDays);
  const weekdays = isPartlyDashed
    ? namedDays.map(day => day.value)
    : expandList(namedDays, 7);
  return {
    weekdays: sortUnique([...weekdays, ...setDays]),
    hasHolidays: items.some(item => item.value.kind === 'holiday'),
    nextIndex,
    warningKind:
      isPartlyDashed || isRangeWithoutDash(namedDays)
        ? 'ambiguousRange'
        : undefined,
  };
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
