import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/types/files';

import { prepareDestination, resolveFile } from './deviceFileStore';

export function createDeviceSharing(): Sharing {
  return {
    async pickFile() {
      // Not copied yet, so that the caller can refuse an oversized file first.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: asset.size ?? file.size,
        copyTo: async (destinationPath) =>
          file.copy(prepareDestination(destinationPath), { overwrite: true }),
      };
    },
    shareFile: async (filePath, mimeType) => shareAsync(resolveFile(filePath).uri, { mimeType }),
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
