import type { Sharing } from '@/types/files';

import type { BrowserFileStore } from './browserFileStore';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

function showFilePicker(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The browser's file picker, with downloads in place of the share sheet. */
export function createBrowserSharing(files: BrowserFileStore): Sharing {
  return {
    async pickFile() {
      const file = await showFilePicker();
      if (!file) return null;
      return {
        name: file.name,
        sizeBytes: file.size,
        copyTo: (destinationPath) => files.writeBlob(destinationPath, file),
      };
    },
    async shareFile(filePath, mimeType) {
      // Copied into memory, because the caller may delete the file before the download ends.
      const file = await files.readBlob(filePath);
      downloadFile(new File([await file.arrayBuffer()], file.name, { type: mimeType }));
    },
    shareText: async (text) => downloadFile(new File([text], 'ohalso.txt', { type: 'text/plain' })),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}
