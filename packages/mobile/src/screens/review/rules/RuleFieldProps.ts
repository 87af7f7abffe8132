import type { RuleDraft } from '../../../domain/review/ruleDraft';

export interface RuleFieldProps {
  draft: RuleDraft;
  onChange: (changes: Partial<RuleDraft>) => void;
}
