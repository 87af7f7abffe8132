import type { ComponentType } from 'react';
import type { ApiClient } from '../api/ApiClient';
import type { AlertScheduler } from './AlertScheduler';
import type { AppStateMonitor } from './AppStateMonitor';
import type { CameraPreviewProps } from './CameraPreview';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { FileSharer } from './FileSharer';
import type { Geocoder } from './Geocoder';
import type { HapticFeedback } from './HapticFeedback';
import type { KeyValueStorage } from './KeyValueStorage';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PasskeyProvider } from './PasskeyProvider';
import type { PermissionProvider } from './PermissionProvider';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStorage } from './PhotoStorage';
import type { PositionProvider } from './PositionProvider';
import type { StaticMapProps } from './StaticMap';
import type { TextRecognizer } from './TextRecognizer';
import type { TokenStorage } from './TokenStorage';

/** Everything that needs a device or the network. Each entry point supplies its own. */
export interface Adapters {
  alertScheduler: AlertScheduler;
  apiClient: ApiClient;
  appStateMonitor: AppStateMonitor;
  clock: Clock;
  fileSharer: FileSharer;
  geocoder: Geocoder;
  hapticFeedback: HapticFeedback;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  passkeyProvider: PasskeyProvider;
  permissionProvider: PermissionProvider;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  positionProvider: PositionProvider;
  textRecognizer: TextRecognizer;
  tokenStorage: TokenStorage;
  CameraPreview: ComponentType<CameraPreviewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in an Android build without a Google Maps key. */
  StaticMap: ComponentType<StaticMapProps> | null;
}
