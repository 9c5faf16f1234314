import { OUTBOX_DIRECTORY, OUTBOX_ENTRY_EXTENSION } from '@/modules/ohalso/constants';
import type { CaptureInput } from '@/services/captures/captureInput';
import type { IntakeService } from '@/services/captures/intake.service';
import type { CoreServices } from '@/services/coreServices';
import { splitIntoBatches } from '@/utils/batches';

import { parseOutboxEntry } from './outboxEntry';

/** Entries that cannot be parsed are moved here, so that later drains skip them. */
const INVALID_ENTRY_DIRECTORY = `${OUTBOX_DIRECTORY}/invalid`;

const ENTRIES_PER_TRANSACTION = 50;

/**
 * Saves every waiting entry. A file is deleted only after its capture is committed, and intake
 * ignores a known id, so each entry is saved exactly once wherever the process is killed.
 */
export async function drainOutbox(
  { platform: { files }, crashLog }: CoreServices,
  intake: IntakeService,
): Promise<void> {
  /** Throws after moving an invalid entry. A file that cannot be read stays for the next drain. */
  async function readEntry(fileName: string): Promise<CaptureInput[]> {
    const filePath = `${OUTBOX_DIRECTORY}/${fileName}`;
    const json = await files.readText(filePath);
    try {
      return parseOutboxEntry(json);
    } catch (error) {
      await files.moveFile(filePath, `${INVALID_ENTRY_DIRECTORY}/${fileName}`);
      throw error;
    }
  }

  async function saveEntries(fileNames: string[]): Promise<void> {
    const inputsByFileName = new Map<string, CaptureInput[]>();
    for (const fileName of fileNames) {
      try {
        inputsByFileName.set(fileName, await readEntry(fileName));
      } catch (error) {
        await crashLog.reportError('outbox.read', error);
      }
    }
    if (inputsByFileName.size === 0) return;

    await intake.saveCaptures([...inputsByFileName.values()].flat());
    for (const fileName of inputsByFileName.keys()) {
      await files.deleteFile(`${OUTBOX_DIRECTORY}/${fileName}`);
    }
  }

  const entryNames = (await files.listFileNames(OUTBOX_DIRECTORY)).filter((fileName) =>
    fileName.endsWith(OUTBOX_ENTRY_EXTENSION),
  );
  for (const batch of splitIntoBatches(entryNames, ENTRIES_PER_TRANSACTION)) {
    await saveEntries(batch);
  }
}
