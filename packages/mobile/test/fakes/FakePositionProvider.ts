import type {
  DevicePosition,
  PositionProvider,
} from '../../src/adapters/PositionProvider';

/** The 800 block of Valencia Street, San Francisco. */
export const DEFAULT_POSITION = { lat: 37.7593, lon: -122.4215 };

export class FakePositionProvider implements PositionProvider {
  position: DevicePosition | null = {
    ...DEFAULT_POSITION,
    isApproximate: false,
  };

  async getCurrentPosition(): Promise<DevicePosition> {
    if (!this.position) {
      throw new Error('Position request timed out: position is null');
    }
    return this.position;
  }
}
