import { filterPhrases, isDayPhrase, type Phrase } from '../phrases/phrase';
import { isUnusuallyLong } from '../timeRange';
import { hasKind } from '../tokens/token';
import {
  addPhrase,
  createSign,
  hasCompleteSchedule,
  hasDays,
  hasDaysOrTime,
  hasPhrase,
  isRestriction,
  isRestrictionWithoutSchedule,
  type Sign,
} from './sign';

/** How many phrases from "STREET SWEEPING" its schedule may start. */
const MAX_LABEL_DISTANCE = 8;

/** Splits one block of text wherever its wording shows that another sign starts. */
export function splitSigns(phrases: Phrase[]): Sign[] {
  const sweepingSignStarts = new Set(
    phrases.map(
      (phrase, index) =>
        phrase.kind === 'sweeping' && findSweepingSignStart(phrases, index)
    )
  );
  const signs: Sign[] = [];
  for (const [index, phrase] of phrases.entries()) {
    let sign = signs.at(-1);
    if (!sign || startsNextSign(phrase, phrases[index + 1], sign)) {
      sign = createSign(false);
      signs.push(sign);
    } else if (
      sweepingSignStarts.has(phrase) &&
      (isFinishedOtherSign(sign) ||
        isSeparateDailyBan(sign, signs.at(-2), phrase))
    ) {
      sign = createSign(true);
      signs.push(sign);
    }
    addPhrase(sign, phrase);
  }
  return mergeContinuations(signs);
}

function startsNextSign(
  phrase: Phrase,
  nextPhrase: Phrase | undefined,
  sign: Sign
): boolean {
  // Some cities head their sweeping signs "NO STOPPING", so it names no subject.
  const hasOtherSubject =
    isRestriction(sign) &&
    hasPhrase(sign, 'timeLimit', 'restriction', 'anyTime');
  switch (phrase.kind) {
    case 'sweeping':
      return (
        hasOtherSubject ||
        (hasPhrase(sign, 'sweeping') && hasCompleteSchedule(sign))
      );
    case 'noParking': {
      const startsSecondSide =
        endsWithOneOfTwoSides(sign) && !hasKind(nextPhrase, 'anyTime');
      return hasOtherSubject || (hasDaysOrTime(sign) && !startsSecondSide);
    }
    case 'noStopping':
      return hasOtherSubject || hasDaysOrTime(sign);
    case 'parking':
    case 'restriction':
      return hasDaysOrTime(sign);
    case 'timeLimit':
      return !hasPhrase(sign, 'timeLimit') || hasDaysOrTime(sign);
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
 * Returns the first phrase of the sign whose "STREET SWEEPING" is at `index`.
 * Where that is a footer and the heading is a symbol, the schedule comes first.
 */
function findSweepingSignStart(
  phrases: Phrase[],
  index: number
): Phrase | undefined {
  const nextTimeOrHeading = phrases
    .slice(index + 1, index + 1 + MAX_LABEL_DISTANCE)
    .find(phrase =>
      hasKind(
        phrase,
        'timeRange',
        'timeLimit',
        'restriction',
        'noStopping',
        'parking'
      )
    );
  if (
    nextTimeOrHeading?.kind === 'timeRange' &&
    !isUnusuallyLong(nextTimeOrHeading.range)
  ) {
    return phrases[index];
  }
  const phrasesAbove = phrases
    .slice(Math.max(0, index - MAX_LABEL_DISTANCE), index)
    .reverse();
  const offsets = [
    phrasesAbove.findIndex(isDayPhrase),
    phrasesAbove.findIndex(phrase => phrase.kind === 'timeRange'),
  ];
  return offsets.includes(-1) ? undefined : phrasesAbove[Math.max(...offsets)];
}

function isFinishedOtherSign(sign: Sign): boolean {
  if (isRestriction(sign)) {
    return hasDaysOrTime(sign) || !hasPhrase(sign, 'timeLimit', 'noStopping');
  }
  return (
    !hasPhrase(sign, 'sweeping') &&
    filterPhrases(sign.phrases, 'timeRange').some(({ range }) =>
      isUnusuallyLong(range)
    )
  );
}

/**
 * A daily sweep leaves no need for a second schedule. A label directly below a
 * daily ban is its own, unless a heading such as "SNOW ROUTE" is above the ban.
 */
function isSeparateDailyBan(
  sign: Sign,
  previousSign: Sign | undefined,
  nextPhrase: Phrase
): boolean {
  return (
    hasCompleteSchedule(sign) &&
    !hasPhrase(sign, 'sweeping') &&
    (nextPhrase.kind !== 'sweeping' ||
      isRestrictionWithoutSchedule(previousSign)) &&
    filterPhrases(sign.phrases, 'days').some(
      ({ weekdays }) => weekdays.length === 7
    )
  );
}

function mergeContinuations(signs: Sign[]): Sign[] {
  const mergedSigns: Sign[] = [];
  for (const sign of signs) {
    const previous = mergedSigns.at(-1);
    if (previous && isContinuation(sign, previous)) {
      sign.phrases.forEach(phrase => addPhrase(previous, phrase));
    } else {
      mergedSigns.push(sign);
    }
  }
  return mergedSigns;
}

/**
 * Detects a heading in the middle of one sign: "TUESDAY / NO PARKING / 8-10AM"
 * or "TUE 8-10AM / NO PARKING / APR-NOV".
 */
function isContinuation(sign: Sign, previous: Sign): boolean {
  const mayBeTimeLimit =
    hasPhrase(sign, 'parking') && !hasPhrase(sign, 'sweeping');
  if (isRestriction(sign) || isRestriction(previous) || mayBeTimeLimit) {
    return false;
  }
  // A second heading keeps its own season: "NO PARKING DEC 1 - APR 1".
  const isSeasonalBan = (other: Sign): boolean =>
    hasPhrase(other, 'season') &&
    !hasDaysOrTime(other) &&
    !hasPhrase(other, 'sweeping');
  const signs = [sign, previous];
  if (
    signs.every(other => hasPhrase(other, 'noParking', 'parking')) &&
    signs.some(isSeasonalBan)
  ) {
    return false;
  }
  const repeatsPart = (['noParking', 'sweeping', 'timeRange'] as const).some(
    kind => hasPhrase(sign, kind) && hasPhrase(previous, kind)
  );
  const repeatsDays = hasPhrase(sign, 'days') && hasDays(previous);
  return (
    !hasPhrase(sign, 'days', 'timeRange') ||
    !(repeatsPart || repeatsDays || hasCompleteSchedule(sign))
  );
}
