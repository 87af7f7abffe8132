import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Option, OptionGroup } from '../../components/Option';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { LocationStatus } from '../../domain/schedule/status';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const OPTIONS = [
  { label: 'Parked here', icon: Bell, isParked: true },
  { label: 'Not parked here', icon: BellOff, isParked: false },
];

/** While Moved neither option is selected, so a driver who returns taps "Parked here". */
export function ParkingOptions({
  locationStatus: { location, status },
}: {
  locationStatus: LocationStatus;
}): ReactNode {
  const { alerts, locations } = useServices();
  const isCompact = useIsCompactLayout();

  async function setParkedHere(isParked: boolean): Promise<void> {
    await locations.setParkedHere(location.id, isParked);
    if (isParked) {
      await alerts.requestPermission();
    }
  }

  return (
    <OptionGroup>
      {OPTIONS.map(({ label, icon, isParked }) => (
        <Option
          key={label}
          role="radio"
          label={label}
          icon={icon}
          isSelected={status !== 'moved' && location.parkedHere === isParked}
          minWidth={isCompact ? '40%' : '49%'}
          onPress={() =>
            void setParkedHere(isParked).catch(showWriteErrorToast)
          }
        />
      ))}
    </OptionGroup>
  );
}
