import lookUpTimezone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import type { Position } from './position';

/** The lookup's compressed borders can be about 25 km from the real ones. */
const BORDER_OFFSETS_DEGREES = [-0.25, 0, 0.25];

/**
 * A photo may come from another zone, so coordinates take precedence, except
 * near a border with the device's zone, where the lookup is unreliable.
 */
export function resolveTimezone(
  { lat, lon }: Position,
  deviceTimezone: string
): string {
  const isNearDeviceZone = BORDER_OFFSETS_DEGREES.some(latOffset =>
    BORDER_OFFSETS_DEGREES.some(
      lonOffset =>
        findTimezone(lat + latOffset, lon + lonOffset) === deviceTimezone
    )
  );
  return isNearDeviceZone
    ? deviceTimezone
    : (findTimezone(lat, lon) ?? deviceTimezone);
}

function findTimezone(lat: number, lon: number): string | null {
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    return null;
  }
  const timezone = lookUpTimezone(lat, lon);
  return moment.tz.zone(timezone) ? timezone : null;
}
