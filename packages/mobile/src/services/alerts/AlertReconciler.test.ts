import { launchHarness } from '../../../test/alerts/AlertHarness';
import { flushPromises } from '../../../test/flushPromises';
import {
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';
import { HOUR_MS } from '../../domain/time';

const SWEEP_START = parseLocalTime('2026-05-14 08:00').toISOString();
const ALERT_TIMES = ['2026-05-13 20:00', '2026-05-14 07:00'];

let harness;
let scheduler;

beforeEach(async () => {
  harness = await launchHarness();
  scheduler = harness.alertScheduler;
});

test('parking schedules an alert for each default lead time', async () => {
  await harness.saveLocation();

  expect(harness.listPendingTimes()).toEqual(ALERT_TIMES);
});

test('moving the car replaces the sweep’s alerts with the next one’s', async () => {
  const id = await harness.saveLocation();

  await harness.updateLocation(id, { movedForOccurrence: SWEEP_START });

  expect(harness.listPendingTimes()).toEqual([
    '2026-05-27 20:00',
    '2026-05-28 07:00',
  ]);
});

test('quiet hours move a single 12-hour alert to their end', async () => {
  await harness.saveLocation();

  await harness.updateSettings({
    leadMinutes: [720],
    quietStart: '22:00',
    quietEnd: '07:00',
  });

  expect(harness.listPendingTimes()).toEqual(['2026-05-14 07:00']);
});

test.each([{ parkedHere: false }, { muted: true }, { deletedAt: SWEEP_START }])(
  'the change %j cancels every notification',
  async changes => {
    const id = await harness.saveLocation();

    await harness.updateLocation(id, changes);

    expect(scheduler.pendingNotifications).toEqual([]);
  }
);

test('renaming a location updates its notifications', async () => {
  const id = await harness.saveLocation();

  await harness.updateLocation(id, { nickname: 'Work' });

  expect(scheduler.pendingNotifications[0].body).toContain('at Work');
});

test('turning sound off updates pending notifications', async () => {
  await harness.saveLocation();

  await harness.updateSettings({ sound: false });

  expect(scheduler.pendingNotifications[0].hasSound).toBe(false);
});

test('a reconcile with no change calls neither the OS nor storage', async () => {
  await harness.saveLocation();
  const schedule = jest.spyOn(scheduler, 'schedule');
  const setEntries = jest.spyOn(harness.storage, 'setEntries');

  await harness.alertService.reconcileAlerts();

  expect(schedule).not.toHaveBeenCalled();
  expect(setEntries).not.toHaveBeenCalled();
});

test('a change during a reconcile is applied after it', async () => {
  const id = await harness.saveLocation();
  const pendingIds = await scheduler.listPending();
  let resolvePendingIds;
  jest
    .spyOn(scheduler, 'listPending')
    .mockReturnValueOnce(new Promise(resolve => (resolvePendingIds = resolve)));
  await harness.updateLocation(id, {
    rules: [buildRule({ startTime: '09:00' })],
  });

  await harness.updateLocation(id, {
    rules: [buildRule({ startTime: '09:30' })],
  });
  resolvePendingIds(pendingIds);
  await flushPromises();

  expect(harness.listPendingTimes()).toEqual([
    '2026-05-13 21:30',
    '2026-05-14 08:30',
  ]);
});

describe('an app that is never reopened', () => {
  beforeEach(async () => {
    await harness.advanceTo('2026-07-22 12:00');
    await harness.saveLocation();
    harness.restartProcess();
  });

  test('notifies after a 21-day gap without background events', async () => {
    scheduler.shouldReportDeliveries = false;

    await harness.advanceTo('2026-08-13 08:00');

    const { fireAt } = scheduler.deliveredNotifications.at(-1);
    expect(formatLocalTime(fireAt)).toBe('2026-08-12 20:00');
  });

  test('extends the plan on a background delivery event', async () => {
    await harness.advanceTo('2026-08-12 20:00');

    expect(harness.listPendingTimes()).toEqual(['2026-08-13 07:00']);
  });
});

describe('an overdue notification', () => {
  let id;

  beforeEach(async () => {
    scheduler.deliveryDelayMs = 24 * HOUR_MS;
    id = await harness.saveLocation();
    await harness.advanceTo('2026-05-13 20:30');
  });

  test('stays pending across a restart', async () => {
    await harness.launchApp();

    expect(harness.listPendingTimes()).toEqual(ALERT_TIMES);
  });

  test('is canceled when the car is moved', async () => {
    await harness.updateLocation(id, { movedForOccurrence: SWEEP_START });

    expect(harness.listPendingTimes()).not.toContain(ALERT_TIMES[0]);
  });

  test('is canceled when its sweep ends', async () => {
    await harness.advanceTo('2026-05-14 10:00');

    expect(harness.listPendingTimes()).not.toContain(ALERT_TIMES[0]);
  });
});

describe('failures', () => {
  test('one failed schedule call does not stop the others', async () => {
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error());

    await harness.saveLocation();

    expect(harness.listPendingTimes()).toEqual(['2026-05-14 07:00']);
  });

  test('a failed cancel call does not stop scheduling', async () => {
    await harness.saveLocation();
    jest.spyOn(scheduler, 'cancel').mockRejectedValue(new Error());

    await harness.updateSettings({ leadMinutes: [30] });

    expect(harness.listPendingTimes()).toContain('2026-05-14 07:30');
  });

  test.each(['schedule', 'listPending', 'getAuthorization'])(
    'a failed %s call is retried after a minute',
    async methodName => {
      jest.spyOn(scheduler, methodName).mockRejectedValueOnce(new Error());
      await harness.saveLocation();

      await harness.advanceTo('2026-05-13 12:01');

      expect(harness.listPendingTimes()).toEqual(ALERT_TIMES);
    }
  );

  test('a failed storage write does not stop scheduling', async () => {
    scheduler.permission = 'undetermined';
    await harness.saveLocation();
    harness.storage.shouldFailWrites = true;

    await harness.alertService.requestPermission();

    expect(harness.listPendingTimes()).toEqual(ALERT_TIMES);
  });

  test('a failed storage read cancels nothing', async () => {
    await harness.saveLocation();
    harness.storage.shouldFailReads = true;

    await harness.launchApp();

    expect(harness.listPendingTimes()).toEqual(ALERT_TIMES);
  });
});
