import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { type Tone, tones } from '../theme/colors';
import { radii } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';

interface IconBadgeProps {
  icon: IconSource;
  tone?: Tone;
  shape?: 'square' | 'circle';
}

export function IconBadge({
  icon,
  tone = 'accent',
  shape = 'square',
}: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.badge,
        styles[shape],
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon
        source={icon}
        size={shape === 'circle' ? 24 : 20}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 36, height: 36, borderRadius: 10 },
  circle: { width: 48, height: 48, borderRadius: radii.pill },
});
