import {
  buildLocation,
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';
import { DEFAULT_ALERT_SETTINGS } from './alertSettings';
import { planAlerts } from './planAlerts';

const EVERY_DAY = { weekdays: [1, 2, 3, 4, 5, 6, 7], weeksOfMonth: [] };

function planAlertsAt(localTime, locations, settings = DEFAULT_ALERT_SETTINGS) {
  return planAlerts(locations, settings, parseLocalTime(localTime));
}

function listTimes(alerts, kind = 'sweep') {
  return alerts
    .filter(alert => alert.kind === kind)
    .map(({ fireAt }) => formatLocalTime(fireAt));
}

function buildLocations(locationCount, ruleOverrides) {
  return Array.from({ length: locationCount }, () =>
    buildLocation({ rules: [buildRule(ruleOverrides)] })
  );
}

describe('occurrences', () => {
  test('plans every sweep that starts within 14 days', () => {
    const alerts = planAlertsAt(
      '2026-05-13 12:00',
      buildLocations(1, { weeksOfMonth: [] })
    );

    expect(listTimes(alerts)).toEqual([
      '2026-05-13 20:00',
      '2026-05-14 07:00',
      '2026-05-20 20:00',
      '2026-05-21 07:00',
    ]);
  });

  test('plans the next sweep across a 21-day gap', () => {
    const alerts = planAlertsAt('2026-07-23 12:00', [buildLocation()]);

    expect(listTimes(alerts)).toEqual(['2026-08-12 20:00', '2026-08-13 07:00']);
  });

  test('plans the following sweep while one is in progress', () => {
    const alerts = planAlertsAt('2026-07-23 09:00', [buildLocation()]);

    expect(listTimes(alerts)).toEqual(['2026-08-12 20:00', '2026-08-13 07:00']);
  });

  test('plans the following sweep instead of the moved one', () => {
    const location = buildLocation({
      movedForOccurrence: parseLocalTime('2026-05-14 08:00').toISOString(),
    });

    const alerts = planAlertsAt('2026-05-13 12:00', [location]);

    expect(listTimes(alerts)).toEqual(['2026-05-27 20:00', '2026-05-28 07:00']);
  });

  test('alerts for both a Tuesday and a Friday rule', () => {
    const rules = [2, 5].map(weekday =>
      buildRule({ weekdays: [weekday], weeksOfMonth: [] })
    );

    const alerts = planAlertsAt('2026-05-11 12:00', [buildLocation({ rules })]);

    expect(listTimes(alerts)).toEqual(
      expect.arrayContaining(['2026-05-12 07:00', '2026-05-15 07:00'])
    );
  });

  test.each([
    ['is not parked', { parkedHere: false }],
    ['is muted', { muted: true }],
    ['is deleted', { deletedAt: '2026-05-02T00:00:00.000Z' }],
    [
      'has only past dates',
      { rules: [buildRule({ sweepDates: ['2026-04-15'] })] },
    ],
  ])('plans nothing for a location that %s', (_name, overrides) => {
    expect(
      planAlertsAt('2026-05-13 12:00', [buildLocation(overrides)])
    ).toEqual([]);
  });

  test('accepts records without their optional fields', () => {
    const { sweepDates, ...rule } = buildRule();
    const { deletedAt, movedForOccurrence, ...location } = buildLocation({
      rules: [rule],
    });
    const settings = { leadMinutes: [720, 60], sound: true };

    const alerts = planAlertsAt('2026-05-13 12:00', [location], settings);

    expect(listTimes(alerts)).toEqual(['2026-05-13 20:00', '2026-05-14 07:00']);
  });
});

describe('cap', () => {
  test('keeps 57 sweep alerts and 3 refresh alerts', () => {
    const alerts = planAlertsAt(
      '2026-05-13 12:00',
      buildLocations(1000, EVERY_DAY)
    );

    expect(listTimes(alerts, 'sweep')).toHaveLength(57);
    expect(listTimes(alerts, 'refresh')).toHaveLength(3);
  });

  test('prefers a distant next sweep to nearer later sweeps', () => {
    const distantLocation = buildLocation();
    const locations = [...buildLocations(5, EVERY_DAY), distantLocation];

    const alerts = planAlertsAt('2026-07-23 12:00', locations).filter(
      ({ locationId }) => locationId === distantLocation.id
    );

    expect(listTimes(alerts)).toEqual(['2026-08-12 20:00', '2026-08-13 07:00']);
  });

  test('does not depend on the order of locations', () => {
    const locations = buildLocations(70, EVERY_DAY);

    expect(planAlertsAt('2026-05-13 12:00', [...locations].reverse())).toEqual(
      planAlertsAt('2026-05-13 12:00', locations)
    );
  });

  test('sorts both kinds together by fireAt', () => {
    const locations = [buildLocation(), ...buildLocations(5, EVERY_DAY)];

    const times = planAlertsAt('2026-07-23 12:00', locations).map(
      ({ fireAt }) => fireAt
    );

    expect(times).toEqual([...times].sort());
  });
});

describe('refresh alerts', () => {
  test('cover the first three sweeps beyond the window', () => {
    const alerts = planAlertsAt('2026-07-22 12:00', [buildLocation()]);

    expect(listTimes(alerts, 'refresh')).toEqual([
      '2026-08-12 20:00',
      '2026-08-26 20:00',
      '2026-09-09 20:00',
    ]);
  });

  test('cover the first three sweeps beyond the cap', () => {
    // Nine days take 54 alerts, and the tenth day's first alerts take the rest.
    const alerts = planAlertsAt(
      '2026-05-13 12:00',
      buildLocations(3, EVERY_DAY)
    );

    expect(listTimes(alerts, 'refresh')).toEqual(
      Array(3).fill('2026-05-23 20:00')
    );
  });

  test('go to locations whose next sweep the cap excludes', () => {
    const alerts = planAlertsAt(
      '2026-05-13 12:00',
      buildLocations(60, EVERY_DAY)
    );

    expect(new Set(alerts.map(({ locationId }) => locationId)).size).toBe(60);
  });

  test('have the id of the sweep alert that replaces them', () => {
    const locations = [buildLocation()];
    const refreshAlert = planAlertsAt('2026-05-13 12:00', locations).find(
      ({ kind }) => kind === 'refresh'
    );

    const [sweepAlert] = planAlertsAt('2026-05-20 12:00', locations);

    expect(sweepAlert).toEqual({ ...refreshAlert, kind: 'sweep' });
  });
});
