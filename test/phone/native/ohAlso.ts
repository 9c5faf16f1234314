// The app's own Kotlin module.
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { OhAlso, OutboxEntry } from '@/modules/ohalso';
import { OUTBOX_DIRECTORY, OUTBOX_ENTRY_EXTENSION } from '@/modules/ohalso/constants';

import { filesDirectory, writeNativeFile } from './fileSystem';
import { createNativeModule } from './nativeModule';

export const RECORDING_DURATION_SEC = 42;

export function publishOutboxEntry(fields: Partial<OutboxEntry>) {
  const now = new Date();
  const utcOffsetMin = -now.getTimezoneOffset();
  const time = { createdAt: now.toISOString(), timeZone: process.env.TZ, utcOffsetMin };
  const entry = { version: 1, id: randomUUID(), time, source: 'app', hint: 'none', ...fields };
  writeNativeFile(OUTBOX_DIRECTORY, entry.id + OUTBOX_ENTRY_EXTENSION, JSON.stringify(entry));
}

export const ohAlsoModule = createNativeModule({
  syncFile: async (_path) => {},
  syncDirectory: async (_path) => {},
  deleteFile: (path) => rm(join(filesDirectory, path), { force: true }),
  deleteDirectory: (path) => rm(join(filesDirectory, path), { recursive: true, force: true }),
  recoverCaptures: async () => {},
  beginRecording: async (_id) => true,
  signalRecordingStarted: async () => {},
  async finishRecording(id, audioLevels) {
    const durationMs = RECORDING_DURATION_SEC * 1000;
    const audio = { audioPath: `${id}.m4a`, durationMs, audioLevels };
    writeNativeFile('audio', audio.audioPath, 'AAC frames');
    publishOutboxEntry({ id, kind: 'voice', ...audio });
    return audio;
  },
  cancelRecording: async () => {},
  setShadeEnabled: async () => {},
  setShadeStatus: async () => {},
  getQuickAccessState: async () => ({
    canRequestTile: false,
    isTileAdded: false,
    canPinWidget: false,
    hasSmallWidget: false,
    hasWideWidget: false,
  }),
  listDeliveredReminderIds: async () => [],
  acknowledgeDeliveredReminders: async () => {},
  canScheduleExactAlarms: async () => true,
  isBatteryRestricted: async () => false,
} satisfies Partial<typeof OhAlso>);
