import { type ReactNode, useCallback, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Checkmark } from '../../components/Checkmark';
import { useAdapters } from '../../context/DependencyContext';
import { useTheme } from '../../context/ThemeContext';
import { formatTimePhrase } from '../../domain/format/formatTime';
import type { Location } from '../../domain/location';
import { useAlertCoverage } from '../../hooks/useAlertCoverage';
import { useLocation } from '../../hooks/useLocation';
import { useLocationStatus } from '../../hooks/useLocationStatuses';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useStackNavigation } from '../../navigation/routes';
import { radii, spacing } from '../../theme/tokens';
import { describeMissingAlert } from '../common/missingAlertText';

const CONFIRMATION_DURATION_MS = 1_600;

interface SaveConfirmationProps {
  locationId: string;
  title: string;
}

/** Shows the checkmark, then opens Location Detail. A tap skips the wait. */
export function SaveConfirmation({
  locationId,
  title,
}: SaveConfirmationProps): ReactNode {
  const { clock } = useAdapters();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const location = useLocation(locationId);

  const openLocationDetail = useCallback(() => {
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Saved' } },
        { name: 'LocationDetail', params: { locationId } },
      ],
    });
  }, [locationId, navigation]);

  useEffect(() => {
    Keyboard.dismiss();
    return clock.setTimeout(openLocationDetail, CONFIRMATION_DURATION_MS);
  }, [clock, openLocationDetail]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openLocationDetail}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { backgroundColor: colors.scrim },
      ]}
    >
      <Card style={styles.card}>
        <Checkmark size={120} announcement={title} />
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {location && <FirstAlertText location={location} />}
      </Card>
    </Pressable>
  );
}

function FirstAlertText({ location }: { location: Location }): ReactNode {
  const getCoverage = useAlertCoverage();
  const coverage = getCoverage(useLocationStatus(location));
  const context = useTimeContext(location.timezone);
  if (coverage.kind === 'missing') {
    return (
      <AppText variant="label" color="danger" align="center">
        {describeMissingAlert(coverage.cause)}
      </AppText>
    );
  }
  const [firstAlert] = coverage.kind === 'scheduled' ? coverage.alerts : [];
  return (
    firstAlert && (
      <AppText variant="callout" color="textSecondary" align="center">
        First alert {formatTimePhrase(firstAlert.fireAt, context)}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center' },
  card: {
    width: 280,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
});
