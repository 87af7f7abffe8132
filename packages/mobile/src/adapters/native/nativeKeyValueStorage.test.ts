import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeKeyValueStorage } from './nativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

function assertParameterCount(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

function createStorage(initialEntries = {}) {
  const rows = new Map(Object.entries(initialEntries));
  const database = {
    getAllKeys: async () => [...rows.keys()],
    async getMany(keys) {
      assertParameterCount(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key)]));
    },
    setMany: jest.fn(),
    async removeMany(keys) {
      assertParameterCount(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
  createAsyncStorage.mockReturnValue(database);
  return { database, storage: createNativeKeyValueStorage() };
}

const manyEntries = Object.fromEntries(
  Array.from({ length: 1001 }, (_, index) => [`key${index}`, `value${index}`])
);

test('reads more entries than one SQL statement accepts', async () => {
  const { storage } = createStorage(manyEntries);

  expect(await storage.getAllEntries()).toEqual(manyEntries);
});

test('omits a key that has no value', async () => {
  const { storage } = createStorage({ present: '', removed: null });

  expect(await storage.getAllEntries()).toEqual({ present: '' });
});

test('removes more entries than one SQL statement accepts', async () => {
  const { storage } = createStorage({ ...manyEntries, other: 'value' });

  await storage.removeEntries(Object.keys(manyEntries));

  expect(await storage.getAllEntries()).toEqual({ other: 'value' });
});

test('writes all entries in one atomic call', async () => {
  const { database, storage } = createStorage();

  await storage.setEntries(manyEntries);

  expect(database.setMany.mock.calls).toEqual([[manyEntries]]);
});

test('rejects when a write fails', async () => {
  const { database, storage } = createStorage();
  database.setMany.mockRejectedValue(new Error('disk is full'));

  await expect(storage.setEntries({ key: 'value' })).rejects.toThrow(
    'disk is full'
  );
});
