// The native halves of expo-sharing and expo-document-picker. The picker returns the file that was
// last shared or set.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { writeNativeFile } from './fileSystem';

let pickerAsset: { name: string; uri: string } | undefined;

export function resetSharing() {
  pickerAsset = undefined;
}

export function setPickedFile(name: string, content: string | Uint8Array) {
  pickerAsset = { name, uri: pathToFileURL(writeNativeFile('Download', name, content)).href };
}

export function getSharedFileName() {
  return pickerAsset?.name;
}

export const sharingModules = {
  ExpoSharing: {
    shareAsync: async (uri: string) =>
      setPickedFile(basename(uri), readFileSync(fileURLToPath(uri))),
  },
  ExpoDocumentPicker: {
    getDocumentAsync: async () => ({
      canceled: !pickerAsset,
      assets: pickerAsset && [pickerAsset],
    }),
  },
};
