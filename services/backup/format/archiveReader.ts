import type { ZipEntry } from '@/services/archive/zipDirectory';
import { ZipError, type ZipErrorKind } from '@/services/archive/zipErrors';
import { readZip, type ZipReader } from '@/services/archive/zipReader';
import { getAudioEntryName } from '@/services/audio/audioFiles';
import type { Settings } from '@/services/settings/settings.schema';
import type { FileStore } from '@/types/files';
import type { Platform } from '@/types/platform';
import { runWithPeriodicSync } from '@/utils/periodicSync';

import { migrateWorkDatabase } from './workDatabaseMigration';
import { BackupError, type BackupErrorKind } from '../backupErrors';
import { WORK_ARCHIVE_PATH, WORK_AUDIO_DIRECTORY, WORK_DATABASE_PATH } from '../backupPaths';
import { parseArchivedSettings } from './archivedSettings';
import {
  findContentProblem,
  isCorruptionError,
  runOnDatabaseFile,
  verifySchema,
} from './databaseChecks';
import { type Manifest, MANIFEST_ENTRY_NAME, parseManifest, SETTINGS_ENTRY_NAME } from './manifest';

export const MAX_CONTENT_BYTES = 8 * 1024 ** 3;

const MAX_JSON_BYTES = 16 * 1024 ** 2;
const ESCAPING_PATH_PATTERN = /^\/|\\|(^|\/)\.\.(\/|$)/;
/** Directories and macOS metadata, which appear when a backup is unzipped and zipped again. */
const IGNORED_ENTRY_PATTERN = /\/$|^__MACOSX\/|(^|\/)\.DS_Store$/;

const ERROR_KINDS: Record<ZipErrorKind, BackupErrorKind> = {
  notZip: 'notArchive',
  unsupported: 'notArchive',
  damaged: 'damaged',
  tooLarge: 'oversized',
};

export interface UnpackedArchive {
  manifest: Manifest;
  settings: Settings;
}

/** Keyed by the path relative to the directory that holds the manifest. */
type EntriesByName = Map<string, ZipEntry>;

function indexEntries(allEntries: ZipEntry[]): EntriesByName {
  const entries = allEntries.filter(({ name }) => !IGNORED_ENTRY_PATTERN.test(name));
  const manifestEntry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME);
  if (!manifestEntry) throw new BackupError('notArchive', `No ${MANIFEST_ENTRY_NAME} entry`);

  const prefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  if (entries.some(({ name }) => ESCAPING_PATH_PATTERN.test(name) || !name.startsWith(prefix))) {
    throw new BackupError('unexpectedPath', "An entry is outside the manifest's directory");
  }
  return new Map(entries.map((entry) => [entry.name.slice(prefix.length), entry]));
}

function requireEntry(entries: EntriesByName, name: string): ZipEntry {
  const entry = entries.get(name);
  if (!entry) throw new BackupError('damaged', `Entry ${name} is missing`);
  return entry;
}

/** Compares the zip's directory with the manifest, before anything is extracted. */
function verifyEntries(entries: EntriesByName, manifest: Manifest): void {
  const { dbFile, audioFiles, contentBytes } = manifest;
  const contentNames = [dbFile, SETTINGS_ENTRY_NAME, ...audioFiles.map(getAudioEntryName)];
  const expectedNames = new Set([MANIFEST_ENTRY_NAME, ...contentNames]);
  if ([...entries.keys()].some((name) => !expectedNames.has(name))) {
    throw new BackupError('unexpectedPath', 'An entry is not listed in the manifest');
  }

  const sizeBytes = contentNames.reduce(
    (sum, name) => sum + requireEntry(entries, name).sizeBytes,
    0,
  );
  const sizeDescription = `Entries have ${sizeBytes} bytes and contentBytes is ${contentBytes}`;
  if (sizeBytes > Math.min(contentBytes, MAX_CONTENT_BYTES)) {
    throw new BackupError('oversized', sizeDescription);
  }
  if (sizeBytes < contentBytes) throw new BackupError('damaged', sizeDescription);
}

async function extractEntries(
  files: FileStore,
  reader: ZipReader,
  reportProgress: (fraction: number) => void,
): Promise<UnpackedArchive> {
  const entries = indexEntries(reader.entries);
  const readText = async (name: string): Promise<string> =>
    new TextDecoder().decode(await reader.readEntry(requireEntry(entries, name), MAX_JSON_BYTES));

  const manifest = parseManifest(await readText(MANIFEST_ENTRY_NAME));
  verifyEntries(entries, manifest);
  const settings = parseArchivedSettings(await readText(SETTINGS_ENTRY_NAME));

  let extractedBytes = 0;
  const extractFile = (name: string, destinationPath: string): Promise<void> =>
    reader.extractEntry(requireEntry(entries, name), destinationPath, (byteCount) => {
      extractedBytes += byteCount;
      reportProgress(extractedBytes / manifest.contentBytes);
    });
  await runWithPeriodicSync(files, WORK_DATABASE_PATH, () =>
    extractFile(manifest.dbFile, WORK_DATABASE_PATH),
  );
  for (const audioPath of manifest.audioFiles) {
    await extractFile(getAudioEntryName(audioPath), `${WORK_AUDIO_DIRECTORY}/${audioPath}`);
  }
  return { manifest, settings };
}

async function verifyAndMigrateDatabase(platform: Platform): Promise<void> {
  const driver = platform.databaseDriver;
  // First, so that no trigger or view from outside the app ever runs.
  await runOnDatabaseFile(driver, WORK_DATABASE_PATH, (reader) => verifySchema(driver, reader));
  await migrateWorkDatabase(platform, async (reader) => {
    const problem = await findContentProblem(reader);
    if (problem) throw new BackupError('damaged', problem);
  });
}

/** Verifies all of the untrusted archive at `WORK_ARCHIVE_PATH` and extracts it beside it. */
export async function unpackArchive(
  platform: Platform,
  reportProgress: (fraction: number) => void,
): Promise<UnpackedArchive> {
  const { files } = platform;
  try {
    const archive = await readZip(files, WORK_ARCHIVE_PATH, (reader) =>
      extractEntries(files, reader, reportProgress),
    );
    await files.deleteFile(WORK_ARCHIVE_PATH);
    await verifyAndMigrateDatabase(platform);
    return archive;
  } catch (error) {
    if (error instanceof ZipError) throw new BackupError(ERROR_KINDS[error.kind], error.message);
    if (!isCorruptionError(error)) throw error;
    throw new BackupError('damaged', 'SQLite cannot read the database', { cause: error });
  }
}
