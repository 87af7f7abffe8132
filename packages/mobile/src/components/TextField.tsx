import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, typography } from '../theme/tokens';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  'aria-label': string;
  errorMessage?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  errorMessage,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.field;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.field,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      >
        {leading}
        <TextInput
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.option,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    // The field's border is the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
