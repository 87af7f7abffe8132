import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { DEFAULT_POSITION } from '../../test/fakes/FakePositionProvider';
import type { PreviewSettings } from '../previewSettings';
import { drawSignPhoto } from './drawSignPhoto';

export function applyPreviewSettings(
  fakes: FakeAdapters,
  settings: PreviewSettings
): void {
  const { signText, fault } = settings;
  const sceneUri = drawSignPhoto(signText);
  fakes.camera.state.setState({
    sceneUri,
    hasText: signText.trim() !== '',
    isAvailable: fault !== 'noCamera',
  });
  fakes.camera.shouldFailCapture = fault === 'captureFails';
  fakes.textRecognizer.text = signText;
  fakes.photoPicker.photo = {
    uri: sceneUri,
    position: settings.hasGalleryGps ? DEFAULT_POSITION : null,
  };
  fakes.positionProvider.position =
    fault === 'noPosition'
      ? null
      : { ...DEFAULT_POSITION, isApproximate: false };
  fakes.permissionProvider.statuses.camera = settings.cameraPermission;
  fakes.permissionProvider.statuses.location = settings.locationPermission;
  fakes.alertScheduler.permission = settings.notificationPermission;
  fakes.alertScheduler.canUseExactAlarms = settings.canUseExactAlarms;
  fakes.alertScheduler.shouldFailSchedule = fault === 'schedulingFails';
  if (fakes.networkMonitor.isConnected() === settings.isOffline) {
    fakes.networkMonitor.setConnected(!settings.isOffline);
  }
}
