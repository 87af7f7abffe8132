import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type {
  CameraPreviewProps,
  FlashMode,
} from '../../src/adapters/CameraPreview';

export class FakeCamera {
  readonly state = createStore(() => ({
    /** What the camera points at; also the captured photo. */
    sceneUri: 'file:///cache/capture.jpg',
    hasText: true,
    isAvailable: true,
    capabilities: { hasFlash: true, maxZoom: 10 },
  }));
  /** The flash mode of each capture so far. */
  readonly capturedFlashModes: FlashMode[] = [];
  shouldFailCapture = false;
  /** Delays each capture until its promise resolves. */
  waitForCapture?: () => Promise<void>;

  readonly Preview = (props: CameraPreviewProps): ReactNode => (
    <FakeCameraPreview {...props} camera={this} />
  );

  async capturePhoto(flashMode: FlashMode): Promise<string> {
    await this.waitForCapture?.();
    if (this.shouldFailCapture) {
      throw new Error('Capture failed: shouldFailCapture is true');
    }
    this.capturedFlashModes.push(flashMode);
    return this.state.getState().sceneUri;
  }
}

function FakeCameraPreview({
  camera,
  ref,
  isActive,
  zoom,
  onReady,
  onUnavailable,
  onTextDetection,
}: CameraPreviewProps & { camera: FakeCamera }): ReactNode {
  const { sceneUri, hasText, isAvailable, capabilities } = useStore(
    camera.state
  );
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    if (isAvailable) {
      onReady(capabilities);
    } else {
      onUnavailable();
    }
  }, [capabilities, isAvailable, onReady, onUnavailable]);
  useEffect(() => onTextDetection(hasText), [hasText, onTextDetection]);

  return (
    isActive && (
      <Image
        testID="camera-preview"
        source={{ uri: sceneUri }}
        style={[StyleSheet.absoluteFill, { transform: [{ scale: zoom }] }]}
      />
    )
  );
}
