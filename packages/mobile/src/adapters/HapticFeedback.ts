export interface HapticFeedback {
  playSuccess(): void;
}
