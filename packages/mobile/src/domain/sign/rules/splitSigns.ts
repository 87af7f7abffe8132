import { isDayPhrase, type Phrase } from '../phrases/phrase';

/** The phrases of one physical sign. */
export interface Sign {
  phrases: Phrase[];
  kinds: Set<Phrase['kind']>;
  /** Whether "STREET CLEANING" or the like follows a complete schedule. */
  hasSweepingFooter: boolean;
}

/** Splits one block of text wherever its wording shows that another sign starts. */
export function splitSigns(phrases: Phrase[]): Sign[] {
  const signs: Sign[] = [];
  for (const phrase of phrases) {
    let sign = signs.at(-1);
    if (!sign || startsNextSign(phrase, sign)) {
      sign = { phrases: [], kinds: new Set(), hasSweepingFooter: false };
      signs.push(sign);
    }
    addPhrase(sign, phrase);
  }
  return mergeContinuations(signs);
}

export function hasPhrase(sign: Sign, ...kinds: Phrase['kind'][]): boolean {
  return kinds.some(kind => sign.kinds.has(kind));
}

export function hasDaysOrTime(sign: Sign): boolean {
  return hasPhrase(sign, 'days', 'exceptDays', 'dates', 'timeRange', 'anyTime');
}

function hasCompleteSchedule(sign: Sign): boolean {
  return (
    hasPhrase(sign, 'timeRange') &&
    hasPhrase(sign, 'days', 'exceptDays', 'dates')
  );
}

function startsNextSign(phrase: Phrase, sign: Sign): boolean {
  const hasHeading = hasPhrase(sign, 'noParking', 'noStopping', 'parking');
  const isFinished = hasHeading
    ? hasDaysOrTime(sign)
    : hasCompleteSchedule(sign);
  switch (phrase.kind) {
    case 'sweeping':
      return (
        isOtherSign(sign) ||
        (hasPhrase(sign, 'sweeping') &&
          hasCompleteSchedule(sign) &&
          !sign.hasSweepingFooter)
      );
    case 'noParking':
    case 'noStopping':
      return isOtherSign(sign) || (isFinished && !endsWithOneOfTwoSides(sign));
    case 'parking':
      return hasDaysOrTime(sign);
    case 'timeLimit':
      return true;
    case 'restriction':
      return hasDaysOrTime(sign);
    default:
      return (
        sign.hasSweepingFooter &&
        (isDayPhrase(phrase) || phrase.kind === 'timeRange')
      );
  }
}

/** A sign for two sides may repeat "NO PARKING" for each. */
function endsWithOneOfTwoSides(sign: Sign): boolean {
  const phrase = sign.phrases.at(-1);
  return phrase?.kind === 'side' && !['thisSide', 'both'].includes(phrase.side);
}

/**
 * Undoes a split whose second part cannot be a sign by itself, as in
 * "TUE 8-10AM / NO PARKING / APR-NOV".
 */
function mergeContinuations(signs: Sign[]): Sign[] {
  const mergedSigns: Sign[] = [];
  for (const sign of signs) {
    const previous = mergedSigns.at(-1);
    const isContinuation =
      !isOtherSign(sign) &&
      !hasPhrase(sign, 'days', 'timeRange', 'noStopping', 'parking');
    if (previous && !isOtherSign(previous) && isContinuation) {
      sign.phrases.forEach(phrase => addPhrase(previous, phrase));
    } else {
      mergedSigns.push(sign);
    }
  }
  return mergedSigns;
}

function addPhrase(sign: Sign, phrase: Phrase): void {
  if (phrase.kind === 'sweeping' && !hasPhrase(sign, 'sweeping')) {
    sign.hasSweepingFooter = hasCompleteSchedule(sign);
  }
  sign.phrases.push(phrase);
  sign.kinds.add(phrase.kind);
}

function isOtherSign(sign: Sign): boolean {
  return (
    hasPhrase(sign, 'timeLimit', 'restriction', 'anyTime') &&
    !hasPhrase(sign, 'sweeping')
  );
}
