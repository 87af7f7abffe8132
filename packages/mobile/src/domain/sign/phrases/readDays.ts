import { hasKind, type Token } from '../tokens/token';
import { ALL_WEEKDAYS } from '../vocabulary';
import type { PhraseMatch, PhraseValue } from './phrase';
import { isWorkday, readDayList, type DayList } from './readDayList';
import { readConnector } from './readList';

/** Reads "MON THRU FRI", "EXCEPT SUN & HOLIDAYS" or "SUNDAYS EXCEPTED". */
export function readDays(tokens: Token[], index: number): PhraseMatch | null {
  const hasPrefix = hasKind(tokens[index], 'except', 'including');
  const list = readDayList(tokens, hasPrefix ? index + 1 : index);
  if (!list) {
    return null;
  }
  const { weekdays, hasHolidays, nextIndex } = list;
  if (hasPrefix) {
    return createQualifiedDays(list, hasKind(tokens[index], 'except'));
  }
  if (hasKind(tokens[nextIndex], 'excepted', 'included')) {
    // In "TUESDAY EXEMPT", the word PERMITS may have been lost.
    const warningKind = weekdays.some(isWorkday) ? 'unparsedText' : undefined;
    return createQualifiedDays(
      { ...list, warningKind, nextIndex: nextIndex + 1 },
      hasKind(tokens[nextIndex], 'excepted')
    );
  }
  if (weekdays.length === 0) {
    // The time in "HOLIDAYS 4 TO 6AM" must not join the sign's weekdays.
    const hasTime = hasKind(tokens[nextIndex], 'timeRange');
    return {
      value: [{ kind: 'fragment' }],
      nextIndex: hasTime ? nextIndex + 1 : nextIndex,
    };
  }
  const isWeekendOnly = !weekdays.some(isWorkday);
  // "SUNDAYS NOT ENFORCED"
  if (isWeekendOnly && hasKind(tokens[nextIndex], 'negation')) {
    return createQualifiedDays(
      { ...list, warningKind: 'unparsedText', nextIndex: nextIndex + 1 },
      true
    );
  }
  const mayBeExcepted =
    isWeekendOnly &&
    (followsExceptedHolidays(tokens, index) ||
      precedesExceptedHolidays(tokens, nextIndex));
  const isWeekly = hasKind(tokens[index - 1], 'every');
  return {
    value: [{ kind: 'days', weekdays, weeksOfMonth: [], isWeekly }],
    nextIndex,
    warningKind:
      hasHolidays || mayBeExcepted ? 'unparsedText' : list.warningKind,
  };
}

/** "EXCEPT HOLIDAYS SAT SUN" may except all three. */
function followsExceptedHolidays(tokens: Token[], index: number): boolean {
  return (
    hasKind(tokens[index - 2], 'except') &&
    hasKind(tokens[index - 1], 'holiday')
  );
}

/** "SUNDAYS, HOLIDAYS EXCEPTED" may except both. */
function precedesExceptedHolidays(tokens: Token[], index: number): boolean {
  const { nextIndex } = readConnector(tokens, index, false);
  return (
    hasKind(tokens[nextIndex], 'holiday') &&
    hasKind(tokens[nextIndex + 1], 'excepted')
  );
}

function createQualifiedDays(list: DayList, isExcluded: boolean): PhraseMatch {
  const value: PhraseValue[] = [];
  if (list.weekdays.length > 0) {
    // New York prints "INCLUDING SUNDAY" for every day.
    value.push(
      isExcluded
        ? { kind: 'exceptDays', weekdays: list.weekdays }
        : { kind: 'days', weekdays: [...ALL_WEEKDAYS], weeksOfMonth: [] }
    );
  }
  if (list.hasHolidays) {
    value.push({ kind: 'holidays', excludeHolidays: isExcluded });
  }
  return { ...list, value };
}
