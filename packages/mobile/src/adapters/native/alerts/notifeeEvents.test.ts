import { EventType } from '@notifee/react-native/jest-mock';
import { loadNotifeeScheduler } from '../../../../test/alerts/loadNotifeeScheduler';

const notificationId = 'alert-1';

function buildDetail(actionId) {
  return {
    notification: { id: notificationId },
    pressAction: { id: actionId },
  };
}

let scheduler, notifee, nativeModule;

beforeEach(() => {
  ({ scheduler, notifee, nativeModule } = loadNotifeeScheduler('ios'));
});

describe.each(['onForegroundEvent', 'onBackgroundEvent'])('%s', methodName => {
  let handler;
  let emitEvent;

  beforeEach(() => {
    const subscribe = jest.spyOn(notifee, methodName);
    handler = jest.fn(async () => {});
    scheduler.setEventHandler(handler);
    [emitEvent] = subscribe.mock.lastCall;
  });

  test.each([
    ['DELIVERED', { type: 'delivered', notificationId }],
    ['PRESS', { type: 'pressed', notificationId }],
    ['ACTION_PRESS', { type: 'movedActionPressed', notificationId }],
    ['APP_BLOCKED', { type: 'authorizationChanged' }],
    ['CHANNEL_BLOCKED', { type: 'authorizationChanged' }],
  ])('converts %s', async (typeName, expected) => {
    await emitEvent({
      type: EventType[typeName],
      detail: buildDetail('moved'),
    });

    expect(handler).toHaveBeenCalledWith(expected);
  });

  test('ignores the event that scheduling causes', async () => {
    await emitEvent({
      type: EventType.TRIGGER_NOTIFICATION_CREATED,
      detail: buildDetail('default'),
    });

    expect(handler).not.toHaveBeenCalled();
  });

  test('dismisses the notification after the moved action', async () => {
    await emitEvent({
      type: EventType.ACTION_PRESS,
      detail: buildDetail('moved'),
    });

    expect(nativeModule.cancelDisplayedNotification).toHaveBeenCalledWith(
      notificationId
    );
  });
});

test.each([
  ['a tap', buildDetail('default'), { type: 'pressed', notificationId }],
  ['the moved action', buildDetail('moved'), null],
  ['the app icon', null, null],
])(
  'getLaunchEvent converts a launch by %s',
  async (_name, launch, expected) => {
    nativeModule.getInitialNotification.mockResolvedValue(launch);

    expect(await scheduler.getLaunchEvent()).toEqual(expected);
  }
);
