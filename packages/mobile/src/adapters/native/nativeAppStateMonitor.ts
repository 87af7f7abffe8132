import { AppState, type AppStateStatus } from 'react-native';
import type { AppStateMonitor } from '../AppStateMonitor';

/** iOS reports `inactive` under a system prompt, while the app is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const nativeAppStateMonitor: AppStateMonitor = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  subscribe(listener) {
    let wasForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const isForeground = isForegroundStatus(status);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
