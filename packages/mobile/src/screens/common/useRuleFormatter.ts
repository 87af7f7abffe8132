import { formatRule } from '../../domain/format/formatRule';
import type { SweepRule } from '../../domain/sweepRule';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const MAX_SINGLE_LINE_LENGTH = 30;

/** Gives the time range its own line where it could otherwise wrap at its dash. */
export function useRuleFormatter(): (rule: SweepRule) => string {
  const isCompact = useIsCompactLayout();
  return rule => {
    const text = formatRule(rule);
    return isCompact || text.length > MAX_SINGLE_LINE_LENGTH
      ? formatRule(rule, ',\n')
      : text;
  };
}
