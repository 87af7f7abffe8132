import type { RecognizedLine } from '../domain/sign/recognizedLine';

export interface TextRecognizer {
  /** Resolves to no lines when the image has no text or recognition fails. */
  recognizeText(imageUri: string): Promise<RecognizedLine[]>;
}
