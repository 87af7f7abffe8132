import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import type { IconSource } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import {
  formatCityLine,
  formatStreetLine,
} from '../../../domain/format/formatAddress';
import { useIsAddressPending } from '../../../hooks/useIsAddressPending';
import { useIsConnected } from '../../../hooks/useIsConnected';
import type { Tone } from '../../../theme/colors';
import type { DraftAddress } from './useDraftAddress';

interface RowContent {
  icon: IconSource;
  tone?: Tone;
  title: string;
  subtitle: string | null;
}

interface AddressRowProps {
  draftAddress: DraftAddress;
  isLocating: boolean;
  onPress: () => void;
}

export function AddressRow({
  draftAddress,
  isLocating,
  onPress,
}: AddressRowProps): ReactNode {
  const { address, addressStatus, isLookingUp } = draftAddress;
  const isPending = useIsAddressPending(addressStatus);
  const isConnected = useIsConnected();

  function getRowContent(): RowContent {
    const streetLine = formatStreetLine(address);
    const cityLine = formatCityLine(address);
    if (streetLine) {
      return { icon: MapPin, title: streetLine, subtitle: cityLine };
    }
    if (isLocating) {
      return {
        icon: LocateFixed,
        title: 'Finding your location…',
        subtitle: 'Or tap to type the address',
      };
    }
    if (isLookingUp) {
      return {
        icon: MapPin,
        title: 'Looking up the address…',
        subtitle: 'You can save without waiting',
      };
    }
    if (isPending) {
      const subtitle = isConnected
        ? 'We’ll try again after you save'
        : 'It fills in when you’re back online';
      return {
        icon: CloudOff,
        tone: 'neutral',
        title: 'Address pending',
        subtitle,
      };
    }
    return {
      icon: MapPinPlus,
      title: 'Add the street',
      subtitle: cityLine ?? 'Optional. The map pin is saved.',
    };
  }

  const { icon, tone, ...text } = getRowContent();
  return (
    <ListCard>
      <ListRow
        {...text}
        leading={<IconBadge icon={icon} tone={tone} />}
        onPress={onPress}
      />
    </ListCard>
  );
}
