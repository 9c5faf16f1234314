import { readZip } from '@/services/archive/zipReader';
import type { CoreServices } from '@/services/coreServices';
import { runWithManualCheckpoints } from '@/services/database/checkpoints';
import { getPartCreatedAt } from '@/services/items/itemFactory';
import { insertItems } from '@/services/items/itemWrite.repository';
import type { ImportOptions, ImportPreview } from '@/types/transfer';
import { type BatchLimits, createBatchSizer } from '@/utils/batchSizer';

import type { ReportProgress } from '../progress';
import { rethrowZipError } from '../reading/readImportFile';
import { IMPORT_SOURCE_PATH } from '../transferPaths';
import { insertImportedRecords } from './import.repository';
import { type AudioInstaller, createAudioInstaller } from './importAudio';
import { buildRecordItems, createLateTaskFilter } from './recordItems';
import { hashItem } from './undoImport';

interface WriteRequest extends ImportOptions {
  runId: string;
  preview: ImportPreview;
  reportProgress: ReportProgress;
}

// A capture that is saved during an import waits for at most one batch.
const BATCH_LIMITS: BatchLimits = { maxCount: 50, maxTextLength: 25_000 };
const BATCHES_PER_CHECKPOINT = 20;
const SHARED_ID_PREFIX_LENGTH = 8;

/**
 * Generates UUIDs that share their first group, so that a batch changes a few adjacent pages of each
 * index on item ids. With unrelated ids, every row would change a page of its own in each.
 */
function createClusteredIdGenerator(generateId: () => string): () => string {
  const prefix = generateId().slice(0, SHARED_ID_PREFIX_LENGTH);
  return () => prefix + generateId().slice(SHARED_ID_PREFIX_LENGTH);
}

async function writeBatches(
  core: CoreServices,
  { runId, preview, parksLateTasks, reportProgress }: WriteRequest,
  audio: AudioInstaller | null,
  finishBatch: () => Promise<void>,
): Promise<void> {
  const { records, fileName, missingRecordings } = preview;
  const now = core.platform.clock.getNow();
  const startedAt = now.toISOString();
  const run = { id: runId, fileName, startedAt, totalCount: records.length };
  const isLateTask = createLateTaskFilter(now);
  let writtenCount = 0;
  const updateProgress = (): void => reportProgress(writtenCount / records.length);

  for (const { entryName, audioPath } of missingRecordings) {
    await audio?.stageAudio(entryName, audioPath, updateProgress);
  }
  // Stored items already refer to these files, so they need no hold.
  if (audio) await core.database.runTransaction(audio.installStagedAudio);

  const sizer = createBatchSizer();
  while (writtenCount < records.length) {
    updateProgress();
    const batch = sizer.takeBatch(
      records.slice(writtenCount, writtenCount + BATCH_LIMITS.maxCount),
      BATCH_LIMITS,
      ({ title, notes }) => title.length + notes.length,
    );
    const generateId = createClusteredIdGenerator(core.platform.generateId);
    const entries = batch.map((record, index) => ({
      record,
      items: buildRecordItems(core, record, {
        id: generateId(),
        // Newest-first lists then show undated records in the order of the file.
        createdAt: getPartCreatedAt(startedAt, writtenCount + index),
        parkedAt: parksLateTasks && isLateTask(record) ? startedAt : null,
      }),
    }));
    for (const { record, items } of entries) {
      const audioPath = items[0]?.audioPath;
      if (!record.audioEntryName || !audioPath) continue;
      await audio?.stageAudio(record.audioEntryName, audioPath, updateProgress);
    }
    await audio?.holdStagedAudio();

    const batchItems = entries.flatMap((entry) => entry.items);
    const importedRecords = entries.map(({ record, items }) => ({
      fingerprint: record.fingerprint,
      firstItemId: items[0]?.id ?? '',
      itemHashes: Object.fromEntries(items.map((item) => [item.id, hashItem(item)])),
    }));
    await core.database.runTransaction(
      async (transaction) => {
        await sizer.timeBatch(async () => {
          await insertItems(transaction, batchItems);
          await insertImportedRecords(transaction, run, importedRecords);
        });
        await audio?.installStagedAudio(transaction);
      },
      { isImport: true },
    );
    writtenCount += batch.length;
    await finishBatch();
  }
  updateProgress();
}

/** Stores the records of a preview. Batches that were committed before a failure stay stored. */
export function writeRecords(core: CoreServices, request: WriteRequest): Promise<void> {
  function writeWithAudio(finishBatch: () => Promise<void>): Promise<void> {
    if (request.preview.audioCount === 0) return writeBatches(core, request, null, finishBatch);
    return readZip(core.platform.files, IMPORT_SOURCE_PATH, (zip) =>
      writeBatches(core, request, createAudioInstaller(core, zip), finishBatch),
    ).catch(rethrowZipError);
  }
  return runWithManualCheckpoints(core, writeWithAudio, BATCHES_PER_CHECKPOINT);
}
