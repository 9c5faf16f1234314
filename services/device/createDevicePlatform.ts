import { randomUUID } from 'expo-crypto';

import { createHttpAiClient } from '@/services/ai/httpAiClient';
import type { Platform } from '@/types/platform';

import { createDeviceBackup } from './deviceBackup';
import { createDeviceClock } from './deviceClock';
import { createDeviceDatabaseDriver } from './deviceDatabaseDriver';
import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceHardwareKeyboard } from './deviceHardwareKeyboard';
import { createDeviceSecretStore, createDeviceSettingsStore } from './deviceKeyValueStores';
import { readDeviceLicenses } from './deviceLicenses';
import { createDeviceNetwork } from './deviceNetwork';
import { createDeviceNotifier } from './deviceNotifier';
import { createDevicePermissions } from './devicePermissions';
import {
  createDeviceOutbox,
  createDeviceQuickAccess,
  createDeviceLinks,
} from './deviceQuickAccess';
import { createDeviceRecorder } from './deviceRecorder';
import { createDeviceSharing } from './deviceSharing';
import { createDeviceBackButton, createDeviceInfo, createDeviceLifecycle } from './deviceSystem';
import { createDeviceTranscriber } from './deviceTranscriber';

export function createDevicePlatform(): Platform {
  const files = createDeviceFileStore();
  const clock = createDeviceClock();
  const lifecycle = createDeviceLifecycle();

  return {
    databaseDriver: createDeviceDatabaseDriver(),
    settingsStore: createDeviceSettingsStore(),
    secretStore: createDeviceSecretStore(),
    files,
    sharing: createDeviceSharing(),
    clock,
    network: createDeviceNetwork(),
    permissions: createDevicePermissions(),
    lifecycle,
    backButton: createDeviceBackButton(),
    device: createDeviceInfo(),
    recorder: createDeviceRecorder(),
    createAiClient: (getConnection) => createHttpAiClient({ clock, lifecycle }, getConnection),
    notifier: createDeviceNotifier(),
    outbox: createDeviceOutbox(),
    quickAccess: createDeviceQuickAccess(),
    links: createDeviceLinks(),
    transcriber: createDeviceTranscriber(),
    ...createDeviceBackup(files, clock),
    hardwareKeyboard: createDeviceHardwareKeyboard(),
    readLicenses: readDeviceLicenses,
    generateId: randomUUID,
  };
}
