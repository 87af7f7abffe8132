import type { Position } from '../domain/position';

export interface DevicePosition extends Position {
  /** The fix is too coarse to identify the block. */
  isApproximate: boolean;
}

export interface PositionProvider {
  /** Rejects on timeout or without permission. It never shows a prompt. */
  getCurrentPosition(): Promise<DevicePosition>;
}
