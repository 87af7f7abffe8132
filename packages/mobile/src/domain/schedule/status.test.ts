import {
  buildLocation,
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';
import { getLocationStatus, getStatusExpiryMs } from './status';

function getStatusAt(localTime, overrides) {
  return getLocationStatus(buildLocation(overrides), parseLocalTime(localTime));
}

describe('for a sweep on 2026-05-14 from 08:00 to 10:00', () => {
  test.each([
    ['2026-05-13 07:59', 'clear'],
    ['2026-05-13 08:00', 'soon'],
    ['2026-05-14 08:00', 'sweeping'],
    ['2026-05-14 09:59', 'sweeping'],
    ['2026-05-14 10:00', 'clear'],
  ])('the status at %s is %s', (localTime, expected) => {
    expect(getStatusAt(localTime).status).toBe(expected);
  });

  test.each([
    ['2026-05-13 12:00', 'moved'],
    ['2026-05-14 09:00', 'moved'],
    ['2026-05-14 10:00', 'clear'],
  ])('the status of a moved car at %s is %s', (localTime, expected) => {
    const movedForOccurrence = '2026-05-14T15:00:00Z';

    expect(getStatusAt(localTime, { movedForOccurrence }).status).toBe(
      expected
    );
  });

  test.each([
    ['2026-05-13 07:00', '2026-05-13 08:00'],
    ['2026-05-13 08:00', '2026-05-14 00:00'],
    ['2026-05-14 00:00', '2026-05-14 08:00'],
    ['2026-05-14 08:00', '2026-05-14 10:00'],
  ])('the status at %s expires at %s', (localTime, expected) => {
    const expiryMs = getStatusExpiryMs(
      getStatusAt(localTime),
      parseLocalTime(localTime)
    );

    expect(formatLocalTime(new Date(expiryMs))).toBe(expected);
  });
});

test.each([
  ['00:40', 'sweeping'],
  ['06:00', 'clear'],
])('Monday 10 PM to 6 AM on Tuesday at %s is %s', (time, expected) => {
  const rules = [
    buildRule({
      weekdays: [1],
      weeksOfMonth: [],
      startTime: '22:00',
      endTime: '06:00',
    }),
  ];

  expect(getStatusAt(`2026-05-12 ${time}`, { rules }).status).toBe(expected);
});

test('a location with no upcoming sweep is clear', () => {
  const rules = [buildRule({ sweepDates: ['2026-04-15'] })];

  expect(getStatusAt('2026-05-13 12:00', { rules })).toMatchObject({
    status: 'clear',
    occurrence: null,
  });
});

test('an unknown zone throws instead of becoming UTC', () => {
  expect(() =>
    getStatusAt('2026-05-13 12:00', { timezone: 'America/Unknown' })
  ).toThrow(RangeError);
});
