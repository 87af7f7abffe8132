import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { nativePhotoStorage as storage } from './nativePhotoStorage';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const temporaryUri = 'file:///tmp/capture.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  unlink.mockResolvedValue();
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/resized.jpg',
  });
});

describe('importPhoto', () => {
  test('scales down to 1600 px at JPEG 80 without metadata', async () => {
    await storage.importPhoto(temporaryUri);

    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      temporaryUri,
      1600,
      1600,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true }
    );
  });

  test('creates the photo directory', async () => {
    await storage.importPhoto(temporaryUri);

    expect(mkdir).toHaveBeenCalledWith('/documents/photos');
  });

  test('moves the copy from the cache to the returned relative path', async () => {
    const photoPath = await storage.importPhoto(temporaryUri);

    expect(photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(moveFile).toHaveBeenCalledWith(
      '/cache/resized.jpg',
      `/documents/${photoPath}`
    );
  });

  test('deletes the temporary file', async () => {
    await storage.importPhoto(temporaryUri);

    expect(unlink).toHaveBeenCalledWith(temporaryUri);
  });

  test('deletes the temporary file when resizing fails', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(
      new Error('Corrupt image')
    );

    await expect(storage.importPhoto(temporaryUri)).rejects.toThrow(
      'Corrupt image'
    );
    expect(unlink).toHaveBeenCalledWith(temporaryUri);
  });

  test('succeeds when the temporary file cannot be deleted', async () => {
    unlink.mockRejectedValue(new Error('EACCES'));

    expect(await storage.importPhoto(temporaryUri)).toMatch(/^photos\//);
  });
});

test('reads the bytes that were written', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0x00, 0x80, 0xd9);
  const files = new Map();
  writeFile.mockImplementation(async (path, content, encoding) =>
    files.set(path, Buffer.from(content, encoding))
  );
  readFile.mockImplementation(async (path, encoding) =>
    files.get(path).toString(encoding)
  );

  const photoPath = await storage.writePhoto(bytes.buffer);

  expect([...files.get(`/documents/${photoPath}`)]).toEqual([...bytes]);
  expect(new Uint8Array(await storage.readPhoto(photoPath))).toEqual(bytes);
});

describe('deletePhoto', () => {
  test('deletes the file in the documents directory', async () => {
    await storage.deletePhoto('photos/a.jpg');

    expect(unlink).toHaveBeenCalledWith('/documents/photos/a.jpg');
  });

  test('resolves when the photo is absent', async () => {
    unlink.mockRejectedValue(new Error('ENOENT'));
    exists.mockResolvedValue(false);

    await expect(storage.deletePhoto('photos/a.jpg')).resolves.toBeUndefined();
  });

  test('rejects when the photo remains', async () => {
    unlink.mockRejectedValue(new Error('EACCES'));
    exists.mockResolvedValue(true);

    await expect(storage.deletePhoto('photos/a.jpg')).rejects.toThrow('EACCES');
  });
});

describe('listPhotoPaths', () => {
  test('returns relative paths', async () => {
    exists.mockResolvedValue(true);
    readdir.mockResolvedValue(['a.jpg']);

    expect(await storage.listPhotoPaths()).toEqual(['photos/a.jpg']);
  });

  test('returns none before the directory exists', async () => {
    exists.mockResolvedValue(false);

    expect(await storage.listPhotoPaths()).toEqual([]);
  });
});

test('resolves a path to a file URI', () => {
  expect(storage.resolveUri('photos/a.jpg')).toBe(
    'file:///documents/photos/a.jpg'
  );
});
