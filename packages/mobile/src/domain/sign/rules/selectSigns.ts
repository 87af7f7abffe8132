import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { isSchedulePhrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { isUnusuallyLong } from '../timeRange';
import { hasKind } from '../tokens/token';
import { listCandidates, type Candidate } from './listCandidates';
import type { ParsedSchedule, ParsedRule } from './parsedRule';
import {
  hasEqualDuration,
  hasNestedWeekdays,
  isNightSweep,
  isShorterThanWorkday,
  isTypicalSweep,
} from './scheduleShape';
import { hasDaysOrTime, hasPhrase, isRestriction, type Sign } from './sign';

/**
 * Selects the sweeping signs of a pole and returns their rules. A sign is labeled
 * when it says "STREET CLEANING" or the like.
 */
export function selectSigns(
  signs: Sign[],
  today: number
): ParsedSchedule & { hasOtherSigns: boolean } {
  const candidates = listCandidates(signs, today);
  const readable = candidates.filter(
    ({ parsedRules }) => parsedRules.length > 0
  );
  const labeled = candidates.filter(isLabeled);
  const hasRestrictions = signs.some(
    sign => hasPhrase(sign, 'restriction') || isRestriction(sign)
  );

  const selected = labeled.some(({ sign }) => hasDaysOrTime(sign))
    ? selectLabeled(labeled, readable)
    : selectUnlabeled(readable, hasRestrictions, labeled.length > 0);
  const selectedSet = new Set(selected);
  // A schedule beside a restriction is that restriction's, unless it matches the sweep.
  const rejected = candidates.filter(
    candidate =>
      !selectedSet.has(candidate) &&
      (!candidate.isBesideRestriction || isSimilarSweep(candidate, selected[0]))
  );

  const hasAlternative = rejected.some(({ parsedRules }) =>
    parsedRules.some(
      ({ rule }) => !isUnusuallyLong(rule) || rule.weekdays.length === 1
    )
  );
  const hasDissimilarCandidates =
    readable.length > 1 && (labeled.length > 0 || !hasEqualDuration(readable));
  const parsedRules = selected.flatMap(candidate =>
    addSignWarnings(
      candidate,
      hasAlternative ||
        (hasDissimilarCandidates && !isLabeled(candidate)) ||
        isAmbiguous(candidate, hasRestrictions)
    )
  );
  return {
    parsedRules,
    warnings: [
      ...selected.flatMap(({ warnings }) => warnings),
      ...rejected.flatMap(candidate =>
        selected.length > 0
          ? quoteIncompleteSchedule(candidate)
          : candidate.warnings
      ),
    ],
    hasOtherSigns:
      hasRestrictions ||
      readable.some(candidate => !selectedSet.has(candidate)),
  };
}

function isSimilarSweep(
  candidate: Candidate,
  sweep: Candidate | undefined
): boolean {
  return (
    !!sweep && isTypicalSweep(candidate) && hasEqualDuration([sweep, candidate])
  );
}

function selectLabeled(
  labeled: Candidate[],
  readable: Candidate[]
): Candidate[] {
  const candidatesByPreviousSign = new Map(
    readable.map(candidate => [candidate.previousSign, candidate])
  );
  return labeled.flatMap(candidate => {
    const { sign } = candidate;
    const next = candidatesByPreviousSign.get(sign);
    if (!next || isLabeled(next) || !isTypicalSweep(next)) {
      return candidate;
    }
    // A label below a rush-hour or all-day ban is the next sign's heading.
    const isOtherBan = !isTypicalSweep(candidate) && !isNightSweep(candidate);
    if (sign.hasSweepingFooter && isOtherBan) {
      return next;
    }
    // One label may cover two similar panels.
    return hasEqualDuration([candidate, next]) && !next.isBesideRestriction
      ? [candidate, next]
      : candidate;
  });
}

function selectUnlabeled(
  readable: Candidate[],
  hasRestrictions: boolean,
  hasSweepingLabel: boolean
): Candidate[] {
  const eligible = readable.filter(
    candidate =>
      hasSweepingLabel ||
      !candidate.isBesideRestriction ||
      isAboveCroppedTimeLimit(candidate)
  );
  const typical = eligible.filter(isTypicalSweep);
  return typical.length > 0
    ? typical
    : eligible.filter(candidate =>
        mayBeFrequentSweep(candidate, hasRestrictions)
      );
}

/** The more other wording there is, the more a schedule must resemble a sweep. */
function mayBeFrequentSweep(
  candidate: Candidate,
  hasRestrictions: boolean
): boolean {
  const { sign } = candidate;
  if (hasPhrase(sign, 'parking')) {
    return isNightSweep(candidate);
  }
  const hasOtherWording = hasRestrictions || hasPhrase(sign, 'unknown');
  return !hasOtherWording || isShorterThanWorkday(candidate);
}

/** A time limit prints its schedule below its heading, where the photo may end. */
function isAboveCroppedTimeLimit(candidate: Candidate): boolean {
  const { previousSign, nextSign } = candidate;
  return (
    !previousSign &&
    !!nextSign &&
    hasPhrase(nextSign, 'timeLimit') &&
    isTypicalSweep(candidate)
  );
}

function isAmbiguous(candidate: Candidate, hasRestrictions: boolean): boolean {
  const { sign, previousSign, nextSign } = candidate;
  if (isLabeled(candidate)) {
    return (
      sign.hasGuessedStart ||
      hasNestedWeekdays(candidate) ||
      hasPhrase(sign, 'restriction', 'anyTime') ||
      (hasPhrase(sign, 'noStopping') && !isTypicalSweep(candidate))
    );
  }
  // An unknown word may name a restriction that the vocabulary lacks.
  if (hasPhrase(sign, 'unknown', 'parking')) {
    return true;
  }
  const isSelfContained =
    hasPhrase(sign, 'noParking') &&
    [previousSign, nextSign].every(
      neighbor => !neighbor || hasDaysOrTime(neighbor)
    );
  return hasRestrictions && !(isSelfContained && isTypicalSweep(candidate));
}

function addSignWarnings(
  { sign, parsedRules }: Candidate,
  isGuess: boolean
): ParsedRule[] {
  const label = sign.phrases.find(({ kind }) => kind === 'sweeping');
  const warnings = [...(label?.warnings ?? [])];
  if (isGuess) {
    warnings.push({ kind: 'ambiguousSign' });
  }
  return parsedRules.map(parsedRule => ({
    ...parsedRule,
    warnings: [...parsedRule.warnings, ...warnings],
  }));
}

/** Schedule text that gave no rule may be a detached part of the sweeping sign. */
function quoteIncompleteSchedule({
  sign,
  parsedRules,
}: Candidate): WarningCause[] {
  const phrases = sign.phrases.filter(
    phrase =>
      isSchedulePhrase(phrase) ||
      hasKind(phrase, 'fragment', 'unsupported', 'invalidDate')
  );
  return parsedRules.length === 0 && phrases.length > 0
    ? [quoteExcerpt('unparsedText', mergeExcerpts(phrases))]
    : [];
}

function isLabeled({ sign }: Candidate): boolean {
  return hasPhrase(sign, 'sweeping');
}
