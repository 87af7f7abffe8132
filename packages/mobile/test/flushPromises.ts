import { setImmediate } from 'node:timers/promises';

/** Waits for all work on the fakes, which use no real timers. */
export function flushPromises() {
  return setImmediate();
}
