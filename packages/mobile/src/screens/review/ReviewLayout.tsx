import type { ReactNode } from 'react';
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
import { spacing } from '../../theme/tokens';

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
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <TextButton
            label={header.backLabel}
            textVariant="body"
            onPress={() => navigation.goBack()}
          />
        </View>
        <AppText role="heading" variant="rowTitle">
          {header.title}
        </AppText>
        <View style={styles.headerSide} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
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
