import { MAX_RULE_COUNT } from '../../limits';
import type { SweepRule } from '../../sweepRule';
import { mergeExcerpts } from '../excerpt';
import type { SignWarning } from '../signReading';
import type { ParsedSchedule } from './parsedRule';

const MAX_SIGN_WARNING_COUNT = 5;

interface FinalRules {
  rules: SweepRule[];
  warnings: SignWarning[];
  scheduleLineIndexes: Set<number>;
}

/** Assigns ids, removes duplicate rules and warnings, and applies the limits. */
export function finalizeRules(reading: ParsedSchedule): FinalRules {
  const rulesByKey = new Map<string, SweepRule>();
  const ruleWarnings: SignWarning[] = [];
  const signCauses = removeDuplicates(reading.warnings).slice(
    0,
    MAX_SIGN_WARNING_COUNT
  );
  const scheduleLineIndexes = new Set<number>();

  for (const parsedRule of reading.parsedRules) {
    const key = JSON.stringify(parsedRule.rule);
    if (!rulesByKey.has(key) && rulesByKey.size === MAX_RULE_COUNT) {
      signCauses.push({ kind: 'tooManyRules' });
      break;
    }
    const rule = rulesByKey.get(key) ?? {
      id: `rule-${rulesByKey.size + 1}`,
      ...parsedRule.rule,
    };
    rulesByKey.set(key, rule);
    const excerpt = mergeExcerpts(parsedRule.phrases);
    excerpt.lineIndexes.forEach(index => scheduleLineIndexes.add(index));
    for (const cause of [...excerpt.warnings, ...parsedRule.warnings]) {
      ruleWarnings.push({ ...cause, ruleId: rule.id });
    }
  }

  const signWarnings = signCauses.map(cause => ({ ...cause, ruleId: null }));
  return {
    rules: [...rulesByKey.values()],
    warnings: removeDuplicates([...ruleWarnings, ...signWarnings]),
    scheduleLineIndexes,
  };
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}
