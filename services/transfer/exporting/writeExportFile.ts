import dayjs from 'dayjs';
import { strToU8 } from 'fflate';

import { ZipError } from '@/services/archive/zipErrors';
import type { CoreServices } from '@/services/coreServices';
import type { ExportFormat } from '@/types/transfer';
import { UserFacingError } from '@/utils/errors';
import { runWithPeriodicSync } from '@/utils/periodicSync';

import type { ReportProgress } from '../progress';
import { EXPORT_DIRECTORY } from '../transferPaths';
import { writeICalendarExport } from './iCalendarExport';
import { writeJsonExport } from './jsonExport';
import { writeMarkdownZip } from './markdownExport';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  json: { extension: 'json', mimeType: 'application/json' },
  markdown: { extension: 'zip', mimeType: 'application/zip' },
  iCalendar: { extension: 'ics', mimeType: 'text/calendar' },
};

async function writeContent(
  core: CoreServices,
  format: ExportFormat,
  filePath: string,
  reportProgress: ReportProgress,
): Promise<void> {
  if (format === 'markdown') return writeMarkdownZip(core, filePath, reportProgress);
  const writeExport = format === 'json' ? writeJsonExport : writeICalendarExport;
  const output = await core.platform.files.openForWriting(filePath);
  try {
    await writeExport(core, (text) => output.appendBytes(strToU8(text)), reportProgress);
  } finally {
    await output.close();
  }
}

/** Replaces the previous export. A failure or cancellation leaves no file. */
export async function writeExportFile(
  core: CoreServices,
  format: ExportFormat,
  reportProgress: ReportProgress,
): Promise<{ filePath: string; mimeType: string }> {
  const { files, clock } = core.platform;
  const { extension, mimeType } = FILE_TYPES[format];
  const date = dayjs(clock.getNow()).format('YYYY-MM-DD');
  const filePath = `${EXPORT_DIRECTORY}/ohalso-export-${date}.${extension}`;
  await files.deleteDirectory(EXPORT_DIRECTORY);
  try {
    await runWithPeriodicSync(files, filePath, () =>
      writeContent(core, format, filePath, reportProgress),
    );
    reportProgress(1);
    return { filePath, mimeType };
  } catch (error) {
    await files.deleteDirectory(EXPORT_DIRECTORY);
    if (!(error instanceof ZipError)) throw error;
    throw new UserFacingError(
      error.message,
      'A zip holds up to 4 GB and 65,000 recordings, and you have more. JSON still works.',
      { cause: error },
    );
  }
}
