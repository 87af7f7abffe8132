// Stand-ins on localStorage, so that the preview's data survives a reload.

import { fromByteArray, toByteArray } from 'base64-js';
import type { KeyValueStorage } from '../../src/adapters/KeyValueStorage';
import type { PhotoStorage } from '../../src/adapters/PhotoStorage';
import type { TokenStorage } from '../../src/adapters/TokenStorage';
import { throwIfFault, waitWhileFault } from './faults';

const STORE_PREFIX = 'store/';
const PHOTO_PREFIX = 'photos/';
const TOKEN_KEY = 'token';
const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

function listKeys(prefix: string): string[] {
  return Object.keys(localStorage).filter(key => key.startsWith(prefix));
}

function readItem(key: string): string {
  return localStorage.getItem(key) ?? '';
}

function storePhoto(dataUri: string): string {
  const photoPath = `${PHOTO_PREFIX}${crypto.randomUUID()}.jpg`;
  localStorage.setItem(photoPath, dataUri);
  return photoPath;
}

export const browserKeyValueStorage: KeyValueStorage = {
  async getAllEntries() {
    await waitWhileFault('readsHang');
    throwIfFault('readsFail');
    return Object.fromEntries(
      listKeys(STORE_PREFIX).map(key => [
        key.slice(STORE_PREFIX.length),
        readItem(key),
      ])
    );
  },
  async setEntries(entries) {
    throwIfFault('writesFail');
    for (const [key, value] of Object.entries(entries)) {
      localStorage.setItem(STORE_PREFIX + key, value);
    }
  },
  async removeEntries(keys) {
    throwIfFault('writesFail');
    keys.forEach(key => localStorage.removeItem(STORE_PREFIX + key));
  },
};

export const browserPhotoStorage: PhotoStorage = {
  importPhoto: async dataUri => storePhoto(dataUri),
  writePhoto: async bytes =>
    storePhoto(JPEG_URI_PREFIX + fromByteArray(new Uint8Array(bytes))),
  readPhoto: async photoPath =>
    Uint8Array.from(
      toByteArray(readItem(photoPath).slice(JPEG_URI_PREFIX.length))
    ).buffer,
  deletePhoto: async photoPath => localStorage.removeItem(photoPath),
  listPhotoPaths: async () => listKeys(PHOTO_PREFIX),
  resolveUri: readItem,
};

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
