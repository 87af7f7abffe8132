import notifee, { type Event, EventType } from '@notifee/react-native';
import type {
  AlertEvent,
  AlertEventHandler,
  NotificationEvent,
} from '../../AlertScheduler';
import { MOVED_ACTION_ID, OPEN_ACTION_ID } from './notifeeOptions';

export function setEventHandler(handler: AlertEventHandler): void {
  async function handleEvent(event: Event): Promise<void> {
    const alertEvent = convertEvent(event);
    if (!alertEvent) {
      return;
    }
    await handler(alertEvent);
    if (alertEvent.type === 'movedActionPressed') {
      await notifee.cancelDisplayedNotification(alertEvent.notificationId);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));
}

export async function getLaunchEvent(): Promise<NotificationEvent | null> {
  const launch = await notifee.getInitialNotification();
  const notificationId = launch?.notification.id;
  // A launch that names no action counts as a tap.
  const actionId = launch?.pressAction?.id ?? OPEN_ACTION_ID;
  return notificationId && actionId === OPEN_ACTION_ID
    ? { type: 'pressed', notificationId }
    : null;
}

function convertEvent({ type, detail }: Event): AlertEvent | null {
  if (type === EventType.APP_BLOCKED || type === EventType.CHANNEL_BLOCKED) {
    return { type: 'authorizationChanged' };
  }
  const notificationId = detail.notification?.id;
  if (!notificationId) {
    return null;
  }
  switch (type) {
    case EventType.DELIVERED:
      return { type: 'delivered', notificationId };
    case EventType.PRESS:
      return { type: 'pressed', notificationId };
    case EventType.ACTION_PRESS:
      return detail.pressAction?.id === MOVED_ACTION_ID
        ? { type: 'movedActionPressed', notificationId }
        : null;
    default:
      return null;
  }
}
