import type { Capture, CaptureSource } from '@/types/items';

import type { CaptureTime } from './captureTime';

interface CaptureInputBase {
  /** Idempotency key and id of the capture. Generated when omitted. */
  id?: string;
  /** Defaults to the current time. */
  time?: CaptureTime;
  source: CaptureSource;
  hint?: Capture['hint'];
  suggestionRejected?: boolean;
}

export interface TextCaptureInput extends CaptureInputBase {
  kind: 'text';
  text: string;
}

export interface VoiceCaptureInput extends CaptureInputBase {
  kind: 'voice';
  /** Name of a file that is already in the audio directory. */
  audioPath: string;
  /** Null when unknown; such a recording is never discarded. */
  durationMs: number | null;
  audioLevels: number[];
}

export type CaptureInput = TextCaptureInput | VoiceCaptureInput;
