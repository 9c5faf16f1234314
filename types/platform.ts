import type { HardwareKeyboard } from './hardwareKeyboard';
import type { BackupAccount } from './backup';
import type { BackupStore } from './backup';
import type { Transcriber } from './transcriber';
import type { Links } from './quickAccess';
import type { QuickAccess } from './quickAccess';
import type { Outbox } from './quickAccess';
import type { DatabaseDriver } from './database';
import type { FileStore, Sharing } from './files';
import type { Notifier } from './notifier';
import type { Recorder } from './recorder';
import type { AiClientFactory } from './sorting';
import type {
  AppLifecycle,
  BackButton,
  Clock,
  DeviceInfo,
  KeyValueStore,
  Network,
  Permissions,
} from './system';

/** Everything outside the app. Each entry point builds one and passes it to `createServices`. */
export interface Platform {
  databaseDriver: DatabaseDriver;
  settingsStore: KeyValueStore;
  secretStore: KeyValueStore;
  files: FileStore;
  sharing: Sharing;
  clock: Clock;
  network: Network;
  permissions: Permissions;
  lifecycle: AppLifecycle;
  backButton: BackButton;
  device: DeviceInfo;
  recorder: Recorder;
  createAiClient: AiClientFactory;
  notifier: Notifier;
  outbox: Outbox;
  quickAccess: QuickAccess;
  links: Links;
  transcriber: Transcriber;
  backupStore: BackupStore;
  backupAccount: BackupAccount;
  hardwareKeyboard: HardwareKeyboard;
  generateId(): string;
}
