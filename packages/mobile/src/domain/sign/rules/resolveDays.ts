import { MAX_SWEEP_DATE_COUNT } from '../../limits';
import { formatIsoDate, getWeekday } from '../../schedule/epochDay';
import type { SweepRule } from '../../sweepRule';
import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { filterPhrases, isDayPhrase, type Phrase } from '../phrases/phrase';
import { sortUnique } from '../phrases/readList';
import type { WarningCause } from '../signReading';
import { ALL_WEEKDAYS } from '../vocabulary';

/** The days of one rule. */
export interface DaySelection {
  fields: Pick<SweepRule, 'weekdays' | 'weeksOfMonth' | 'sweepDates'>;
  phrases: Phrase[];
  warnings: WarningCause[];
}

/** Returns one selection for each day phrase of `clause`, or one for all its dates. */
export function resolveDays(clause: Phrase[], today: number): DaySelection[] {
  const selections =
    filterPhrases(clause, 'dates').length > 0
      ? [selectDates(clause, today)]
      : selectWeekdays(clause);
  return selections.filter(
    ({ fields }) => fields.weekdays.length + fields.sweepDates.length > 0
  );
}

function selectWeekdays(clause: Phrase[]): DaySelection[] {
  const dayPhrases = filterPhrases(clause, 'days');
  const exceptions = filterPhrases(clause, 'exceptDays');
  const excludedWeekdays = new Set(
    exceptions.flatMap(phrase => phrase.weekdays)
  );
  const createSelection = (
    weekdays: number[],
    weeksOfMonth: number[],
    phrases: Phrase[]
  ): DaySelection => ({
    fields: {
      weekdays: weekdays.filter(weekday => !excludedWeekdays.has(weekday)),
      weeksOfMonth,
      sweepDates: [],
    },
    phrases,
    warnings: [],
  });
  if (dayPhrases.length === 0 && exceptions.length > 0) {
    return [createSelection(ALL_WEEKDAYS, [], exceptions)];
  }
  return dayPhrases.map(phrase =>
    createSelection(phrase.weekdays, phrase.weeksOfMonth, [
      phrase,
      ...exceptions,
    ])
  );
}

function selectDates(clause: Phrase[], today: number): DaySelection {
  const phrases = clause.filter(isDayPhrase);
  const datePhrases = filterPhrases(clause, 'dates');
  const weekdaySelections = selectWeekdays(clause).map(({ fields }) => fields);
  const printedWeekdays = sortUnique(
    [...weekdaySelections, ...datePhrases].flatMap(({ weekdays }) => weekdays)
  );
  const isOnPrintedWeekday = (epochDay: number): boolean =>
    printedWeekdays.length === 0 ||
    printedWeekdays.includes(getWeekday(epochDay));

  // "MON-FRI APR 6-17" selects weekdays; "MON APR 6 - FRI APR 17" names the ends.
  const namesRangeEnds = datePhrases.some(
    ({ isRange, weekdays }) => isRange && weekdays.length > 0
  );
  const epochDays = sortUnique(
    datePhrases.flatMap(phrase => {
      const selectedDays = phrase.epochDays.filter(isOnPrintedWeekday);
      return phrase.isRange && !namesRangeEnds && selectedDays.length > 0
        ? selectedDays
        : phrase.epochDays;
    })
  );

  const warnings: WarningCause[] = [];
  const namedDays = namesRangeEnds
    ? [...epochDays.slice(0, 1), ...epochDays.slice(-1)]
    : epochDays;
  const mismatchedDay = namedDays.find(
    epochDay => !isOnPrintedWeekday(epochDay)
  );
  const hasWeekdayWithoutDate =
    printedWeekdays.length > new Set(epochDays.map(getWeekday)).size;
  const hasWeeks = weekdaySelections.some(
    ({ weeksOfMonth }) => weeksOfMonth.length > 0
  );
  // "EVERY TUESDAY / APR 14" may give the first of many sweeps.
  const mayRecur =
    !datePhrases.some(({ isRange }) => isRange) &&
    filterPhrases(clause, 'days').some(
      ({ isWeekly, text }) => isWeekly || text.endsWith('DAYS')
    );
  if (mismatchedDay !== undefined) {
    warnings.push({
      kind: 'weekdayMismatch',
      date: formatIsoDate(mismatchedDay),
    });
  } else if (
    hasWeekdayWithoutDate ||
    hasWeeks ||
    mayRecur ||
    epochDays.length > MAX_SWEEP_DATE_COUNT
  ) {
    warnings.push(quoteExcerpt('unparsedText', mergeExcerpts(phrases)));
  }
  const pastDay = epochDays.find(epochDay => epochDay < today);
  if (pastDay !== undefined) {
    warnings.push({ kind: 'pastDate', date: formatIsoDate(pastDay) });
  }

  const sweepDates = epochDays
    .slice(0, MAX_SWEEP_DATE_COUNT)
    .map(formatIsoDate);
  return {
    fields: { weekdays: [], weeksOfMonth: [], sweepDates },
    phrases,
    warnings,
  };
}
