import type { Ref } from 'react';

export type FlashMode = 'off' | 'on' | 'auto';

export interface CameraCapabilities {
  hasFlash: boolean;
  maxZoom: number;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

/** A rectangle in points, relative to the preview's top left corner. */
export interface DetectionArea {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The preview fills its parent. Render it only with camera permission. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** From 1 to the `maxZoom` that `onReady` reported. */
  zoom: number;
  detectionArea: DetectionArea | null;
  onReady: (capabilities: CameraCapabilities) => void;
  /** The device has no back camera, or the camera failed to start. */
  onUnavailable: () => void;
  /** Reports about once a second whether `detectionArea` contains text. */
  onTextDetection: (hasText: boolean) => void;
}
