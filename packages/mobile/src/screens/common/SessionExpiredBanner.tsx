import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { useStoreState } from '../../hooks/useStoreState';

export function SessionExpiredBanner(): ReactNode {
  const { account } = useServices();
  const isSessionExpired = useStoreState(
    state => state.account?.isSessionExpired
  );

  function dismissBanner(): void {
    account.dismissSessionExpiry().catch(showWriteErrorToast);
  }

  return (
    isSessionExpired && (
      <Banner
        tone="warning"
        icon={CloudOff}
        title="You’ve been signed out"
        message="Your spots and alerts still work on this phone. Sign in again from Profile to keep syncing."
        actions={[{ label: 'Dismiss', onPress: dismissBanner }]}
      />
    )
  );
}
