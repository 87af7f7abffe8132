import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

const MIN_ILLUSTRATION_SIZE = 72;
const MAX_ILLUSTRATION_SIZE = 176;
/** The height that a tab's bars, the text and three buttons need. */
const RESERVED_HEIGHT = 520;

interface EmptyStateProps {
  icon?: IconSource;
  /** Draws an illustration for a circle of the given size, in place of `icon`. */
  renderIllustration?: (size: number) => ReactNode;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  renderIllustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const size = Math.min(
    MAX_ILLUSTRATION_SIZE,
    Math.max(MIN_ILLUSTRATION_SIZE, useSafeAreaFrame().height - RESERVED_HEIGHT)
  );
  return (
    <View style={styles.container}>
      <View
        aria-hidden
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors.accentTint },
        ]}
      >
        {icon && <Icon source={icon} size={size * 0.4} color="accent" />}
        {renderIllustration?.(size)}
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
