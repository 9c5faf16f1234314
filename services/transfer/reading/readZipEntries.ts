import type { ZipEntry } from '@/services/archive/zipDirectory';
import type { ZipReader } from '@/services/archive/zipReader';
import { DATABASE_ENTRY_NAME } from '@/services/backup/format/manifest';
import { yieldToEventLoop } from '@/utils/concurrency';
import { UserFacingError } from '@/utils/errors';

import { removeExtension } from './fieldText';
import { EXPORT_JSON_ENTRY_NAME } from '../exportFormat';
import { assertWithinLimit, ImportLimitError } from '../importLimits';
import { type ReportProgress, scaleToStep } from '../progress';
import type { RecordCollector } from './recordCollector';

const JSON_NAME_PATTERN = /\.json$/i;
const TEXT_NAME_PATTERN = /\.(?:csv|tsv|ics|md|markdown|txt)$/i;
const IMAGE_NAME_PATTERN = /\.(?:jpe?g|png|gif|webp|heic|svg)$/i;
/** Directories, hidden files, and the metadata that macOS adds. */
const IGNORED_NAME_PATTERN = /(?:^|\/)(?:\.[^./]|__MACOSX\/)|\/$/;
const ENTRIES_PER_CHUNK = 25;

function getFileName({ name }: ZipEntry): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

function sumSizes(entries: ZipEntry[]): number {
  return entries.reduce((sizeBytes, entry) => sizeBytes + entry.sizeBytes, 0);
}

function assertImportableZip(entries: ZipEntry[]): void {
  assertWithinLimit('entryCount', entries.length);
  if (entries.some(({ name }) => name === DATABASE_ENTRY_NAME)) {
    throw new UserFacingError(
      'Zip is a backup archive',
      'This is an OhAlso backup. To open it, go to Settings, Backup, “Restore from a file”.',
    );
  }
  if (entries.some(({ name }) => name === '[Content_Types].xml' || name === 'content.xml')) {
    throw new UserFacingError(
      'Zip is an office document',
      'This is a spreadsheet or a document. Save it as CSV or plain text and try again.',
    );
  }
}

/** JSON comes first, so that a Keep export is recognised before its list of labels is reached. */
function selectTextEntries(entries: ZipEntry[]): ZipEntry[] {
  // The Markdown files of OhAlso's own zip repeat the content of its JSON.
  const ownExport = entries.find((entry) => getFileName(entry) === EXPORT_JSON_ENTRY_NAME);
  if (ownExport) return [ownExport];
  return [
    ...entries.filter(({ name }) => JSON_NAME_PATTERN.test(name)),
    ...entries.filter(({ name }) => TEXT_NAME_PATTERN.test(name)),
  ];
}

/** Keep writes an HTML copy of each note, and a text file that lists the labels. */
function isRedundantEntry({ name }: ZipEntry, { result }: RecordCollector): boolean {
  if (result.formats.includes('googleKeep')) return /\.(?:html|txt)$/i.test(name);
  return result.formats.includes('googleTasks') && /\.html$/i.test(name);
}

export async function readZipEntries(
  zip: ZipReader,
  collector: RecordCollector,
  reportProgress: ReportProgress,
): Promise<void> {
  assertImportableZip(zip.entries);
  const entries = zip.entries.filter(({ name }) => !IGNORED_NAME_PATTERN.test(name));
  const textEntries = selectTextEntries(entries);
  assertWithinLimit('unpackedTextBytes', sumSizes(textEntries));
  for (const entry of textEntries) assertWithinLimit('textBytes', entry.sizeBytes);

  const attachments = entries.filter(
    ({ name }) => !JSON_NAME_PATTERN.test(name) && !TEXT_NAME_PATTERN.test(name),
  );
  // The extension in a Keep note can differ from that of the attached file.
  const attachmentsByStem = new Map(
    attachments.map((entry) => [removeExtension(entry.name), entry]),
  );
  const attachmentsByName = new Map(attachments.map((entry) => [entry.name, entry]));
  const unclaimedAttachments = new Set(attachments);

  function claimAttachment(name: string): string | null {
    const entry = attachmentsByName.get(name) ?? attachmentsByStem.get(removeExtension(name));
    if (entry) unclaimedAttachments.delete(entry);
    return entry?.name ?? null;
  }

  let firstError: UserFacingError | undefined;
  for (const [index, entry] of textEntries.entries()) {
    if (index % ENTRIES_PER_CHUNK === 0) await yieldToEventLoop();
    if (isRedundantEntry(entry, collector)) continue;
    const fileName = getFileName(entry);
    const directory = entry.name.slice(0, -fileName.length);
    try {
      await collector.addFile(await zip.readEntry(entry, entry.sizeBytes), {
        fileName,
        isZipEntry: true,
        reportProgress: scaleToStep(reportProgress, index, textEntries.length),
        claimAttachment: (relativePath) => claimAttachment(directory + relativePath),
      });
    } catch (error) {
      if (!(error instanceof UserFacingError) || error instanceof ImportLimitError) throw error;
      firstError ??= error;
      collector.addNotice('unreadableFile', fileName);
    }
  }
  if (firstError && collector.result.records.length === 0) throw firstError;

  const audioNames = new Set(collector.result.records.map((record) => record.audioEntryName));
  const audioEntries = attachments.filter(({ name }) => audioNames.has(name));
  assertWithinLimit('unpackedAudioBytes', sumSizes(audioEntries));
  for (const entry of unclaimedAttachments) {
    if (isRedundantEntry(entry, collector)) continue;
    const kind = IMAGE_NAME_PATTERN.test(entry.name) ? 'image' : 'attachment';
    collector.addNotice(kind, getFileName(entry));
  }
}
