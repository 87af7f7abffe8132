import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

export const OPTION_GAP = 6;

interface OptionProps {
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
  icon?: IconSource;
  /** Sets how many options fit on one line. */
  minWidth?: DimensionValue;
}

export function Option({
  label,
  accessibilityLabel = label,
  role,
  isSelected,
  onPress,
  icon,
  minWidth,
}: OptionProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        minWidth !== undefined && { minWidth },
        isSelected
          ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
          : { borderColor: colors.track },
      ]}
    >
      {icon && <Icon source={icon} size={16} color={foreground} />}
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays options out in a row that wraps on narrow screens and with large text. */
export function OptionGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: OPTION_GAP },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.option,
  },
});
