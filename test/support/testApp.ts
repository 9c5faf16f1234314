import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished, vi } from 'vitest';

import { getAudioFilePath } from '@/services/audio/audioFiles';
import { createServices } from '@/services/createServices';
import { insertItems } from '@/services/items/itemWrite.repository';
import type { Memory, Task } from '@/types/items';

import { createNodePlatform, type NodePlatform } from './nodePlatform';

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'ohalso-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

interface TestAppOptions {
  /** An instant, or a local time in `timeZone`. */
  now?: string;
  timeZone?: string;
  /** Replaces parts of the platform before the services are created. */
  configurePlatform?: (platform: NodePlatform, rootDirectory: string) => void | Promise<void>;
}

/** The real services on a new install. Everything is released when the test finishes. */
export async function createTestApp({ now, timeZone, configurePlatform }: TestAppOptions = {}) {
  const originalTimeZone = process.env.TZ;
  if (timeZone) process.env.TZ = timeZone;
  const rootDirectory = createTemporaryDirectory();
  const platform = createNodePlatform(rootDirectory, now);
  await configurePlatform?.(platform, rootDirectory);

  const app = {
    rootDirectory,
    platform,
    services: await createServices(platform),

    /** Simulates a new process on the same storage. */
    async restartApp() {
      await app.services.dispose();
      app.services = await createServices(platform);
      await app.services.processPendingWork();
    },

    async addTextCapture(text: string) {
      const result = await app.services.intake.saveCapture({ kind: 'text', source: 'app', text });
      return result.captures[0]!;
    },

    async addVoiceCapture(durationMs = 42_000) {
      const id = platform.generateId();
      const audioPath = `${id}.m4a`;
      await platform.files.writeText(getAudioFilePath(audioPath), `audio of ${id}`);
      const result = await app.services.intake.saveCapture({
        kind: 'voice',
        source: 'app',
        id,
        audioPath,
        durationMs,
        audioLevels: [0.2, 0.8],
      });
      return result.captures[0]!;
    },

    async addTask(title: string, fields: Partial<Task> = {}) {
      const task = app.services.itemFactory.buildTask({ ...fields, type: 'task', title });
      await app.services.database.runTransaction((writer) => insertItems(writer, [task]));
      return task;
    },

    async addMemory(title: string, fields: Partial<Memory> = {}) {
      const memories = app.services.itemFactory.buildMemories({ ...fields, type: 'memory', title });
      await app.services.database.runTransaction((writer) => insertItems(writer, memories));
      return memories[0];
    },
  };

  onTestFinished(async () => {
    await app.services.dispose();
    // A worker can still be loading a module, which fails once Vitest ends the test file.
    await vi.dynamicImportSettled();
    process.env.TZ = originalTimeZone;
  });
  return app;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
