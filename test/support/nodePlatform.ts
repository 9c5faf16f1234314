import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { Platform } from '@/types/platform';
import type { AiClientFactory } from '@/types/sorting';

import { createFakeAiClient } from './fakeAiClient';
import { createFakeDrive } from './fakeDrive';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeOutbox, createFakeQuickAccess, createFakeLinks } from './fakeQuickAccess';
import { createFakeRecorder } from './fakeRecorder';
import {
  createFakeClock,
  createFakeKeyValueStore,
  createFakeLifecycle,
  createFakeNetwork,
  createFakePermissions,
  createFakeSharing,
} from './fakeSystem';
import { createFakeTranscriber } from './fakeTranscriber';
import { createNodeDatabaseDriver } from './nodeDatabaseDriver';
import { createNodeFileStore } from './nodeFileStore';

/** Real SQLite and real files under `rootDirectory`; controllable fakes for the rest. */
export function createNodePlatform(rootDirectory: string, startTime?: string) {
  const files = createNodeFileStore(rootDirectory);
  const clock = createFakeClock(startTime);
  const permissions = createFakePermissions();
  const aiClient = createFakeAiClient();
  const createAiClient: AiClientFactory = () => aiClient;
  const platform = {
    databaseDriver: createNodeDatabaseDriver(rootDirectory),
    files,
    settingsStore: createFakeKeyValueStore(),
    secretStore: createFakeKeyValueStore(),
    sharing: createFakeSharing(),
    clock,
    network: createFakeNetwork(),
    permissions,
    lifecycle: createFakeLifecycle(),
    backButton: { addListener: () => () => {} },
    hardwareKeyboard: { addSubmitListener: () => () => {}, FocusGuard: () => null },
    device: {
      model: 'Test phone',
      appVersion: '1.0.0',
      getLocale: () => ({ languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 }),
    },
    recorder: createFakeRecorder(files, clock),
    createAiClient,
    notifier: createFakeNotifier(clock, permissions),
    outbox: createFakeOutbox(),
    quickAccess: createFakeQuickAccess(),
    links: createFakeLinks(),
    transcriber: createFakeTranscriber(),
    ...createFakeDrive(files, join(rootDirectory, 'drive')),
    readLicenses: async () => (await import('@/assets/licenses.json')).default,
    generateId: (): string => randomUUID(),
  } satisfies Platform;
  return { ...platform, aiClient };
}

export type NodePlatform = ReturnType<typeof createNodePlatform>;
