import { useCallback, useSyncExternalStore } from 'react';
import { useAdapters } from '../context/DependencyContext';

export function useIsForeground(): boolean {
  const { appStateMonitor } = useAdapters();
  const subscribe = useCallback(
    (listener: () => void) => appStateMonitor.subscribe(listener),
    [appStateMonitor]
  );
  return useSyncExternalStore(subscribe, () => appStateMonitor.isForeground());
}
