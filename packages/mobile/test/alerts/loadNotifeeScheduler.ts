import {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native/jest-mock';

/**
 * Loads the adapter for `platform` with only Notifee's native module mocked, so
 * that Notifee's own JavaScript still validates every argument.
 */
export function loadNotifeeScheduler(platform: 'android' | 'ios') {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  const settings = {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.ENABLED },
  };
  const channelIds = new Set<string>();
  const mockMethod = (result?: unknown) => jest.fn().mockResolvedValue(result);
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: mockMethod(),
    cancelAllNotificationsWithIds: mockMethod(),
    cancelDisplayedNotification: mockMethod(),
    cancelTriggerNotification: mockMethod(),
    createChannels: jest.fn(async (channels: { id: string }[]) =>
      channels.forEach(({ id }) => channelIds.add(id))
    ),
    createTriggerNotification: mockMethod(),
    getInitialNotification: mockMethod(null),
    getNotificationSettings: mockMethod(settings),
    getTriggerNotificationIds: mockMethod([]),
    isChannelBlocked: mockMethod(false),
    isChannelCreated: async (id: string) => channelIds.has(id),
    openAlarmPermissionSettings: mockMethod(),
    openNotificationSettings: mockMethod(),
    requestPermission: mockMethod(settings),
    setNotificationCategories: mockMethod(),
  };
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;

  const { createNotifeeAlertScheduler } = jest.requireActual(
    '../../src/adapters/native/alerts/notifeeAlertScheduler'
  );
  return {
    scheduler: createNotifeeAlertScheduler(),
    notifee: jest.requireActual('@notifee/react-native').default,
    linking: reactNative.Linking,
    nativeModule,
    settings,
  };
}
