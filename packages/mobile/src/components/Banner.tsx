import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { type Tone, tones } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message: string;
  actions?: BannerAction[];
}

export function Banner({
  tone,
  icon,
  title,
  message,
  actions = [],
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.banner,
        actions.length > 0 && styles.bannerWithActions,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon source={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert">
          <AppText
            variant="bodyStrong"
            color={tone === 'neutral' ? 'text' : foreground}
          >
            {title}
          </AppText>
          <AppText variant="callout">{message}</AppText>
        </View>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <AppText variant="label" color={foreground} style={styles.link}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  bannerWithActions: { paddingBottom: 0 },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  link: { textDecorationLine: 'underline' },
});
