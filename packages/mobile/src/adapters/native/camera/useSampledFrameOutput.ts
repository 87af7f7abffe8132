import { useCallback, useRef, useState } from 'react';
import type { Image } from 'react-native-nitro-image';
import {
  type CameraFrameOutput,
  CommonResolutions,
  type Frame,
  HybridFrameConverter,
  useFrameOutput,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

const SAMPLE_INTERVAL_MS = 1_000;

/**
 * Returns a camera output that passes about one frame a second to `onSample`,
 * one at a time. The image is disposed when the returned promise settles.
 */
export function useSampledFrameOutput(
  onSample: (image: Image) => Promise<void>
): CameraFrameOutput {
  const [lastSampleTime] = useState(() => createSynchronizable(0));
  const isProcessingRef = useRef(false);

  const processImage = useCallback(
    async (image: Image): Promise<void> => {
      if (isProcessingRef.current) {
        image.dispose();
        return;
      }
      isProcessingRef.current = true;
      try {
        await onSample(image);
      } finally {
        isProcessingRef.current = false;
        image.dispose();
      }
    },
    [onSample]
  );

  const handleFrame = useCallback(
    (frame: Frame): void => {
      'worklet';
      try {
        const now = Date.now();
        if (now - lastSampleTime.getBlocking() >= SAMPLE_INTERVAL_MS) {
          lastSampleTime.setBlocking(now);
          scheduleOnRN(
            processImage,
            HybridFrameConverter.convertFrameToImage(frame)
          );
        }
      } finally {
        // An undisposed frame stalls the camera.
        frame.dispose();
      }
    },
    [lastSampleTime, processImage]
  );

  return useFrameOutput({
    targetResolution: CommonResolutions.HD_4_3,
    // The default format can be one that cannot be converted to an image.
    pixelFormat: 'yuv',
    onFrame: handleFrame,
    onFrameDropped: () => {
      // Drops are expected during a conversion; the default handler logs each.
    },
  });
}
