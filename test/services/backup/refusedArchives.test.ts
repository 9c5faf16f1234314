import { readFileSync } from 'node:fs';

import { strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import type { BackupErrorKind } from '@/services/backup/backupErrors';
import { readLibrary } from '@/test/support/libraryState';

import { patchManifest, replaceEntry, runSqlInArchive, writeTemporaryFile } from './archiveEditing';
import { createAppWithItems, listBackupFiles, restoreFile, saveArchive } from './support';

type EditArchive = (bytes: Buffer) => Uint8Array;

const editEntries =
  (edit: (entries: Unzipped) => Unzipped): EditArchive =>
  (bytes) =>
    zipSync(edit(unzipSync(bytes)));
const addEntry = (name: string, content = strToU8('text')) =>
  editEntries((entries) => ({ ...entries, [name]: content }));
const setText = (name: string, text: string) =>
  editEntries((entries) => replaceEntry(entries, name, strToU8(text)));
const setManifest = (patch: object) => editEntries((entries) => patchManifest(entries, patch));
const runSql = (sql: string) => editEntries((entries) => runSqlInArchive(entries, sql));

const corruptAudio: EditArchive = (bytes) => {
  const offset = bytes.indexOf('audio of');
  return bytes.fill(0, offset, offset + 1);
};
const removeAudio: EditArchive = (bytes) =>
  zipSync(unzipSync(bytes, { filter: ({ name }) => !name.startsWith('audio/') }));
const corruptSecondPage = editEntries((entries) =>
  replaceEntry(entries, 'ohalso.db', entries['ohalso.db']!.fill(0xff, 4096, 8192)),
);

test.each<[string, BackupErrorKind, EditArchive]>([
  ['a file cut in half', 'notArchive', (bytes) => bytes.subarray(0, bytes.length / 2)],
  ['an empty file', 'notArchive', () => new Uint8Array()],
  ['an unrelated zip', 'notArchive', () => zipSync({ 'photo.jpg': strToU8('photo') })],
  ["another app's manifest", 'notArchive', setText('manifest.json', '{"version":3}')],
  ['a newer format', 'newerFormat', setManifest({ version: 2 })],
  ['a newer database', 'newerFormat', runSql('PRAGMA user_version = 9999')],
  ['a changed audio byte', 'damaged', corruptAudio],
  ['a missing recording', 'damaged', removeAudio],
  ['settings that are not JSON', 'damaged', setText('settings.json', '{')],
  ['a parent path', 'unexpectedPath', addEntry('audio/../../stray.txt')],
  ['a backslash path', 'unexpectedPath', addEntry('..\\stray.txt')],
  ['an unknown directory', 'unexpectedPath', addEntry('outbox/entry.json')],
  ['a path in audioFiles', 'damaged', setManifest({ audioFiles: ['../stray.m4a'] })],
  ['more content than stated', 'oversized', addEntry('ohalso.db', new Uint8Array(5_000_000))],
  ['a database that is not SQLite', 'damaged', setText('ohalso.db', 'text'.repeat(500))],
  ['an empty database file', 'damaged', setText('ohalso.db', '')],
  ['a corrupted database page', 'damaged', corruptSecondPage],
  ['a missing table', 'damaged', runSql('DROP TABLE drafts')],
  [
    'an added trigger',
    'damaged',
    runSql('CREATE TRIGGER extra AFTER INSERT ON captures BEGIN DELETE FROM tasks; END'),
  ],
  [
    'a path in audio_path',
    'damaged',
    runSql("UPDATE tasks SET audio_path = '../SQLite/ohalso.db'"),
  ],
  ['a tags column that is not JSON', 'damaged', runSql("UPDATE tasks SET tags = 'home'")],
])('%s is refused as %s and changes nothing', async (_, kind, editArchive) => {
  const archiveBytes = readFileSync(await saveArchive(await createAppWithItems('Archived')));
  const app = await createAppWithItems('Local');
  const libraryBefore = await readLibrary(app);

  const restore = restoreFile(app, writeTemporaryFile(editArchive(archiveBytes)));

  await expect(restore).rejects.toMatchObject({ kind });
  expect(await readLibrary(app)).toEqual(libraryBefore);
  expect(listBackupFiles(app)).toEqual([]);
});
