import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/colors';
import { type TextVariant, typography } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
