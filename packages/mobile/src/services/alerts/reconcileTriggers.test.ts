import { launchHarness } from '../../../test/alerts/AlertHarness';

let harness;

beforeEach(async () => {
  harness = await launchHarness();
});

test('entering the foreground recreates every notification', async () => {
  await harness.saveLocation();
  const expected = harness.alertScheduler.pendingNotifications;
  const schedule = jest.spyOn(harness.alertScheduler, 'schedule');

  await harness.reopenApp();

  expect(schedule.mock.calls.flat()).toEqual(expected);
});

test('a notification that is about to fire is not recreated', async () => {
  await harness.saveLocation();
  await harness.advanceTo('2026-05-13 19:59:59');
  const [notification] = harness.alertScheduler.pendingNotifications;
  const schedule = jest.spyOn(harness.alertScheduler, 'schedule');

  await harness.reopenApp();

  expect(schedule).not.toHaveBeenCalledWith(notification);
});

test('an alert becomes delivered in the foreground without an event', async () => {
  harness.alertScheduler.shouldReportDeliveries = false;
  await harness.advanceTo('2026-05-13 19:55');
  await harness.saveLocation();

  await harness.advanceTo('2026-05-13 20:00');

  expect(harness.listStoredTimes('delivered')).toEqual(['2026-05-13 20:00']);
});

test('entering the background stops the timer', async () => {
  await harness.setForeground(false);

  expect(harness.clock.timerCount).toBe(0);
});

test('a reconcile in the background starts no timer', async () => {
  await harness.setForeground(false);

  await harness.alertService.reconcileAlerts();

  expect(harness.clock.timerCount).toBe(0);
});

test('a stopped service ignores changes', async () => {
  harness.stopService();

  await harness.saveLocation();
  await harness.reopenApp();
  await harness.advanceTo('2026-05-13 18:00');

  expect(harness.alertScheduler.pendingNotifications).toEqual([]);
});
