import { createNodePlatform } from '@/test/support/nodePlatform';
import type { FileStore } from '@/types/files';
import type { KeyValueStore } from '@/types/system';

/** Writes under a temporary name and renames, as the Kotlin module does. */
export async function writeAtomically(files: FileStore, filePath: string, text: string) {
  const temporaryPath = `temporary/${filePath}`;
  await files.writeText(temporaryPath, text);
  await files.moveFile(temporaryPath, filePath);
}

function createFileKeyValueStore(files: FileStore): KeyValueStore {
  const getPath = (key: string) => `keyValues/${key}`;
  return {
    getValue: async (key) =>
      (await files.getFileInfo(getPath(key))) ? files.readText(getPath(key)) : null,
    setValue: (key, value) => writeAtomically(files, getPath(key), value),
    deleteValue: (key) => files.deleteFile(getPath(key)),
  };
}

/** A Node platform whose settings also outlive the process. */
export function createStressPlatform(rootDirectory: string) {
  const platform = createNodePlatform(rootDirectory);
  return { ...platform, settingsStore: createFileKeyValueStore(platform.files) };
}
