import type { AppStateMonitor } from '../../src/adapters/AppStateMonitor';
import type { Unsubscribe } from '../../src/adapters/Unsubscribe';
import { Listeners } from './Listeners';

export class FakeAppStateMonitor implements AppStateMonitor {
  private foreground = true;
  private readonly listeners = new Listeners<boolean>();

  isForeground(): boolean {
    return this.foreground;
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.foreground = isForeground;
    this.listeners.emit(isForeground);
  }
}
