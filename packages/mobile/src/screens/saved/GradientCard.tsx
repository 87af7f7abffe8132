import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { gradients } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';

interface GradientCardProps {
  gradientName: keyof typeof gradients;
  children: ReactNode;
}

export function GradientCard({
  gradientName,
  children,
}: GradientCardProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = gradients[gradientName];
  // The neutral gradient passes through the dark scheme's background color.
  const hasBorder = gradientName === 'neutral' && colorScheme === 'dark';
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: endColor },
        hasBorder && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
