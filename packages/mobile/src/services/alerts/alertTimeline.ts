import type {
  PlannedAlert,
  ScheduledAlert,
} from '../../domain/alerts/scheduledAlert';
import type { LocationRecord } from '../../domain/sync/locationRecord';
import { DAY_MS } from '../../domain/time';
import type { SchedulerSnapshot } from './schedulerSnapshot';

interface TimelineInput {
  previousAlerts: ScheduledAlert[];
  acceptedAlerts: PlannedAlert[];
  overdueIds: ReadonlySet<string>;
  records: ReadonlyMap<string, LocationRecord>;
  snapshot: SchedulerSnapshot;
}

const HISTORY_DURATION_MS = 30 * DAY_MS;
/** The list is one storage row, which Android limits to about 2 MB. */
const MAX_HISTORY_COUNT = 1_000;

/** Returns the next value of `scheduledAlerts`, sorted by `fireAt`. */
export function buildAlertTimeline(input: TimelineInput): ScheduledAlert[] {
  const deliveredAlerts = listDeliveredAlerts(input);
  if (!input.snapshot.canDisplay) {
    return deliveredAlerts;
  }
  // Of entries with one id, the last wins: a confirmed delivery can still be
  // listed as pending, and setting the clock back plans a delivered alert again.
  const alertsById = new Map(
    [
      ...input.previousAlerts.filter(({ id }) => input.overdueIds.has(id)),
      ...deliveredAlerts,
      ...input.acceptedAlerts.map(markScheduled),
    ].map(alert => [alert.id, alert])
  );
  return [...alertsById.values()].sort(
    (a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt)
  );
}

function listDeliveredAlerts({
  previousAlerts,
  records,
  snapshot,
}: TimelineInput): ScheduledAlert[] {
  const oldestMs = snapshot.now.getTime() - HISTORY_DURATION_MS;
  return previousAlerts
    .filter(
      alert =>
        records.get(alert.locationId)?.location.deletedAt === null &&
        Date.parse(alert.fireAt) >= oldestMs &&
        isDelivered(alert, snapshot)
    )
    .slice(-MAX_HISTORY_COUNT)
    .map(alert => ({ ...alert, status: 'delivered' }));
}

function isDelivered(
  { status, notificationId, fireAt }: ScheduledAlert,
  { now, canDisplay, pendingIds, confirmedIds }: SchedulerSnapshot
): boolean {
  const isDue = Date.parse(fireAt) <= now.getTime();
  // iOS reports no delivery in the background.
  const isInferred = canDisplay && !pendingIds.has(notificationId);
  return (
    status === 'delivered' ||
    (isDue && (confirmedIds.has(notificationId) || isInferred))
  );
}

function markScheduled(alert: PlannedAlert): ScheduledAlert {
  return { ...alert, notificationId: alert.id, status: 'scheduled' };
}
