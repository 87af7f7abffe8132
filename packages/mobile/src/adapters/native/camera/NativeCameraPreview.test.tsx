import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import {
  Camera,
  useFrameOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { NativeCameraPreview } from './NativeCameraPreview';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  HybridFrameConverter: { convertFrameToImage: frame => frame.image },
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: newValue => (value = newValue),
  }),
  scheduleOnRN: (callback, argument) => callback(argument),
}));

let controller;
let photoOutput;
let props;

function emitCameraEvent(callbackName, event) {
  const [cameraProps] = Camera.mock.lastCall;
  return act(async () => cameraProps[callbackName](event));
}

function updateProps(changes) {
  screen.rerender(<NativeCameraPreview {...props} {...changes} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  controller = {
    device: { hasFlash: true },
    maxZoom: 16,
    setZoom: jest.fn().mockResolvedValue(),
  };
  photoOutput = {
    capturePhotoToFile: jest
      .fn()
      .mockResolvedValue({ filePath: '/tmp/capture.jpg' }),
  };
  usePhotoOutput.mockReturnValue(photoOutput);
  Camera.mockImplementation(({ ref }) => {
    useImperativeHandle(ref, () => ({ controller }));
    return null;
  });
  props = {
    ref: createRef(),
    isActive: true,
    zoom: 1,
    detectionArea: { x: 10, y: 20, width: 100, height: 200 },
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    onTextDetection: jest.fn(),
  };
  render(<NativeCameraPreview {...props} />);
});

describe('lifecycle', () => {
  test.each([
    [16, 5],
    [3, 3],
  ])(
    'reports a device zoom limit of %d as %d',
    async (deviceLimit, maxZoom) => {
      controller.maxZoom = deviceLimit;

      await emitCameraEvent('onStarted');

      expect(props.onReady).toHaveBeenCalledWith({ hasFlash: true, maxZoom });
    }
  );

  test('reports a session error as unavailable', async () => {
    await emitCameraEvent('onError', new Error('No CameraDevice exists'));

    expect(props.onUnavailable).toHaveBeenCalled();
  });

  test('stops the camera when inactive', () => {
    updateProps({ isActive: false });

    expect(Camera.mock.lastCall[0].isActive).toBe(false);
  });
});

describe('zoom', () => {
  test('waits until the camera has started', async () => {
    updateProps({ zoom: 2 });
    expect(controller.setZoom).not.toHaveBeenCalled();

    await emitCameraEvent('onStarted');
    expect(controller.setZoom).toHaveBeenCalledWith(2);
  });

  test('is applied again after a restart', async () => {
    await emitCameraEvent('onStarted');
    await emitCameraEvent('onStopped');
    await emitCameraEvent('onStarted');

    expect(controller.setZoom).toHaveBeenCalledTimes(2);
  });

  test('does not make the camera unavailable when it is rejected', async () => {
    controller.setZoom.mockRejectedValue(new Error('Operation canceled'));

    await emitCameraEvent('onStarted');

    expect(props.onUnavailable).not.toHaveBeenCalled();
  });
});

describe('capturePhoto', () => {
  test('returns the file URI of a JPEG', async () => {
    expect(await props.ref.current.capturePhoto('off')).toBe(
      'file:///tmp/capture.jpg'
    );
    expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
  });

  test.each([
    [true, 'auto'],
    [false, 'off'],
  ])('with hasFlash %s, passes auto as %s', async (hasFlash, flashMode) => {
    controller.device.hasFlash = hasFlash;

    await props.ref.current.capturePhoto('auto');

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
      { flashMode },
      {}
    );
  });
});

describe('text detection', () => {
  let images;

  function createImage() {
    const image = {
      width: 600,
      height: 800,
      resizeAsync: jest.fn(async () => createImage()),
      cropAsync: jest.fn(async () => createImage()),
      saveToFileAsync: jest.fn(),
      dispose: jest.fn(),
    };
    images.push(image);
    return image;
  }

  async function emitFrame({ delayMs = 0, image = createImage() } = {}) {
    const frame = { image, dispose: jest.fn() };
    const [{ onFrame }] = useFrameOutput.mock.lastCall;
    jest.advanceTimersByTime(delayMs);
    onFrame(frame);
    await jest.advanceTimersByTimeAsync(0);
    return frame;
  }

  beforeEach(async () => {
    images = [];
    TextRecognition.recognize.mockResolvedValue({ blocks: [] });
    await emitCameraEvent('onLayout', {
      nativeEvent: { layout: { width: 300, height: 400 } },
    });
    jest.useFakeTimers();
  });

  afterEach(() => jest.useRealTimers());

  test.each([
    [true, [{ lines: [{ text: 'NO PARKING' }] }]],
    [false, []],
  ])('reports %s for the blocks %j', async (hasText, blocks) => {
    TextRecognition.recognize.mockResolvedValue({ blocks });

    await emitFrame();

    expect(props.onTextDetection).toHaveBeenCalledWith(hasText);
  });

  test('recognizes the upright image cropped to the detection area', async () => {
    await emitFrame();

    const [, uprightImage, croppedImage] = images;
    const [savedPath] = croppedImage.saveToFileAsync.mock.lastCall;
    expect(uprightImage.cropAsync).toHaveBeenCalledWith(20, 40, 220, 440);
    expect(TextRecognition.recognize).toHaveBeenCalledWith(
      `file://${savedPath}`
    );
  });

  test('samples one frame a second', async () => {
    await emitFrame();
    await emitFrame({ delayMs: 500 });
    await emitFrame({ delayMs: 500 });

    expect(props.onTextDetection).toHaveBeenCalledTimes(2);
  });

  test('discards a sample while the previous one is in progress', async () => {
    TextRecognition.recognize.mockReturnValue(new Promise(() => {}));
    await emitFrame();

    const { image } = await emitFrame({ delayMs: 1000 });

    expect(TextRecognition.recognize).toHaveBeenCalledTimes(1);
    expect(image.dispose).toHaveBeenCalled();
  });

  test('disposes sampled and skipped frames', async () => {
    const sampledFrame = await emitFrame();
    const skippedFrame = await emitFrame();

    expect(sampledFrame.dispose).toHaveBeenCalledTimes(1);
    expect(skippedFrame.dispose).toHaveBeenCalledTimes(1);
  });

  test('disposes each image of a sample once', async () => {
    await emitFrame();

    expect(images.map(image => image.dispose.mock.calls.length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('reports no text when an image operation fails', async () => {
    const image = createImage();
    image.resizeAsync.mockRejectedValue(new Error('Out of memory'));

    await emitFrame({ image });

    expect(props.onTextDetection).toHaveBeenCalledWith(false);
  });

  test('reports nothing without a detection area', async () => {
    updateProps({ detectionArea: null });

    await emitFrame();

    expect(props.onTextDetection).not.toHaveBeenCalled();
  });
});
