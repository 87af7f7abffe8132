import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../theme/tokens';
import { AppText } from './AppText';

/** The `contentContainerStyle` of a tab's scroll view or list. */
export const tabContentStyle: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: spacing.gutter,
  paddingBottom: spacing.xl,
};

interface TabScreenProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function TabScreen({
  title,
  headerAction,
  children,
}: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.md,
  },
});
