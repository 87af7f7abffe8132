import type {
  AlertAuthorization,
  AlertEventHandler,
  AlertScheduler,
  AlertSettingsTarget,
  NotificationEvent,
  ScheduleResult,
} from '../../src/adapters/AlertScheduler';
import type { Clock } from '../../src/adapters/Clock';
import type { PermissionStatus } from '../../src/adapters/PermissionProvider';
import type { Unsubscribe } from '../../src/adapters/Unsubscribe';
import type { AlertNotification } from '../../src/domain/alerts/alertNotification';

interface PendingEntry {
  notification: AlertNotification;
  cancelTimer: Unsubscribe;
}

/** Delivers as `clock` advances, with one timer per pending notification. */
export class FakeAlertScheduler implements AlertScheduler {
  permission: PermissionStatus = 'undetermined';
  /** The driver's answer to the system prompt. */
  promptResponse: PermissionStatus = 'granted';
  onPromptResponse?: (status: PermissionStatus) => void;
  isChannelBlocked = false;
  canUseExactAlarms = true;
  shouldFailSchedule = false;
  /** False behaves as iOS does in the background. */
  shouldReportDeliveries = true;
  /** Delays the notifications scheduled from now on, as an inexact alarm does. */
  deliveryDelayMs = 0;
  readonly deliveredNotifications: AlertNotification[] = [];
  readonly openedSettings: AlertSettingsTarget[] = [];

  private readonly pendingEntries = new Map<string, PendingEntry>();
  private eventHandler: AlertEventHandler | null = null;
  private launchEvent: NotificationEvent | null = null;

  constructor(private readonly clock: Clock) {}

  /** Sorted by `fireAt`. */
  get pendingNotifications(): AlertNotification[] {
    return [...this.pendingEntries.values()]
      .map(({ notification }) => notification)
      .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
  }

  async schedule(notification: AlertNotification): Promise<ScheduleResult> {
    if (this.permission !== 'granted') {
      return 'denied';
    }
    if (this.shouldFailSchedule) {
      throw new Error('Scheduling failed: shouldFailSchedule is true');
    }
    this.removePending(notification.id);
    const deliveryMs = Date.parse(notification.fireAt) + this.deliveryDelayMs;
    const cancelTimer = this.clock.setTimeout(
      () => this.deliverNotification(notification),
      deliveryMs - this.clock.getNow().getTime()
    );
    this.pendingEntries.set(notification.id, { notification, cancelTimer });
    return 'scheduled';
  }

  async cancel(notificationId: string): Promise<void> {
    this.removePending(notificationId);
  }

  async cancelAll(): Promise<void> {
    [...this.pendingEntries.keys()].forEach(id => this.removePending(id));
  }

  async listPending(): Promise<string[]> {
    return [...this.pendingEntries.keys()];
  }

  async getAuthorization(): Promise<AlertAuthorization> {
    const { permission, isChannelBlocked, canUseExactAlarms } = this;
    return { permission, isChannelBlocked, canUseExactAlarms };
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResponse;
      this.onPromptResponse?.(this.promptResponse);
    }
  }

  async openSettings(target: AlertSettingsTarget): Promise<void> {
    this.openedSettings.push(target);
  }

  setEventHandler(handler: AlertEventHandler): void {
    this.eventHandler = handler;
  }

  async getLaunchEvent(): Promise<NotificationEvent | null> {
    const event = this.launchEvent;
    this.launchEvent = null;
    return event;
  }

  /** Makes the next launch the result of a tap on the notification. */
  setLaunchNotification({ id }: AlertNotification): void {
    this.launchEvent = { type: 'pressed', notificationId: id };
  }

  async pressNotification({ id }: AlertNotification): Promise<void> {
    await this.eventHandler?.({ type: 'pressed', notificationId: id });
  }

  async pressMovedAction({ id }: AlertNotification): Promise<void> {
    await this.eventHandler?.({
      type: 'movedActionPressed',
      notificationId: id,
    });
  }

  /** Reports a change made in Settings, as Android does with the app closed. */
  async reportAuthorizationChange(): Promise<void> {
    await this.eventHandler?.({ type: 'authorizationChanged' });
  }

  private deliverNotification(notification: AlertNotification): void {
    const notificationId = notification.id;
    this.pendingEntries.delete(notificationId);
    if (this.permission !== 'granted' || this.isChannelBlocked) {
      return;
    }
    this.deliveredNotifications.push(notification);
    if (this.shouldReportDeliveries) {
      void this.eventHandler?.({ type: 'delivered', notificationId });
    }
  }

  private removePending(notificationId: string): void {
    this.pendingEntries.get(notificationId)?.cancelTimer();
    this.pendingEntries.delete(notificationId);
  }
}
