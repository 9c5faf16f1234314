import { getSchemaVersion, migrateDatabase } from '@/services/database/migrations';
import type { SqlExecutor } from '@/types/database';
import type { Platform } from '@/types/platform';
import { runWithPeriodicSync } from '@/utils/periodicSync';

import { WORK_DATABASE_PATH, WORK_DIRECTORY } from '../backupPaths';
import { runOnDatabaseFile } from './databaseChecks';

const REWRITTEN_DATABASE_PATH = `${WORK_DIRECTORY}/rewritten.db`;
/** Copies with an earlier schema hold rows in unused page space, where a purge cannot erase them. */
const MIN_SECURE_COPY_VERSION = 12;

/** Migrates the copy at `WORK_DATABASE_PATH`. `verifyContent` runs after the schema migrations. */
export async function migrateWorkDatabase(
  { databaseDriver, files }: Platform,
  verifyContent?: (reader: SqlExecutor) => Promise<void>,
): Promise<void> {
  const isRewritten = await runOnDatabaseFile(databaseDriver, WORK_DATABASE_PATH, async (copy) => {
    const version = await getSchemaVersion(copy);
    await migrateDatabase(copy);
    await verifyContent?.(copy);
    if (version >= MIN_SECURE_COPY_VERSION) return false;
    await runWithPeriodicSync(files, REWRITTEN_DATABASE_PATH, () =>
      copy.copyToFile(REWRITTEN_DATABASE_PATH),
    );
    return true;
  });
  if (isRewritten) await files.moveFile(REWRITTEN_DATABASE_PATH, WORK_DATABASE_PATH);
}
