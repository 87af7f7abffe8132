import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onFill' },
  secondary: { background: 'field', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  inverse: { background: 'onFill', foreground: 'onWhite' },
  disabled: { background: 'field', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } =
    VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon source={icon} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
