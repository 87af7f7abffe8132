import { screen } from '@testing-library/react-native';
import { getButton, launchApp, scanSign } from '../app';
import { lightColors } from '../../src/theme/colors';

let device;
beforeEach(async () => {
  device = await launchApp();
});

test('only the lines that gave the rule are highlighted', async () => {
  await scanSign(device, 'NO PARKING\n8AM 10 AM\nTUESDAY\nSTREET CLEANING');

  expect(screen.getByText('TUESDAY')).toHaveStyle({
    color: lightColors.accent,
  });
  expect(screen.getByText('NO PARKING')).toHaveStyle({
    color: lightColors.text,
  });
});

test('the next sweep and its first alert show before saving', async () => {
  await scanSign(device);

  expect(screen.getByText('Next sweep tomorrow at 8:00 AM')).toBeVisible();
  expect(screen.getByText('We’ll remind you tonight at 8:00 PM')).toBeVisible();
});

test('a sweep in progress warns the driver not to park', async () => {
  await scanSign(device, 'STREET CLEANING WED 11AM-1PM');

  expect(screen.getByText(/it’s being swept now/)).toBeVisible();
});

test('each rule of a sign has its own row', async () => {
  await scanSign(device, 'STREET SWEEPING\nTUES 9AM-11AM\nFRI 1PM-3PM');

  expect(getButton(/^Every Tue, 9:00–11:00 AM/)).toBeVisible();
  expect(getButton(/^Every Fri, 1:00–3:00 PM/)).toBeVisible();
});

test('a clean sign has no row to check', async () => {
  await scanSign(device);

  expect(screen.queryByText('Check this against the sign')).toBeNull();
});

test('a repaired word marks its row and names the cause', async () => {
  await scanSign(device, 'STREET CLEANING\nTHURSDAV 9AM-11AM');

  expect(getButton(/^Every Thu/)).toHaveTextContent(
    /Check this against the sign.*THURSDAV/
  );
});

test('a stacked pole says that other signs are posted', async () => {
  await scanSign(
    device,
    'NO PARKING\n8AM-10AM\nMONDAY\nSTREET CLEANING\n2 HOUR PARKING\n8AM-6PM\nEXCEPT SUNDAY'
  );

  expect(screen.getByText('Other signs are posted here')).toBeVisible();
});

test('Review shows progress while the sign is being read', async () => {
  device.textRecognizer.waitForRecognition = () => new Promise(() => {});

  await scanSign(device);

  expect(screen.getByText('Reading the sign…')).toBeVisible();
});

test('text over the limit is refused with its cause', async () => {
  await scanSign(device, 'MON 8AM-10AM '.repeat(1_000));

  expect(screen.getByText(/too much text/)).toBeVisible();
});

test('a photo that cannot be stored leads to manual entry', async () => {
  device.photoStorage.shouldFailWrites = true;

  await scanSign(device);

  expect(screen.getByText(/We couldn’t open that photo/)).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeVisible();
});
