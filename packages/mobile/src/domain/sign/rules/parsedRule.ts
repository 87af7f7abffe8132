import type { SweepRule } from '../../sweepRule';
import type { Phrase } from '../phrases/phrase';
import type { WarningCause } from '../signReading';

/** A rule without an id, with the phrases that it was built from. */
export interface ParsedRule {
  rule: Omit<SweepRule, 'id'>;
  phrases: Phrase[];
  /** The phrases that no other rule shares, which locate the rule in its sign. */
  ownPhrases: Phrase[];
  /** In addition to the warnings of `phrases`. */
  warnings: WarningCause[];
}

export interface ParsedSchedule {
  parsedRules: ParsedRule[];
  /** Warnings about text that is part of no rule. */
  warnings: WarningCause[];
}
