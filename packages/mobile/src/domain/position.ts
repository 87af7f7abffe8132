import type { Location } from './location';

export interface Position {
  lat: number;
  lon: number;
}

export function getPosition({
  lat,
  lon,
}: Pick<Location, 'lat' | 'lon'>): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}
