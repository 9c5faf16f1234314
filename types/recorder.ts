import type { Capture } from './items';

export interface RecordingRequest {
  /** Id of the future capture, and base name of the audio file. */
  id: string;
  source: Capture['source'];
  time: Pick<Capture, 'createdAt' | 'timeZone' | 'utcOffsetMin'>;
  /**
   * Called when the system ends the recording: a phone call, a recorder error, the time limit or
   * Stop on its notification. The listener must then call `stop`.
   */
  onEnded(): void;
}

export interface RecordedAudio {
  /** Name of a file in the audio directory. */
  audioPath: string;
  durationMs: number | null;
}

export interface RecordingSession {
  getDurationMs(): number;
  /** Peak linear amplitude from 0 to 1 since the previous call. */
  getAmplitude(): number;
  /**
   * Resolves to null when no audio was recorded. `audioLevels` is stored with the recording, so
   * that the waveform survives a kill before the capture is committed.
   */
  stop(audioLevels: number[]): Promise<RecordedAudio | null>;
  /** Stops recording and deletes the audio. */
  cancel(): Promise<void>;
}

/**
 * A recorder vibrates when the microphone is live, at `recordingWarningMs` and at the stop. It does
 * so by itself, because JavaScript timers are paused while the app is in the background.
 */
export interface Recorder {
  /** Resolves when the microphone is live. Rejects while another recording is running. */
  startRecording(request: RecordingRequest): Promise<RecordingSession>;
}
