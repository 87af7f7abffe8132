import { read } from '@dr.pogodin/react-native-fs';
import { readFileSync } from 'node:fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ read: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const uri = 'file:///tmp/picked.jpg';

function readFixture(fileName) {
  return readFileSync(`${__dirname}/fixtures/${fileName}`);
}

function pickFile(bytes) {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
  read.mockImplementation(async (_uri, length, offset, encoding) =>
    bytes.subarray(offset, offset + length).toString(encoding)
  );
  return nativePhotoPicker.pickPhoto();
}

test('reads 37°45′36″ N, 122°25′12″ W from EXIF as signed degrees', async () => {
  expect(await pickFile(readFixture('with-gps.jpg'))).toEqual({
    uri,
    position: {
      lat: expect.closeTo(37.76, 6),
      lon: expect.closeTo(-122.42, 6),
    },
  });
});

test('reads the position from a header that ends inside the pixel data', async () => {
  const photo = await pickFile(readFixture('with-gps.jpg').subarray(0, -4));

  expect(photo.position.lat).toBeCloseTo(37.76);
});

test.each(['without-gps.jpg', 'zero-gps.jpg', 'out-of-range-gps.jpg'])(
  'returns no position for %s',
  async fileName => {
    expect(await pickFile(readFixture(fileName))).toEqual({
      uri,
      position: null,
    });
  }
);

test('returns a photo whose metadata cannot be parsed', async () => {
  expect(await pickFile(Buffer.from('unknown format'))).toEqual({
    uri,
    position: null,
  });
});

test('requests the compatible representation without resizing', async () => {
  await pickFile(readFixture('with-gps.jpg'));

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
  });
});

test('resolves to null on cancel', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await nativePhotoPicker.pickPhoto()).toBeNull();
});

test('rejects when the library resolves with an error', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(nativePhotoPicker.pickPhoto()).rejects.toThrow(
    'Unsupported file type'
  );
});
