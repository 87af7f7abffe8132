import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDevice,
  enterText,
  flushUpdates,
  getButton,
  launchApp,
  pressButton,
  readStoredLocations,
  renderApp,
  saveLocation,
  scanSign,
} from '../app';
import { buildLocation } from '../builders';
import { MAX_LOCATION_COUNT } from '../../src/domain/limits';

describe('after a scan', () => {
  let device;
  beforeEach(async () => {
    device = await createDevice();
    device.alertScheduler.permission = 'undetermined';
    await renderApp(device);
    await scanSign(device);
  });

  test('notification permission is requested by Save, not before', async () => {
    expect(device.alertScheduler.permission).toBe('undetermined');

    await pressButton('Save spot');

    expect(screen.getByText('First alert tonight at 8:00 PM')).toBeVisible();
  });

  test('the confirmation promises no alert if notifications are refused', async () => {
    device.alertScheduler.promptResponse = 'denied';

    await pressButton('Save spot');

    expect(screen.getByText('No alert: notifications are off')).toBeVisible();
  });

  test('the checkmark comes with one haptic', async () => {
    await saveLocation(device);

    expect(device.hapticFeedback.successCount).toBe(1);
  });

  test('a double tap on Save creates one location', async () => {
    const saveButton = getButton('Save spot');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readStoredLocations(device)).toHaveLength(1);
  });

  test('a failed write is shown instead of the checkmark', async () => {
    device.keyValueStorage.shouldFailWrites = true;

    await pressButton('Save spot');

    expect(screen.getByText(/Couldn’t save this spot/)).toBeVisible();
    expect(screen.queryByLabelText('Checkmark')).toBeNull();
  });

  test('Save can be retried after a failed write without losing edits', async () => {
    await enterText('Nickname', 'Home');
    device.keyValueStorage.shouldFailWrites = true;
    await pressButton('Save spot');
    device.keyValueStorage.shouldFailWrites = false;

    await pressButton('Save spot');

    expect(await readStoredLocations(device)).toMatchObject([
      { nickname: 'Home' },
    ]);
  });

  test('a blank nickname cannot be saved', async () => {
    await enterText('Nickname', '  ');

    expect(screen.getByText('Give this spot a name')).toBeVisible();
    expect(getButton('Save spot')).toBeDisabled();
  });

  test('an edited location opens in Location Detail after Save', async () => {
    await enterText('Nickname', ' Mom’s   house ');

    await saveLocation(device);

    expect(screen.getByRole('heading', { name: 'Mom’s house' })).toBeVisible();
  });

  test('the saved photo is kept', async () => {
    await saveLocation(device);

    const [{ photoLocalUri }] = await readStoredLocations(device);
    expect([...device.photoStorage.photos.keys()]).toEqual([photoLocalUri]);
  });

  test('Retake deletes the photo', async () => {
    await pressButton('Retake');

    expect(device.photoStorage.photos.size).toBe(0);
  });

  test('"Keep editing" after Retake keeps the edits', async () => {
    await enterText('Nickname', 'Home');
    await pressButton('Retake');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Home');
  });

  test('"Discard" after Retake returns to the camera', async () => {
    await enterText('Nickname', 'Home');
    await pressButton('Retake');

    await pressButton('Discard');

    expect(getButton('Take photo')).toBeVisible();
  });
});

test('the default nickname skips one that is in use', async () => {
  const device = await launchApp({
    locations: [buildLocation({ nickname: 'spot 2' })],
  });

  await scanSign(device);

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Spot 3');
});

test('a location over the limit is refused with its cause', async () => {
  const locations = Array.from({ length: MAX_LOCATION_COUNT }, () =>
    buildLocation({ parkedHere: false })
  );
  const device = await launchApp({ locations });
  await scanSign(device, 'STREET CLEANING MON 8AM-10AM');

  await pressButton('Save spot');

  expect(screen.getByText(/You have 1,000 spots/)).toBeVisible();
});
