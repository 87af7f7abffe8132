import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheet/Sheet';
import { TextButton } from '../../../components/TextButton';
import { findRuleError } from '../../../domain/review/ruleDraft';
import { spacing } from '../../../theme/tokens';
import { RuleEditor } from './RuleEditor';
import { RULE_ERROR_MESSAGES } from './ruleErrorMessages';
import type { RuleFieldProps } from './RuleFieldProps';

interface RuleSheetProps extends RuleFieldProps {
  onRemove: () => void;
  onClose: () => void;
}

/** Changes apply at once, so dismissing the sheet loses nothing. */
export function RuleSheet({
  draft,
  onChange,
  onRemove,
  onClose,
}: RuleSheetProps): ReactNode {
  const error = findRuleError(draft);
  return (
    <Sheet
      title="Edit schedule"
      hasPicker
      headerAction={
        <TextButton
          label="Remove"
          color="danger"
          textVariant="label"
          onPress={onRemove}
        />
      }
      onClose={onClose}
    >
      <RuleEditor draft={draft} onChange={onChange} areDetailsInitiallyShown />
      <View style={styles.footer}>
        {error && (
          <AppText variant="secondary" align="center">
            {RULE_ERROR_MESSAGES[error]}
          </AppText>
        )}
        <Button label="Done" isDisabled={error !== null} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, marginTop: spacing.lg },
});
