import type { BackupAccount, BackupStore } from './backup';
import type { DatabaseDriver } from './database';
import type { FileStore, Sharing } from './files';
import type { HardwareKeyboard } from './hardwareKeyboard';
import type { LicenseNotice } from './licenses';
import type { Notifier } from './notifier';
import type { Outbox, QuickAccess, Links } from './quickAccess';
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
import type { Transcriber } from './transcriber';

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
  readLicenses(): Promise<LicenseNotice[]>;
  generateId(): string;
}
