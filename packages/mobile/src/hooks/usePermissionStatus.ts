import { useStore } from 'zustand';
import type {
  PermissionName,
  PermissionStatus,
} from '../adapters/PermissionProvider';
import { useServices } from '../context/DependencyContext';

/** Returns null until the OS has answered. */
export function usePermissionStatus(
  name: PermissionName
): PermissionStatus | null {
  return useStore(useServices().permissions.state, statuses => statuses[name]);
}
