import type { BannerAction } from '../../components/Banner';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { useStackNavigation } from '../../navigation/routes';
import type { MissingAlertCause } from '../../services/alerts/alertCoverage';

/** Returns the action that fixes `cause`. Only moving the car fixes `tooLate`. */
export function useMissingAlertAction(
  cause: MissingAlertCause,
  locationId: string
): BannerAction | null {
  const { alerts, locations } = useServices();
  const navigation = useStackNavigation();

  function openAlertSettings(): void {
    navigation.popTo('Tabs', {
      screen: 'Alerts',
      params: { isSettingsOpen: true },
    });
  }

  function unmuteLocation(): void {
    locations
      .updateLocation(locationId, { muted: false })
      .catch(showWriteErrorToast);
  }

  switch (cause) {
    case 'permissionUndetermined':
      return {
        label: 'Turn on notifications',
        onPress: () => void alerts.requestPermission(),
      };
    case 'permissionDenied':
      return {
        label: 'Open Settings',
        onPress: () => void alerts.openSettings('notifications'),
      };
    case 'channelBlocked':
      return {
        label: 'Open Settings',
        onPress: () => void alerts.openSettings('channel'),
      };
    case 'muted':
      return { label: 'Unmute', onPress: unmuteLocation };
    case 'quietHours':
      return { label: 'Change quiet hours', onPress: openAlertSettings };
    case 'alertLimit':
      return { label: 'Mute other spots', onPress: openAlertSettings };
    case 'schedulingError':
      return {
        label: 'Try again',
        onPress: () => void alerts.reconcileAlerts(),
      };
    case 'tooLate':
      return null;
  }
}
