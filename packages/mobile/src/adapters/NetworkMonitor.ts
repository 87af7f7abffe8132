import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** Returns true until the OS reports that there is no connection. */
  isConnected(): boolean;
  /** Calls `listener` on each change, never for the current state. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
