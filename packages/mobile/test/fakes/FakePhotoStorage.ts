import { v4 as generateUuid } from 'uuid';
import type { PhotoStorage } from '../../src/adapters/PhotoStorage';

/** Keeps photos in memory. An imported photo's bytes are its source URI. */
export class FakePhotoStorage implements PhotoStorage {
  readonly photos = new Map<string, ArrayBuffer>();
  shouldFailWrites = false;

  importPhoto(temporaryUri: string): Promise<string> {
    const bytes = Uint8Array.from(temporaryUri, text => text.charCodeAt(0));
    return this.writePhoto(bytes.buffer);
  }

  async writePhoto(bytes: ArrayBuffer): Promise<string> {
    if (this.shouldFailWrites) {
      throw new Error('Photo write failed: shouldFailWrites is true');
    }
    const photoPath = `photos/${generateUuid()}.jpg`;
    this.photos.set(photoPath, bytes);
    return photoPath;
  }

  async readPhoto(photoPath: string): Promise<ArrayBuffer> {
    const bytes = this.photos.get(photoPath);
    if (!bytes) {
      throw new Error(`No photo at photoPath "${photoPath}"`);
    }
    return bytes;
  }

  async deletePhoto(photoPath: string): Promise<void> {
    this.photos.delete(photoPath);
  }

  async listPhotoPaths(): Promise<string[]> {
    return [...this.photos.keys()];
  }

  resolveUri(photoPath: string): string {
    return `file:///documents/${photoPath}`;
  }
}
