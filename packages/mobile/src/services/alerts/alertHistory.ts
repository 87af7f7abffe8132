import type { ScheduledAlert } from '../../domain/alerts/scheduledAlert';
import type { LocationRecord } from '../../domain/sync/locationRecord';
import { DAY_MS } from '../../domain/time';

const HISTORY_DURATION_MS = 30 * DAY_MS;

/** What the OS reports at the start of a reconcile. */
export interface SchedulerSnapshot {
  now: Date;
  isPermissionGranted: boolean;
  /** Permission is granted and the channel in use is not blocked. */
  canDisplay: boolean;
  pendingIds: ReadonlySet<string>;
  /** The notifications whose delivery an event has confirmed. */
  confirmedIds: ReadonlySet<string>;
}

/** Returns the alerts of existing locations delivered in the last 30 days. */
export function listDeliveredAlerts(
  alerts: ScheduledAlert[],
  records: ReadonlyMap<string, LocationRecord>,
  snapshot: SchedulerSnapshot
): ScheduledAlert[] {
  const oldestMs = snapshot.now.getTime() - HISTORY_DURATION_MS;
  return alerts
    .filter(
      alert =>
        records.get(alert.locationId)?.location.deletedAt === null &&
        Date.parse(alert.fireAt) >= oldestMs &&
        isDelivered(alert, snapshot)
    )
    .map(alert => ({ ...alert, status: 'delivered' }));
}

function isDelivered(
  { status, notificationId, fireAt }: ScheduledAlert,
  { now, canDisplay, pendingIds, confirmedIds }: SchedulerSnapshot
): boolean {
  if (status === 'delivered' || confirmedIds.has(notificationId)) {
    return true;
  }
  // iOS reports no delivery in the background, so it is inferred.
  return (
    canDisplay &&
    Date.parse(fireAt) <= now.getTime() &&
    !pendingIds.has(notificationId)
  );
}
