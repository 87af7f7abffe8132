import axios, { AxiosError } from 'axios';
import type { ReactNode } from 'react';
import type { Adapters } from '../../src/adapters/Adapters';
import type { StaticMapProps } from '../../src/adapters/StaticMap';
import { createApiClient } from '../../src/api/createApiClient';
import { createGeocoder } from '../../src/api/createGeocoder';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../../test/fakes/createFakeAdapters';
import { FakeClock } from '../../test/fakes/FakeClock';
import { FakeStaticMap } from '../../test/fakes/FakeStaticMap';
import {
  getPreviewTime,
  hasFault,
  usePreviewSettings,
} from '../previewSettings';
import { createTestPasskeyProvider } from '../testPasskey/testPasskeyProvider';
import { applyPreviewSettings } from './applyPreviewSettings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharer } from './browserFileSharer';
import {
  browserKeyValueStorage,
  browserPhotoStorage,
  browserTokenStorage,
} from './browserStorage';
import { throwIfFault, waitWhileFault } from './faults';

const CLOCK_INTERVAL_MS = 200;
const getSettings = usePreviewSettings.getState;

/** The test fakes, driven by the control panel, with browser storage and the real server. */
export function createPreviewDevice(): {
  adapters: Adapters;
  fakes: FakeAdapters;
} {
  const fakes = createFakeAdapters(new FakeClock(getPreviewTime()));
  connectToSettings(fakes);
  injectNetworkFaults();
  const serverGeocoder = createGeocoder(getSettings().serverUrl);

  const adapters: Adapters = {
    ...fakes,
    apiClient: createApiClient(getSettings().serverUrl),
    fileSharer: browserFileSharer,
    geocoder: {
      lookUpAddress: position =>
        (getSettings().usesServerGeocoder
          ? serverGeocoder
          : fakes.geocoder
        ).lookUpAddress(position),
    },
    keyValueStorage: browserKeyValueStorage,
    passkeyProvider: {
      ...createTestPasskeyProvider(() => getSettings().passkeyName),
      isSupported: () => !hasFault('noPasskeys'),
    },
    photoStorage: browserPhotoStorage,
    tokenStorage: browserTokenStorage,
    DateTimePicker: BrowserDateTimePicker,
    StaticMap: hasFault('noMapKey') ? null : PreviewMap,
  };
  return { adapters, fakes };
}

function connectToSettings(fakes: FakeAdapters): void {
  applyPreviewSettings(fakes, getSettings());
  setInterval(() => fakes.clock.setNow(getPreviewTime()), CLOCK_INTERVAL_MS);
  // On a phone, the driver leaves the app to change a permission or the network.
  usePreviewSettings.subscribe(settings => {
    fakes.appStateMonitor.setForeground(false);
    applyPreviewSettings(fakes, settings);
    fakes.clock.setNow(getPreviewTime());
    fakes.appStateMonitor.setForeground(true);
  });
  fakes.camera.waitForCapture = () => waitWhileFault('captureHangs');
  fakes.textRecognizer.waitForRecognition = () =>
    waitWhileFault('recognitionHangs');
  fakes.permissionProvider.onPromptResponse = (name, status) =>
    usePreviewSettings.setState({ [`${name}Permission`]: status });
  fakes.alertScheduler.onPromptResponse = notificationPermission =>
    usePreviewSettings.setState({ notificationPermission });
}

function injectNetworkFaults(): void {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = async config => {
    await waitWhileFault('requestsHang');
    if (getSettings().isOffline) {
      throw new AxiosError('isOffline is true', AxiosError.ERR_NETWORK);
    }
    return sendRequest(config);
  };
}

function PreviewMap(props: StaticMapProps): ReactNode {
  throwIfFault('mapCrashes');
  return <FakeStaticMap {...props} />;
}
