import type { Phrase } from '../phrases/phrase';
import { hasKind } from '../tokens/token';
import { EXEMPTION_SUBJECTS } from '../vocabulary';

/** The phrases of one physical sign. */
export interface Sign {
  phrases: Phrase[];
  kinds: Set<Phrase['kind']>;
  /** Whether "STREET CLEANING" or the like follows a complete schedule. */
  hasSweepingFooter: boolean;
  /** Whether no heading or gap separates this sign from the one above it. */
  hasGuessedStart: boolean;
}

export function createSign(hasGuessedStart: boolean): Sign {
  return {
    phrases: [],
    kinds: new Set(),
    hasSweepingFooter: false,
    hasGuessedStart,
  };
}

export function addPhrase(sign: Sign, phrase: Phrase): void {
  if (phrase.kind === 'sweeping' && !hasPhrase(sign, 'sweeping')) {
    sign.hasSweepingFooter = hasCompleteSchedule(sign);
  }
  sign.phrases.push(phrase);
  sign.kinds.add(phrase.kind);
}

export function hasPhrase(sign: Sign, ...kinds: Phrase['kind'][]): boolean {
  return kinds.some(kind => sign.kinds.has(kind));
}

export function hasDays(sign: Sign): boolean {
  return hasPhrase(sign, 'days', 'exceptDays', 'dates');
}

export function hasDaysOrTime(sign: Sign): boolean {
  return hasDays(sign) || hasPhrase(sign, 'timeRange', 'anyTime');
}

export function hasCompleteSchedule(sign: Sign): boolean {
  return hasDays(sign) && hasPhrase(sign, 'timeRange');
}

/** Returns whether the wording of `sign` names something other than sweeping. */
export function isRestriction(sign: Sign): boolean {
  return (
    hasPhrase(sign, 'timeLimit', 'restriction', 'noStopping', 'anyTime') &&
    !hasPhrase(sign, 'sweeping')
  );
}

export function isRestrictionWithoutSchedule(sign: Sign | undefined): boolean {
  return !!sign && isRestriction(sign) && !hasDaysOrTime(sign);
}

/** Returns whether a heading or a footer separates the season from the time. */
export function hasDetachedSeason({ phrases }: Sign): boolean {
  const indexes = ['season', 'timeRange'].map(kind =>
    phrases.findIndex(phrase => phrase.kind === kind)
  );
  return (
    !indexes.includes(-1) &&
    phrases
      .slice(Math.min(...indexes), Math.max(...indexes))
      .some(phrase => hasKind(phrase, 'noParking', 'sweeping'))
  );
}

/** "PERMITS EXEMPT" may be a note on the sign above it. */
export function mayBeExemptionNote(sign: Sign | undefined): boolean {
  return EXEMPTION_SUBJECTS.includes(sign?.phrases[0]?.text ?? '');
}
