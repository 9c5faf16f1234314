import { queueUnreferencedAudio } from '@/services/audio/audio.repository';
import { deleteQueuedAudio } from '@/services/audio/audioDeletion';
import { selectTrackedAudio } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import { runWithManualCheckpoints } from '@/services/database/checkpoints';
import { executeTransaction, type Transaction } from '@/services/database/database';
import { clearMissedFlags, discardNextAlerts } from '@/services/reminders/reminderIndex.repository';
import { applyPendingSettings, setPendingSettings } from '@/services/settings/pendingSettings';
import type { Settings } from '@/services/settings/settings.schema';
import { cancelAllSortJobs } from '@/services/sorting/sortTransitions';
import type { SqlConnection, SqlExecutor } from '@/types/database';

import { WORK_DATABASE_PATH } from '../backupPaths';
import { copyRows } from './rowCopying';
import { runOnDatabaseFile } from '../format/databaseChecks';

async function transferInstallState(live: SqlExecutor, incoming: SqlExecutor): Promise<void> {
  await incoming.executeScript('DELETE FROM drafts; DELETE FROM backup_baseline;');
  await copyRows(live, incoming, 'drafts');
  // Otherwise a file that only the outgoing database knows would be adopted as a new capture.
  await queueUnreferencedAudio(incoming, await selectTrackedAudio(live));
}

async function discardPendingWork(incoming: Transaction): Promise<void> {
  // The copy's jobs were requested under other AI settings, possibly for another server.
  await cancelAllSortJobs(incoming);
  // The alerts that have elapsed since the copy was made have already rung.
  await discardNextAlerts(incoming);
  await clearMissedFlags(incoming);
}

function changesAiBaseUrl({ settings }: CoreServices, { aiBaseUrl }: Partial<Settings>): boolean {
  return aiBaseUrl !== undefined && aiBaseUrl !== settings.getSettings().aiBaseUrl;
}

async function updateIncoming(
  { platform }: CoreServices,
  job: (incoming: Transaction) => Promise<void>,
): Promise<void> {
  await runOnDatabaseFile(platform.databaseDriver, WORK_DATABASE_PATH, (connection) =>
    executeTransaction(connection, job),
  );
}

/**
 * Replaces the live database with the one at `WORK_DATABASE_PATH`. That atomic replacement is the
 * only commit point: everything else that must follow it is first written to the incoming database.
 * No write can happen between `prepareIncoming` and the replacement.
 */
export async function swapDatabase(
  core: CoreServices,
  settingsPatch: Partial<Settings>,
  prepareIncoming: (live: SqlConnection, incoming: Transaction) => Promise<void>,
): Promise<void> {
  const { database } = core;
  await updateIncoming(core, discardPendingWork);
  // The whole replacement goes through the write-ahead log.
  await runWithManualCheckpoints(core, async () => {
    // `prepareIncoming` keeps an edited item only if the edit is committed.
    await core.pendingEdits.runWithSavesPaused(() =>
      database.runExclusive(async (live) => {
        await updateIncoming(core, async (incoming) => {
          await prepareIncoming(live, incoming);
          // The jobs of kept captures were requested for the current `aiBaseUrl`.
          if (changesAiBaseUrl(core, settingsPatch)) await cancelAllSortJobs(incoming);
          await transferInstallState(live, incoming);
          await setPendingSettings(incoming, settingsPatch);
        });
        await live.replaceFromFile(WORK_DATABASE_PATH);
      }),
    );
    await applyPendingSettings(core);
    database.notifyReplaced();
    await deleteQueuedAudio(core);
  });
}
