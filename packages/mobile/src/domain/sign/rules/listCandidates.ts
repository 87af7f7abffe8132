import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { filterPhrases, isSchedulePhrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { getDurationMinutes, isUnusuallyLong } from '../timeRange';
import { hasKind } from '../tokens/token';
import { buildRules } from './buildRules';
import type { ParsedSchedule, ParsedRule } from './parsedRule';
import { isTypicalSweep, isWinterOnly } from './scheduleShape';
import {
  hasDaysOrTime,
  hasDetachedSeason,
  hasPhrase,
  isRestriction,
  isRestrictionWithoutSchedule,
  mayBeExemptionNote,
  type Sign,
} from './sign';

const MAX_TYPICAL_WEEKDAY_COUNT = 3;

/** A sign without the wording of another restriction, with its rules. */
export interface Candidate extends ParsedSchedule {
  sign: Sign;
  previousSign: Sign | undefined;
  nextSign: Sign | undefined;
  /** Whether an adjacent restriction has no schedule unless it is this one. */
  isBesideRestriction: boolean;
}

export function listCandidates(allSigns: Sign[], today: number): Candidate[] {
  const signs = allSigns.filter(sign =>
    sign.phrases.some(phrase => !hasKind(phrase, 'unknown', 'filler'))
  );
  return signs.flatMap((sign, index) => {
    if (isRestriction(sign)) {
      return [];
    }
    const [earlierSign, previousSign, nextSign] = [-2, -1, 1].map(
      offset => signs[index + offset]
    );
    // "PERMITS EXEMPT" below another sign's schedule is that sign's footer.
    const followsFooter =
      !!earlierSign &&
      hasDaysOrTime(earlierSign) &&
      (isRestriction(earlierSign) || mayBeExemptionNote(previousSign));
    const isBesideRestriction =
      mayOwnSchedule(nextSign, sign) ||
      (!followsFooter && mayOwnSchedule(previousSign, sign));

    const { parsedRules, warnings } = buildRules(sign, today);
    if (mayHaveOtherSignsSeason(sign, nextSign)) {
      addSeasonWarnings(parsedRules);
    }
    const hasAllDayRule = parsedRules.some(({ rule }) => isUnusuallyLong(rule));
    const mayEndEarlier =
      !sign.hasSweepingFooter &&
      (hasAllDayRule || isRestrictionWithoutSchedule(nextSign));
    return {
      parsedRules: mayEndEarlier
        ? removeTrailingSchedules(parsedRules)
        : parsedRules,
      warnings: [
        ...warnings,
        ...quoteDetachedModifiers(nextSign),
        ...quoteDetachedSchedule(nextSign, parsedRules),
      ],
      sign,
      previousSign,
      nextSign,
      isBesideRestriction,
    };
  });
}

/** A restriction that has its own schedule prints its season below its heading. */
function mayHaveOtherSignsSeason(
  sign: Sign,
  nextSign: Sign | undefined
): boolean {
  return (
    hasDetachedSeason(sign) ||
    (!!nextSign && !(isRestriction(nextSign) && hasDaysOrTime(nextSign)))
  );
}

function addSeasonWarnings(parsedRules: ParsedRule[]): void {
  if (isWinterOnly({ parsedRules })) {
    for (const { rule, warnings } of parsedRules) {
      warnings.push({ kind: 'unusualSeason', months: rule.months });
    }
  }
}

function mayOwnSchedule(neighbor: Sign | undefined, sign: Sign): boolean {
  // One sign does not say both "NO PARKING" and "2 HOUR PARKING".
  return (
    !!neighbor &&
    isRestrictionWithoutSchedule(neighbor) &&
    !(
      hasPhrase(sign, 'noParking') &&
      hasPhrase(neighbor, 'timeLimit', 'noStopping')
    )
  );
}

/** In "TUE 8-10AM / MON-FRI 9AM-5PM / 2 HOUR PARKING", the second schedule is the time limit's. */
function removeTrailingSchedules(parsedRules: ParsedRule[]): ParsedRule[] {
  const getTime = (parsedRule: ParsedRule | undefined): string =>
    `${parsedRule?.rule.startTime}-${parsedRule?.rule.endTime}`;
  const hasFirstTime = (parsedRule: ParsedRule): boolean =>
    getTime(parsedRule) === getTime(parsedRules[0]);
  if (parsedRules.every(hasFirstTime)) {
    return parsedRules;
  }
  return parsedRules
    .filter(
      parsedRule =>
        hasFirstTime(parsedRule) ||
        isTypicalSweep({ parsedRules: [parsedRule] })
    )
    .map(parsedRule => ({
      ...parsedRule,
      warnings: [...parsedRule.warnings, { kind: 'ambiguousSign' }],
    }));
}

/** In "TUE 8-10AM / PERMITS NOT VALID / APR-NOV", the season may be the sweep's. */
function quoteDetachedModifiers(nextSign: Sign | undefined): WarningCause[] {
  return nextSign && isRestrictionWithoutSchedule(nextSign)
    ? nextSign.phrases
        .filter(isSchedulePhrase)
        .map(phrase => quoteExcerpt('unparsedText', phrase))
    : [];
}

/**
 * In "MON 9-11AM / RESIDENTS TAKE NOTE / THU 9-11AM", Thursday may be swept too:
 * its heading may be a note, or it lasts as long as the sweep.
 */
function quoteDetachedSchedule(
  nextSign: Sign | undefined,
  parsedRules: ParsedRule[]
): WarningCause[] {
  if (
    !nextSign ||
    parsedRules.length === 0 ||
    !hasKind(nextSign.phrases[0], 'restriction') ||
    hasPhrase(nextSign, 'parking', 'anyTime')
  ) {
    return [];
  }
  const [time] = filterPhrases(nextSign.phrases, 'timeRange');
  const [days] = filterPhrases(nextSign.phrases, 'days');
  if (
    !hasPhrase(nextSign, 'days', 'dates') ||
    (days?.weekdays.length ?? 0) > MAX_TYPICAL_WEEKDAY_COUNT
  ) {
    return [];
  }
  const mayBeSweep =
    !time ||
    mayBeExemptionNote(nextSign) ||
    hasPhrase(nextSign, 'unknown', 'unsupported') ||
    parsedRules.some(
      ({ rule }) => getDurationMinutes(rule) === getDurationMinutes(time.range)
    );
  return mayBeSweep
    ? [
        quoteExcerpt(
          'unparsedText',
          mergeExcerpts(nextSign.phrases.filter(isSchedulePhrase))
        ),
      ]
    : [];
}
