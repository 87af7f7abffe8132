import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as generateUuid } from 'uuid';
import type { PhotoStorage } from '../../PhotoStorage';

const PHOTO_DIRECTORY = 'photos';
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 80;

function resolvePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function allocatePhotoPath(): Promise<string> {
  await mkdir(resolvePath(PHOTO_DIRECTORY));
  return `${PHOTO_DIRECTORY}/${generateUuid()}.jpg`;
}

/** Writes an upright copy without metadata to the cache and returns its path. */
async function resizePhoto(sourceUri: string): Promise<string> {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const shouldKeepMetadata = false;
  const { path } = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_EDGE_PIXELS,
    MAX_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    rotationDegrees,
    outputDirectory,
    shouldKeepMetadata,
    { mode: 'contain', onlyScaleDown: true }
  );
  return path;
}

async function deleteFileIfPresent(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export const nativePhotoStorage: PhotoStorage = {
  async importPhoto(temporaryUri) {
    try {
      const photoPath = await allocatePhotoPath();
      await moveFile(await resizePhoto(temporaryUri), resolvePath(photoPath));
      return photoPath;
    } finally {
      await unlink(temporaryUri).catch(() => {
        // The OS eventually purges temporary files, so the import still counts.
      });
    }
  },

  async writePhoto(bytes) {
    const photoPath = await allocatePhotoPath();
    const content = fromByteArray(new Uint8Array(bytes));
    await writeFile(resolvePath(photoPath), content, 'base64');
    return photoPath;
  },

  async readPhoto(photoPath) {
    const content = await readFile(resolvePath(photoPath), 'base64');
    return new Uint8Array(toByteArray(content)).buffer;
  },

  deletePhoto: photoPath => deleteFileIfPresent(resolvePath(photoPath)),

  async listPhotoPaths() {
    const directory = resolvePath(PHOTO_DIRECTORY);
    const fileNames = (await exists(directory)) ? await readdir(directory) : [];
    return fileNames.map(fileName => `${PHOTO_DIRECTORY}/${fileName}`);
  },

  resolveUri: photoPath => `file://${resolvePath(photoPath)}`,
};
