import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';

/** Presses `button` and answers the file picker that it opens. */
export async function pickFile(button: Locator, name: string, content: string | Uint8Array) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Presses `button` and resolves to the bytes of the file that it shares. */
export async function readSharedFile(button: Locator) {
  const download = button.page().waitForEvent('download');
  await button.click();
  return readFileSync(await (await download).path());
}
