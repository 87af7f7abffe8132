import type { StoreApi } from 'zustand/vanilla';
import type {
  AlertEvent,
  NotificationEvent,
} from '../../adapters/AlertScheduler';
import { type AlertKey, parseAlertId } from '../../domain/alerts/alertId';
import { isMovedFor } from '../../domain/schedule/status';
import type { Store } from '../../store/Store';
import type { LocationService } from '../locations/LocationService';
import type { AlertReconciler } from './AlertReconciler';
import type { AlertState } from './alertState';

/** Handles the OS's notification events idempotently, also with the app closed. */
export class NotificationHandler {
  private readonly pressedNotificationIds = new Set<string>();

  constructor(
    private readonly store: Store,
    private readonly state: StoreApi<AlertState>,
    private readonly reconciler: AlertReconciler,
    private readonly locationService: LocationService
  ) {}

  handleEvent(event: AlertEvent): Promise<void> {
    return event.type === 'authorizationChanged'
      ? this.handleAuthorizationChange()
      : this.handleNotificationEvent(event);
  }

  async handleLaunchEvent(event: NotificationEvent | null): Promise<void> {
    // `handleEvent` can receive the same tap first.
    if (event && !this.pressedNotificationIds.has(event.notificationId)) {
      await this.handleNotificationEvent(event);
    }
  }

  private async handleAuthorizationChange(): Promise<void> {
    // After a failed load, the reconciler leaves the OS unchanged.
    await this.store.load().catch(() => undefined);
    await this.reconciler.reconcileAlerts();
  }

  private async handleNotificationEvent({
    type,
    notificationId,
  }: NotificationEvent): Promise<void> {
    const alert = parseAlertId(notificationId);
    if (!alert) {
      return;
    }
    if (type === 'pressed') {
      this.pressedNotificationIds.add(notificationId);
    }
    this.reconciler.confirmDelivery(notificationId);
    try {
      await this.store.load();
      await this.applyEvent(type, alert);
    } catch {
      // Storage failed, so the location is unchanged and its alerts still fire.
    }
    await this.reconciler.reconcileAlerts();
  }

  private async applyEvent(
    type: NotificationEvent['type'],
    { locationId, occurrenceStart }: AlertKey
  ): Promise<void> {
    const location = this.store.getState().records.get(locationId)?.location;
    if (!location || location.deletedAt) {
      return;
    }
    if (type === 'pressed') {
      this.state.setState({ pressedLocationId: locationId });
    } else if (
      type === 'movedActionPressed' &&
      !isMovedFor(location, occurrenceStart)
    ) {
      await this.locationService.markMoved(locationId, occurrenceStart);
    }
  }
}
