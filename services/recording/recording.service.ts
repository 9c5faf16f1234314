import { LIMITS } from '@/constants/limits';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { IntakeService } from '@/services/captures/intake.service';
import type { CoreServices } from '@/services/coreServices';
import type { Recorder, RecordingRequest, RecordingSession } from '@/types/recorder';
import type { Unsubscribe } from '@/types/system';
import { createEmitter } from '@/utils/emitter';
import { startInterval } from '@/utils/timers';

import { convertAmplitudeToLevel, resampleLevels } from './audioLevels';

const METERING_INTERVAL_MS = 100;

export interface RecordingState {
  status: 'idle' | 'starting' | 'recording' | 'stopping';
  durationMs: number;
  /** At most `waveformLevelCount` levels, oldest first. */
  recentLevels: number[];
}

export type StopReason = 'user' | 'timeLimit' | 'interruption';

export type RecordingResult =
  | { status: 'saved'; captureId: string; stopReason: StopReason }
  | { status: 'tooShort' }
  /** The audio stays on disk, and the outbox worker saves it later. */
  | { status: 'failed'; error: unknown };

/** Records inside the app. Recordings from the tile, widgets and shade arrive by the outbox. */
export interface RecordingService {
  /** Asks for the microphone if it was never asked for. No-op while a recording is running. */
  startRecording(): Promise<'started' | 'alreadyRecording' | 'permissionDenied'>;
  /** Never rejects: the result goes to the result listeners. */
  stopRecording(): Promise<void>;
  cancelRecording(): Promise<void>;
  /** The object's identity changes only when the state does. */
  getState(): RecordingState;
  addStateListener(listener: () => void): Unsubscribe;
  addResultListener(listener: (result: RecordingResult) => void): Unsubscribe;
}

interface ActiveRecording {
  request: RecordingRequest;
  session: RecordingSession;
  levels: number[];
  stopMetering: Unsubscribe;
}

export function createRecordingService(
  { platform }: CoreServices,
  intake: IntakeService,
  recorder: Recorder,
): RecordingService {
  const { clock, permissions } = platform;
  const stateEmitter = createEmitter();
  const resultEmitter = createEmitter<RecordingResult>();
  let state: RecordingState = { status: 'idle', durationMs: 0, recentLevels: [] };
  let activeRecording: ActiveRecording | null = null;

  function updateState(patch: Partial<RecordingState>): void {
    state = { ...state, ...patch };
    stateEmitter.emitEvent();
  }

  async function ensureMicrophonePermission(): Promise<boolean> {
    const status = await permissions.getStatus('microphone');
    if (status !== 'undetermined') return status === 'granted';
    return (await permissions.requestPermission('microphone')) === 'granted';
  }

  function sampleRecording(): void {
    if (!activeRecording) return;
    const { session, levels } = activeRecording;
    const durationMs = session.getDurationMs();
    levels.push(convertAmplitudeToLevel(session.getAmplitude()));
    updateState({ durationMs, recentLevels: levels.slice(-LIMITS.waveformLevelCount) });
    if (durationMs >= LIMITS.maxRecordingMs) void stopRecording('timeLimit');
  }

  async function openSession(): Promise<void> {
    let hasEnded = false;
    const request: RecordingRequest = {
      id: platform.generateId(),
      source: 'app',
      time: getCaptureTime(clock),
      onEnded() {
        hasEnded = true;
        const elapsedMs = clock.getNow().getTime() - Date.parse(request.time.createdAt);
        void stopRecording(elapsedMs >= LIMITS.maxRecordingMs ? 'timeLimit' : 'interruption');
      },
    };
    const session = await recorder.startRecording(request);
    const stopMetering = startInterval(clock, sampleRecording, METERING_INTERVAL_MS);
    activeRecording = { request, session, levels: [], stopMetering };
    updateState({ status: 'recording' });
    if (hasEnded) await stopRecording('interruption');
  }

  /** Runs `job` on the active recording and returns to idle. Null when nothing is recording. */
  async function closeSession<Result>(
    job: (recording: ActiveRecording) => Promise<Result>,
  ): Promise<Result | null> {
    if (!activeRecording || state.status !== 'recording') return null;
    activeRecording.stopMetering();
    updateState({ status: 'stopping' });
    try {
      return await job(activeRecording);
    } finally {
      activeRecording = null;
      updateState({ status: 'idle' });
    }
  }

  async function saveRecording(
    { request, session, levels }: ActiveRecording,
    stopReason: StopReason,
  ): Promise<RecordingResult> {
    const { id, source, time } = request;
    const audioLevels = resampleLevels(levels, LIMITS.waveformLevelCount);
    try {
      const audio = await session.stop(audioLevels);
      if (!audio) return { status: 'tooShort' };
      const input = { kind: 'voice', id, source, time, audioLevels, ...audio } as const;
      // `duplicate` means that the outbox worker committed the same recording first.
      const { status } = await intake.saveCapture(input);
      return status === 'discarded'
        ? { status: 'tooShort' }
        : { status: 'saved', captureId: id, stopReason };
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  async function stopRecording(stopReason: StopReason): Promise<void> {
    const result = await closeSession((recording) => saveRecording(recording, stopReason));
    if (result) resultEmitter.emitEvent(result);
  }

  return {
    async startRecording() {
      if (state.status !== 'idle') return 'alreadyRecording';
      updateState({ status: 'starting', durationMs: 0, recentLevels: [] });
      try {
        if (!(await ensureMicrophonePermission())) return 'permissionDenied';
        await openSession();
        return 'started';
      } finally {
        if (!activeRecording) updateState({ status: 'idle' });
      }
    },
    stopRecording: () => stopRecording('user'),
    async cancelRecording() {
      await closeSession(({ session }) => session.cancel());
    },
    getState: () => state,
    addStateListener: stateEmitter.addListener,
    addResultListener: resultEmitter.addListener,
  };
}
