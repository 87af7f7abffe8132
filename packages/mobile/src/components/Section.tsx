import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** An uppercase header, which includes the space above it, and its content. */
export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="sectionHeader"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
        {action && (
          <TextButton {...action} textVariant="label" style={styles.action} />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  action: { alignItems: 'flex-end', paddingBottom: spacing.sm - 1 },
  content: { gap: spacing.md },
});
