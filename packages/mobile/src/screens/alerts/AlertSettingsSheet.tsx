import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import {
  showErrorToast,
  showSuccessToast,
  showWriteErrorToast,
} from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import type { AlertSettings } from '../../domain/alerts/alertSettings';
import { useStoreState } from '../../hooks/useStoreState';
import { LeadTimeOptions } from './LeadTimeOptions';
import { MuteSection } from './MuteSection';
import { QuietHoursFields } from './QuietHoursFields';

export function AlertSettingsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { alerts, settings } = useServices();
  const alertSettings = useStoreState(state => state.alertSettings);

  function updateSettings(changes: Partial<AlertSettings>): void {
    settings.updateAlertSettings(changes).catch(showWriteErrorToast);
  }

  async function sendTestAlert(): Promise<void> {
    try {
      if ((await alerts.sendTestAlert()) === 'scheduled') {
        showSuccessToast('A test alert arrives in a few seconds.');
      } else {
        showErrorToast(
          'Notifications are off. Turn them on in Settings first.'
        );
      }
    } catch {
      showErrorToast('Couldn’t send a test alert. Try again.');
    }
  }

  return (
    <Sheet
      title="Alert settings"
      hasPicker
      headerAction={<TextButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Section title="Remind me before a sweep">
        <LeadTimeOptions leadMinutes={alertSettings.leadMinutes} />
        <ListCard>
          <SwitchRow
            title="Evening alert"
            subtitle={'At 9:00\u00a0PM before a night sweep'}
            isOn={alertSettings.eveningAlertEnabled}
            onChange={eveningAlertEnabled =>
              updateSettings({ eveningAlertEnabled })
            }
          />
          <QuietHoursFields
            settings={alertSettings}
            onChange={updateSettings}
          />
          <SwitchRow
            title="Sound"
            isOn={alertSettings.sound}
            onChange={sound => updateSettings({ sound })}
          />
          <ListRow
            title="Send a test alert"
            titleColor="accent"
            trailing={null}
            onPress={() => void sendTestAlert()}
          />
        </ListCard>
      </Section>
      <MuteSection />
    </Sheet>
  );
}
