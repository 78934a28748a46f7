import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../services/platform/Permissions';

type DevicePermissionKind = Exclude<PermissionKind, 'notifications'>;

const IOS_PERMISSIONS: Record<DevicePermissionKind, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  microphone: [PERMISSIONS.IOS.MICROPHONE],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<DevicePermissionKind, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  // "Approximate" in the Android 12 prompt grants only the coarse permission, which is enough.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

function getSystemPermissions(kind: DevicePermissionKind): Permission[] {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[kind] : ANDROID_PERMISSIONS[kind];
}

async function checkSystemStatuses(kind: PermissionKind): Promise<SystemStatus[]> {
  return kind === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(getSystemPermissions(kind)));
}

async function requestSystemStatuses(kind: PermissionKind): Promise<SystemStatus[]> {
  return kind === 'notifications'
    ? [(await requestNotifications(['alert', 'sound'])).status]
    : Object.values(await requestMultiple(getSystemPermissions(kind)));
}

export function createNativePermissions(): Permissions {
  // Android reports a refusal only in reply to a request; a later check reads "requestable".
  const refusedKinds = new Set<PermissionKind>();

  function mergeStatuses(kind: PermissionKind, statuses: SystemStatus[]): PermissionStatus {
    if (statuses.includes(RESULTS.GRANTED) || statuses.includes(RESULTS.LIMITED)) {
      refusedKinds.delete(kind);
      return 'granted';
    }
    const isRequestable = statuses.includes(RESULTS.DENIED) && !refusedKinds.has(kind);
    return isRequestable ? 'undetermined' : 'denied';
  }

  return {
    checkPermission: async kind => mergeStatuses(kind, await checkSystemStatuses(kind)),

    async requestPermission(kind) {
      const statuses = await requestSystemStatuses(kind);
      refusedKinds.add(kind);
      return mergeStatuses(kind, statuses);
    },

    openSettings: () => openSettings('application'),
  };
}
