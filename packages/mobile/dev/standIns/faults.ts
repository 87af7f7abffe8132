import { type Fault, hasFault } from '../previewSettings';

export function throwIfFault(fault: Fault): void {
  if (hasFault(fault)) {
    throw new Error(`The control panel's fault is "${fault}"`);
  }
}

/** Resolves as soon as `fault` is not selected. */
export async function waitWhileFault(fault: Fault): Promise<void> {
  while (hasFault(fault)) {
    await new Promise(resolve => setTimeout(resolve, 200));
  }
}
