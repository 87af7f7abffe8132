import type { Address } from '../domain/location';
import type { Position } from '../domain/position';

export interface Geocoder {
  /** Resolves to null outside the geocoder's coverage. */
  lookUpAddress(position: Position): Promise<Address | null>;
}
