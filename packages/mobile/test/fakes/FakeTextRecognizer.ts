import type { TextRecognizer } from '../../src/adapters/TextRecognizer';
import type { RecognizedLine } from '../../src/domain/sign/recognizedLine';

export class FakeTextRecognizer implements TextRecognizer {
  text = 'STREET CLEANING 2ND & 4TH THU 8AM-10AM';
  /** Delays each result until its promise resolves. */
  waitForRecognition?: () => Promise<void>;

  async recognizeText(): Promise<RecognizedLine[]> {
    await this.waitForRecognition?.();
    return this.text
      .split('\n')
      .filter(Boolean)
      .map(text => ({ text }));
  }
}
