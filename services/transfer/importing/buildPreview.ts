import { getCaptureTime } from '@/services/captures/captureInput';
import type { CoreServices } from '@/services/coreServices';
import type { FingerprintedRecord, ImportPreview, ReadOptions } from '@/types/transfer';
import { yieldToEventLoop } from '@/utils/concurrency';

import { type ReportProgress, scaleProgress } from '../progress';
import { readImportFile } from '../reading/readImportFile';
import { IMPORT_SOURCE_PATH } from '../transferPaths';
import { selectNewRecords } from './import.repository';
import { createLateTaskFilter } from './recordItems';

const RECORDS_PER_QUERY = 1000;
const READING_SHARE = 0.9;

/** Reads the file at `IMPORT_SOURCE_PATH`. Writes nothing. */
export async function buildPreview(
  { database, platform: { clock, files } }: CoreServices,
  fileName: string,
  options: ReadOptions,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const result = await readImportFile(files, IMPORT_SOURCE_PATH, {
    fileName,
    options,
    time: getCaptureTime(clock),
    reportProgress: scaleProgress(reportProgress, 0, READING_SHARE),
  });

  const reportQueryProgress = scaleProgress(reportProgress, READING_SHARE, 1);
  const records: FingerprintedRecord[] = [];
  for (let start = 0; start < result.records.length; start += RECORDS_PER_QUERY) {
    await yieldToEventLoop();
    reportQueryProgress(start / result.records.length);
    const batch = result.records.slice(start, start + RECORDS_PER_QUERY);
    records.push(...(await database.runRead((reader) => selectNewRecords(reader, batch))));
  }

  const countsByType = { task: 0, memory: 0, capture: 0 };
  for (const record of records) countsByType[record.type] += 1;
  return {
    ...result,
    records,
    fileName,
    options,
    countsByType,
    doneCount: records.filter((record) => record.type === 'task' && record.isDone).length,
    audioCount: new Set(records.flatMap((record) => record.audioEntryName ?? [])).size,
    duplicateCount: result.records.length - records.length,
    lateTaskCount: records.filter(createLateTaskFilter(clock.getNow())).length,
  };
}
