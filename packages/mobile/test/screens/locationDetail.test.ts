import { screen } from '@testing-library/react-native';
import {
  createDevice,
  enterText,
  getButton,
  launchLocationDetail,
  listPendingAlertTimes,
  listSavedNicknames,
  openLocation,
  pickTime,
  pressButton,
  pressControl,
  readStoredLocations,
  renderApp,
  setLocalTime,
} from '../app';
import { buildLocation, buildRule } from '../builders';

const FIRST_SWEEP_ALERTS = ['2026-05-13 20:00', '2026-05-14 07:00'];

function getOption(name: string) {
  return screen.getByRole('radio', { name });
}

async function moveCar() {
  await pressButton('I’ve moved my car');
  await pressButton('Not now');
}

test.each([
  '800–898 Valencia St, San Francisco 94110',
  '2nd & 4th Thu, 8:00–10:00 AM',
  'Tomorrow, 8:00 AM',
  'Alerts at 8:00 PM and 7:00 AM',
])('it shows "%s"', async expectedText => {
  await launchLocationDetail();

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a location in another time zone shows its abbreviation', async () => {
  await launchLocationDetail({ timezone: 'America/New_York' });

  expect(screen.getByText('Tomorrow, 8:00 AM EDT')).toBeVisible();
});

describe('parking', () => {
  test('"Not parked here" cancels the alerts', async () => {
    const device = await launchLocationDetail();

    await pressControl('radio', 'Not parked here');

    expect(device.alertScheduler.pendingNotifications).toEqual([]);
  });

  test('"Parked here" schedules the alerts', async () => {
    const device = await launchLocationDetail({ parkedHere: false });

    await pressControl('radio', 'Parked here');

    expect(listPendingAlertTimes(device)).toEqual(FIRST_SWEEP_ALERTS);
  });

  test('neither option is selected while Moved', async () => {
    await launchLocationDetail();

    await moveCar();

    expect(getOption('Parked here')).not.toBeChecked();
    expect(getOption('Not parked here')).not.toBeChecked();
  });

  test.each([
    ['button', 'Undo'],
    ['radio', 'Parked here'],
  ])('the %s "%s" restores the alerts of a moved sweep', async (role, name) => {
    const device = await launchLocationDetail();
    await moveCar();

    await pressControl(role, name);

    expect(listPendingAlertTimes(device)).toEqual(FIRST_SWEEP_ALERTS);
  });

  test('Moved resets when its sweep ends', async () => {
    const device = await launchLocationDetail();
    await moveCar();

    await setLocalTime(device, '2026-05-14 10:00');

    expect(screen.getByText('Clear')).toBeVisible();
  });

  test('a move over 24 hours early waits for a confirmation of its date', async () => {
    const device = await launchLocationDetail({}, '2026-05-14 10:05');

    await pressButton('I’ve moved my car');

    expect(screen.getByText('Moved for Thu, May 28?')).toBeVisible();
    expect(listPendingAlertTimes(device)).toContain('2026-05-28 07:00');
  });

  test('a move just after a daily sweep waits for a confirmation of its date', async () => {
    const rules = [buildRule({ weekdays: [4, 5], weeksOfMonth: [] })];
    await launchLocationDetail({ rules }, '2026-05-14 10:01');

    await pressButton('I’ve moved my car');

    expect(screen.getByText('Moved for Fri, May 15?')).toBeVisible();
  });

  test('the time to park again is after every overlapping sweep', async () => {
    await launchLocationDetail({
      rules: [buildRule(), buildRule({ startTime: '09:00', endTime: '12:00' })],
    });

    await moveCar();

    expect(
      screen.getByText('Park here again tomorrow after 12:00 PM')
    ).toBeVisible();
  });

  test('a confirmed early move cancels that sweep’s alerts', async () => {
    const device = await launchLocationDetail({}, '2026-05-14 10:05');
    await pressButton('I’ve moved my car');

    await pressButton('Yes, I’ve moved it');

    expect(listPendingAlertTimes(device)).toEqual([
      '2026-06-10 20:00',
      '2026-06-11 07:00',
    ]);
  });

  test('a failed write is reported', async () => {
    const device = await launchLocationDetail();
    device.keyValueStorage.shouldFailWrites = true;

    await pressButton('I’ve moved my car');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('a changed rule reschedules the alerts', async () => {
    const device = await launchLocationDetail();
    await pressButton('Edit spot');
    await pressButton(/^2nd & 4th Thu/);
    await pickTime('Starts', '09:00');
    await pressButton('Done');

    await pressButton('Save changes');

    expect(listPendingAlertTimes(device)).toEqual([
      '2026-05-13 21:00',
      '2026-05-14 08:00',
    ]);
  });

  test('a changed nickname shows in Saved', async () => {
    await launchLocationDetail();
    await pressButton('Edit spot');
    await enterText('Nickname', 'Studio');

    await pressButton('Save changes');
    await pressButton('Back');

    expect(listSavedNicknames()).toEqual(['Studio']);
  });
});

describe('deleting', () => {
  test('cancels the alerts', async () => {
    const device = await launchLocationDetail();
    await pressButton('Delete spot');

    await pressButton('Delete');

    expect(screen.getByText('No saved spots yet')).toBeVisible();
    expect(device.alertScheduler.pendingNotifications).toEqual([]);
  });

  test('can be canceled', async () => {
    const device = await launchLocationDetail();
    await pressButton('Delete spot');

    await pressButton('Cancel');

    expect(await readStoredLocations(device)).toHaveLength(1);
  });
});

describe('the map', () => {
  test('is replaced by a note without a position', async () => {
    await launchLocationDetail({ lat: null, lon: null });

    expect(screen.getByLabelText('No map pin')).toBeVisible();
  });

  test('is replaced by the coordinates without a map key', async () => {
    const device = await createDevice({ locations: [buildLocation()] });
    await renderApp({ ...device, StaticMap: null });

    await openLocation('Home');

    expect(screen.getByText('37.7593, -122.4215')).toBeVisible();
  });
});

test('the photo opens full screen', async () => {
  await launchLocationDetail({ photoLocalUri: 'photos/sign.jpg' });

  await pressButton('View the photo of the sign');

  expect(getButton('Close photo')).toBeVisible();
});
