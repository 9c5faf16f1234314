import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DatabaseSync } from '@photostructure/sqlite';
import { strFromU8, strToU8, type Unzipped } from 'fflate';

import { createTemporaryDirectory } from '@/test/support/testApp';

export function writeTemporaryFile(bytes: Uint8Array) {
  const filePath = join(createTemporaryDirectory(), 'file');
  writeFileSync(filePath, bytes);
  return filePath;
}

export function patchManifest(entries: Unzipped, patch: object): Unzipped {
  const manifest = JSON.parse(strFromU8(entries['manifest.json']!));
  return { ...entries, 'manifest.json': strToU8(JSON.stringify({ ...manifest, ...patch })) };
}

/** Also corrects the manifest's `contentBytes`. */
export function replaceEntry(entries: Unzipped, name: string, bytes: Uint8Array): Unzipped {
  const editedEntries = { ...entries, [name]: new Uint8Array(bytes) };
  const contentBytes = Object.entries(editedEntries)
    .filter(([entryName]) => entryName !== 'manifest.json')
    .reduce((sum, [, content]) => sum + content.length, 0);
  return patchManifest(editedEntries, { contentBytes });
}

export function runSqlInArchive(entries: Unzipped, sql: string): Unzipped {
  const databasePath = writeTemporaryFile(entries['ohalso.db']!);
  const database = new DatabaseSync(databasePath);
  database.exec(sql);
  database.close();
  return replaceEntry(entries, 'ohalso.db', readFileSync(databasePath));
}
