import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, type ChipProps } from '../../components/Chip';
import { TextButton } from '../../components/TextButton';
import type { SignLine } from '../../domain/sign/signReading';
import { spacing } from '../../theme/tokens';
import { SignPhotoButton } from '../common/SignPhotoButton';

const COLLAPSED_LINE_COUNT = 6;
/** The expand button is as tall as two lines, so hiding fewer than three saves no space. */
const MIN_COLLAPSIBLE_LINE_COUNT = COLLAPSED_LINE_COUNT + 3;

interface SignCardProps {
  photoPath: string | null;
  lines: SignLine[];
  chip?: ChipProps;
}

/** The photo beside its recognized text, with the lines that gave the rules highlighted. */
export function SignCard({ photoPath, lines, chip }: SignCardProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const [isExpanded, setIsExpanded] = useState(
    lines.length < MIN_COLLAPSIBLE_LINE_COUNT
  );
  const visibleLines = isExpanded ? lines : selectCollapsedLines(lines);

  return (
    <Card style={styles.card}>
      <SignPhotoButton
        photoPath={photoPath}
        width={Math.round(width * 0.265)}
      />
      <View style={styles.content}>
        {chip && <Chip {...chip} />}
        <AppText variant="secondary">
          {lines.length > 0
            ? 'The sign says'
            : 'No text was read from this photo'}
        </AppText>
        <View>
          {visibleLines.map(({ text, isSchedule }, index) => (
            <AppText
              key={index}
              variant={isSchedule ? 'label' : 'callout'}
              color={isSchedule ? 'accent' : 'text'}
            >
              {text}
            </AppText>
          ))}
        </View>
        {visibleLines.length < lines.length && (
          <TextButton
            label={`Show all ${lines.length} lines`}
            textVariant="secondary"
            color="textSecondary"
            icon={ChevronDown}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </View>
    </Card>
  );
}

/** Keeps the schedule lines of a crowded pole and the lines nearest to them. */
function selectCollapsedLines(lines: SignLine[]): SignLine[] {
  const firstScheduleIndex = lines.findIndex(line => line.isSchedule);
  const startIndex = Math.max(
    0,
    Math.min(firstScheduleIndex - 2, lines.length - COLLAPSED_LINE_COUNT)
  );
  return lines.filter(
    (line, index) =>
      line.isSchedule ||
      (index >= startIndex && index < startIndex + COLLAPSED_LINE_COUNT)
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  expandButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
