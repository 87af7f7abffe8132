import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { AlertScheduler } from '../../AlertScheduler';
import type { PermissionStatus } from '../../PermissionProvider';
import { getLaunchEvent, setEventHandler } from './notifeeEvents';
import {
  ANDROID_CHANNELS,
  createNotifeeNotification,
  createNotifeeTrigger,
  getChannelId,
  IOS_CATEGORY,
} from './notifeeOptions';

export function createNotifeeAlertScheduler(): AlertScheduler {
  let isRegistered = false;

  /** Each call is idempotent, and does nothing on the other platform. */
  async function registerChannelsAndCategory(): Promise<void> {
    if (!isRegistered) {
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.setNotificationCategories([IOS_CATEGORY]);
      isRegistered = true;
    }
  }

  return {
    async schedule(notification) {
      const settings = await notifee.getNotificationSettings();
      if (!isAuthorized(settings)) {
        return 'denied';
      }
      await registerChannelsAndCategory();
      await notifee.createTriggerNotification(
        createNotifeeNotification(notification),
        createNotifeeTrigger(notification.fireAt, canUseExactAlarms(settings))
      );
      return 'scheduled';
    },

    cancel: notificationId => notifee.cancelTriggerNotification(notificationId),

    cancelAll: () => notifee.cancelAllNotifications(),

    listPending: () => notifee.getTriggerNotificationIds(),

    async getAuthorization(hasSound) {
      const settings = await notifee.getNotificationSettings();
      return {
        permission: await getPermission(settings),
        isChannelBlocked: await notifee.isChannelBlocked(
          getChannelId(hasSound)
        ),
        canUseExactAlarms: canUseExactAlarms(settings),
      };
    },

    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      await registerChannelsAndCategory();
    },

    openSettings(target, hasSound) {
      // Notifee's own functions do nothing on iOS.
      if (Platform.OS === 'ios') {
        return Linking.openSettings();
      }
      switch (target) {
        case 'notifications':
          return notifee.openNotificationSettings();
        case 'channel':
          return notifee.openNotificationSettings(getChannelId(hasSound));
        case 'exactAlarms':
          return notifee.openAlarmPermissionSettings();
      }
    },

    setEventHandler,
    getLaunchEvent,
  };
}

async function getPermission(
  settings: NotificationSettings
): Promise<PermissionStatus> {
  if (isAuthorized(settings)) {
    return 'granted';
  }
  // Android reports DENIED before the first prompt too. The channels are
  // created only after a prompt or a grant, so they distinguish the two.
  const isDetermined =
    Platform.OS === 'android'
      ? await notifee.isChannelCreated(getChannelId(true))
      : settings.authorizationStatus === AuthorizationStatus.DENIED;
  return isDetermined ? 'denied' : 'undetermined';
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function canUseExactAlarms({ android }: NotificationSettings): boolean {
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}
