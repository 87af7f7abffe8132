import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { formatRuleDetails } from '../../../domain/format/formatRule';
import {
  buildValidRules,
  findRuleError,
  type RuleDraft,
} from '../../../domain/review/ruleDraft';
import { spacing } from '../../../theme/tokens';
import { useRuleFormatter } from '../../common/useRuleFormatter';
import { RULE_ERROR_MESSAGES } from './ruleErrorMessages';

interface RuleRowProps {
  draft: RuleDraft;
  warningMessages: string[];
  onPress: () => void;
}

export function RuleRow({
  draft,
  warningMessages,
  onPress,
}: RuleRowProps): ReactNode {
  const formatRule = useRuleFormatter();
  // The overnight confirmation has its own banner under the list.
  const confirmedDraft = { ...draft, isOvernightConfirmed: true };
  const [rule] = buildValidRules([confirmedDraft]);
  const error = findRuleError(confirmedDraft);
  return (
    <ListRow
      title={rule ? formatRule(rule) : 'Unfinished schedule'}
      subtitle={rule && formatRuleDetails(rule)}
      accessibilityHint="Edits this schedule"
      onPress={onPress}
    >
      {error && <FieldError message={RULE_ERROR_MESSAGES[error]} />}
      {warningMessages.length > 0 && (
        <View style={styles.warnings}>
          <Chip
            icon={TriangleAlert}
            tone="warning"
            label="Check this against the sign"
          />
          <AppText variant="secondary" color="warning">
            {warningMessages.join(' ')}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: spacing.xs, marginTop: spacing.sm },
});
