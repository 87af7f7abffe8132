import { launchHarness } from '../../../test/alerts/AlertHarness';
import { flushPromises } from '../../../test/flushPromises';
import { HOUR_MS } from '../../domain/time';

const FIRST_ALERT_TIME = '2026-05-13 20:00';
const LAST_ALERT_TIME = '2026-05-14 07:00';

let harness;
let scheduler;

beforeEach(async () => {
  harness = await launchHarness();
  scheduler = harness.alertScheduler;
});

test('lists the alerts that fired while the app was closed as delivered', async () => {
  scheduler.shouldReportDeliveries = false;
  await harness.saveLocation();
  harness.restartProcess();
  await harness.advanceTo('2026-05-14 12:00');

  await harness.launchApp();

  expect(harness.listStoredTimes('delivered')).toEqual([
    FIRST_ALERT_TIME,
    LAST_ALERT_TIME,
  ]);
});

test('prefers a delivery event to an outdated pending list', async () => {
  await harness.saveLocation();
  const pendingIds = await scheduler.listPending();
  jest.spyOn(scheduler, 'listPending').mockResolvedValue(pendingIds);

  await harness.advanceTo(FIRST_ALERT_TIME);

  expect(harness.listStoredTimes('delivered')).toEqual([FIRST_ALERT_TIME]);
});

test('keeps 30 days of history', async () => {
  const id = await harness.saveLocation();
  await harness.advanceTo('2026-05-14 12:00');
  await harness.updateLocation(id, { parkedHere: false });

  await harness.advanceTo('2026-06-13 00:00');

  expect(harness.listStoredTimes('delivered')).toEqual([LAST_ALERT_TIME]);
});

test('saves the history once storage accepts writes again', async () => {
  scheduler.permission = 'undetermined';
  await harness.saveLocation();
  harness.storage.shouldFailWrites = true;
  await harness.alertService.requestPermission();
  await harness.advanceTo(FIRST_ALERT_TIME);

  harness.storage.shouldFailWrites = false;
  await harness.advanceTo('2026-05-13 20:01');

  expect(harness.listStoredTimes('delivered')).toEqual([FIRST_ALERT_TIME]);
});

test.each([
  ['deleted', id => harness.locationService.deleteLocation(id)],
  ['erased', id => harness.store.update(() => ({ removedRecordIds: [id] }))],
])(
  'drops the history of a location that is %s',
  async (_name, removeLocation) => {
    const id = await harness.saveLocation();
    await harness.advanceTo(FIRST_ALERT_TIME);

    await removeLocation(id);
    await flushPromises();

    expect(harness.store.getState().scheduledAlerts).toEqual([]);
  }
);

test('does not list a canceled alert as delivered', async () => {
  const id = await harness.saveLocation();
  await harness.updateLocation(id, { muted: true });

  await harness.advanceTo(LAST_ALERT_TIME);

  expect(harness.listStoredTimes('delivered')).toEqual([]);
});

test.each([
  { shouldFailSchedule: true },
  { permission: 'denied' },
  { isChannelBlocked: true },
  { deliveryDelayMs: HOUR_MS },
])('lists no delivery for an alert planned with %j', async schedulerFields => {
  Object.assign(scheduler, schedulerFields);
  await harness.saveLocation();

  await harness.advanceTo(FIRST_ALERT_TIME);

  expect(harness.listStoredTimes('delivered')).toEqual([]);
});

describe.each([{ permission: 'denied' }, { isChannelBlocked: true }])(
  'after a change to %j in the background',
  schedulerFields => {
    beforeEach(async () => {
      await harness.saveLocation();
      await harness.setForeground(false);
      Object.assign(scheduler, schedulerFields);
      await harness.advanceTo(FIRST_ALERT_TIME);
      await harness.setForeground(true);
    });

    test.each(['scheduled', 'delivered'])('lists no alert as %s', status => {
      expect(harness.listStoredTimes(status)).toEqual([]);
    });
  }
);
