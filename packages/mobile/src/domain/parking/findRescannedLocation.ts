import type { Location } from '../location';
import { getPosition } from '../position';
import type { StreetSide, SweepRule } from '../sweepRule';
import { getDistanceMeters } from './distance';

const MAX_RESCAN_DISTANCE_METERS = 30;

const OPPOSITE_SIDES: Partial<Record<StreetSide, StreetSide>> = {
  left: 'right',
  right: 'left',
  even: 'odd',
  odd: 'even',
};

/**
 * Returns the nearest location within 30 m that has the same rules. Different
 * rules at that distance mean the other side of the street.
 */
export function findRescannedLocation(
  locations: Location[],
  scannedLocation: Location
): Location | null {
  const { id, rules } = scannedLocation;
  const position = getPosition(scannedLocation);
  const [nearest] = locations
    .filter(location => location.id !== id)
    .map(location => ({
      location,
      distanceMeters: getDistanceMeters(location, position) ?? Infinity,
    }))
    .filter(
      ({ location, distanceMeters }) =>
        distanceMeters <= MAX_RESCAN_DISTANCE_METERS &&
        getScheduleKey(location.rules) === getScheduleKey(rules) &&
        !hasOppositeSides(location.rules, rules)
    )
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  return nearest?.location ?? null;
}

/** Equal for equal schedules, however their days are ordered or grouped into rules. */
function getScheduleKey(rules: SweepRule[]): string {
  const dayKeys = rules.flatMap(rule => {
    const filters = [rule.weeksOfMonth, rule.months].map(values =>
      [...values].sort()
    );
    const days =
      rule.sweepDates.length > 0
        ? rule.sweepDates
        : rule.weekdays.map(weekday => [weekday, ...filters].join(' '));
    return days.map(
      day => `${day} ${rule.startTime} ${rule.endTime} ${rule.excludeHolidays}`
    );
  });
  return [...new Set(dayKeys)].sort().join(';');
}

function hasOppositeSides(
  savedRules: SweepRule[],
  rules: SweepRule[]
): boolean {
  return savedRules.every(saved =>
    rules.every(({ side }) => side === OPPOSITE_SIDES[saved.side])
  );
}
