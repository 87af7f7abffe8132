import { useStore } from 'zustand';
import { useServices } from '../context/DependencyContext';
import type { AlertState } from '../services/alerts/alertState';

/** Returns null until the OS has answered. */
export function useAlertAuthorization(): AlertState['authorization'] {
  return useStore(useServices().alerts.state, state => state.authorization);
}
