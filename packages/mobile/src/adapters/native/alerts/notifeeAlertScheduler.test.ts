import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native/jest-mock';
import { loadNotifeeScheduler } from '../../../../test/alerts/loadNotifeeScheduler';

const NOTIFICATION = {
  id: 'alert-1',
  kind: 'sweep',
  title: 'Move your car by 8:00 AM',
  body: 'Street sweeping at <A&B> starts today at 8:00 AM.',
  fireAt: '2099-05-14T14:00:00.000Z',
  hasSound: true,
};

let scheduler, nativeModule, settings, linking;

/** Returns the arguments that reach the native module. */
async function scheduleNotification(overrides) {
  await scheduler.schedule({ ...NOTIFICATION, ...overrides });
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { ...notification, trigger };
}

describe('on Android', () => {
  beforeEach(() => {
    ({ scheduler, nativeModule, settings } = loadNotifeeScheduler('android'));
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['NOT_SUPPORTED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('the alarm setting %s selects %s', async (setting, alarmType) => {
    settings.android.alarm = AndroidNotificationSetting[setting];

    const { trigger } = await scheduleNotification();

    expect(trigger).toMatchObject({
      timestamp: Date.parse(NOTIFICATION.fireAt),
      alarmManager: { type: AlarmType[alarmType] },
    });
  });

  test.each([
    [true, 'default'],
    [false, undefined],
  ])(
    'hasSound %s selects a high-importance channel with sound %s',
    async (hasSound, expected) => {
      const { android } = await scheduleNotification({ hasSound });

      const [channels] = nativeModule.createChannels.mock.lastCall;
      const { sound, importance } = channels.find(
        ({ id }) => id === android.channelId
      );
      expect([sound, importance]).toEqual([expected, AndroidImportance.HIGH]);
    }
  );

  test('a notification has the app’s small icon', async () => {
    expect((await scheduleNotification()).android.smallIcon).toBe(
      'ic_notification'
    );
  });

  test('a tap launches the app and the moved action does not', async () => {
    const { android } = await scheduleNotification();

    expect(android.pressAction.launchActivity).toBe('default');
    expect(android.actions[0].pressAction).toEqual({ id: 'moved' });
  });

  test('a test alert has no action', async () => {
    expect(
      (await scheduleNotification({ kind: 'test' })).android.actions
    ).toBeUndefined();
  });

  test('markup in the body is escaped', async () => {
    expect((await scheduleNotification()).body).toContain('&lt;A&amp;B>');
  });

  test('DENIED is undetermined before the first prompt', async () => {
    settings.authorizationStatus = AuthorizationStatus.DENIED;

    expect((await scheduler.getAuthorization(true)).permission).toBe(
      'undetermined'
    );
  });

  test('DENIED is denied after a prompt', async () => {
    settings.authorizationStatus = AuthorizationStatus.DENIED;

    await scheduler.requestPermission();

    expect((await scheduler.getAuthorization(true)).permission).toBe('denied');
  });

  test('only the channel in use counts as blocked', async () => {
    nativeModule.isChannelBlocked.mockImplementation(
      async id => id === 'sweep-alerts-silent'
    );

    expect((await scheduler.getAuthorization(false)).isChannelBlocked).toBe(
      true
    );
    expect((await scheduler.getAuthorization(true)).isChannelBlocked).toBe(
      false
    );
  });

  test.each([
    ['notifications', 'openNotificationSettings', [null]],
    ['channel', 'openNotificationSettings', ['sweep-alerts']],
    ['exactAlarms', 'openAlarmPermissionSettings', []],
  ])(
    'the Settings target %s calls %s',
    async (target, methodName, expected) => {
      await scheduler.openSettings(target, true);

      expect(nativeModule[methodName]).toHaveBeenCalledWith(...expected);
    }
  );
});

describe('on iOS', () => {
  beforeEach(() => {
    ({ scheduler, nativeModule, settings, linking } =
      loadNotifeeScheduler('ios'));
  });

  test('a notification is time-sensitive plain text with sound', async () => {
    expect(await scheduleNotification()).toMatchObject({
      id: NOTIFICATION.id,
      body: NOTIFICATION.body,
      ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
    });
  });

  test('a silent notification has no sound key', async () => {
    expect(
      (await scheduleNotification({ hasSound: false })).ios
    ).not.toHaveProperty('sound');
  });

  test('a notification’s category has the moved action', async () => {
    const { ios } = await scheduleNotification();

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: ios.categoryId,
        actions: [{ id: 'moved', title: 'I’ve moved my car' }],
      },
    ]);
  });

  test('a time that has passed is moved to the future', async () => {
    const nowMs = Date.now();

    const { trigger } = await scheduleNotification({
      fireAt: new Date(nowMs - 1).toISOString(),
    });

    expect(trigger.timestamp).toBeGreaterThan(nowMs);
  });

  test('schedule returns denied without permission', async () => {
    settings.authorizationStatus = AuthorizationStatus.DENIED;

    expect(await scheduler.schedule(NOTIFICATION)).toBe('denied');
  });

  test('cancel affects only a pending notification', async () => {
    await scheduler.cancel('alert-1');

    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith(
      'alert-1'
    );
  });

  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
  ])('%s is %s', async (status, expected) => {
    settings.authorizationStatus = AuthorizationStatus[status];

    expect(await scheduler.getAuthorization(true)).toEqual({
      permission: expected,
      isChannelBlocked: false,
      canUseExactAlarms: true,
    });
  });

  test('Settings opens through Linking', async () => {
    await scheduler.openSettings('notifications', true);

    expect(linking.openSettings).toHaveBeenCalled();
  });
});
