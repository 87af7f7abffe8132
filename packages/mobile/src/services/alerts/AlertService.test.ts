import { launchHarness } from '../../../test/alerts/AlertHarness';
import { formatLocalTime } from '../../../test/builders';

let harness;
let scheduler;

function getAlertState() {
  return harness.alertService.state.getState();
}

beforeEach(async () => {
  harness = await launchHarness();
  scheduler = harness.alertScheduler;
});

describe('permission', () => {
  beforeEach(async () => {
    scheduler.permission = 'undetermined';
    await harness.saveLocation();
  });

  test('is not requested at launch', async () => {
    await harness.launchApp();

    expect(getAlertState().authorization.permission).toBe('undetermined');
  });

  test('schedules the alerts once granted', async () => {
    await harness.alertService.requestPermission();

    expect(harness.listPendingTimes()).toHaveLength(2);
  });

  test('is prompted for once by concurrent requests', async () => {
    scheduler.promptResponse = 'denied';
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');

    await Promise.all([
      harness.alertService.requestPermission(),
      harness.alertService.requestPermission(),
    ]);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is read again on return from Settings', async () => {
    scheduler.permission = 'granted';

    await harness.reopenApp();

    expect(getAlertState().authorization.permission).toBe('granted');
  });

  test('schedules the alerts when granted with the app closed', async () => {
    harness.restartProcess();
    scheduler.permission = 'granted';

    await scheduler.reportAuthorizationChange();

    expect(harness.listPendingTimes()).toHaveLength(2);
  });
});

describe('denied exact alarms', () => {
  beforeEach(async () => {
    scheduler.canUseExactAlarms = false;
    await harness.saveLocation();
  });

  test('do not stop scheduling', () => {
    expect(harness.listPendingTimes()).toHaveLength(2);
  });

  test('are reported for the banner', () => {
    expect(getAlertState().authorization.canUseExactAlarms).toBe(false);
  });

  test('have their own Settings page', async () => {
    await harness.alertService.openSettings('exactAlarms');

    expect(scheduler.openedSettings).toEqual(['exactAlarms']);
  });

  test('recreate every notification once allowed', async () => {
    const schedule = jest.spyOn(scheduler, 'schedule');
    scheduler.canUseExactAlarms = true;

    await harness.alertService.reconcileAlerts();

    expect(schedule.mock.calls.flat()).toEqual(scheduler.pendingNotifications);
  });
});

describe('a test alert', () => {
  test('fires within seconds despite a reconcile', async () => {
    await harness.alertService.sendTestAlert();
    await harness.reopenApp();

    await harness.advanceTo('2026-05-13 12:00:05');

    expect(scheduler.deliveredNotifications).toMatchObject([{ kind: 'test' }]);
  });

  test.each([
    [{ permission: 'undetermined' }, 'scheduled'],
    [{ permission: 'denied' }, 'denied'],
    [{ isChannelBlocked: true }, 'denied'],
  ])('with %j is %s', async (schedulerFields, expected) => {
    Object.assign(scheduler, schedulerFields);

    expect(await harness.alertService.sendTestAlert()).toBe(expected);
  });
});

describe('with a delivered notification', () => {
  let id;
  let notification;

  beforeEach(async () => {
    id = await harness.saveLocation();
    await harness.advanceTo('2026-05-13 20:00');
    [notification] = scheduler.deliveredNotifications;
  });

  test('a tap selects its location', async () => {
    await scheduler.pressNotification(notification);

    expect(getAlertState().pressedLocationId).toBe(id);
  });

  test('a tap that launches the app selects its location', async () => {
    scheduler.setLaunchNotification(notification);

    await harness.launchApp();

    expect(getAlertState().pressedLocationId).toBe(id);
  });

  test('a tap reported as an event and as the launch is handled once', async () => {
    harness.restartProcess();
    scheduler.setLaunchNotification(notification);
    await scheduler.pressNotification(notification);
    harness.alertService.clearPressedLocation();

    harness.alertService.start();
    await harness.setForeground(true);

    expect(getAlertState().pressedLocationId).toBeNull();
  });

  test('a tap does not select a deleted location', async () => {
    await harness.locationService.deleteLocation(id);

    await scheduler.pressNotification(notification);

    expect(getAlertState().pressedLocationId).toBeNull();
  });

  describe('the moved action with the app closed', () => {
    beforeEach(() => harness.restartProcess());

    test('marks the notification’s sweep as moved', async () => {
      await scheduler.pressMovedAction(notification);

      const { movedForOccurrence } = harness.getLocation(id);
      expect(formatLocalTime(movedForOccurrence)).toBe('2026-05-14 08:00');
    });

    test('cancels the remaining alert before it resolves', async () => {
      await scheduler.pressMovedAction(notification);

      expect(harness.listPendingTimes()).not.toContain('2026-05-14 07:00');
    });

    test('is idempotent', async () => {
      await scheduler.pressMovedAction(notification);
      const expected = harness.getLocation(id);

      await scheduler.pressMovedAction(notification);

      expect(harness.getLocation(id)).toEqual(expected);
    });

    test('does not mark a later sweep as moved', async () => {
      await harness.advanceTo('2026-05-27 21:00');

      await scheduler.pressMovedAction(notification);

      expect(harness.getLocation(id).movedForOccurrence).toBeNull();
    });

    test('leaves the remaining alert if its write fails', async () => {
      harness.storage.shouldFailWrites = true;

      await scheduler.pressMovedAction(notification);

      expect(harness.listPendingTimes()).toContain('2026-05-14 07:00');
    });
  });
});
