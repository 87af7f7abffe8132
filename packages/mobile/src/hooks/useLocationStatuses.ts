import { useAdapters } from '../context/DependencyContext';
import type { Location } from '../domain/location';
import {
  getLocationStatus,
  getStatusExpiryMs,
  type LocationStatus,
} from '../domain/schedule/status';
import { useRenderAt } from './useRenderAt';

/** Renders again when a status changes, not on countdown ticks. */
export function useLocationStatuses(locations: Location[]): LocationStatus[] {
  const now = useAdapters().clock.getNow();
  const statuses = locations.map(location => getLocationStatus(location, now));
  useRenderAt(
    Math.min(...statuses.map(status => getStatusExpiryMs(status, now)))
  );
  return statuses;
}

export function useLocationStatus(location: Location): LocationStatus {
  const now = useAdapters().clock.getNow();
  const status = getLocationStatus(location, now);
  useRenderAt(getStatusExpiryMs(status, now));
  return status;
}
