import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../context/DependencyContext';
import { usePermissionStatus } from '../../../hooks/usePermissionStatus';
import type { DraftPosition } from './useDraftPosition';

export function MissingPositionBanner({
  draftPosition: { hasFailed, locateDevice },
}: {
  draftPosition: DraftPosition;
}): ReactNode {
  const { permissions } = useServices();
  const isDenied = usePermissionStatus('location') === 'denied';
  const failureTitle = isDenied
    ? 'Location is off'
    : 'Couldn’t find your location';
  return (
    <Banner
      tone="accent"
      icon={MapPinOff}
      title={hasFailed ? failureTitle : 'Where is this spot?'}
      message="Without a map pin, it needs a street address."
      actions={[
        isDenied
          ? {
              label: 'Turn on location in Settings',
              onPress: () => void permissions.openSettings(),
            }
          : { label: 'Use my current location', onPress: locateDevice },
      ]}
    />
  );
}
