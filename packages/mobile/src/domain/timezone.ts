import lookUpTimezone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import type { Position } from './position';

/** A photo may come from another zone, so coordinates take precedence. */
export function resolveTimezone(
  position: Position | null,
  deviceTimezone: string
): string {
  const timezone = position && lookUpTimezone(position.lat, position.lon);
  return timezone && moment.tz.zone(timezone) ? timezone : deviceTimezone;
}
