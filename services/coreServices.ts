import type { Platform } from '@/types/platform';

import { type Database, openDatabase } from './database/database';
import { type CrashLogService, createCrashLogService } from './diagnostics/crashLog.service';
import { createItemFactory, type ItemFactory } from './items/itemFactory';
import { createPendingEdits, type PendingEdits } from './items/pendingEdits';
import { loadSettingsService, type SettingsService } from './settings/settings.service';

/** The dependencies that every feature service receives. */
export interface CoreServices {
  platform: Platform;
  database: Database;
  settings: SettingsService;
  crashLog: CrashLogService;
  itemFactory: ItemFactory;
  pendingEdits: PendingEdits;
}

export async function createCoreServices(platform: Platform): Promise<CoreServices> {
  const settings = await loadSettingsService(platform.settingsStore);
  const crashLog = createCrashLogService(platform, settings);
  const itemFactory = createItemFactory(platform, settings);
  const pendingEdits = createPendingEdits();
  try {
    const database = await openDatabase(platform.databaseDriver, (error) => {
      void crashLog.reportError('database.listener', error);
    });
    return { platform, database, settings, crashLog, itemFactory, pendingEdits };
  } catch (error) {
    await crashLog.reportError('database.open', error);
    throw error;
  }
}
