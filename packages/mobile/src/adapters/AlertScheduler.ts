import type { AlertNotification } from '../domain/alerts/alertNotification';
import type { PermissionStatus } from './PermissionProvider';

export interface AlertAuthorization {
  permission: PermissionStatus;
  /** Whether the Android channel in use is turned off. Always false on iOS. */
  isChannelBlocked: boolean;
  /** When false, Android can deliver an hour late. Always true on iOS. */
  canUseExactAlarms: boolean;
}

export type ScheduleResult = 'scheduled' | 'denied';

export type AlertSettingsTarget = 'notifications' | 'channel' | 'exactAlarms';

export interface NotificationEvent {
  /** iOS reports `delivered` only in the foreground. */
  type: 'delivered' | 'pressed' | 'movedActionPressed';
  notificationId: string;
}

/** Only Android reports `authorizationChanged`. */
export type AlertEvent = NotificationEvent | { type: 'authorizationChanged' };

/** In the background, the OS may end the process once the promise settles. */
export type AlertEventHandler = (event: AlertEvent) => Promise<void>;

/** The OS's local notifications. `hasSound` selects the Android channel. */
export interface AlertScheduler {
  /** Replaces a pending notification with the same id. Rejects on an OS error. */
  schedule(notification: AlertNotification): Promise<ScheduleResult>;
  /** Cancels a pending notification. A displayed one is unaffected. */
  cancel(notificationId: string): Promise<void>;
  /** Removes every pending and displayed notification. */
  cancelAll(): Promise<void>;
  /** Returns the ids of undelivered notifications, overdue ones included. */
  listPending(): Promise<string[]>;
  getAuthorization(hasSound: boolean): Promise<AlertAuthorization>;
  /** Shows the system prompt, and resolves once it is answered. */
  requestPermission(): Promise<void>;
  openSettings(target: AlertSettingsTarget, hasSound: boolean): Promise<void>;
  /** Sets the handler for foreground and background. Call it once per process. */
  setEventHandler(handler: AlertEventHandler): void;
  /** Returns the tap that launched the app, if any. */
  getLaunchEvent(): Promise<NotificationEvent | null>;
}
