import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../NetworkMonitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  const connectionStore = createStore<boolean>(() => true);

  // On iOS the reachability check polls a Google host once there is a listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    connectionStore.setState(isConnected ?? true)
  );

  return {
    isConnected: () => connectionStore.getState(),
    subscribe: listener =>
      connectionStore.subscribe(isConnected => listener(isConnected)),
  };
}
