import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, shadows } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  backgroundColor = 'elevated',
  size = MIN_TOUCH_SIZE,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon source={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
