import { strToU8 } from 'fflate';

import {
  MAX_COMPRESSED_DATABASE_BYTES,
  writeZip,
  type ZipWriter,
} from '@/services/archive/zipWriter';
import { getAudioEntryName, getAudioFilePath } from '@/services/audio/audioFiles';
import { selectItemAudio } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import { findOriginalCaptures } from '@/services/items/itemRead.repository';
import { ITEM_TYPES } from '@/services/items/itemTables';
import type { SqlExecutor } from '@/types/database';
import type { Item } from '@/types/items';
import { groupCapturesByItem } from '@/utils/items';

import { EXPORT_JSON_ENTRY_NAME } from '../exportFormat';
import { type ReportProgress, scaleProgress, scaleToStep } from '../progress';
import { forEachItemPage, type ItemQuery, type WriteText } from './itemPages';
import { writeJsonExport } from './jsonExport';
import { formatItemMarkdown } from './markdownText';

/** The keys are the file names, so that no text of the user becomes a path. */
const QUERIES_BY_DOCUMENT: Record<string, ItemQuery[]> = {
  Inbox: [{ type: 'capture', condition: "deleted_at IS NULL AND state <> 'sorted'" }],
  Tasks: [{ type: 'task', condition: 'deleted_at IS NULL AND done_at IS NULL' }],
  Done: [{ type: 'task', condition: 'deleted_at IS NULL AND done_at IS NOT NULL' }],
  Memories: [{ type: 'memory', condition: 'deleted_at IS NULL' }],
  Trash: ITEM_TYPES.map((type) => ({ type, condition: 'deleted_at IS NOT NULL' })),
};

async function getDatabaseSizeBytes(reader: SqlExecutor): Promise<number> {
  const [row] = await reader.queryRows<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  return row?.sizeBytes ?? 0;
}

async function writeTextEntry(
  { database }: CoreServices,
  zip: ZipWriter,
  name: string,
  writeContent: (writeText: WriteText) => Promise<void>,
): Promise<void> {
  const sizeBytes = await database.runRead(getDatabaseSizeBytes);
  const entry = zip.openEntry(name, { isCompressed: sizeBytes <= MAX_COMPRESSED_DATABASE_BYTES });
  await writeContent((text) => entry.appendBytes(strToU8(text)));
  await entry.close();
}

async function formatPage({ database }: CoreServices, items: Item[]): Promise<string> {
  const captures = await database.runRead((reader) => findOriginalCaptures(reader, items));
  const capturesByItemId = groupCapturesByItem(items, captures);
  return items
    .map((item) => `\n${formatItemMarkdown(item, capturesByItemId.get(item.id) ?? [])}\n`)
    .join('');
}

async function writeDocuments(
  core: CoreServices,
  zip: ZipWriter,
  reportProgress: ReportProgress,
): Promise<void> {
  const documents = Object.entries(QUERIES_BY_DOCUMENT);
  for (const [documentIndex, [name, queries]] of documents.entries()) {
    const reportDocumentProgress = scaleToStep(reportProgress, documentIndex, documents.length);
    await writeTextEntry(core, zip, `${name}.md`, async (writeText) => {
      await writeText(`# ${name}\n`);
      for (const [queryIndex, query] of queries.entries()) {
        const report = scaleToStep(reportDocumentProgress, queryIndex, queries.length);
        await forEachItemPage(core.database, query, report, async (items) =>
          writeText(await formatPage(core, items)),
        );
      }
    });
  }
}

async function writeRecordings(
  { database, platform: { files } }: CoreServices,
  zip: ZipWriter,
  reportProgress: ReportProgress,
): Promise<void> {
  const audioPaths = await database.runRead(selectItemAudio);
  for (const [index, audioPath] of audioPaths.entries()) {
    const filePath = getAudioFilePath(audioPath);
    // Items that were imported from JSON alone have no file.
    if (!(await files.getFileInfo(filePath))) continue;
    await zip.addFile(getAudioEntryName(audioPath), await files.openForReading(filePath), {
      isCompressed: false,
      onChunk: () => reportProgress(index / audioPaths.length),
    });
  }
}

/** The zip also holds the JSON export, so that it imports back with its recordings. */
export function writeMarkdownZip(
  core: CoreServices,
  filePath: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const { files, clock } = core.platform;
  return writeZip(files, filePath, clock.getNow(), async (zip) => {
    await writeDocuments(core, zip, scaleProgress(reportProgress, 0, 0.4));
    await writeTextEntry(core, zip, EXPORT_JSON_ENTRY_NAME, (writeText) =>
      writeJsonExport(core, writeText, scaleProgress(reportProgress, 0.4, 0.7)),
    );
    await writeRecordings(core, zip, scaleProgress(reportProgress, 0.7, 1));
  });
}
