import type { Unsubscribe } from './Unsubscribe';

export interface AppStateMonitor {
  isForeground(): boolean;
  /** Calls `listener` on each change, never for the current state. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
