import type { CoreServices } from '@/services/coreServices';
import type { SqlExecutor } from '@/types/database';

import type { Settings } from './settings.schema';

/** Settings live outside the database, so their patch is committed with it and applied afterwards. */
export async function setPendingSettings(
  writer: SqlExecutor,
  patch: Partial<Settings>,
): Promise<void> {
  await writer.runStatement('DELETE FROM pending_settings');
  await writer.runStatement('INSERT INTO pending_settings VALUES (?)', [JSON.stringify(patch)]);
}

export async function findPendingSettings(reader: SqlExecutor): Promise<Partial<Settings> | null> {
  const [row] = await reader.queryRows<{ patch: string }>('SELECT patch FROM pending_settings');
  return row ? JSON.parse(row.patch) : null;
}

/** Never rejects: after a failure the patch stays pending. Costs one query when there is none. */
export async function applyPendingSettings(core: CoreServices): Promise<void> {
  const { database, settings, crashLog } = core;
  try {
    const patch = await database.runRead(findPendingSettings);
    if (!patch) return;
    await settings.updateSettings(patch);
    await database.runTransaction((writer) => writer.runStatement('DELETE FROM pending_settings'), {
      isSilent: true,
    });
  } catch (error) {
    await crashLog.reportError('restore.settings', error);
  }
}
