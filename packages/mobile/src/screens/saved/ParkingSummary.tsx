import Bell from 'lucide-react-native/icons/bell';
import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CompletedRing } from '../../components/countdown/CompletedRing';
import { CountdownRing } from '../../components/countdown/CountdownRing';
import { IconLabel } from '../../components/IconLabel';
import {
  formatClockTime,
  formatDayAndTime,
  formatTimePhrase,
  type TimeContext,
} from '../../domain/format/formatTime';
import { findMostUrgentStatus } from '../../domain/parking/sortStatuses';
import { getSweepingEnd } from '../../domain/schedule/adjacentSweeps';
import type { LocationStatus } from '../../domain/schedule/status';
import { useAlertCoverage } from '../../hooks/useAlertCoverage';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTimeContext } from '../../hooks/useTimeContext';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { MoveCarButton } from '../move-car/MoveCarButton';
import { GradientCard } from './GradientCard';

const APPEARANCES = {
  clear: { gradientName: 'neutral', ringColor: 'successBright' },
  soon: { gradientName: 'neutral', ringColor: 'warningBright' },
  sweeping: { gradientName: 'danger', ringColor: 'onFill' },
  moved: { gradientName: 'accent', ringColor: 'onFill' },
} as const;

/** Summarizes the most urgent parked location of `statuses`, which are sorted. */
export function ParkingSummary({
  statuses,
}: {
  statuses: LocationStatus[];
}): ReactNode {
  const locationStatus = findMostUrgentStatus(statuses);
  return locationStatus ? (
    <SummaryCard locationStatus={locationStatus} />
  ) : (
    <Banner
      tone="neutral"
      icon={CircleParkingOff}
      title="Not parked at a saved spot"
      message="Alerts are off. Open a spot and tap “Parked here”, or scan a new sign."
    />
  );
}

function SummaryCard({
  locationStatus,
}: {
  locationStatus: LocationStatus;
}): ReactNode {
  const { location, status, occurrence } = locationStatus;
  const context = useTimeContext(location.timezone);
  const getCoverage = useAlertCoverage();
  const coverage = getCoverage(locationStatus);
  const [nextAlert] = coverage.kind === 'scheduled' ? coverage.alerts : [];
  const { gradientName, ringColor } = APPEARANCES[status];
  const { caption, headline } = describeDeadline(locationStatus, context);
  const isCompact = useIsCompactLayout();
  const alertLabel = nextAlert && (
    <IconLabel
      icon={Bell}
      color="onFillSecondary"
      text={`Alert ${formatTimePhrase(nextAlert.fireAt, context)}`}
    />
  );

  return (
    <GradientCard gradientName={gradientName}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <AppText variant="secondary" color="onFillSecondary">
            {caption}
          </AppText>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            color="onFill"
          >
            {headline}
          </AppText>
          <AppText
            variant="secondary"
            color="onFillSecondary"
            numberOfLines={1}
          >
            {[location.nickname, location.street].filter(Boolean).join(' · ')}
          </AppText>
          {!isCompact && alertLabel}
        </View>
        {occurrence && status !== 'moved' ? (
          <CountdownRing occurrence={occurrence} color={ringColor} isOnFill />
        ) : (
          <CompletedRing color={ringColor} />
        )}
      </View>
      {isCompact && alertLabel}
      {occurrence && (
        <MoveCarButton locationStatus={locationStatus} variant="inverse" />
      )}
    </GradientCard>
  );
}

function describeDeadline(
  { location, status, occurrence }: LocationStatus,
  context: TimeContext
): { caption: string; headline: string } {
  if (!occurrence) {
    return {
      caption: 'Check the sign for a new schedule',
      headline: 'No upcoming sweeps',
    };
  }
  switch (status) {
    case 'sweeping':
      return {
        caption: `Sweeping until ${formatClockTime(getSweepingEnd(location, occurrence), context)}`,
        headline: 'Move your car now',
      };
    case 'moved':
      return {
        caption: `Moved for ${formatTimePhrase(occurrence.start, context)}`,
        headline: 'You’re all set',
      };
    default:
      return {
        caption: 'Move your car by',
        headline: formatDayAndTime(occurrence.start, context),
      };
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
