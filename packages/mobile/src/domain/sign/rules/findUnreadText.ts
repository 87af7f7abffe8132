import { mergeExcerpts, quoteExcerpt } from '../excerpt';
import { isSchedulePhrase, type Phrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import { hasKind } from '../tokens/token';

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
      const isBesideSchedule = [
        phrases[startIndex - 1],
        phrases[index + 1],
      ].some(isSchedulePhrase);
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
