import { LIMITS } from '@/constants/limits';
import { MICROPHONE_EXPLAINER_URL } from '@/modules/ohalso/constants';
import { getCaptureTime } from '@/services/captures/captureTime';
import { validateText } from '@/services/items/itemValidation';
import type { Capture, CaptureSource } from '@/types/items';
import type { RecordingSession } from '@/types/recorder';
import { getUserMessage } from '@/utils/errors';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextDraft } from './simulatedOutbox';
import type { BrowserPlatform } from '../platform/createBrowserPlatform';

const TOAST_DURATION_MS = 3000;

interface OutsideCaptureState {
  /** Non-null while the text sheet is open. */
  draft: TextDraft | null;
  /** Non-null while the recording overlay is open. */
  session: RecordingSession | null;
  toastMessage: string | null;
}

/** Stands in for the Kotlin activities. It writes to the outbox and never uses the services. */
export interface OutsideCapture {
  store: StoreApi<OutsideCaptureState>;
  /** Resolves to false after showing an error. */
  saveText(text: string, source: CaptureSource, hint?: Capture['hint']): Promise<boolean>;
  openTextSheet(source: CaptureSource): void;
  editDraft(text: string): void;
  /** Saves the draft. The sheet stays open when that fails. */
  closeTextSheet(): Promise<void>;
  startRecording(source: CaptureSource): Promise<void>;
  stopRecording(): Promise<void>;
  cancelRecording(): Promise<void>;
}

export function createOutsideCapture(platform: BrowserPlatform): OutsideCapture {
  const { clock, links, outbox, permissions, recorder } = platform;
  const store = createStore<OutsideCaptureState>(() => ({
    draft: null,
    session: null,
    toastMessage: null,
  }));
  let toastTimeoutId: number | undefined;
  let isStartingSession = false;

  function showToast(toastMessage: string): void {
    store.setState({ toastMessage });
    window.clearTimeout(toastTimeoutId);
    toastTimeoutId = window.setTimeout(
      () => store.setState({ toastMessage: null }),
      TOAST_DURATION_MS,
    );
  }

  async function runWithErrorToast(action: () => Promise<void>): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      showToast(getUserMessage(error));
      return false;
    }
  }

  function publishDraft(draft: TextDraft): Promise<boolean> {
    return runWithErrorToast(async () => {
      await outbox.publishDraft({ ...draft, text: validateText(draft.text) });
      if (draft.text.trim()) showToast('Saved');
    });
  }

  async function closeTextSheet(): Promise<void> {
    const { draft } = store.getState();
    if (draft && (await publishDraft(draft))) store.setState({ draft: null });
  }

  async function closeSession(
    endSession: (session: RecordingSession) => Promise<void>,
  ): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    store.setState({ session: null });
    await runWithErrorToast(() => endSession(session));
  }

  function stopRecording(): Promise<void> {
    return closeSession(async (session) => {
      const audio = await session.stop([]);
      showToast((audio?.durationMs ?? 0) < LIMITS.minRecordingMs ? 'Too short to save' : 'Saved');
    });
  }

  async function startSession(source: CaptureSource): Promise<void> {
    if ((await permissions.getStatus('microphone')) !== 'granted') {
      links.openUrl(MICROPHONE_EXPLAINER_URL);
      return;
    }
    const session = await recorder.startRecording({
      id: platform.generateId(),
      source,
      time: getCaptureTime(clock),
      onEnded: () => void stopRecording(),
    });
    store.setState({ session });
  }

  return {
    store,
    saveText: (text, source, hint = 'none') =>
      publishDraft({ ...outbox.buildDraft(source), text, hint }),
    openTextSheet: (source) =>
      store.setState(({ draft }) => ({ draft: draft ?? outbox.buildDraft(source) })),
    editDraft(text) {
      const { draft } = store.getState();
      if (!draft) return;
      store.setState({ draft: { ...draft, text } });
      outbox.saveDraft({ ...draft, text });
    },
    closeTextSheet,
    async startRecording(source) {
      await closeTextSheet();
      if (isStartingSession || store.getState().session) return;
      isStartingSession = true;
      await runWithErrorToast(() => startSession(source));
      isStartingSession = false;
    },
    stopRecording,
    cancelRecording: () =>
      closeSession(async (session) => {
        await session.cancel();
        showToast('Discarded');
      }),
  };
}
