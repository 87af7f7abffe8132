import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { useStoreState } from '../../hooks/useStoreState';

export function UnreadableDataBanner(): ReactNode {
  const { settings } = useServices();
  const hasNotice = useStoreState(state => state.hasUnreadableDataNotice);

  function dismissNotice(): void {
    settings.dismissUnreadableDataNotice().catch(showWriteErrorToast);
  }

  return (
    hasNotice && (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title="Some saved data couldn’t be read"
        message="We kept a copy of it. Check your spots and alert settings: a missing spot gets no alerts."
        actions={[{ label: 'Got it', onPress: dismissNotice }]}
      />
    )
  );
}
