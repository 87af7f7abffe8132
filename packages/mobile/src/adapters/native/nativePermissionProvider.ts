import { Linking, Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../PermissionProvider';

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 requires both in one request; the driver may grant only coarse.
  location: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
};

function combineStatuses(
  statusByPermission: Record<Permission, SystemStatus>
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  // The library's `denied` means that the permission can be requested.
  return statuses.includes('denied') ? 'undetermined' : 'denied';
}

export function createNativePermissionProvider(): PermissionProvider {
  const isAndroid = Platform.OS === 'android';
  const permissions = isAndroid ? ANDROID_PERMISSIONS : IOS_PERMISSIONS;
  const refusedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const status = combineStatuses(await checkMultiple(permissions[name]));
      // Android reports a refusal only in the result of a request.
      const wasRefused = isAndroid && refusedNames.has(name);
      return status === 'undetermined' && wasRefused ? 'denied' : status;
    },

    async requestPermission(name) {
      const status = combineStatuses(await requestMultiple(permissions[name]));
      if (status === 'granted') {
        return 'granted';
      }
      refusedNames.add(name);
      return 'denied';
    },

    openSettings: () => Linking.openSettings(),
  };
}
