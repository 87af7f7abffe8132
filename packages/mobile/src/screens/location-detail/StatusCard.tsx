import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CompletedRing } from '../../components/countdown/CompletedRing';
import { CountdownRing } from '../../components/countdown/CountdownRing';
import { StatusChip } from '../../components/StatusChip';
import type { LocationStatus, SweepStatus } from '../../domain/schedule/status';
import { useAlertCoverage } from '../../hooks/useAlertCoverage';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { ColorName } from '../../theme/colors';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { describeStatus } from './describeStatus';

const RING_COLORS: Record<SweepStatus, ColorName> = {
  clear: 'successBright',
  soon: 'warningBright',
  sweeping: 'danger',
  moved: 'accent',
};

export function StatusCard({
  locationStatus,
}: {
  locationStatus: LocationStatus;
}): ReactNode {
  const { location, status, occurrence } = locationStatus;
  const getCoverage = useAlertCoverage();
  const context = useTimeContext(location.timezone);
  const { headline, detail } = describeStatus(
    locationStatus,
    getCoverage(locationStatus),
    context
  );

  return (
    <Card style={styles.card}>
      {occurrence && status !== 'moved' ? (
        <CountdownRing occurrence={occurrence} color={RING_COLORS[status]} />
      ) : (
        <CompletedRing color={RING_COLORS[status]} />
      )}
      <View accessible style={styles.text}>
        <StatusChip status={status} />
        <AppText
          variant="subheading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {headline}
        </AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
