import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { type ReviewHeader, ReviewLayout } from './ReviewLayout';

const SKELETON_SECTIONS = [
  { title: 'Schedule', height: 108 },
  { title: 'Address', height: 66 },
  { title: 'Nickname', height: 48 },
];

export function ReadingView({ header }: { header: ReviewHeader }): ReactNode {
  const { colors } = useTheme();
  return (
    <ReviewLayout header={header}>
      <Card
        accessible
        role="progressbar"
        aria-label="Reading the sign"
        style={styles.card}
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText variant="bodyStrong">Reading the sign…</AppText>
      </Card>
      <View aria-hidden>
        {SKELETON_SECTIONS.map(({ title, height }) => (
          <Section key={title} title={title}>
            <View
              style={[
                styles.skeleton,
                { height, backgroundColor: colors.field },
              ]}
            />
          </Section>
        ))}
      </View>
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  skeleton: { borderRadius: radii.card },
});
