import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { isSchedulePhrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { getDurationMinutes, isUnusuallyLong } from '../timeRange';
import { hasKind } from '../tokens/token';
import { buildRules } from './buildRules';
import type { DraftReading } from './ruleDraft';
import { hasDaysOrTime, hasPhrase, type Sign } from './splitSigns';

/** Rush-hour and overnight bans take more of the week than most sweeps do. */
const MAX_TYPICAL_WEEKLY_MINUTES = 9 * 60;

/** A sign without the wording of another restriction. */
interface Candidate extends DraftReading {
  sign: Sign;
  previousSign: Sign | undefined;
  /** Whether an adjacent restriction has no schedule unless it is this one. */
  isBesideRestriction: boolean;
}

/** Selects the sweeping signs of a pole and returns their rules. */
export function selectSigns(
  signs: Sign[],
  today: number
): DraftReading & { hasOtherSigns: boolean } {
  const candidates = listCandidates(signs.filter(hasKnownWording), today);
  const readable = candidates.filter(({ drafts }) => drafts.length > 0);
  const labeled = candidates.filter(({ sign }) => hasPhrase(sign, 'sweeping'));
  const hasRestrictions = signs.some(
    sign => hasPhrase(sign, 'restriction') || isRestriction(sign)
  );

  const selected = labeled.some(({ sign }) => hasDaysOrTime(sign))
    ? selectLabeled(labeled, readable)
    : selectUnlabeled(readable, hasRestrictions, labeled.length > 0);
  const selectedSet = new Set(selected);
  const rejected = candidates.filter(
    candidate => !selectedSet.has(candidate) && !candidate.isBesideRestriction
  );
  const hasAlternative = rejected.some(({ drafts }) =>
    drafts.some(({ rule }) => !isUnusuallyLong(rule))
  );

  const hasDissimilarCandidates =
    readable.length > 1 && (labeled.length > 0 || !hasEqualDuration(readable));

  const drafts = selected.flatMap(candidate => {
    const isChoice =
      hasDissimilarCandidates && !hasPhrase(candidate.sign, 'sweeping');
    const warnings: WarningCause[] =
      hasAlternative || isChoice || isAmbiguous(candidate, hasRestrictions)
        ? [{ kind: 'ambiguousSign' }]
        : [];
    const label = candidate.sign.phrases.find(
      ({ kind }) => kind === 'sweeping'
    );
    warnings.push(...(label?.warnings ?? []));
    return candidate.drafts.map(draft => ({
      ...draft,
      warnings: [...draft.warnings, ...warnings],
    }));
  });
  return {
    drafts,
    warnings: [
      ...selected.flatMap(({ warnings }) => warnings),
      ...rejected.flatMap(candidate =>
        drafts.length > 0
          ? quoteIncompleteSchedule(candidate)
          : candidate.warnings
      ),
    ],
    hasOtherSigns:
      hasRestrictions ||
      readable.some(candidate => !selectedSet.has(candidate)),
  };
}

function listCandidates(signs: Sign[], today: number): Candidate[] {
  const lacksSchedule = (sign: Sign | undefined): boolean =>
    sign !== undefined && isRestriction(sign) && !hasDaysOrTime(sign);
  return signs.flatMap((sign, index) => {
    if (isRestriction(sign)) {
      return [];
    }
    const previousSign = signs[index - 1];
    // "PERMITS EXEMPT" below another restriction is that restriction's footer.
    const earlierSign = signs[index - 2];
    const followsHeading =
      lacksSchedule(previousSign) &&
      !(
        earlierSign &&
        isRestriction(earlierSign) &&
        hasDaysOrTime(earlierSign)
      );
    const isBesideRestriction =
      followsHeading || lacksSchedule(signs[index + 1]);
    return {
      ...buildRules(sign, today),
      sign,
      previousSign,
      isBesideRestriction,
    };
  });
}

/** "STREET CLEANING" between two schedules belongs to the more typical one. */
function selectLabeled(
  labeled: Candidate[],
  readable: Candidate[]
): Candidate[] {
  const candidatesByPreviousSign = new Map(
    readable.map(candidate => [candidate.previousSign, candidate])
  );
  return labeled.flatMap(candidate => {
    const next = candidatesByPreviousSign.get(candidate.sign);
    if (!next || hasPhrase(next.sign, 'sweeping') || !isTypicalSweep(next)) {
      return candidate;
    }
    if (
      candidate.sign.hasSweepingFooter &&
      (!isTypicalSweep(candidate) || hasPhrase(candidate.sign, 'noStopping'))
    ) {
      return next;
    }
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
    candidate => hasSweepingLabel || !candidate.isBesideRestriction
  );
  const typical = eligible.filter(isTypicalSweep);
  if (typical.length > 0) {
    return typical;
  }
  return eligible.filter(
    ({ drafts }) =>
      !hasRestrictions || !drafts.some(({ rule }) => isUnusuallyLong(rule))
  );
}

function isAmbiguous(candidate: Candidate, hasRestrictions: boolean): boolean {
  const { sign, previousSign, isBesideRestriction } = candidate;
  if (hasPhrase(sign, 'sweeping')) {
    return (
      hasPhrase(sign, 'restriction', 'anyTime') ||
      (hasPhrase(sign, 'noStopping') && !isTypicalSweep(candidate))
    );
  }
  // An unknown word may name a restriction that the vocabulary lacks.
  if (isBesideRestriction || hasPhrase(sign, 'unknown', 'parking')) {
    return true;
  }
  const isSelfContained =
    hasPhrase(sign, 'noParking') &&
    (!previousSign || hasDaysOrTime(previousSign));
  return hasRestrictions && !(isSelfContained && isTypicalSweep(candidate));
}

/** Schedule text that gave no rule may be a detached part of the sweeping sign. */
function quoteIncompleteSchedule({ sign, drafts }: Candidate): WarningCause[] {
  const phrases = sign.phrases.filter(
    phrase =>
      isSchedulePhrase(phrase) || hasKind(phrase, 'fragment', 'unsupported')
  );
  return drafts.length === 0 && phrases.length > 0
    ? [quoteExcerpt('unparsedText', mergeExcerpts(phrases))]
    : [];
}

function hasKnownWording(sign: Sign): boolean {
  return sign.phrases.some(phrase => !hasKind(phrase, 'unknown', 'filler'));
}

function isRestriction(sign: Sign): boolean {
  return (
    hasPhrase(sign, 'timeLimit', 'restriction', 'noStopping', 'anyTime') &&
    !hasPhrase(sign, 'sweeping')
  );
}

function isTypicalSweep({ drafts }: Candidate): boolean {
  return drafts.every(
    ({ rule }) =>
      getDurationMinutes(rule) * rule.weekdays.length <=
      MAX_TYPICAL_WEEKLY_MINUTES
  );
}

function hasEqualDuration(candidates: Candidate[]): boolean {
  const durations = candidates.map(
    ({ drafts: [draft] }) => draft && getDurationMinutes(draft.rule)
  );
  return new Set(durations).size === 1;
}
