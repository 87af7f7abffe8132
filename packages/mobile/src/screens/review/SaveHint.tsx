import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { IconLabel } from '../../components/IconLabel';
import { planAlerts } from '../../domain/alerts/planAlerts';
import { formatTimePhrase } from '../../domain/format/formatTime';
import { MAX_LOCATION_COUNT } from '../../domain/limits';
import type { Location } from '../../domain/location';
import { useAlertAuthorization } from '../../hooks/useAlertAuthorization';
import { useLocationStatus } from '../../hooks/useLocationStatuses';
import { useStoreState } from '../../hooks/useStoreState';
import { useTimeContext } from '../../hooks/useTimeContext';
import { LocationLimitError } from '../../services/locations/LocationService';
import type { LocationDraft } from './useLocationDraft';

interface SaveHintProps {
  draft: LocationDraft;
  saveError: Error | null;
}

/** The line above Save: why it failed, why it is disabled, or the first alert. */
export function SaveHint({ draft, saveError }: SaveHintProps): ReactNode {
  function renderHint(): ReactNode {
    if (draft.validationMessage) {
      return (
        <AppText variant="secondary" align="center">
          {draft.validationMessage}
        </AppText>
      );
    }
    if (saveError) {
      return <FieldError message={describeSaveError(saveError)} />;
    }
    return <FirstAlertHint location={draft.location} />;
  }
  return <View style={styles.hint}>{renderHint()}</View>;
}

function FirstAlertHint({ location }: { location: Location }): ReactNode {
  const { status, occurrence } = useLocationStatus(location);
  const context = useTimeContext(location.timezone);
  const settings = useStoreState(state => state.alertSettings);
  const authorization = useAlertAuthorization();

  if (!occurrence || !location.parkedHere || status === 'moved') {
    return null;
  }
  if (status === 'sweeping') {
    return (
      <FieldError message="Don’t leave your car here: it’s being swept now" />
    );
  }
  if (
    authorization?.permission === 'denied' ||
    authorization?.isChannelBlocked
  ) {
    return (
      <IconLabel
        icon={BellOff}
        color="danger"
        text="Notifications are off, so we can’t remind you"
      />
    );
  }
  const alert = planAlerts([location], settings, context.now).find(
    ({ occurrenceStart }) => occurrenceStart === occurrence.start
  );
  return alert ? (
    <IconLabel
      icon={Bell}
      text={`We’ll remind you ${formatTimePhrase(alert.fireAt, context)}`}
    />
  ) : (
    <IconLabel
      icon={BellOff}
      color="danger"
      text="No alert will come before this sweep"
    />
  );
}

function describeSaveError(error: Error): string {
  return error instanceof LocationLimitError
    ? `You have ${MAX_LOCATION_COUNT.toLocaleString('en-US')} spots, the most we can keep. Delete one first.`
    : 'Couldn’t save this spot. Free up some space and try again.';
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center' },
});
