import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';

/** Names the database file; changing it orphans every installation's data. */
const DATABASE_NAME = 'curbclock';
/** Before Android 12, SQLite accepts at most 999 parameters in a statement. */
const KEY_BATCH_SIZE = 500;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let index = 0; index < keys.length; index += KEY_BATCH_SIZE) {
    batches.push(keys.slice(index, index + KEY_BATCH_SIZE));
  }
  return batches;
}

export function createNativeKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage(DATABASE_NAME);

  return {
    async getAllEntries() {
      const batches = splitIntoBatches(await storage.getAllKeys());
      const results = await Promise.all(
        batches.map(batch => storage.getMany(batch))
      );
      return Object.fromEntries(
        results
          .flatMap(result => Object.entries(result))
          .filter((entry): entry is [string, string] => entry[1] !== null)
      );
    },

    setEntries: entries => storage.setMany(entries),

    async removeEntries(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => storage.removeMany(batch))
      );
    },
  };
}
