import type { CoreServices } from '@/services/coreServices';
import type { ItemType } from '@/types/items';

import { EXPORT_HEADER } from '../exportFormat';
import { type ReportProgress, scaleToStep } from '../progress';
import { forEachJsonPage, type WriteText } from './itemPages';

// Captures come first: one that is sorted during the export is then never written without its item.
const EXPORTED_TYPES: ItemType[] = ['capture', 'task', 'memory'];

/** Writes every item, including those in Trash, one per line. */
export async function writeJsonExport(
  { database, platform }: CoreServices,
  writeText: WriteText,
  reportProgress: ReportProgress,
): Promise<void> {
  const { format, version } = EXPORT_HEADER;
  const exportedAt = platform.clock.getNow().toISOString();
  await writeText(
    `{"format":"${format}","version":${version},"exportedAt":"${exportedAt}","items":[`,
  );

  let separator = '\n';
  for (const [index, type] of EXPORTED_TYPES.entries()) {
    const report = scaleToStep(reportProgress, index, EXPORTED_TYPES.length);
    await forEachJsonPage(database, { type, condition: 'TRUE' }, report, async (jsonLines) => {
      await writeText(separator + jsonLines);
      separator = ',\n';
    });
  }
  await writeText('\n]}\n');
}
