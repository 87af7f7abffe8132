import type { Adapters } from '../../src/adapters/Adapters';
import { FakeAlertScheduler } from './FakeAlertScheduler';
import { FakeAppStateMonitor } from './FakeAppStateMonitor';
import { FakeCamera } from './FakeCamera';
import type { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeHapticFeedback } from './FakeHapticFeedback';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePasskeyProvider } from './FakePasskeyProvider';
import { FakePermissionProvider } from './FakePermissionProvider';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoStorage } from './FakePhotoStorage';
import { FakePositionProvider } from './FakePositionProvider';
import { FakeServer } from './FakeServer';
import { FakeStaticMap } from './FakeStaticMap';
import { FakeTextRecognizer } from './FakeTextRecognizer';
import { FakeTokenStorage } from './FakeTokenStorage';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Creates one device. Devices that share `server` can sync. */
export function createFakeAdapters(
  clock: FakeClock,
  server = new FakeServer(clock)
) {
  const camera = new FakeCamera();
  const networkMonitor = new FakeNetworkMonitor();
  const adapters = {
    alertScheduler: new FakeAlertScheduler(clock),
    apiClient: server.createClient(networkMonitor),
    appStateMonitor: new FakeAppStateMonitor(),
    clock,
    fileSharer: new FakeFileSharer(),
    geocoder: new FakeGeocoder(networkMonitor),
    hapticFeedback: new FakeHapticFeedback(),
    keyValueStorage: new FakeKeyValueStorage(),
    networkMonitor,
    passkeyProvider: new FakePasskeyProvider(),
    permissionProvider: new FakePermissionProvider(),
    photoPicker: new FakePhotoPicker(),
    photoStorage: new FakePhotoStorage(),
    positionProvider: new FakePositionProvider(),
    textRecognizer: new FakeTextRecognizer(),
    tokenStorage: new FakeTokenStorage(),
    CameraPreview: camera.Preview,
    DateTimePicker: FakeDateTimePicker,
    StaticMap: FakeStaticMap,
  } satisfies Adapters;
  return { ...adapters, camera, server };
}
