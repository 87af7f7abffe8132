import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { isSchedulePhrase, type Phrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { hasKind } from '../tokens/token';

/** How many phrases after a season or weeks an unknown word may govern them. */
const MAX_SEASON_DISTANCE = 3;

/**
 * Warns about the text of one sign that may be part of its schedule but was not
 * understood. Unknown words count only beside the schedule, since most signs
 * also carry a city's name and stock numbers.
 */
export function findUnreadText(phrases: Phrase[]): WarningCause[] {
  const hasWeeks = phrases.some(
    phrase => 'weeksOfMonth' in phrase && phrase.weeksOfMonth.length > 0
  );
  const isUnread = (phrase: Phrase | undefined): boolean =>
    hasKind(phrase, 'unknown', 'fragment', 'invalidDate');

  const warnings: WarningCause[] = [];
  let startIndex = 0;
  phrases.forEach((phrase, index) => {
    if (phrase.kind === 'unsupported') {
      warnings.push(quoteExcerpt('unsupportedWording', phrase));
    }
    if (phrase.kind === 'monthly' && !hasWeeks) {
      warnings.push({ kind: 'missingWeeks' });
    }
    if (!isUnread(phrase)) {
      startIndex = index + 1;
    } else if (!isUnread(phrases[index + 1])) {
      const unreadPhrases = phrases.slice(startIndex, index + 1);
      const isBesideSchedule =
        followsSchedule(phrases, startIndex) ||
        precedesSchedule(phrases, index);
      if (
        isBesideSchedule ||
        unreadPhrases.some(({ kind }) => kind !== 'unknown')
      ) {
        warnings.push(
          quoteExcerpt('unparsedText', mergeExcerpts(unreadPhrases))
        );
      }
    }
  });
  return warnings;
}

/** A word may govern a season across other words: "JUL-AUG PROGRAM INACTIVE". */
function followsSchedule(phrases: Phrase[], index: number): boolean {
  const previous = phrases
    .slice(Math.max(0, index - MAX_SEASON_DISTANCE), index)
    .filter(phrase => !hasKind(phrase, 'filler', 'sweeping'))
    .at(-1);
  return (
    isSchedulePhrase(phrases[index - 1]) || hasKind(previous, 'season', 'weeks')
  );
}

/**
 * A word may govern a schedule across fillers ("HALTED FROM JUL-AUG"), and a
 * season across the label too ("CITY HALTS SWEEPING JUL-AUG").
 */
function precedesSchedule(phrases: Phrase[], index: number): boolean {
  const nextIndex = skipFillers(phrases, index + 1);
  return hasKind(phrases[nextIndex], 'sweeping')
    ? hasKind(phrases[skipFillers(phrases, nextIndex + 1)], 'season', 'weeks')
    : isSchedulePhrase(phrases[nextIndex]);
}

function skipFillers(phrases: Phrase[], startIndex: number): number {
  let index = startIndex;
  while (hasKind(phrases[index], 'filler')) {
    index++;
  }
  return index;
}
