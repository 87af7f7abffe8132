import { buildLocation, buildRule } from '../../../test/builders';
import { findRescannedLocation } from './findRescannedLocation';

const METERS_PER_DEGREE_LATITUDE = 111_320;
const HOME = buildLocation();

function buildLocationNorthOfHome(distanceMeters: number) {
  return buildLocation({
    lat: HOME.lat + distanceMeters / METERS_PER_DEGREE_LATITUDE,
  });
}

test('the same rules match at 29 m', () => {
  expect(findRescannedLocation([HOME], buildLocationNorthOfHome(29))).toBe(
    HOME
  );
});

test('the same rules do not match at 31 m', () => {
  expect(
    findRescannedLocation([HOME], buildLocationNorthOfHome(31))
  ).toBeNull();
});

test('the nearest of two matches is returned', () => {
  expect(
    findRescannedLocation(
      [buildLocationNorthOfHome(20), HOME],
      buildLocationNorthOfHome(5)
    )
  ).toBe(HOME);
});

test('a scan without a position does not match', () => {
  expect(
    findRescannedLocation([HOME], buildLocation({ lat: null, lon: null }))
  ).toBeNull();
});

test.each([
  { weekdays: [5] },
  { weeksOfMonth: [1, 3] },
  { startTime: '09:00' },
  { endTime: '11:00' },
  { months: [4, 5] },
  { excludeHolidays: true },
  { sweepDates: ['2026-05-14'] },
])('a rule that differs by %j does not match', overrides => {
  expect(
    findRescannedLocation(
      [HOME],
      buildLocation({ rules: [buildRule(overrides)] })
    )
  ).toBeNull();
});

test('the grouping of days into rules does not matter', () => {
  const saved = buildLocation({ rules: [buildRule({ weekdays: [2, 5] })] });
  const scanned = buildLocation({
    rules: [buildRule({ weekdays: [5] }), buildRule({ weekdays: [2] })],
  });

  expect(findRescannedLocation([saved], scanned)).toBe(saved);
});

test('the even side does not match the odd side', () => {
  const saved = buildLocation({ rules: [buildRule({ side: 'even' })] });
  const scanned = buildLocation({ rules: [buildRule({ side: 'odd' })] });

  expect(findRescannedLocation([saved], scanned)).toBeNull();
});
