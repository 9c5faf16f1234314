import { migrateDatabase } from '@/services/database/migrations';
import type { SqlExecutor } from '@/types/database';
import type { Platform } from '@/types/platform';

import { WORK_DATABASE_PATH } from '../backupPaths';
import { runOnDatabaseFile } from './databaseChecks';

/** Migrates the copy at `WORK_DATABASE_PATH`. `verifyContent` runs after the schema migrations. */
export function migrateWorkDatabase(
  { databaseDriver }: Platform,
  verifyContent?: (reader: SqlExecutor) => Promise<void>,
): Promise<void> {
  return runOnDatabaseFile(databaseDriver, WORK_DATABASE_PATH, async (copy) => {
    await migrateDatabase(copy);
    await verifyContent?.(copy);
  });
}
