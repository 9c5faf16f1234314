import type { Platform } from '@/types/platform';

import { createBrowserDatabaseDriver } from './browserDatabaseDriver';
import { createBrowserDeviceInfo } from './browserDeviceInfo';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserHardwareKeyboard } from './browserHardwareKeyboard';
import { createBrowserKeyValueStore } from './browserKeyValueStore';
import { createBrowserPermissions } from './browserPermissions';
import { createBrowserSharing } from './browserSharing';
import { APP_FILES_DIRECTORY } from './browserStorage';
import { createSimulatedBackButton } from './simulatedBackButton';
import { createSimulatedClock } from './simulatedClock';
import { createSimulatedDisk } from './simulatedDisk';
import { createSimulatedLifecycle } from './simulatedLifecycle';
import { createSimulatedNetwork } from './simulatedNetwork';
import { createSimulatedDrive } from '../backup/simulatedDrive';
import { createBrowserNotifier } from '../notifier/browserNotifier';
import { createSimulatedLinks } from '../quickAccess/simulatedLinks';
import { createSimulatedOutbox } from '../quickAccess/simulatedOutbox';
import { createSimulatedQuickAccess } from '../quickAccess/simulatedQuickAccess';
import { createBrowserRecorder } from '../recorder/browserRecorder';
import { createSimulatedAi } from '../sorting/simulatedAi';
import { createSimulatedTranscriber } from '../transcription/simulatedTranscriber';

/** A `Platform` whose members also expose the controls that the phone panel uses. */
export type BrowserPlatform = ReturnType<typeof createBrowserPlatform>;

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- defines BrowserPlatform
export function createBrowserPlatform() {
  const disk = createSimulatedDisk();
  const files = createBrowserFileStore(APP_FILES_DIRECTORY, disk);
  const clock = createSimulatedClock();
  const lifecycle = createSimulatedLifecycle();
  const permissions = createBrowserPermissions(lifecycle);
  const outbox = createSimulatedOutbox(files, clock);
  const recorder = createBrowserRecorder(files, outbox.publishRecording);
  const ai = createSimulatedAi({ clock, lifecycle });
  const network = createSimulatedNetwork();
  const drive = createSimulatedDrive(files, network);

  const platform = {
    databaseDriver: createBrowserDatabaseDriver(files, disk),
    settingsStore: createBrowserKeyValueStore('settings', disk),
    secretStore: createBrowserKeyValueStore('secrets', disk),
    files,
    sharing: createBrowserSharing(files),
    clock,
    network,
    permissions,
    lifecycle,
    backButton: createSimulatedBackButton(lifecycle),
    device: createBrowserDeviceInfo(),
    recorder,
    createAiClient: ai.createAiClient,
    notifier: createBrowserNotifier(clock, permissions),
    outbox,
    quickAccess: createSimulatedQuickAccess(clock),
    links: createSimulatedLinks(lifecycle),
    transcriber: createSimulatedTranscriber(lifecycle),
    backupStore: drive.backupStore,
    backupAccount: drive.backupAccount,
    hardwareKeyboard: createBrowserHardwareKeyboard(),
    readLicenses: async () => (await import('@/assets/licenses.json')).default,
    generateId: (): string => crypto.randomUUID(),
  } satisfies Platform;

  return { ...platform, ai, disk, drive };
}
