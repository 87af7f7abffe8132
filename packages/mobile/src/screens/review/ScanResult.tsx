import Check from 'lucide-react-native/icons/check';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import type { SignScan } from '../../services/photos/PhotoService';
import { spacing } from '../../theme/tokens';
import { listWarningMessages } from './listWarningMessages';
import { SignCard } from './SignCard';
import { UnreadableCard } from './UnreadableCard';

/** What was read from the photo, and what the driver should check. */
export function ScanResult({ scan }: { scan: SignScan | null }): ReactNode {
  if (!scan || scan.reading.rules.length === 0) {
    return <UnreadableCard scan={scan} />;
  }
  const { lines, warnings, hasOtherSigns } = scan.reading;
  const signMessages = listWarningMessages(warnings, null);
  return (
    <View style={styles.result}>
      <SignCard
        photoPath={scan.photoPath}
        lines={lines}
        chip={
          warnings.length > 0
            ? { icon: TriangleAlert, tone: 'warning', label: 'Needs a check' }
            : { icon: Check, tone: 'success', label: 'Schedule found' }
        }
      />
      {signMessages.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Check this against the sign"
          message={signMessages.join(' ')}
        />
      )}
      {hasOtherSigns && (
        <Banner
          tone="neutral"
          icon={Signpost}
          title="Other signs are posted here"
          message="We only track sweeping. Read the other signs before you park."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
});
