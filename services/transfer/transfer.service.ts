import type { CoreServices } from '@/services/coreServices';
import { guardAgainstRestore } from '@/services/database/restoreGuard';
import { findItems, findOriginalCaptures } from '@/services/items/itemRead.repository';
import { formatItemText } from '@/services/items/itemText';
import { deleteExpiredSharedFiles } from '@/services/sharing/sharedFiles';
import type { PickedFile } from '@/types/files';
import type {
  ExportFormat,
  ImportOptions,
  ImportPreview,
  ImportRun,
  ReadOptions,
  UndoResult,
} from '@/types/transfer';
import type { Worker } from '@/types/worker';
import { UserFacingError } from '@/utils/errors';

import { selectRecentRuns, selectUndoingRunIds } from './importing/import.repository';
import { assertWithinLimit } from './importLimits';
import { EXPORT_DIRECTORY, IMPORT_DIRECTORY, IMPORT_SOURCE_PATH } from './transferPaths';
import { createTransferStore, type TransferStore } from './transferState';

export interface ShareableContent {
  /** Empty for a recording without a transcript. */
  text: string;
  audioPaths: string[];
}

/** Import and export. An operation resolves to null when it is cancelled. */
export interface TransferService
  extends Worker, Pick<TransferStore, 'getState' | 'addStateListener' | 'cancelOperation'> {
  /** Reads `file` and makes the result the current preview. Stores no item. */
  previewImport(file: PickedFile): Promise<ImportPreview | null>;
  /** Reads the file of the current preview again. */
  changeReadOptions(patch: ReadOptions): Promise<ImportPreview | null>;
  discardPreview(): Promise<void>;
  /** Stores the current preview. A cancelled or failed import is undone. */
  runImport(options: ImportOptions): Promise<{ runId: string; importedCount: number } | null>;
  undoImport(runId: string): Promise<UndoResult | null>;
  listRecentImports(): Promise<ImportRun[]>;
  /** Writes the file and opens the share sheet. */
  exportItems(format: ExportFormat): Promise<{ filePath: string } | null>;
  getShareableContent(itemId: string): Promise<ShareableContent>;
}

export function createTransferService(core: CoreServices, reminderWorker: Worker): TransferService {
  const { crashLog, database, platform } = core;
  const store = createTransferStore();

  function requirePreview(): ImportPreview {
    const { preview } = store.getState();
    if (!preview) throw new UserFacingError('preview is null', 'Choose a file first.');
    return preview;
  }

  async function clearPreview(): Promise<void> {
    store.setPreview(null);
    await platform.files.deleteDirectory(IMPORT_DIRECTORY);
  }

  async function readSourceFile(fileName: string, options: ReadOptions): Promise<ImportPreview> {
    const reportProgress = store.startPhase('reading');
    const { buildPreview } = await import('./importing/buildPreview');
    const preview = await buildPreview(core, fileName, options, reportProgress);
    store.setPreview(preview);
    return preview;
  }

  async function previewFile(file: PickedFile): Promise<ImportPreview> {
    assertWithinLimit(/\.zip$/i.test(file.name) ? 'zipBytes' : 'textBytes', file.sizeBytes);
    store.startPhase('reading');
    try {
      await file.copyTo(IMPORT_SOURCE_PATH);
      return await readSourceFile(file.name, {});
    } catch (error) {
      await clearPreview();
      throw error;
    }
  }

  async function undoRun(runId: string): Promise<UndoResult> {
    const reportProgress = store.startPhase('undoing');
    const { undoImport } = await import('./importing/undoImport');
    return undoImport(guardAgainstRestore(core), runId, reportProgress);
  }

  const importPreview: TransferService['runImport'] = async (options) => {
    const preview = requirePreview();
    if (preview.ambiguousDate && !preview.options.dateOrder) {
      throw new UserFacingError('dateOrder is undefined', 'Choose how to read the dates first.');
    }
    const runId = platform.generateId();
    const reportProgress = store.startPhase('importing');
    try {
      const { writeRecords } = await import('./importing/writeRecords');
      await writeRecords(guardAgainstRestore(core), { ...options, runId, preview, reportProgress });
      return { runId, importedCount: preview.records.length };
    } catch (error) {
      // When the undo fails too, as on a full disk, the run is listed as interrupted.
      await undoRun(runId).catch((undoError) => crashLog.reportError('import.undo', undoError));
      throw error;
    } finally {
      await reminderWorker
        .processPendingWork()
        .catch((error) => crashLog.reportError('reminders.reconcile', error));
      await clearPreview();
    }
  };

  return {
    getState: store.getState,
    addStateListener: store.addStateListener,
    cancelOperation: store.cancelOperation,
    previewImport: (file) => store.runOperation(() => previewFile(file)),
    changeReadOptions: (patch) =>
      store.runOperation(() => {
        const { fileName, options } = requirePreview();
        return readSourceFile(fileName, { ...options, ...patch });
      }),
    discardPreview: () => store.enqueueJob(clearPreview),
    runImport: (options) => store.runOperation(() => importPreview(options)),
    undoImport: (runId) => store.runOperation(() => undoRun(runId)),
    listRecentImports: () => database.runRead(selectRecentRuns),

    async exportItems(format) {
      const file = await store.runOperation(async () => {
        const reportProgress = store.startPhase('exporting');
        const { writeExportFile } = await import('./exporting/writeExportFile');
        return writeExportFile(guardAgainstRestore(core), format, reportProgress);
      });
      if (file) await platform.sharing.shareFile(file.filePath, file.mimeType);
      return file;
    },

    getShareableContent: (itemId) =>
      database.runRead(async (reader) => {
        const items = await findItems(reader, [itemId]);
        const captures = await findOriginalCaptures(reader, items);
        const audioPaths = [...items, ...captures].flatMap((item) => item.audioPath ?? []);
        return { text: items.map(formatItemText).join(''), audioPaths: [...new Set(audioPaths)] };
      }),

    async processPendingWork() {
      // The other workers must not wait for a running import.
      if (store.getState().activity) return;
      await store.runOperation(async () => {
        if (!store.getState().preview) await clearPreview();
        await deleteExpiredSharedFiles(core, EXPORT_DIRECTORY);
        for (const runId of await database.runRead(selectUndoingRunIds)) await undoRun(runId);
      });
    },
    // Only a killed process leaves work behind.
    subscribeToEvents: () => () => undefined,
  };
}
