import { filterPhrases, isDayPhrase, type Phrase } from '../phrases/phrase';
import { hasKind } from '../tokens/token';

/**
 * Groups a sign's day and time phrases into clauses. The sign's first clause
 * sets the order: days then times, or times then days.
 */
export function groupClauses(phrases: Phrase[]): Phrase[][] {
  const clauses: Phrase[][] = [];
  for (const phrase of phrases) {
    if (!isDayPhrase(phrase) && phrase.kind !== 'timeRange') {
      continue;
    }
    const clause = clauses.at(-1);
    if (clause && !startsNextClause(phrase, clause)) {
      clause.push(phrase);
    } else {
      clauses.push([phrase]);
    }
  }

  const [previous, last] = clauses.slice(-2);
  return previous && last && completesDates(last, previous)
    ? [...clauses.slice(0, -2), [...previous, ...last]]
    : clauses;
}

function startsNextClause(phrase: Phrase, clause: Phrase[]): boolean {
  const startsWithDays = isDayPhrase(clause[0]);
  if (phrase.kind === 'exceptDays' || isDayPhrase(phrase) !== startsWithDays) {
    return false;
  }
  // An exception may follow the time: "DAILY 8-9AM EXCEPT SUN".
  const isTrailingException =
    hasKind(clause.at(-1), 'exceptDays') && hasKind(clause.at(-2), 'timeRange');
  return isTrailingException || isDayPhrase(clause.at(-1)) !== startsWithDays;
}

/** In "WED 9AM-2PM APR 15", a weekday and its date surround the time. */
function completesDates(last: Phrase[], previous: Phrase[]): boolean {
  const hasDates = (clause: Phrase[]): boolean =>
    filterPhrases(clause, 'dates').length > 0;
  return last.every(isDayPhrase) && hasDates(last) !== hasDates(previous);
}
