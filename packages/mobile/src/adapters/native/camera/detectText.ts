import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { Image } from 'react-native-nitro-image';
import type { DetectionArea } from '../../CameraPreview';
import { nativeTextRecognizer } from '../nativeTextRecognizer';
import { getCropBounds, type Size } from './getCropBounds';

const SAMPLE_PATH = `${CachesDirectoryPath}/text-detection.jpg`;
const JPEG_QUALITY = 70;

/**
 * Returns whether the part of `image` under `area` contains text. Calls must
 * not overlap: ML Kit reads only files, and each call overwrites the same one.
 */
export async function detectText(
  image: Image,
  area: DetectionArea,
  previewSize: Size
): Promise<boolean> {
  let uprightImage: Image | undefined;
  let croppedImage: Image | undefined;
  try {
    // On iOS cropping ignores the orientation flag, and resizing applies it.
    uprightImage = await image.resizeAsync(image.width, image.height);
    const { left, top, right, bottom } = getCropBounds(
      area,
      previewSize,
      uprightImage
    );
    croppedImage = await uprightImage.cropAsync(left, top, right, bottom);
    await croppedImage.saveToFileAsync(SAMPLE_PATH, 'jpg', JPEG_QUALITY);
    const lines = await nativeTextRecognizer.recognizeText(
      `file://${SAMPLE_PATH}`
    );
    return lines.length > 0;
  } catch {
    // Detection is only a hint, and the next sample retries.
    return false;
  } finally {
    croppedImage?.dispose();
    uprightImage?.dispose();
  }
}
