import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { showWriteErrorToast } from '../../../components/toast/showToast';
import { useServices } from '../../../context/DependencyContext';

export function LookupConsentBanner(): ReactNode {
  const { addresses } = useServices();

  function setLookupAllowed(isAllowed: boolean): void {
    addresses.setLookupAllowed(isAllowed).catch(showWriteErrorToast);
  }

  return (
    <Banner
      tone="accent"
      icon={MapPinned}
      title="Fill in addresses automatically?"
      message="Only the spot’s position is sent to our server, and nothing is stored."
      actions={[
        { label: 'Yes, fill them in', onPress: () => setLookupAllowed(true) },
        { label: 'No thanks', onPress: () => setLookupAllowed(false) },
      ]}
    />
  );
}
