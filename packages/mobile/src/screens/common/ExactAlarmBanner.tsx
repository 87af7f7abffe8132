import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useServices } from '../../context/DependencyContext';
import { useAlertAuthorization } from '../../hooks/useAlertAuthorization';

export function ExactAlarmBanner(): ReactNode {
  const { alerts } = useServices();
  const authorization = useAlertAuthorization();
  if (
    authorization?.permission !== 'granted' ||
    authorization.canUseExactAlarms
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={AlarmClockOff}
      title="Alerts may be an hour late"
      message="Allow “Alarms & reminders” so that they arrive on time."
      actions={[
        {
          label: 'Allow exact alarms',
          onPress: () => void alerts.openSettings('exactAlarms'),
        },
      ]}
    />
  );
}
