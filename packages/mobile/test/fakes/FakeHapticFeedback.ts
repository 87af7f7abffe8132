import type { HapticFeedback } from '../../src/adapters/HapticFeedback';

export class FakeHapticFeedback implements HapticFeedback {
  successCount = 0;

  playSuccess(): void {
    this.successCount += 1;
  }
}
