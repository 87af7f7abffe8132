import type { NetworkMonitor } from '../../src/adapters/NetworkMonitor';
import type { Unsubscribe } from '../../src/adapters/Unsubscribe';
import { Listeners } from './Listeners';

export class FakeNetworkMonitor implements NetworkMonitor {
  private connected = true;
  private readonly listeners = new Listeners<boolean>();

  isConnected(): boolean {
    return this.connected;
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.connected = isConnected;
    this.listeners.emit(isConnected);
  }
}
