import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { describeAlert } from '../../domain/alerts/describeAlert';
import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import { formatClockTime } from '../../domain/format/formatTime';
import { useLocation } from '../../hooks/useLocation';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useStackNavigation } from '../../navigation/routes';
import { radii, spacing } from '../../theme/tokens';

const TIME_COLUMN_WIDTH = 68;

export function TimelineRow({ alert }: { alert: ScheduledAlert }): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const navigation = useStackNavigation();
  const location = useLocation(alert.locationId);
  const deviceContext = useTimeContext();
  if (!location) {
    return null;
  }
  const isDelivered = alert.status === 'delivered';
  const time = formatClockTime(alert.fireAt, deviceContext);
  const description = describeAlert(alert, {
    ...deviceContext,
    timezone: location.timezone,
  });

  return (
    <Touchable
      aria-label={`${isDelivered ? 'Sent at' : 'Alert at'} ${time}. ${location.nickname}. ${description}`}
      onPress={() =>
        navigation.navigate('LocationDetail', { locationId: location.id })
      }
      style={styles.row}
    >
      <AppText
        variant="label"
        color={isDelivered ? 'textSecondary' : 'text'}
        style={[styles.time, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}
      >
        {time}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.line, { backgroundColor: colors.border }]} />
        <View
          style={[
            styles.dot,
            { backgroundColor: isDelivered ? colors.track : colors.accent },
          ]}
        />
      </View>
      <Card style={styles.card}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {location.nickname}
        </AppText>
        {alert.reason === 'quietHours' ? (
          <IconLabel icon={Moon} text={description} />
        ) : (
          <AppText variant="secondary">{description}</AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  time: { paddingTop: spacing.lg },
  track: { alignItems: 'center', marginRight: 2 },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  dot: {
    width: 12,
    height: 12,
    marginTop: spacing.gutter,
    borderRadius: radii.pill,
  },
  card: { flex: 1, marginVertical: spacing.xs, padding: spacing.md },
});
