import { screen } from '@testing-library/react-native';
import {
  createDevice,
  getButton,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  returnToApp,
  runDeviceEvent,
} from '../app';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

function pinchPreview(scale: number) {
  return runDeviceEvent(() =>
    fireGestureHandler(getByGestureTestId('zoom'), [
      { scale: 1 },
      { scale: 1 },
      { scale },
    ])
  );
}

describe('camera permission', () => {
  test('is requested only when the driver starts scanning', async () => {
    const device = await createDevice();
    device.permissionProvider.statuses.camera = 'undetermined';
    await renderApp(device);
    expect(device.permissionProvider.statuses.camera).toBe('undetermined');

    await pressButton('Start scanning');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('granted in Settings starts the camera on return', async () => {
    const device = await createDevice();
    device.permissionProvider.statuses.camera = 'denied';
    await renderApp(device);

    device.permissionProvider.statuses.camera = 'granted';
    await returnToApp(device);

    expect(getButton('Take photo')).toBeEnabled();
  });
});

test('a device without a camera says so', async () => {
  const device = await createDevice();
  device.camera.state.setState({ isAvailable: false });

  await renderApp(device);

  expect(screen.getByText('No camera available')).toBeVisible();
});

test('"Sign detected" shows only while there is text in the frame', async () => {
  const device = await launchApp();
  expect(screen.getByText('Sign detected')).toBeVisible();

  await runDeviceEvent(() => device.camera.state.setState({ hasText: false }));

  expect(screen.queryByText('Sign detected')).toBeNull();
});

test.each([
  [0, 'auto'],
  [1, 'off'],
  [2, 'on'],
  [3, 'auto'],
])(
  'after %i taps on the flash button, a photo uses flash mode %s',
  async (tapCount, expectedMode) => {
    const device = await launchApp();
    for (let index = 0; index < tapCount; index++) {
      await pressButton(/^Flash/);
    }

    await pressButton('Take photo');

    expect(device.camera.capturedFlashModes).toEqual([expectedMode]);
  }
);

test('a camera without a flash has no flash button', async () => {
  const device = await createDevice();
  device.camera.state.setState({
    capabilities: { hasFlash: false, maxZoom: 5 },
  });

  await renderApp(device);

  expect(screen.queryByLabelText(/^Flash/)).toBeNull();
});

test.each([
  [1.8, '1.8×'],
  [20, '5.0×'],
  [0.2, '1.0×'],
])('a pinch by %d reads %s', async (scale, expectedReadout) => {
  await launchApp();

  await pinchPreview(scale);

  expect(screen.getByText(expectedReadout)).toBeVisible();
});

test('a tap on the readout zooms in', async () => {
  await launchApp();

  await pressButton(/^Zoom/);

  expect(screen.getByText('2.0×')).toBeVisible();
});

test('a failed capture is reported', async () => {
  const device = await launchApp();
  device.camera.shouldFailCapture = true;

  await pressButton('Take photo');

  expect(screen.getByText(/Couldn’t take the photo/)).toBeOnTheScreen();
});

test('canceling the gallery stays on Scan', async () => {
  const device = await launchApp();
  device.photoPicker.photo = null;

  await pressButton('Choose from gallery');

  expect(getButton('Take photo')).toBeVisible();
});

test.each([
  ['on another tab', () => openTab('Saved')],
  [
    'in the background',
    device => runDeviceEvent(() => device.appStateMonitor.setForeground(false)),
  ],
])('the camera stops %s', async (_, leaveScan) => {
  const device = await launchApp();
  expect(screen.getByTestId('camera-preview')).toBeVisible();

  await leaveScan(device);

  expect(
    screen.queryByTestId('camera-preview', { includeHiddenElements: true })
  ).toBeNull();
});
