import { AUDIO_DIRECTORY } from '@/constants/storage';
import { selectItemAudio } from '@/services/audio/audioHolds.repository';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { CoreServices } from '@/services/coreServices';
import type { FingerprintedRecord, ImportPreview, ReadOptions } from '@/types/transfer';

import { forEachBatch, type ReportProgress, scaleProgress } from '../progress';
import { readImportFile } from '../reading/readImportFile';
import { IMPORT_SOURCE_PATH } from '../transferPaths';
import { selectNewRecords } from './import.repository';
import { createLateTaskFilter } from './recordItems';

const RECORDS_PER_QUERY = 1000;
const READING_FRACTION = 0.9;

async function findMissingRecordings(
  { database, platform: { files } }: CoreServices,
  records: FingerprintedRecord[],
): Promise<ImportPreview['missingRecordings']> {
  const entryNamesByPath = new Map<string, string>();
  for (const { exportedItem, audioEntryName } of records) {
    if (exportedItem?.audioPath && audioEntryName) {
      entryNamesByPath.set(exportedItem.audioPath, audioEntryName);
    }
  }
  if (entryNamesByPath.size === 0) return [];
  const existingPaths = new Set(await files.listFileNames(AUDIO_DIRECTORY));
  return (await database.runRead(selectItemAudio)).flatMap((audioPath) => {
    const entryName = entryNamesByPath.get(audioPath);
    return entryName && !existingPaths.has(audioPath) ? { entryName, audioPath } : [];
  });
}

/** Reads the file at `IMPORT_SOURCE_PATH`. Writes nothing. */
export async function buildPreview(
  core: CoreServices,
  fileName: string,
  options: ReadOptions,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const { database } = core;
  const { clock, files } = core.platform;
  const result = await readImportFile(files, IMPORT_SOURCE_PATH, {
    fileName,
    options,
    time: getCaptureTime(clock),
    reportProgress: scaleProgress(reportProgress, 0, READING_FRACTION),
  });

  const reportQueryProgress = scaleProgress(reportProgress, READING_FRACTION, 1);
  const records: FingerprintedRecord[] = [];
  const isLateTask = createLateTaskFilter(clock.getNow());
  const audioEntryNames = new Set<string>();
  const countsByType = { task: 0, memory: 0, capture: 0 };
  let doneCount = 0;
  let lateTaskCount = 0;
  // Counted per batch, because passes over all records would block the JavaScript thread.
  await forEachBatch(result.records, RECORDS_PER_QUERY, reportQueryProgress, async (batch) => {
    for (const record of await database.runRead((reader) => selectNewRecords(reader, batch))) {
      records.push(record);
      countsByType[record.type] += 1;
      if (record.type === 'task' && record.isDone) doneCount += 1;
      if (isLateTask(record)) lateTaskCount += 1;
      if (record.audioEntryName) audioEntryNames.add(record.audioEntryName);
    }
  });

  const missingRecordings = await findMissingRecordings(core, result.records);
  for (const { entryName } of missingRecordings) audioEntryNames.add(entryName);
  return {
    ...result,
    records,
    fileName,
    options,
    countsByType,
    doneCount,
    audioCount: audioEntryNames.size,
    missingRecordings,
    duplicateCount: result.records.length - records.length,
    lateTaskCount,
  };
}
