import {
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera,
  type CameraRef,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraPreviewProps } from '../../CameraPreview';
import { detectText } from './detectText';
import type { Size } from './getCropBounds';
import { useSampledFrameOutput } from './useSampledFrameOutput';

const MAX_ZOOM = 5;

export function NativeCameraPreview({
  ref,
  isActive,
  zoom,
  detectionArea,
  onReady,
  onUnavailable,
  onTextDetection,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [previewSize, setPreviewSize] = useState<Size | null>(null);

  const handleSample = useCallback(
    async (image: Image): Promise<void> => {
      if (detectionArea && previewSize) {
        onTextDetection(await detectText(image, detectionArea, previewSize));
      }
    },
    [detectionArea, previewSize, onTextDetection]
  );
  const frameOutput = useSampledFrameOutput(handleSample);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto(flashMode) {
        const hasFlash = cameraRef.current?.controller?.device.hasFlash;
        const { filePath } = await photoOutput.capturePhotoToFile(
          { flashMode: hasFlash ? flashMode : 'off' },
          {}
        );
        return `file://${filePath}`;
      },
    }),
    [photoOutput]
  );

  // The Camera's `zoom` prop would report these rejections to `onError`.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller?.setZoom(zoom).catch(() => {
        // Android rejects a request when a later one supersedes it.
      });
    }
  }, [isRunning, zoom]);

  function handleStarted(): void {
    setIsRunning(true);
    const controller = cameraRef.current?.controller;
    if (controller) {
      onReady({
        hasFlash: controller.device.hasFlash,
        maxZoom: Math.min(controller.maxZoom, MAX_ZOOM),
      });
    }
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[photoOutput, frameOutput]}
      // Keeps frames aligned with the portrait preview when the phone tilts.
      orientationSource="interface"
      resizeMode="cover"
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
      onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    />
  );
}
