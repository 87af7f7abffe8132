import { quoteExcerpt } from '../excerpt';
import { filterPhrases, type Phrase, type PhraseOf } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import type { ParsedRule } from './parsedRule';

const MODIFIER_KINDS = [
  'weeks',
  'season',
  'exceptSeason',
  'side',
  'holidays',
] as const;
const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

type Modifier = PhraseOf<(typeof MODIFIER_KINDS)[number]>;

/** The indexes of the first and last of a rule's `ownPhrases`. */
interface Span {
  start: number;
  end: number;
}

/**
 * Applies a sign's weeks, seasons, sides and holiday wording to its `parsedRules`.
 * Returns warnings for the unused modifiers.
 */
export function applyModifiers(
  parsedRules: ParsedRule[],
  phrases: Phrase[]
): WarningCause[] {
  const indexesByPhrase = new Map(
    phrases.map((phrase, index) => [phrase, index])
  );
  const getIndex = (phrase: Phrase): number => indexesByPhrase.get(phrase) ?? 0;
  const spans = parsedRules.map(({ ownPhrases }): Span => {
    const indexes = ownPhrases.map(getIndex);
    return { start: Math.min(...indexes), end: Math.max(...indexes) };
  });
  const firstSpan = spans[0];
  const lastSpan = spans.at(-1);
  if (!firstSpan || !lastSpan) {
    return [];
  }

  return MODIFIER_KINDS.flatMap(kind => {
    const modifiers: Modifier[] = filterPhrases(phrases, kind);
    const indexes = modifiers.map(getIndex);
    const isScopeAmbiguous =
      kind !== 'side' &&
      modifiers.length !== parsedRules.length &&
      indexes.some(index => index > firstSpan.start && index < lastSpan.end);
    const assignedModifiers = assignModifiers(modifiers, spans, getIndex);

    const unusedModifiers = new Set(modifiers);
    parsedRules.forEach((parsedRule, ruleIndex) => {
      const modifier = assignedModifiers[ruleIndex];
      let isGuess = isScopeAmbiguous;
      if (modifier && applyModifier(parsedRule, modifier)) {
        parsedRule.phrases.push(modifier);
        unusedModifiers.delete(modifier);
        const governedRules = parsedRules.filter(
          (_, index) => assignedModifiers[index] === modifier
        );
        isGuess ||=
          narrowsRule(modifier) &&
          (mayBeStreetName(modifier, phrases) ||
            mayGovernOneRule(governedRules, phrases[getIndex(modifier) - 1]));
      }
      if (isGuess) {
        parsedRule.warnings.push({ kind: 'ambiguousGrouping' });
      }
    });
    return [...unusedModifiers].map(modifier =>
      quoteExcerpt('unparsedText', modifier)
    );
  });
}

/**
 * Returns the modifier that governs each of `spans`. Unless each span has its
 * own, the first modifier shows whether the sign prints them before or after.
 */
function assignModifiers(
  modifiers: Modifier[],
  spans: Span[],
  getIndex: (phrase: Phrase) => number
): (Modifier | undefined)[] {
  const indexes = modifiers.map(getIndex);
  const isOneToOne =
    indexes.length === spans.length &&
    indexes.every(
      (index, spanIndex) =>
        index > (spans[spanIndex - 1]?.end ?? -1) &&
        index < (spans[spanIndex + 1]?.start ?? Infinity)
    );
  if (isOneToOne) {
    return modifiers;
  }
  const isPrefix = indexes.some(index => index < (spans[0]?.end ?? 0));
  return spans.map(({ start, end }) =>
    isPrefix
      ? modifiers.filter(modifier => getIndex(modifier) < end).at(-1)
      : modifiers.find(modifier => getIndex(modifier) > start)
  );
}

/** Returns whether `modifier` limits a rule to some weeks or months. */
function narrowsRule(modifier: Modifier): boolean {
  switch (modifier.kind) {
    case 'weeks':
      return modifier.weeksOfMonth.length > 0;
    case 'season':
    case 'exceptSeason':
      return modifier.months.length > 0;
    case 'side':
    case 'holidays':
      return false;
  }
}

/**
 * The season may be Thursday's alone in "MON 8-10AM / THU 1-3PM APR-NOV" and in
 * "8-10AM / MON / 1ST THU APR-NOV". `previousPhrase` precedes the modifier.
 */
function mayGovernOneRule(
  parsedRules: ParsedRule[],
  previousPhrase: Phrase | undefined
): boolean {
  const times = parsedRules.flatMap(({ phrases }) =>
    filterPhrases(phrases, 'timeRange')
  );
  return (
    new Set(times).size > 1 ||
    (parsedRules.length > 1 && previousPhrase?.kind === 'days')
  );
}

/** "3RD" or "1ST & 3RD" apart from the weekdays may name streets. */
function mayBeStreetName(modifier: Modifier, phrases: Phrase[]): boolean {
  return (
    modifier.kind === 'weeks' &&
    !modifier.text.includes('WEEK') &&
    !phrases.some(({ kind }) => kind === 'monthly')
  );
}

/** Returns false when `modifier` conflicts with the days of `rule`. */
function applyModifier(
  { rule, phrases }: ParsedRule,
  modifier: Modifier
): boolean {
  const isDated = rule.sweepDates.length > 0;
  switch (modifier.kind) {
    case 'weeks':
      if (isDated || rule.weeksOfMonth.length > 0) {
        return false;
      }
      if (filterPhrases(phrases, 'days').some(days => days.isWeekly)) {
        return !narrowsRule(modifier);
      }
      rule.weeksOfMonth = modifier.weeksOfMonth;
      return true;
    case 'season':
      rule.months = isDated ? [] : modifier.months;
      return !isDated;
    case 'exceptSeason': {
      const months = (rule.months.length > 0 ? rule.months : ALL_MONTHS).filter(
        month => !modifier.months.includes(month)
      );
      if (isDated || months.length === 0) {
        return false;
      }
      rule.months = months.length === ALL_MONTHS.length ? [] : months;
      return true;
    }
    case 'side':
      rule.side = modifier.side;
      return true;
    case 'holidays':
      rule.excludeHolidays = modifier.excludeHolidays;
      return true;
  }
}
