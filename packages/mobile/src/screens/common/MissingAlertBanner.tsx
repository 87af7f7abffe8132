import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { formatTimePhrase } from '../../domain/format/formatTime';
import type { Location } from '../../domain/location';
import type { LocationStatus } from '../../domain/schedule/status';
import { useAlertCoverage } from '../../hooks/useAlertCoverage';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { MissingAlertCause } from '../../services/alerts/alertCoverage';
import { MISSING_ALERT_TITLES } from './missingAlertText';
import { useMissingAlertAction } from './useMissingAlertAction';

/** Warns about the first of `statuses` whose next sweep will have no alert. */
export function MissingAlertBanner({
  statuses,
}: {
  statuses: LocationStatus[];
}): ReactNode {
  const getCoverage = useAlertCoverage();
  for (const status of statuses) {
    const coverage = getCoverage(status);
    if (coverage.kind === 'missing') {
      return (
        <CauseBanner
          cause={coverage.cause}
          location={status.location}
          occurrenceStart={coverage.occurrenceStart}
        />
      );
    }
  }
  return null;
}

interface CauseBannerProps {
  cause: MissingAlertCause;
  location: Location;
  occurrenceStart: string;
}

function CauseBanner({
  cause,
  location,
  occurrenceStart,
}: CauseBannerProps): ReactNode {
  const action = useMissingAlertAction(cause, location.id);
  const sweepTime = formatTimePhrase(
    occurrenceStart,
    useTimeContext(location.timezone)
  );
  const warning = `No alert will come before the sweep at ${location.nickname}, ${sweepTime}.`;
  return (
    <Banner
      tone="danger"
      icon={BellOff}
      title={MISSING_ALERT_TITLES[cause]}
      message={action ? warning : `${warning} Move your car now.`}
      actions={action ? [action] : []}
    />
  );
}
