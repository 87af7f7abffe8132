import { convertDistance, getDistance } from 'geolib';
import type { Location } from '../location';
import { getPosition, type Position } from '../position';

/** Returns null when either position is unknown. */
export function getDistanceMeters(
  location: Location,
  origin: Position | null
): number | null {
  const position = getPosition(location);
  return position && origin ? getDistance(origin, position) : null;
}

/** Returns "250 ft" under a tenth of a mile, otherwise "0.4 mi". */
export function formatDistance(meters: number): string {
  const miles = convertDistance(meters, 'mi');
  return miles < 0.1
    ? `${Math.round(convertDistance(meters, 'ft') / 10) * 10}\u00a0ft`
    : `${miles.toFixed(miles < 10 ? 1 : 0)}\u00a0mi`;
}
