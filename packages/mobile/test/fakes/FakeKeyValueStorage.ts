import type { KeyValueStorage } from '../../src/adapters/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** Every key written so far, in order. */
  readonly writtenKeys: string[] = [];
  shouldFailReads = false;
  shouldFailWrites = false;

  async getAllEntries(): Promise<Record<string, string>> {
    if (this.shouldFailReads) {
      throw new Error('Storage read failed: shouldFailReads is true');
    }
    return Object.fromEntries(this.entries);
  }

  async setEntries(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
      this.writtenKeys.push(key);
    }
  }

  async removeEntries(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) {
      throw new Error('Storage write failed: shouldFailWrites is true');
    }
  }
}
