// Converts the app's notifications to Notifee's arguments.

import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertNotification } from '../../../domain/alerts/alertNotification';
import { SECOND_MS } from '../../../domain/time';

/** Notifee launches the app for a press action with this id. */
export const OPEN_ACTION_ID = 'default';
export const MOVED_ACTION_ID = 'moved';
const MOVED_ACTION_TITLE = 'I’ve moved my car';

/** Notifee throws on a past timestamp, and iOS truncates one to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

// A channel's sound is immutable, so the sound setting selects between two.
const SOUND_CHANNEL: AndroidChannel = {
  id: 'sweep-alerts',
  name: 'Sweep alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const SILENT_CHANNEL: AndroidChannel = {
  id: 'sweep-alerts-silent',
  name: 'Sweep alerts without sound',
  importance: AndroidImportance.HIGH,
};
export const ANDROID_CHANNELS = [SOUND_CHANNEL, SILENT_CHANNEL];

export const IOS_CATEGORY: IOSNotificationCategory = {
  id: 'sweep-alert',
  actions: [{ id: MOVED_ACTION_ID, title: MOVED_ACTION_TITLE }],
};

export function getChannelId(hasSound: boolean): string {
  return (hasSound ? SOUND_CHANNEL : SILENT_CHANNEL).id;
}

export function createNotifeeNotification({
  id,
  kind,
  title,
  body,
  hasSound,
}: AlertNotification): Notification {
  const hasMovedAction = kind !== 'test';
  // Android renders the body as HTML, and it contains the driver's nickname.
  const htmlBody = body.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return {
    id,
    title,
    body: Platform.OS === 'android' ? htmlBody : body,
    android: {
      channelId: getChannelId(hasSound),
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      style: { type: AndroidStyle.BIGTEXT, text: htmlBody },
      showTimestamp: true,
      pressAction: { id: OPEN_ACTION_ID },
      actions: hasMovedAction
        ? [{ title: MOVED_ACTION_TITLE, pressAction: { id: MOVED_ACTION_ID } }]
        : [],
    },
    // Notifee throws on a key whose value is undefined.
    ios: {
      interruptionLevel: 'timeSensitive',
      ...(hasSound && { sound: 'default' }),
      ...(hasMovedAction && { categoryId: IOS_CATEGORY.id }),
    },
  };
}

/**
 * Without `alarmManager` Android defers the trigger, and with an exact type but
 * no permission Notifee schedules nothing and reports no error.
 */
export function createNotifeeTrigger(
  fireAt: string,
  canUseExactAlarms: boolean
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(Date.parse(fireAt), Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: {
      type: canUseExactAlarms
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
