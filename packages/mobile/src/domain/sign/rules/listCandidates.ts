import { quoteExcerpt } from '../excerpt';
import { isSchedulePhrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { isUnusuallyLong } from '../timeRange';
import { hasKind } from '../tokens/token';
import { buildRules } from './buildRules';
import type { DraftReading, RuleDraft } from './ruleDraft';
import { isTypicalSweep } from './scheduleShape';
import {
  hasDaysOrTime,
  hasPhrase,
  isRestriction,
  isRestrictionWithoutSchedule,
  type Sign,
} from './sign';

/** A sign without the wording of another restriction, with its rules. */
export interface Candidate extends DraftReading {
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

    const { drafts, warnings } = buildRules(sign, today);
    const hasAllDayRule = drafts.some(({ rule }) => isUnusuallyLong(rule));
    const mayEndEarlier =
      !sign.hasSweepingFooter &&
      (hasAllDayRule || isRestrictionWithoutSchedule(nextSign));
    return {
      drafts: mayEndEarlier ? removeTrailingSchedules(drafts) : drafts,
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
function removeTrailingSchedules(drafts: RuleDraft[]): RuleDraft[] {
  const getTime = (draft: RuleDraft | undefined): string =>
    `${draft?.rule.startTime}-${draft?.rule.endTime}`;
  const hasFirstTime = (draft: RuleDraft): boolean =>
    getTime(draft) === getTime(drafts[0]);
  if (drafts.every(hasFirstTime)) {
    return drafts;
  }
  return drafts
    .filter(draft => hasFirstTime(draft) || isTypicalSweep({ drafts: [draft] }))
    .map(draft => ({
      ...draft,
      warnings: [...draft.warnings, { kind: 'ambiguousSign' }],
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
