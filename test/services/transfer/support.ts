import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp, type TestApp } from '@/test/support/testApp';

type Content = string | Uint8Array;

function buildPickedFile(app: TestApp, name: string, content: Content) {
  const bytes = Buffer.from(content);
  return {
    name,
    sizeBytes: bytes.length,
    async copyTo(destinationPath: string) {
      const output = await app.platform.files.openForWriting(destinationPath);
      await output.appendBytes(bytes);
      await output.close();
    },
  };
}

export async function previewFile(app: TestApp, name: string, content: Content) {
  return (await app.services.transfer.previewImport(buildPickedFile(app, name, content)))!;
}

/** The preview of a file on a new install. */
export async function readPreview(name: string, content: Content) {
  return previewFile(await createTestApp(), name, content);
}

export async function readRecords(name: string, content: Content) {
  return (await readPreview(name, content)).records;
}

export async function importFile(
  app: TestApp,
  name: string,
  content: Content,
  parksLateTasks = false,
) {
  await previewFile(app, name, content);
  return (await app.services.transfer.runImport({ parksLateTasks }))!;
}

export async function exportFile(app: TestApp, format) {
  const file = await app.services.transfer.exportItems(format);
  return readFileSync(join(app.rootDirectory, file!.filePath));
}

export function buildCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Task ${index}`);
  return ['Title', ...rows].join('\n');
}

/** Calls `callback` once, when `phase` first reports progress above 0. */
export function interceptPhase({ services: { transfer } }: TestApp, phase, callback) {
  const unsubscribe = transfer.addStateListener(() => {
    const { activity } = transfer.getState();
    if (activity?.phase !== phase || activity.progress === 0) return;
    unsubscribe();
    callback();
  });
}
