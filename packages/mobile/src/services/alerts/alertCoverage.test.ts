import { launchHarness } from '../../../test/alerts/AlertHarness';
import { flushPromises } from '../../../test/flushPromises';
import {
  buildLocation,
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';

let harness;

beforeEach(async () => {
  harness = await launchHarness();
});

describe('scheduled', () => {
  function listAlertTimes(id) {
    return harness
      .getCoverage(id)
      .alerts.map(({ fireAt }) => formatLocalTime(fireAt));
  }

  test('lists only the next sweep’s alerts', async () => {
    const id = await harness.saveLocation({
      rules: [buildRule({ weeksOfMonth: [] })],
    });

    expect(listAlertTimes(id)).toEqual([
      '2026-05-13 20:00',
      '2026-05-14 07:00',
    ]);
  });

  test('omits an alert that the OS refused', async () => {
    jest
      .spyOn(harness.alertScheduler, 'schedule')
      .mockRejectedValueOnce(new Error());

    const id = await harness.saveLocation();

    expect(listAlertTimes(id)).toEqual(['2026-05-14 07:00']);
  });

  test('includes alerts that could not be stored', async () => {
    const id = await harness.saveLocation();
    harness.storage.shouldFailWrites = true;

    await harness.advanceTo('2026-05-14 07:20');

    expect(listAlertTimes(id)).toEqual(['2026-05-14 07:50']);
  });
});

describe('delivered', () => {
  test.each(['07:55', '07:20'])(
    'gives the last alert to a screen whose time is %s',
    async screenTime => {
      const id = await harness.saveLocation();
      await harness.advanceTo('2026-05-14 07:20');
      await harness.advanceTo('2026-05-14 07:55');

      const coverage = harness.getCoverage(
        id,
        parseLocalTime(`2026-05-14 ${screenTime}`)
      );

      expect(coverage).toMatchObject({
        kind: 'delivered',
        alert: { reason: 'fallback' },
      });
    }
  );
});

describe('pending', () => {
  test('applies until a new location is reconciled', async () => {
    const location = buildLocation();

    await harness.locationService.createLocation(location);

    expect(harness.getCoverage(location.id)).toEqual({ kind: 'pending' });
  });

  test('applies until a delivery is reconciled', async () => {
    const id = await harness.saveLocation();

    harness.clock.setNow(parseLocalTime('2026-05-14 07:00'));

    expect(harness.getCoverage(id)).toEqual({ kind: 'pending' });
  });

  test('applies while the permission prompt is open', async () => {
    harness.alertScheduler.permission = 'undetermined';
    jest
      .spyOn(harness.alertScheduler, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));
    const id = await harness.saveLocation();

    harness.alertService.requestPermission();
    await flushPromises();

    expect(harness.getCoverage(id)).toEqual({ kind: 'pending' });
  });
});

describe('notNeeded', () => {
  test.each([
    ['is not parked', { parkedHere: false }],
    [
      'is moved',
      { movedForOccurrence: parseLocalTime('2026-05-14 08:00').toISOString() },
    ],
    [
      'has no upcoming sweep',
      { rules: [buildRule({ sweepDates: ['2026-01-05'] })] },
    ],
  ])('applies to a location that %s', async (_name, changes) => {
    const id = await harness.saveLocation();

    await harness.updateLocation(id, changes);

    expect(harness.getCoverage(id)).toEqual({ kind: 'notNeeded' });
  });

  test('applies during the sweep', async () => {
    const id = await harness.saveLocation();

    await harness.advanceTo('2026-05-14 08:00');

    expect(harness.getCoverage(id)).toEqual({ kind: 'notNeeded' });
  });
});

describe('missing', () => {
  test.each([
    ['permissionUndetermined', { permission: 'undetermined' }],
    ['permissionDenied', { permission: 'denied' }],
    ['channelBlocked', { isChannelBlocked: true }],
    ['schedulingError', { shouldFailSchedule: true }],
  ])('has the cause %s with %j', async (cause, schedulerFields) => {
    Object.assign(harness.alertScheduler, schedulerFields);

    const id = await harness.saveLocation();

    expect(harness.getCoverage(id)).toMatchObject({ kind: 'missing', cause });
  });

  test('has the cause schedulingError when the OS cannot be read', async () => {
    jest
      .spyOn(harness.alertScheduler, 'listPending')
      .mockRejectedValue(new Error());

    const id = await harness.saveLocation();

    expect(harness.getCoverage(id).cause).toBe('schedulingError');
  });

  test('has the cause muted for a muted location', async () => {
    const id = await harness.saveLocation();

    await harness.updateLocation(id, { muted: true });

    expect(harness.getCoverage(id).cause).toBe('muted');
  });

  test('has the cause quietHours when they last until the sweep', async () => {
    await harness.updateSettings({ quietStart: '22:00', quietEnd: '08:00' });
    await harness.advanceTo('2026-05-13 23:00');

    const id = await harness.saveLocation();

    expect(harness.getCoverage(id).cause).toBe('quietHours');
  });

  test('applies after parking again, although an earlier alert was delivered', async () => {
    await harness.updateSettings({ quietStart: '22:00', quietEnd: '08:00' });
    const id = await harness.saveLocation();
    await harness.advanceTo('2026-05-13 23:30');

    await harness.updateLocation(id, { parkedHere: true });

    expect(harness.getCoverage(id).cause).toBe('quietHours');
  });

  test('applies during a sweep if the following one has no alert', async () => {
    await harness.updateSettings({ quietStart: '22:00', quietEnd: '08:00' });
    await harness.advanceTo('2026-05-13 22:30');

    const id = await harness.saveLocation({
      rules: [
        buildRule({ weekdays: [3], startTime: '21:00', endTime: '23:00' }),
        buildRule(),
      ],
    });

    expect(harness.getCoverage(id)).toEqual({
      kind: 'missing',
      cause: 'quietHours',
      occurrenceStart: parseLocalTime('2026-05-14 08:00').toISOString(),
    });
  });

  test('has the cause tooLate within 10 minutes of the sweep', async () => {
    await harness.advanceTo('2026-05-14 07:55');

    const id = await harness.saveLocation();

    expect(harness.getCoverage(id).cause).toBe('tooLate');
  });

  test('has the cause alertLimit when nearer sweeps fill the plan', async () => {
    await Promise.all(Array.from({ length: 60 }, () => harness.saveLocation()));

    const id = await harness.saveLocation({
      rules: [buildRule({ weekdays: [5] })],
    });

    expect(harness.getCoverage(id).cause).toBe('alertLimit');
  });
});
