import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import type { SignScan } from '../../services/photos/PhotoService';
import { radii, spacing } from '../../theme/tokens';
import { SignPhotoButton } from '../common/SignPhotoButton';
import { listWarningMessages } from './listWarningMessages';

export function UnreadableCard({ scan }: { scan: SignScan | null }): ReactNode {
  const { colors } = useTheme();
  const recognizedText = scan?.reading.lines.map(({ text }) => text).join(' ');
  return (
    <View style={[styles.card, { backgroundColor: colors.warningTint }]}>
      <SignPhotoButton photoPath={scan?.photoPath ?? null} width={64} />
      <View accessible role="alert" style={styles.content}>
        <AppText variant="bodyStrong" color="warning">
          Couldn’t read the schedule
        </AppText>
        <AppText variant="callout">{describeCause(scan)}</AppText>
        {recognizedText ? (
          <AppText variant="secondary" numberOfLines={4}>
            The sign says: {recognizedText}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

function describeCause(scan: SignScan | null): string {
  const advice = 'Try another photo, or fill it in below.';
  if (!scan) {
    return `We couldn’t open that photo. ${advice}`;
  }
  const [warningMessage] = listWarningMessages(scan.reading.warnings, null);
  if (warningMessage) {
    return `${warningMessage} ${advice}`;
  }
  return scan.reading.hasOtherSigns
    ? `Other signs are posted here, but we saw none about sweeping. ${advice}`
    : 'Move closer and retake the photo, or fill it in below.';
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1, gap: 2 },
});
