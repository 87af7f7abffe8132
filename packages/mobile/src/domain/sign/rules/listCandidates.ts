import { quoteExcerpt } from '../excerpt';
import { isSchedulePhrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { isUnusuallyLong } from '../timeRange';
import { hasKind } from '../tokens/token';
import { buildRules } from './buildRules';
import type { ParsedSchedule, ParsedRule } from './parsedRule';
import { isTypicalSweep } from './scheduleShape';
import {
  hasDaysOrTime,
  hasPhrase,
  isRestriction,
  isRestrictionWithoutSchedule,
  type Sign,
} from './sign';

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
    // "PERMITS EXEMPT" below another restriction is that restriction's footer.
    const followsFooter =
      !!earlierSign && isRestriction(earlierSign) && hasDaysOrTime(earlierSign);
    const isBesideRestriction =
      mayOwnSchedule(nextSign, sign) ||
      (!followsFooter && mayOwnSchedule(previousSign, sign));

    const { parsedRules, warnings } = buildRules(sign, today);
    const hasAllDayRule = parsedRules.some(({ rule }) => isUnusuallyLong(rule));
    const mayEndEarlier =
      !sign.hasSweepingFooter &&
      (hasAllDayRule || isRestrictionWithoutSchedule(nextSign));
    return {
      parsedRules: mayEndEarlier
        ? removeTrailingSchedules(parsedRules)
        : parsedRules,
      warnings: [...warnings, ...quoteDetachedModifiers(nextSign)],
      sign,
      previousSign,
      nextSign,
      isBesideRestriction,
    };
  });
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
