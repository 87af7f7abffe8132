import { screen } from '@testing-library/react-native';
import {
  enterText,
  getButton,
  launchApp,
  pickTime,
  pressButton,
  pressControl,
  readStoredLocations,
  scanSign,
} from '../app';

let device;
beforeEach(async () => {
  device = await launchApp();
});

async function saveAndReadRules() {
  await pressButton('Save spot');
  const [location] = await readStoredLocations(device);
  return location.rules;
}

async function enterMondayRule(startTime: string, endTime: string) {
  await pressButton('Enter a schedule by hand');
  await pressControl('checkbox', 'Monday');
  await pickTime('Starts', startTime);
  await pickTime('Ends', endTime);
}

test('a rule entered by hand is saved', async () => {
  await enterMondayRule('09:00', '11:30');

  expect(await saveAndReadRules()).toMatchObject([
    { weekdays: [1], weeksOfMonth: [], startTime: '09:00', endTime: '11:30' },
  ]);
});

test('every field of a scanned rule can be edited', async () => {
  await scanSign(device);
  await pressButton(/^2nd & 4th Thu/);

  await pressControl('checkbox', 'Monday');
  await pressControl('checkbox', '4th week');
  await pressControl('checkbox', 'Last week');
  await pickTime('Ends', '11:00');
  await pressButton(/^Months/);
  await pressControl('checkbox', 'June');
  await pressButton(/^Side of the street/);
  await pressControl('radio', 'Odd side');
  await pressControl('switch', 'Except holidays');
  await pressButton('Done');

  expect(await saveAndReadRules()).toMatchObject([
    {
      weekdays: [1, 4],
      weeksOfMonth: [-1, 2],
      endTime: '11:00',
      months: [6],
      side: 'odd',
      excludeHolidays: true,
    },
  ]);
});

test('a second rule can be added', async () => {
  await scanSign(device);

  await pressButton('Add another');
  await pressControl('checkbox', 'Friday');
  await pickTime('Starts', '13:00');
  await pickTime('Ends', '15:00');
  await pressButton('Done');

  expect(await saveAndReadRules()).toMatchObject([
    { weekdays: [4] },
    { weekdays: [5] },
  ]);
});

test('a rule can be removed', async () => {
  await scanSign(device, 'STREET SWEEPING\nTUES 9AM-11AM\nFRI 1PM-3PM');

  await pressButton(/^Every Tue/);
  await pressButton('Remove');

  expect(await saveAndReadRules()).toMatchObject([{ weekdays: [5] }]);
});

test('a rule without a day cannot be saved', async () => {
  await enterMondayRule('09:00', '11:00');

  await pressControl('checkbox', 'Monday');

  expect(screen.getByText('Pick at least one day to save')).toBeVisible();
  expect(getButton('Save spot')).toBeDisabled();
});

test('equal times cannot be saved', async () => {
  await enterMondayRule('09:00', '09:00');

  expect(
    screen.getByRole('alert', { name: /can’t be the same/ })
  ).toBeVisible();
  expect(getButton('Save spot')).toBeDisabled();
});

test('an overnight span cannot be saved until it is confirmed', async () => {
  await scanSign(device, 'STREET CLEANING MON 10PM-6AM');
  expect(getButton('Save spot')).toBeDisabled();

  await pressButton('Yes, it runs overnight');

  expect(await saveAndReadRules()).toMatchObject([
    { startTime: '22:00', endTime: '06:00' },
  ]);
});

test('an end at midnight needs no confirmation', async () => {
  await scanSign(device, 'STREET CLEANING THU 7PM-MIDNIGHT');

  expect(getButton('Save spot')).toBeEnabled();
});

describe('in the editor of a dated sign', () => {
  beforeEach(async () => {
    await scanSign(device, 'STREET CLEANING 5/20 & 5/21 9AM-2PM');
    await pressButton(/^Wed May 20 & Thu May 21/);
  });

  test('a date can be removed', async () => {
    await pressButton('Remove Wed, May 20, 2026');
    await pressButton('Done');

    expect(await saveAndReadRules()).toMatchObject([
      { sweepDates: ['2026-05-21'] },
    ]);
  });

  test('the last date picked is added, even with the picker still open', async () => {
    await pressButton('Add a date');
    await enterText('Sweep date', '2026-06-02');
    await enterText('Sweep date', '2026-06-03');
    await pressButton('Done');

    expect(await saveAndReadRules()).toMatchObject([
      { sweepDates: ['2026-05-20', '2026-05-21', '2026-06-03'] },
    ]);
  });

  test('switching to weekdays drops the dates', async () => {
    await pressButton('Use weekdays');
    await pressControl('checkbox', 'Friday');
    await pressButton('Done');

    expect(await saveAndReadRules()).toMatchObject([
      { weekdays: [5], sweepDates: [] },
    ]);
  });
});
