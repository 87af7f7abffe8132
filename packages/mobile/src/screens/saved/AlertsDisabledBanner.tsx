import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { formatCount, formatList } from '../../domain/format/formatList';
import { useStoreState } from '../../hooks/useStoreState';

const MAX_LISTED_NICKNAME_COUNT = 5;

export function AlertsDisabledBanner(): ReactNode {
  const { settings } = useServices();
  const nicknames = useStoreState(state => state.remotelyDisabledNicknames);

  function dismissNotice(): void {
    settings.dismissAlertsDisabledNotice().catch(showWriteErrorToast);
  }

  if (nicknames.length === 0) {
    return null;
  }
  const locationsText =
    nicknames.length > MAX_LISTED_NICKNAME_COUNT
      ? formatCount(nicknames.length, 'spot')
      : formatList(nicknames, 'and');
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Changed on another device"
      message={`Alerts were turned off for ${locationsText}. If your car is still there, turn them back on.`}
      actions={[{ label: 'Got it', onPress: dismissNotice }]}
    />
  );
}
