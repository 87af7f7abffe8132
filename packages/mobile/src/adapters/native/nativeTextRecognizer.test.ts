import { exists } from '@dr.pogodin/react-native-fs';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { nativeTextRecognizer } from './nativeTextRecognizer';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn() }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

const imageUri = 'file:///documents/photos/a.jpg';

beforeEach(() => {
  jest.clearAllMocks();
  exists.mockResolvedValue(true);
});

test('returns the lines of every block with their frames', async () => {
  const frame = { left: 10, top: 20, width: 300, height: 40 };
  TextRecognition.recognize.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'TUESDAY', frame, elements: [] }] },
      { lines: [{ text: '8AM-10AM', elements: [] }] },
    ],
  });

  expect(await nativeTextRecognizer.recognizeText(imageUri)).toEqual([
    { text: 'TUESDAY', frame },
    { text: '8AM-10AM' },
  ]);
});

test('returns no lines when recognition rejects', async () => {
  TextRecognition.recognize.mockRejectedValue(
    new Error('Text recognition failed')
  );

  expect(await nativeTextRecognizer.recognizeText(imageUri)).toEqual([]);
});

test('does not pass a bare path to ML Kit', async () => {
  await nativeTextRecognizer.recognizeText('/documents/photos/a.jpg');

  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});

test('does not pass a missing file to ML Kit', async () => {
  exists.mockResolvedValue(false);

  await nativeTextRecognizer.recognizeText(imageUri);

  expect(TextRecognition.recognize).not.toHaveBeenCalled();
});
