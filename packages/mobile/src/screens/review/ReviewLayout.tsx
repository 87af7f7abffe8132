import { type ReactNode, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useTheme } from '../../context/ThemeContext';
import { useStackNavigation } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export interface ReviewHeader {
  title: string;
  backLabel: string;
}

interface ReviewLayoutProps {
  header: ReviewHeader;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ReviewLayout({
  header,
  footer,
  children,
}: ReviewLayoutProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View
        style={[
          styles.header,
          { borderColor: isScrolled ? colors.border : colors.background },
        ]}
      >
        <View style={styles.headerSide}>
          <TextButton
            label={header.backLabel}
            textVariant="body"
            onPress={() => navigation.goBack()}
          />
        </View>
        <AppText
          role="heading"
          variant="rowTitle"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {header.title}
        </AppText>
        <View style={styles.headerSide} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              borderColor: colors.border,
              paddingBottom: insets.bottom + spacing.md,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
  },
  headerSide: { flex: 1, alignItems: 'flex-start' },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
