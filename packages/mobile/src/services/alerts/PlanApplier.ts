import type { Adapters } from '../../adapters/Adapters';
import { parseAlertId } from '../../domain/alerts/alertId';
import {
  type AlertNotification,
  createAlertNotification,
  TEST_NOTIFICATION_ID,
} from '../../domain/alerts/alertNotification';
import { isAlertNeeded } from '../../domain/alerts/alertOccurrences';
import type { PlannedAlert } from '../../domain/alerts/scheduledAlert';
import { SECOND_MS } from '../../domain/time';
import type { StoreState } from '../../store/Store';
import type { SchedulerSnapshot } from './schedulerSnapshot';

interface ApplyResult {
  /** The planned alerts that the OS holds. */
  acceptedIds: ReadonlySet<string>;
  /** The notifications left pending after their time, for a late delivery. */
  overdueIds: ReadonlySet<string>;
  hasError: boolean;
}

/** Replacing a notification this close to its time could deliver it twice. */
const REPLACEMENT_MARGIN_MS = 10 * SECOND_MS;

/** Makes the OS's pending notifications equal to a plan. */
export class PlanApplier {
  /** The serialized notification that the OS last accepted, by id. */
  private readonly contentCache = new Map<string, string>();

  constructor(
    private readonly adapters: Pick<Adapters, 'alertScheduler' | 'clock'>
  ) {}

  /** Makes the next `applyPlan` recreate unchanged notifications too. */
  clearCache(): void {
    this.contentCache.clear();
  }

  async applyPlan(
    alerts: PlannedAlert[],
    storeState: StoreState,
    { now, pendingIds, isPermissionGranted }: SchedulerSnapshot
  ): Promise<ApplyResult> {
    const plannedIds = new Set(alerts.map(({ id }) => id));
    const overdueIds = new Set(
      [...pendingIds].filter(id => isOverdueAndNeeded(id, storeState, now))
    );
    const staleIds = [...pendingIds].filter(
      id =>
        !plannedIds.has(id) &&
        !overdueIds.has(id) &&
        id !== TEST_NOTIFICATION_ID
    );

    this.pruneCache(pendingIds);

    // Cancel first: iOS discards pending notifications beyond 64.
    const cancelResults = await Promise.allSettled(
      staleIds.map(id => this.adapters.alertScheduler.cancel(id))
    );
    const notifications = isPermissionGranted
      ? this.createNotifications(alerts, storeState)
      : [];
    const scheduleResults = await Promise.all(
      notifications.map(notification =>
        this.ensureScheduled(notification, pendingIds.has(notification.id))
      )
    );

    // A failed replacement leaves the earlier notification pending.
    const acceptedIds = new Set(
      [...plannedIds].filter(
        id => pendingIds.has(id) || this.contentCache.has(id)
      )
    );
    const hasError =
      cancelResults.some(({ status }) => status === 'rejected') ||
      scheduleResults.includes(false);
    return { acceptedIds, overdueIds, hasError };
  }

  private pruneCache(pendingIds: ReadonlySet<string>): void {
    for (const id of this.contentCache.keys()) {
      if (!pendingIds.has(id)) {
        this.contentCache.delete(id);
      }
    }
  }

  private createNotifications(
    alerts: PlannedAlert[],
    { records, alertSettings }: StoreState
  ): AlertNotification[] {
    const timezone = this.adapters.clock.getTimezone();
    return alerts.flatMap(alert => {
      const location = records.get(alert.locationId)?.location;
      return location
        ? createAlertNotification(alert, location, alertSettings, timezone)
        : [];
    });
  }

  /** Resolves to false if the OS refuses `notification`. Never rejects. */
  private async ensureScheduled(
    notification: AlertNotification,
    isPending: boolean
  ): Promise<boolean> {
    const { alertScheduler, clock } = this.adapters;
    const content = JSON.stringify(notification);
    const isUnchanged = this.contentCache.get(notification.id) === content;
    const remainingMs =
      Date.parse(notification.fireAt) - clock.getNow().getTime();
    if (isPending && (isUnchanged || remainingMs < REPLACEMENT_MARGIN_MS)) {
      return true;
    }

    this.contentCache.delete(notification.id);
    const result = await alertScheduler
      .schedule(notification)
      .catch(() => null);
    if (result === 'scheduled') {
      this.contentCache.set(notification.id, content);
    }
    return result === 'scheduled';
  }
}

/** Android's inexact alarms can be late, and canceling one would lose the alert. */
function isOverdueAndNeeded(
  notificationId: string,
  { records }: StoreState,
  now: Date
): boolean {
  const alert = parseAlertId(notificationId);
  if (!alert || Date.parse(alert.fireAt) > now.getTime()) {
    return false;
  }
  const location = records.get(alert.locationId)?.location;
  return location ? isAlertNeeded(location, alert.occurrenceStart, now) : false;
}
