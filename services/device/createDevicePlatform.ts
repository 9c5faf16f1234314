import { randomUUID } from 'expo-crypto';

import type { Platform } from '@/types/platform';

import { createDeviceClock } from './deviceClock';
import { createDeviceDatabaseDriver } from './deviceDatabaseDriver';
import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceSecretStore, createDeviceSettingsStore } from './deviceKeyValueStores';
import { createDeviceNetwork } from './deviceNetwork';
import { createDevicePermissions } from './devicePermissions';
import { createDeviceRecorder } from './deviceRecorder';
import { createDeviceSharing } from './deviceSharing';
import { createDeviceBackButton, createDeviceInfo, createDeviceLifecycle } from './deviceSystem';

export function createDevicePlatform(): Platform {
  return {
    databaseDriver: createDeviceDatabaseDriver(),
    settingsStore: createDeviceSettingsStore(),
    secretStore: createDeviceSecretStore(),
    files: createDeviceFileStore(),
    sharing: createDeviceSharing(),
    clock: createDeviceClock(),
    network: createDeviceNetwork(),
    permissions: createDevicePermissions(),
    lifecycle: createDeviceLifecycle(),
    backButton: createDeviceBackButton(),
    device: createDeviceInfo(),
    recorder: createDeviceRecorder(),
    generateId: randomUUID,
  };
}
