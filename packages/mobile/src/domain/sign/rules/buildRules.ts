import { MAX_RULE_COUNT } from '../../limits';
import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { filterPhrases, type Phrase } from '../phrases/phrase';
import { isWorkday } from '../phrases/readDayList';
import type { WarningCause } from '../signReading';
import { isUnusuallyLong } from '../timeRange';
import { applyModifiers } from './applyModifiers';
import { findUnreadText } from './findUnreadText';
import { groupClauses } from './groupClauses';
import { resolveDays, type DaySelection } from './resolveDays';
import type { ParsedSchedule, ParsedRule } from './parsedRule';
import { hasPhrase, type Sign } from './sign';

/** Bounds the product of days and times in repetitive text. */
const MAX_CLAUSE_LENGTH = MAX_RULE_COUNT + 1;

/** Builds the rules that `sign` would give as a sweeping sign. */
export function buildRules(sign: Sign, today: number): ParsedSchedule {
  const warnings = findUnreadText(sign.phrases);
  // Without its date, "WED APR 31" would become a weekly rule.
  if (hasPhrase(sign, 'invalidDate')) {
    return { parsedRules: [], warnings };
  }

  const parsedRules: ParsedRule[] = [];
  const clauses = groupClauses(sign.phrases);
  for (const clause of clauses) {
    const exception = findLeadingException(clause);
    const excludesWorkday = exception?.some(isWorkday);
    if (exception && (excludesWorkday || !hasPhrase(sign, 'sweeping'))) {
      warnings.push(
        quoteExcerpt(
          excludesWorkday ? 'unsupportedWording' : 'ambiguousException',
          mergeExcerpts(clause)
        )
      );
    }
    if (excludesWorkday) {
      continue;
    }
    const clauseRules =
      clause.length > MAX_CLAUSE_LENGTH ? [] : buildClauseRules(clause, today);
    if (clauseRules.length === 0) {
      warnings.push(describeEmptyClause(clause, clauses.length));
    }
    parsedRules.push(...clauseRules);
  }

  if (parsedRules.length > MAX_RULE_COUNT) {
    parsedRules.length = MAX_RULE_COUNT;
    warnings.unshift({ kind: 'tooManyRules' });
  }
  return {
    parsedRules,
    warnings: [...warnings, ...applyModifiers(parsedRules, sign.phrases)],
  };
}

/**
 * Returns the excepted weekdays of "EXCEPT THURSDAY 9AM-3PM", whose time may be
 * when parking is allowed.
 */
function findLeadingException([first, ...rest]: Phrase[]):
  number[] | undefined {
  return first?.kind === 'exceptDays' &&
    rest.length > 0 &&
    rest.every(phrase => phrase.kind === 'timeRange')
    ? first.weekdays
    : undefined;
}

function buildClauseRules(clause: Phrase[], today: number): ParsedRule[] {
  const times = filterPhrases(clause, 'timeRange');
  const selections = resolveDays(clause, today);
  const dayCount = selections.flatMap(({ fields }) => [
    ...fields.weekdays,
    ...fields.sweepDates,
  ]).length;
  // "MON THU / 8-10AM 1-3PM" may be a table with one column for each day.
  const isPossiblyTable = times.length > 1 && dayCount > 1;
  // In "MON 8-10AM NOT ON THU 1-3PM", the second time is the exception's.
  const mayExceptTime =
    times.length > 1 && filterPhrases(clause, 'exceptDays').length > 0;

  return selections.flatMap(days =>
    times.map((time): ParsedRule => {
      const warnings = [...days.warnings];
      if (
        isPossiblyTable ||
        mayExceptTime ||
        restatesWeekday(days, selections)
      ) {
        warnings.push({ kind: 'ambiguousGrouping' });
      }
      if (isUnusuallyLong(time.range)) {
        warnings.push({ kind: 'unusualTime', ...time.range });
      }
      const phrases = [...days.phrases, time];
      const dayOwnPhrases = selections.length > 1 ? days.phrases : phrases;
      return {
        rule: {
          ...days.fields,
          ...time.range,
          months: [],
          side: 'unknown',
          excludeHolidays: false,
        },
        phrases,
        ownPhrases: times.length > 1 ? [time] : [...dayOwnPhrases],
        warnings,
      };
    })
  );
}

/** "MONDAY / 1ST & 3RD MONDAY" may not mean every Monday. */
function restatesWeekday(
  { fields }: DaySelection,
  selections: DaySelection[]
): boolean {
  const monthlyWeekdays = selections.flatMap(other =>
    other.fields.weeksOfMonth.length > 0 ? other.fields.weekdays : []
  );
  return (
    fields.weeksOfMonth.length === 0 &&
    fields.weekdays.some(weekday => monthlyWeekdays.includes(weekday))
  );
}

function describeEmptyClause(
  clause: Phrase[],
  clauseCount: number
): WarningCause {
  const timeCount = filterPhrases(clause, 'timeRange').length;
  if (clauseCount === 1 && timeCount === 0) {
    return { kind: 'missingTime' };
  }
  if (clauseCount === 1 && timeCount === clause.length) {
    return { kind: 'missingDays' };
  }
  return quoteExcerpt('unparsedText', mergeExcerpts(clause));
}
