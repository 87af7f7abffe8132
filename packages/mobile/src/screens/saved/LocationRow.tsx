import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountdownText } from '../../components/countdown/CountdownText';
import { IconLabel } from '../../components/IconLabel';
import { STATUS_CHIPS, StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { hasAlertsEnabled } from '../../domain/alerts/alertOccurrences';
import { formatShortAddress } from '../../domain/format/formatAddress';
import { formatDayAndTime } from '../../domain/format/formatTime';
import type { LocationStatus } from '../../domain/schedule/status';
import { useAlertCoverage } from '../../hooks/useAlertCoverage';
import { useIsAddressPending } from '../../hooks/useIsAddressPending';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { describeMissingAlert } from '../common/missingAlertText';

export const LocationRow = memo(function LocationRow({
  locationStatus,
}: {
  locationStatus: LocationStatus;
}): ReactNode {
  const { location, status, occurrence } = locationStatus;
  const navigation = useStackNavigation();
  const context = useTimeContext(location.timezone);
  const getCoverage = useAlertCoverage();
  const coverage = getCoverage(locationStatus);

  const address = formatShortAddress(
    location,
    useIsAddressPending(location.addressStatus)
  );
  const sweepTime = occurrence
    ? formatDayAndTime(occurrence.start, context)
    : 'No upcoming sweeps';
  const warning =
    coverage.kind === 'missing' ? describeMissingAlert(coverage.cause) : null;
  const hasAlerts =
    hasAlertsEnabled(location) &&
    occurrence !== null &&
    status !== 'moved' &&
    !warning;
  // The label omits the countdown, so that ticks do not interrupt a screen reader.
  const label = [
    location.nickname,
    STATUS_CHIPS[status].label,
    address,
    sweepTime,
    warning ?? (hasAlerts ? 'Alerts on' : 'Alerts off'),
  ].join('. ');

  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('LocationDetail', { locationId: location.id })
      }
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.nickname}>
            {location.nickname}
          </AppText>
          <StatusChip status={status} />
        </View>
        <AppText variant="secondary" numberOfLines={1}>
          {address}
        </AppText>
        <View style={styles.line}>
          <IconLabel icon={hasAlerts ? Bell : BellOff} text={sweepTime} />
          {occurrence && <CountdownText occurrence={occurrence} />}
        </View>
        {warning ? (
          <AppText variant="secondary" color="danger">
            {warning}
          </AppText>
        ) : null}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
  card: { gap: 2, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  nickname: { flexGrow: 1, flexBasis: '40%' },
});
