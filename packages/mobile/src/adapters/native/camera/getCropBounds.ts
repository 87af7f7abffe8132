import type { DetectionArea } from '../../CameraPreview';

export interface Size {
  width: number;
  height: number;
}

/** Edges in whole pixels of the image. */
interface CropBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Maps `area` to the pixels of an image that is centered and scaled to cover the preview. */
export function getCropBounds(
  area: DetectionArea,
  previewSize: Size,
  imageSize: Size
): CropBounds {
  const pixelsPerPoint = Math.min(
    imageSize.width / previewSize.width,
    imageSize.height / previewSize.height
  );

  function convertToPixels(points: number, dimension: keyof Size): number {
    const offsetFromCenter = points - previewSize[dimension] / 2;
    const pixels = imageSize[dimension] / 2 + offsetFromCenter * pixelsPerPoint;
    return Math.min(Math.max(Math.round(pixels), 0), imageSize[dimension]);
  }

  return {
    left: convertToPixels(area.x, 'width'),
    top: convertToPixels(area.y, 'height'),
    right: convertToPixels(area.x + area.width, 'width'),
    bottom: convertToPixels(area.y + area.height, 'height'),
  };
}
