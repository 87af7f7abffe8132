import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../../../components/IconLabel';
import { STATUS_CHIPS } from '../../../components/StatusChip';
import {
  formatClockTime,
  formatTimePhrase,
} from '../../../domain/format/formatTime';
import type { Location } from '../../../domain/location';
import { getSweepingEnd } from '../../../domain/schedule/adjacentSweeps';
import { useLocationStatus } from '../../../hooks/useLocationStatuses';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { tones } from '../../../theme/colors';
import { spacing } from '../../../theme/tokens';

export function NextSweepRow({ location }: { location: Location }): ReactNode {
  const { status, occurrence } = useLocationStatus({
    ...location,
    movedForOccurrence: null,
  });
  const context = useTimeContext(location.timezone);

  function describeNextSweep(): string {
    if (!occurrence) {
      return 'No upcoming sweeps';
    }
    return status === 'sweeping'
      ? `Sweeping now, until ${formatClockTime(getSweepingEnd(location, occurrence), context)}`
      : `Next sweep ${formatTimePhrase(occurrence.start, context)}`;
  }

  return (
    <View style={styles.row}>
      <IconLabel
        icon={Clock}
        text={describeNextSweep()}
        variant="label"
        color={
          occurrence ? tones[STATUS_CHIPS[status].tone].foreground : 'warning'
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
