import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import {
  countDaysUntil,
  findRelativeDayName,
  formatClockTime,
  formatInZone,
  type TimeContext,
} from '../../domain/format/formatTime';
import { radii, spacing } from '../../theme/tokens';

interface SweepTileProps {
  start: string;
  context: TimeContext;
  showsTime: boolean;
}

export function SweepTile({
  start,
  context,
  showsTime,
}: SweepTileProps): ReactNode {
  const { colors } = useTheme();
  const relativeDay =
    findRelativeDayName(start, context) ??
    `In ${countDaysUntil(start, context)} days`;
  const time = formatClockTime(start, context);
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatInZone(start, context.timezone, 'dddd, MMMM D')}, ${time}. ${relativeDay}`}
      style={[styles.tile, { backgroundColor: colors.field }]}
    >
      <AppText variant="secondary">
        {formatInZone(start, context.timezone, 'ddd')}
      </AppText>
      <AppText variant="rowTitle">
        {formatInZone(start, context.timezone, 'MMM D')}
      </AppText>
      {showsTime && <AppText variant="chip">{time}</AppText>}
      <AppText variant="secondary">{relativeDay}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.option,
  },
});
