import { screen, within } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  launchApp,
  listSavedNicknames,
  pressButton,
  setLocalTime,
} from '../app';
import { buildLocation, buildRule } from '../builders';

const HOME = buildLocation();
const WORK = buildLocation({
  nickname: 'Work',
  street: 'Townsend St',
  parkedHere: false,
  rules: [buildRule({ weekdays: [5], weeksOfMonth: [] })],
});
const EXPIRED = buildLocation({
  nickname: 'Expired',
  parkedHere: false,
  rules: [buildRule({ sweepDates: ['2026-04-15'] })],
});

test('rows are sorted by next sweep, and one without a sweep is last', async () => {
  await launchApp({ locations: [EXPIRED, WORK, HOME] });

  expect(listSavedNicknames()).toEqual(['Home', 'Work', 'Expired']);
});

test.each([
  ['2026-05-13 07:59', 'Clear', '1d 0h'],
  ['2026-05-13 08:00', 'Soon', '1d 0h'],
  ['2026-05-13 12:00', 'Soon', '20h 00m'],
  ['2026-05-14 07:17:50', 'Soon', '42:10'],
  ['2026-05-14 09:17:50', 'Sweeping now', 'Ends in 42:10'],
  ['2026-05-14 10:00', 'Clear', '13d 22h'],
])(
  'when the clock reaches %s, the row shows %s and %s',
  async (time, expectedChip, expectedCountdown) => {
    const device = await launchApp({
      now: '2026-05-12 12:00',
      locations: [HOME],
    });

    await setLocalTime(device, time);

    const row = within(getButton(/^Home\. /));
    expect(row.getByText(expectedChip)).toBeVisible();
    expect(row.getByText(expectedCountdown)).toBeVisible();
  }
);

test('a parked location whose dates have passed shows no bell', async () => {
  await launchApp({ locations: [{ ...EXPIRED, parkedHere: true }] });

  expect(getButton(/^Expired\. /)).toHaveAccessibleName(/Alerts off$/);
});

describe('search', () => {
  beforeEach(() => launchApp({ locations: [HOME, WORK] }));

  test('filters the rows', async () => {
    await enterText('Search by name or address', 'townsend');

    expect(listSavedNicknames()).toEqual(['Work']);
  });

  test('without a result says so', async () => {
    await enterText('Search by name or address', 'airport');

    expect(screen.getByText('No spots match')).toBeVisible();
  });

  test('can be cleared', async () => {
    await enterText('Search by name or address', 'airport');

    await pressButton('Clear search');

    expect(listSavedNicknames()).toEqual(['Home', 'Work']);
  });
});

describe('the summary', () => {
  test('states the next alert', async () => {
    await launchApp({ locations: [HOME] });

    expect(screen.getByText('Alert tonight at 8:00 PM')).toBeVisible();
  });

  test('tells the driver to move during a sweep', async () => {
    await launchApp({ now: '2026-05-14 08:01', locations: [HOME] });

    expect(screen.getByText('Move your car now')).toBeVisible();
  });

  test('says when no location is parked', async () => {
    await launchApp({ locations: [WORK] });

    expect(screen.getByText('Not parked at a saved spot')).toBeVisible();
  });

  test('confirms a move', async () => {
    await launchApp({ locations: [HOME] });

    await pressButton('I’ve moved my car');
    await pressButton('Not now');

    expect(screen.getByText('You’re all set')).toBeVisible();
  });

  test('shows a second car that must still move instead of the moved one', async () => {
    const van = buildLocation({
      nickname: 'Van',
      rules: [buildRule({ startTime: '09:00' })],
    });
    await launchApp({ locations: [HOME, van] });

    await pressButton('I’ve moved my car');
    await pressButton('Not now');

    expect(screen.getByText('Van · Valencia St')).toBeVisible();
  });
});
