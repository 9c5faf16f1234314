import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { Permissions, PermissionStatus } from '@/types/system';

function convertResponse({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  // With `granted` true, the permission is held but notifications are off in system settings.
  if (granted || !canAskAgain) return 'blocked';
  return status === 'denied' ? 'denied' : 'undetermined';
}

export function createDevicePermissions(): Permissions {
  return {
    async getStatus(name) {
      const getResponse =
        name === 'microphone' ? getRecordingPermissionsAsync : getPermissionsAsync;
      return convertResponse(await getResponse());
    },
    async requestPermission(name) {
      const requestResponse =
        name === 'microphone' ? requestRecordingPermissionsAsync : requestPermissionsAsync;
      return convertResponse(await requestResponse());
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
