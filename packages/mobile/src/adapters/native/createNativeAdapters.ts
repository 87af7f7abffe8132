import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createApiClient } from '../../api/createApiClient';
import { createGeocoder } from '../../api/createGeocoder';
import type { Adapters } from '../Adapters';
import { createNotifeeAlertScheduler } from './alerts/notifeeAlertScheduler';
import { NativeCameraPreview } from './camera/NativeCameraPreview';
import { AndroidDateTimePicker } from './date-time-picker/AndroidDateTimePicker';
import { IosDateTimePicker } from './date-time-picker/IosDateTimePicker';
import { nativeAppStateMonitor } from './nativeAppStateMonitor';
import { createNativeClock } from './nativeClock';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeHapticFeedback } from './nativeHapticFeedback';
import { createNativeKeyValueStorage } from './nativeKeyValueStorage';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativePasskeyProvider } from './nativePasskeyProvider';
import { createNativePermissionProvider } from './nativePermissionProvider';
import { createNativePositionProvider } from './nativePositionProvider';
import { NativeStaticMap } from './NativeStaticMap';
import { nativeTextRecognizer } from './nativeTextRecognizer';
import { nativeTokenStorage } from './nativeTokenStorage';
import { parseBuildConfig } from './parseBuildConfig';
import { nativePhotoPicker } from './photos/nativePhotoPicker';
import { nativePhotoStorage } from './photos/nativePhotoStorage';

export function createNativeAdapters(): Adapters {
  const config = parseBuildConfig(Config, __DEV__ ? 'debug' : 'release');
  const isAndroid = Platform.OS === 'android';
  // Google Maps crashes without a key; Apple Maps needs none.
  const canShowMap = !isAndroid || config.GOOGLE_MAPS_API_KEY !== undefined;

  return {
    alertScheduler: createNotifeeAlertScheduler(),
    apiClient: createApiClient(config.API_URL),
    appStateMonitor: nativeAppStateMonitor,
    clock: createNativeClock(nativeAppStateMonitor),
    fileSharer: nativeFileSharer,
    geocoder: createGeocoder(config.API_URL),
    hapticFeedback: nativeHapticFeedback,
    keyValueStorage: createNativeKeyValueStorage(),
    networkMonitor: createNativeNetworkMonitor(),
    passkeyProvider: nativePasskeyProvider,
    permissionProvider: createNativePermissionProvider(),
    photoPicker: nativePhotoPicker,
    photoStorage: nativePhotoStorage,
    positionProvider: createNativePositionProvider(),
    textRecognizer: nativeTextRecognizer,
    tokenStorage: nativeTokenStorage,
    CameraPreview: NativeCameraPreview,
    DateTimePicker: isAndroid ? AndroidDateTimePicker : IosDateTimePicker,
    StaticMap: canShowMap ? NativeStaticMap : null,
  };
}
