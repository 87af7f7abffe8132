import { exists } from '@dr.pogodin/react-native-fs';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../TextRecognizer';

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    try {
      // On iOS a bare path or a missing file crashes instead of rejecting.
      if (!imageUri.startsWith('file://') || !(await exists(imageUri))) {
        return [];
      }
      const { blocks } = await TextRecognition.recognize(imageUri);
      // Block order is not reading order; `parseSign` sorts lines by `frame`.
      return blocks
        .flatMap(block => block.lines)
        .map(({ text, frame }) => ({ text, frame }));
    } catch {
      // iOS rejects for some images that contain no text.
      return [];
    }
  },
};
