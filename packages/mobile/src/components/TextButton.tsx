import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing, type TextVariant } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  textVariant?: TextVariant;
  icon?: IconSource;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  textVariant = 'bodyStrong',
  icon,
  isDisabled = false,
  style,
}: TextButtonProps): ReactNode {
  const foreground = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon && <Icon source={icon} size={16} color={foreground} />}
      <AppText variant={textVariant} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
