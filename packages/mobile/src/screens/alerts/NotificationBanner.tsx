import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/DependencyContext';
import { sortByNextSweep } from '../../domain/parking/sortStatuses';
import { useAlertAuthorization } from '../../hooks/useAlertAuthorization';
import { useAlertCoverage } from '../../hooks/useAlertCoverage';
import { useLocationStatuses } from '../../hooks/useLocationStatuses';
import { useStoreState } from '../../hooks/useStoreState';
import { MissingAlertBanner } from '../common/MissingAlertBanner';
import { MISSING_ALERT_TITLES } from '../common/missingAlertText';

/** Names the first sweep without an alert or, if there is none, a blocked permission. */
export function NotificationBanner(): ReactNode {
  const { alerts } = useServices();
  const authorization = useAlertAuthorization();
  const getCoverage = useAlertCoverage();
  const locations = useStoreState(state => state.locations);
  const statuses = useLocationStatuses(
    locations.filter(({ parkedHere, muted }) => parkedHere && !muted)
  );

  if (statuses.some(status => getCoverage(status).kind === 'missing')) {
    return <MissingAlertBanner statuses={sortByNextSweep(statuses)} />;
  }
  const isDenied = authorization?.permission === 'denied';
  if (!isDenied && !authorization?.isChannelBlocked) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={BellOff}
      title={
        MISSING_ALERT_TITLES[isDenied ? 'permissionDenied' : 'channelBlocked']
      }
      message="We can’t warn you before a sweep."
      actions={[
        {
          label: 'Open Settings',
          onPress: () =>
            void alerts.openSettings(isDenied ? 'notifications' : 'channel'),
        },
      ]}
    />
  );
}
