import { useCallback, useSyncExternalStore } from 'react';
import { useAdapters } from '../context/DependencyContext';

export function useIsConnected(): boolean {
  const { networkMonitor } = useAdapters();
  const subscribe = useCallback(
    (listener: () => void) => networkMonitor.subscribe(listener),
    [networkMonitor]
  );
  return useSyncExternalStore(subscribe, () => networkMonitor.isConnected());
}
