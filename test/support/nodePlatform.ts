import { randomUUID } from 'node:crypto';

import type { Platform } from '@/types/platform';

import {
  createFakeClock,
  createFakeKeyValueStore,
  createFakeLifecycle,
  createFakeNetwork,
  createFakePermissions,
  createFakeSharing,
} from './fakeSystem';
import { createNodeDatabaseDriver } from './nodeDatabaseDriver';
import { createNodeFileStore } from './nodeFileStore';

/** Real SQLite and real files under `rootDirectory`; controllable fakes for the rest. */
export function createNodePlatform(rootDirectory: string, startTime?: string) {
  return {
    databaseDriver: createNodeDatabaseDriver(rootDirectory),
    files: createNodeFileStore(rootDirectory),
    settingsStore: createFakeKeyValueStore(),
    secretStore: createFakeKeyValueStore(),
    sharing: createFakeSharing(),
    clock: createFakeClock(startTime),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    lifecycle: createFakeLifecycle(),
    device: {
      model: 'Test phone',
      appVersion: '1.0.0',
      getLocale: () => ({ languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 }),
    },
    generateId: (): string => randomUUID(),
  } satisfies Platform;
}

export type NodePlatform = ReturnType<typeof createNodePlatform>;
