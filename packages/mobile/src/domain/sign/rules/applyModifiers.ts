import { quoteExcerpt } from '../excerpt';
import { filterPhrases, type Phrase, type PhraseOf } from '../phrases/phrase';
import type { WarningCause } from '../signReading';
import type { ParsedRule } from './parsedRule';

const MODIFIER_KINDS = ['weeks', 'season', 'side', 'holidays'] as const;

type Modifier = PhraseOf<(typeof MODIFIER_KINDS)[number]>;

/**
 * Applies a sign's weeks, seasons, sides and holiday wording to its `parsedRules`.
 * For each kind, the first occurrence shows whether the sign prints it before or
 * after the rules that it governs. Returns warnings for the unused modifiers.
 */
export function applyModifiers(
  parsedRules: ParsedRule[],
  phrases: Phrase[]
): WarningCause[] {
  const indexesByPhrase = new Map(
    phrases.map((phrase, index) => [phrase, index])
  );
  const getIndex = (phrase: Phrase): number => indexesByPhrase.get(phrase) ?? 0;
  const spans = parsedRules.map(parsedRule => {
    const indexes = parsedRule.ownPhrases.map(getIndex);
    return {
      parsedRule,
      start: Math.min(...indexes),
      end: Math.max(...indexes),
    };
  });
  const firstSpan = spans[0];
  const lastSpan = spans.at(-1);
  if (!firstSpan || !lastSpan) {
    return [];
  }

  return MODIFIER_KINDS.flatMap(kind => {
    const modifiers: Modifier[] = filterPhrases(phrases, kind);
    const indexes = modifiers.map(getIndex);
    const isPrefix = indexes.some(index => index < firstSpan.end);
    const isScopeAmbiguous =
      kind !== 'side' &&
      modifiers.length !== parsedRules.length &&
      indexes.some(index => index > firstSpan.start && index < lastSpan.end);

    const unusedModifiers = new Set(modifiers);
    for (const { parsedRule, start, end } of spans) {
      const modifier = isPrefix
        ? modifiers.filter(phrase => getIndex(phrase) < end).at(-1)
        : modifiers.find(phrase => getIndex(phrase) > start);
      if (modifier && applyModifier(parsedRule.rule, modifier)) {
        parsedRule.phrases.push(modifier);
        unusedModifiers.delete(modifier);
      }
      if (
        isScopeAmbiguous ||
        (modifier && mayBeStreetName(modifier, phrases))
      ) {
        parsedRule.warnings.push({ kind: 'ambiguousGrouping' });
      }
    }
    return [...unusedModifiers].map(modifier =>
      quoteExcerpt('unparsedText', modifier)
    );
  });
}

/** A single "3RD" apart from the weekdays may be a street name in the photo. */
function mayBeStreetName(modifier: Modifier, phrases: Phrase[]): boolean {
  return (
    modifier.kind === 'weeks' &&
    !modifier.text.includes(' ') &&
    !phrases.some(({ kind }) => kind === 'monthly')
  );
}

/** Returns false when `modifier` conflicts with the days of `rule`. */
function applyModifier(rule: ParsedRule['rule'], modifier: Modifier): boolean {
  const isDated = rule.sweepDates.length > 0;
  switch (modifier.kind) {
    case 'weeks':
      if (isDated || rule.weeksOfMonth.length > 0) {
        return false;
      }
      rule.weeksOfMonth = modifier.weeksOfMonth;
      return true;
    case 'season':
      rule.months = isDated ? [] : modifier.months;
      return !isDated;
    case 'side':
      rule.side = modifier.side;
      return true;
    case 'holidays':
      rule.excludeHolidays = modifier.excludeHolidays;
      return true;
  }
}
