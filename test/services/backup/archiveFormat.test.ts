import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { DEFLATE_METHOD, STORED_METHOD } from '@/services/archive/zipDirectory';
import { MAX_COMPRESSED_DATABASE_BYTES } from '@/services/archive/zipWriter';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { SCHEMA_VERSION } from '@/services/database/migrations';
import { advanceDays, purgeItem } from '@/test/support/appActions';
import { padDatabase } from '@/test/support/databasePadding';
import { listAudioFiles, readLibrary, readTitles } from '@/test/support/libraryState';
import { buildOlderDatabaseScript } from '@/test/support/olderSchema';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { runSqlInArchive, writeTemporaryFile } from './archiveEditing';
import { createAppWithItems, listBackupFiles, restoreFile, saveArchive } from './support';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../fixtures');

async function saveAndUnzip(app: TestApp) {
  return unzipSync(readFileSync(await saveArchive(app)));
}

test('the manifest describes the archive', async () => {
  const app = await createAppWithItems('Task');

  const entries = await saveAndUnzip(app);

  expect(JSON.parse(strFromU8(entries['manifest.json']!))).toMatchObject({
    version: 1,
    createdAt: '2027-01-08T10:00:00.000Z',
    deviceModel: 'Test phone',
    counts: { tasks: 1, memories: 0, captures: 1 },
    dbFile: 'ohalso.db',
    audioFiles: await listAudioFiles(app),
  });
});

test.each([
  ['small', 0, DEFLATE_METHOD],
  ['large', MAX_COMPRESSED_DATABASE_BYTES, STORED_METHOD],
])('a %s database is archived by its own method and restores', async (_, paddingLength, method) => {
  const source = await createAppWithItems('Task');
  await padDatabase(source, paddingLength);
  const app = await createTestApp();

  const archivePath = await saveArchive(source);
  await restoreFile(app, archivePath);

  const entries = unzipSync(readFileSync(archivePath), {
    filter: (entry) => entry.compression === method,
  });
  expect(Object.keys(entries)).toContain('ohalso.db');
  expect(await readLibrary(app)).toEqual(await readLibrary(source));
});

test.each([
  'backup-v1',
  'backup-schema-12',
  'backup-schema-13',
  'backup-schema-14',
  'backup-schema-16',
  'backup-schema-17',
])('the fixture %s restores', async (name) => {
  const app = await createTestApp();

  await restoreFile(app, join(FIXTURE_DIRECTORY, `${name}.zip`));

  const expected = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8'));
  expect(await readLibrary(app)).toMatchObject(expected);
});

test('an older database is migrated', async () => {
  const olderVersion = SCHEMA_VERSION - 1;
  const entries = runSqlInArchive(
    { ...(await saveAndUnzip(await createTestApp())), 'ohalso.db': new Uint8Array() },
    buildOlderDatabaseScript(
      olderVersion,
      `INSERT INTO memories (id, created_at, updated_at, title, tags, body)
     VALUES ('old', '2026-01-01T00:00:00.000Z', '2026-01-01T00:00:00.000Z', 'Old', '[]', '');`,
    ),
  );
  const app = await createTestApp();

  await restoreFile(app, writeTemporaryFile(zipSync(entries)));

  const rows = await app.services.database.runRead((reader) =>
    reader.queryRows('PRAGMA user_version'),
  );
  expect(rows).toEqual([{ user_version: SCHEMA_VERSION }]);
  expect(await readTitles(app)).toEqual(['Old']);
});

test('a database with another page size restores', async () => {
  const source = await createAppWithItems('Task');
  const entries = runSqlInArchive(await saveAndUnzip(source), 'PRAGMA page_size = 8192; VACUUM');
  const app = await createTestApp();

  await restoreFile(app, writeTemporaryFile(zipSync(entries)));

  expect(await readLibrary(app)).toEqual(await readLibrary(source));
});

test('an archive that was unzipped and zipped again on a Mac restores', async () => {
  const source = await createAppWithItems('Task');
  const rezipped = zipSync({
    'ohalso-backup': { ...(await saveAndUnzip(source)), '.DS_Store': strToU8('metadata') },
    __MACOSX: { 'ohalso-backup/._manifest.json': strToU8('metadata') },
  });
  const app = await createTestApp();

  await restoreFile(app, writeTemporaryFile(rezipped));

  expect(await readLibrary(app)).toEqual(await readLibrary(source));
});

test('a recording purged during a backup is archived, and deleted afterwards', async () => {
  const app = await createTestApp();
  const capture = await app.addVoiceCapture();
  const { files } = app.platform;
  const { openForWriting } = files;
  files.openForWriting = async (filePath) => {
    await purgeItem(app, capture.id);
    return openForWriting(filePath);
  };

  const entries = await saveAndUnzip(app);

  expect(Object.keys(entries)).toContain(`audio/${capture.audioPath}`);
  expect(await listAudioFiles(app)).toEqual([]);
});

test('a library with a missing audio file is still backed up and restored', async () => {
  const source = await createTestApp();
  const capture = await source.addVoiceCapture();
  await source.platform.files.deleteFile(getAudioFilePath(capture.audioPath!));
  const app = await createTestApp();

  await restoreFile(app, await saveArchive(source));

  expect(await readLibrary(app)).toEqual(await readLibrary(source));
});

test('a library that a restore would refuse is not archived', async () => {
  const app = await createAppWithItems('Task');
  await app.services.database.runTransaction((writer) =>
    writer.runStatement("UPDATE tasks SET steps = '{'"),
  );

  await expect(saveArchive(app)).rejects.toMatchObject({ kind: 'libraryDamaged' });
});

test('a shared archive outlives the share sheet and is deleted later', async () => {
  // The file's modification time comes from the real clock.
  const app = await createTestApp({ now: new Date().toISOString() });
  await saveArchive(app);
  await app.services.processPendingWork();
  expect(listBackupFiles(app)).toHaveLength(1);

  await advanceDays(app, 1);

  expect(listBackupFiles(app)).toEqual([]);
});
