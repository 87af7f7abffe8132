import type { Position } from '../domain/position';

/**
 * The map fills its parent, ignores touches and is centered on `position`.
 * The caller draws the pin over its center.
 */
export interface StaticMapProps {
  position: Position;
  colorScheme: 'light' | 'dark';
  /** Points covered at both the top and the bottom; attribution stays clear of them. */
  verticalInset: number;
}
