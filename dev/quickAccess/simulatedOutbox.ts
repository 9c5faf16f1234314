import {
  OUTBOX_DIRECTORY,
  OUTBOX_ENTRY_EXTENSION,
  OUTBOX_FORMAT_VERSION,
} from '@/modules/ohalso/constants';
import type { CaptureInput, TextCaptureInput } from '@/services/captures/captureInput';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { FileStore } from '@/types/files';
import type { CaptureSource } from '@/types/items';
import type { Outbox } from '@/types/quickAccess';
import type { Clock } from '@/types/system';
import { createEmitter } from '@/utils/emitter';

import { createPersistedStore } from '../platform/browserStorage';
import type { FinishedRecording } from '../recorder/recordingChunks';

export type TextDraft = TextCaptureInput & { id: string };

/** Writes the same entries as the Kotlin outbox. */
export interface SimulatedOutbox extends Outbox {
  buildDraft(source: CaptureSource): TextDraft;
  /** After a reload, `recoverCaptures` publishes a draft that was saved but not published. */
  saveDraft(draft: TextDraft): void;
  /** A blank draft is discarded. */
  publishDraft(draft: TextDraft): Promise<void>;
  publishRecording(recording: FinishedRecording): Promise<void>;
}

export function createSimulatedOutbox(files: FileStore, clock: Clock): SimulatedOutbox {
  const emitter = createEmitter();
  const store = createPersistedStore<{ drafts: TextDraft[] }>('app', 'outbox', { drafts: [] });
  let abandonedDrafts = store.getState().drafts;

  const listOtherDrafts = ({ id }: TextDraft): TextDraft[] =>
    store.getState().drafts.filter((draft) => draft.id !== id);

  async function publishEntry(input: CaptureInput & { id: string }): Promise<void> {
    await files.writeText(
      `${OUTBOX_DIRECTORY}/${input.id}${OUTBOX_ENTRY_EXTENSION}`,
      JSON.stringify({ version: OUTBOX_FORMAT_VERSION, hint: 'none', ...input }),
    );
    emitter.emitEvent();
  }

  async function publishDraft(draft: TextDraft): Promise<void> {
    if (draft.text.trim()) await publishEntry(draft);
    store.setState({ drafts: listOtherDrafts(draft) });
  }

  return {
    buildDraft: (source) => ({
      id: crypto.randomUUID(),
      time: getCaptureTime(clock),
      source,
      kind: 'text',
      text: '',
    }),
    saveDraft: (draft) => store.setState({ drafts: [...listOtherDrafts(draft), draft] }),
    publishDraft,
    publishRecording: (recording) => publishEntry({ ...recording, kind: 'voice' }),
    async recoverCaptures() {
      for (const draft of abandonedDrafts) await publishDraft(draft);
      abandonedDrafts = [];
    },
    addChangeListener: emitter.addListener,
  };
}
