import type { OutboxEntry } from '@/modules/ohalso';
import {
  OUTBOX_DIRECTORY,
  OUTBOX_ENTRY_EXTENSION,
  OUTBOX_FORMAT_VERSION,
} from '@/modules/ohalso/constants';
import { type CaptureInput, getCaptureTime } from '@/services/captures/captureInput';
import type { FileStore } from '@/types/files';
import type { Clock, Unsubscribe } from '@/types/system';
import { createEmitter } from '@/utils/emitter';

import type { FinishedRecording } from '../recorder/recordingChunks';

/** Writes the same files as the Kotlin outbox. */
export interface SimulatedOutbox {
  publishText(text: string, source: OutboxEntry['source']): Promise<void>;
  publishRecording(recording: FinishedRecording): Promise<void>;
  addChangeListener(listener: () => void): Unsubscribe;
}

export function createSimulatedOutbox(files: FileStore, clock: Clock): SimulatedOutbox {
  const emitter = createEmitter();

  async function publishEntry(input: CaptureInput & { id: string }): Promise<void> {
    await files.writeText(
      `${OUTBOX_DIRECTORY}/${input.id}${OUTBOX_ENTRY_EXTENSION}`,
      JSON.stringify({ version: OUTBOX_FORMAT_VERSION, ...input }),
    );
    emitter.emitEvent();
  }

  return {
    publishText: (text, source) =>
      publishEntry({
        id: crypto.randomUUID(),
        time: getCaptureTime(clock),
        source,
        hint: source === 'notification' ? 'task' : 'none',
        kind: 'text',
        text,
      }),
    publishRecording: (recording) => publishEntry({ ...recording, hint: 'none', kind: 'voice' }),
    addChangeListener: emitter.addListener,
  };
}
