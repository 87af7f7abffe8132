import { screen } from '@testing-library/react-native';
import {
  createDevice,
  enterText,
  getButton,
  launchApp,
  listPendingAlertTimes,
  openTab,
  pickTime,
  pressButton,
  pressControl,
  readStoredLocations,
  renderApp,
  saveLocation,
  scanSign,
} from '../app';
import { buildLocation } from '../builders';

test('check 1: a fresh install shows the empty Saved list with a Scan button', async () => {
  await launchApp();

  await openTab('Saved');

  expect(screen.getByText('No saved spots yet')).toBeVisible();
  expect(getButton('Scan a sign')).toBeEnabled();
});

test('check 2: scanning a sign and saving stores its rule and shows a checkmark', async () => {
  const device = await launchApp();
  await scanSign(device, 'STREET CLEANING 2ND & 4TH THU 8AM-10AM');

  await pressButton('Save spot');

  const [location] = await readStoredLocations(device);
  expect(location.rules).toMatchObject([
    {
      weekdays: [4],
      weeksOfMonth: [2, 4],
      startTime: '08:00',
      endTime: '10:00',
    },
  ]);
  expect(screen.getByLabelText('Checkmark')).toBeVisible();
});

describe('with that sign saved on Wednesday 2026-05-13 at 12:00', () => {
  let device;
  beforeEach(async () => {
    device = await launchApp({ now: '2026-05-13 12:00' });
    await scanSign(device, 'STREET CLEANING 2ND & 4TH THU 8AM-10AM');
    await saveLocation(device);
  });

  test('check 3: Location Detail shows May 14 at 08:00, then May 28', () => {
    const [next, following] = screen.getAllByLabelText(/^Thursday, /);

    expect(next).toHaveAccessibleName(/May 14, 8:00 AM/);
    expect(following).toHaveAccessibleName(/May 28, 8:00 AM/);
  });

  test('check 4: Parked here leaves alerts pending at 20:00 and 07:00', async () => {
    await pressControl('radio', 'Not parked here');

    await pressControl('radio', 'Parked here');

    expect(listPendingAlertTimes(device)).toEqual([
      '2026-05-13 20:00',
      '2026-05-14 07:00',
    ]);
  });

  test('check 5: moving the car shows Moved and cancels both alerts', async () => {
    await pressControl('radio', 'Parked here');

    await pressButton('I’ve moved my car');
    await pressButton('Not now');

    expect(screen.getByText('Moved')).toBeVisible();
    expect(listPendingAlertTimes(device)).toEqual([
      '2026-05-27 20:00',
      '2026-05-28 07:00',
    ]);
  });
});

test('check 6: a gallery photo without GPS cannot be saved until an address is entered', async () => {
  await launchApp();
  await pressButton('Choose from gallery');
  expect(getButton('Save spot')).toBeDisabled();

  await enterText('Street address', '12 Oak St');

  expect(getButton('Save spot')).toBeEnabled();
});

test('check 7: a blank wall gives an explanation and an empty, editable rule', async () => {
  const device = await launchApp();

  await scanSign(device, '');

  expect(screen.getByText('Couldn’t read the schedule')).toBeVisible();
  expect(
    screen.getAllByRole('checkbox', { name: /day$/, checked: false })
  ).toHaveLength(7);
  expect(getButton('Starts, Set time')).toBeEnabled();
});

test('check 8: without camera permission, Scan offers Settings and the gallery works', async () => {
  const device = await createDevice();
  device.permissionProvider.statuses.camera = 'denied';
  await renderApp(device);
  expect(screen.getByText(/uses the camera to read signs/)).toBeVisible();

  await pressButton('Open Settings');
  await pressButton('Choose from gallery');

  expect(device.permissionProvider.openSettingsCount).toBe(1);
  expect(screen.getByText('Schedule found')).toBeVisible();
});

test('check 10: quiet hours of 22:00 to 07:00 move the 12 h alert to 07:00', async () => {
  const device = await launchApp({ locations: [buildLocation()] });
  await openTab('Alerts');
  await pressButton(/^Alert settings/);

  await pressControl('checkbox', '1 hour before');
  await pressControl('switch', 'Quiet hours');
  await pickTime('From', '22:00');
  await pickTime('Until', '07:00');

  expect(listPendingAlertTimes(device)).toEqual(['2026-05-14 07:00']);
});
