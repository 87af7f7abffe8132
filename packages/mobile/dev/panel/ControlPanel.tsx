import type { ReactNode } from 'react';
import type { Services } from '../../src/services/createServices';
import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { FAULT_LABELS } from '../previewSettings';
import { addSampleLocations } from '../sampleLocations';
import { SAMPLE_SIGNS } from '../sampleSigns';
import { ClockControls } from './ClockControls';
import { SettingCheckbox, SettingSelect, SettingText } from './controls';
import { NotificationLists } from './NotificationLists';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
};
const SIGN_LABELS = Object.fromEntries(
  Object.entries(SAMPLE_SIGNS).map(([label, text]) => [text, label])
);

interface ControlPanelProps {
  fakes: FakeAdapters;
  services: Services;
}

export function ControlPanel({
  fakes,
  services,
}: ControlPanelProps): ReactNode {
  return (
    <>
      <fieldset>
        <legend>Camera and gallery</legend>
        <SettingSelect
          label="Sample sign"
          name="signText"
          optionLabels={SIGN_LABELS}
        />
        <SettingText label="Sign text" name="signText" rowCount={6} />
        <SettingCheckbox label="Gallery photo has GPS" name="hasGalleryGps" />
      </fieldset>
      <ClockControls />
      <fieldset>
        <legend>Device</legend>
        <SettingSelect
          label="Camera"
          name="cameraPermission"
          optionLabels={PERMISSION_LABELS}
        />
        <SettingSelect
          label="Location"
          name="locationPermission"
          optionLabels={PERMISSION_LABELS}
        />
        <SettingSelect
          label="Notifications"
          name="notificationPermission"
          optionLabels={PERMISSION_LABELS}
        />
        <SettingCheckbox label="Exact alarms" name="canUseExactAlarms" />
        <SettingCheckbox label="Offline" name="isOffline" />
        <SettingSelect label="Fault" name="fault" optionLabels={FAULT_LABELS} />
      </fieldset>
      <fieldset>
        <legend>Data and account</legend>
        <SettingText label="Test passkey" name="passkeyName" rowCount={1} />
        <SettingCheckbox
          label="Addresses from the server"
          name="usesServerGeocoder"
        />
        <button onClick={() => void addSampleLocations(services)}>
          Add sample spots
        </button>
        <button onClick={resetPreview}>Reset to a fresh install</button>
      </fieldset>
      <NotificationLists scheduler={fakes.alertScheduler} />
    </>
  );
}

function resetPreview(): void {
  localStorage.clear();
  location.reload();
}
