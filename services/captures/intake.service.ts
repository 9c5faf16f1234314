import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { queueUnreferencedAudio } from '@/services/audio/audio.repository';
import { deleteQueuedAudio } from '@/services/audio/audioDeletion';
import type { CoreServices } from '@/services/coreServices';
import { findItemsOfType } from '@/services/items/itemRead.repository';
import { validateCaptureText } from '@/services/items/itemValidation';
import { insertItems } from '@/services/items/itemWrite.repository';
import type { Capture } from '@/types/items';
import type { Platform } from '@/types/platform';

import type { CaptureInput } from './captureInput';
import { splitTextCapture } from './captureParts';
import { getCaptureTime } from './captureTime';
import { deleteDrafts } from './draft.repository';

export interface IntakeResult {
  /** `discarded` is blank text or a recording under `minRecordingMs`. */
  status: 'saved' | 'duplicate' | 'discarded';
  /** Several when the text exceeds `maxCaptureLength`; none unless `status` is `saved`. */
  captures: Capture[];
}

/** The single entry point for new captures from every source. Idempotent per `input.id`. */
export interface IntakeService {
  saveCapture(input: CaptureInput): Promise<IntakeResult>;
  /** Saves all inputs in one transaction. One invalid input rejects the whole batch. */
  saveCaptures(inputs: CaptureInput[]): Promise<IntakeResult[]>;
}

export function buildCaptures(input: CaptureInput, platform: Platform): Capture[] {
  const time = input.time ?? getCaptureTime(platform.clock);
  const createdAt = new Date(time.createdAt).toISOString();
  const capture: Capture = {
    type: 'capture',
    id: input.id ?? platform.generateId(),
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    parkedAt: null,
    timeZone: time.timeZone,
    utcOffsetMin: time.utcOffsetMin,
    source: input.source,
    kind: input.kind,
    hint: input.hint ?? 'none',
    state: 'inbox',
    error: null,
    resultId: null,
    suggestionRejected: input.suggestionRejected ?? false,
    text: null,
    transcript: null,
    audioPath: null,
    durationSec: null,
    audioLevels: [],
  };

  if (input.kind === 'voice') {
    const { audioPath, audioLevels, durationMs } = input;
    if (durationMs !== null && durationMs < LIMITS.minRecordingMs) return [];
    const durationSec = durationMs === null ? null : Math.round(durationMs / SECOND_MS);
    return [{ ...capture, audioPath, audioLevels, durationSec }];
  }

  const text = validateCaptureText(input.text);
  return text ? splitTextCapture(capture, text, platform.generateId) : [];
}

export function createIntakeService(core: CoreServices): IntakeService {
  const { database, platform } = core;

  async function saveCaptures(inputs: CaptureInput[]): Promise<IntakeResult[]> {
    const inputIds = inputs.flatMap((input) => input.id ?? []);
    const discardedAudioPaths: string[] = [];
    const results: IntakeResult[] = [];

    await database.runTransaction(async (transaction) => {
      const storedCaptures = await findItemsOfType(transaction, 'capture', inputIds);
      const knownIds = new Set(storedCaptures.map((capture) => capture.id));
      for (const input of inputs) {
        if (input.id && knownIds.has(input.id)) {
          results.push({ status: 'duplicate', captures: [] });
          continue;
        }
        const captures = buildCaptures(input, platform);
        if (captures[0]) knownIds.add(captures[0].id);
        else if (input.kind === 'voice') discardedAudioPaths.push(input.audioPath);
        results.push({ status: captures.length > 0 ? 'saved' : 'discarded', captures });
      }
      const newCaptures = results.flatMap((result) => result.captures);
      await insertItems(transaction, newCaptures);
      // A trigger has deleted the drafts of the inserted captures.
      const savedIds = new Set(newCaptures.map((capture) => capture.id));
      const unsavedIds = inputIds.filter((id) => !savedIds.has(id));
      await deleteDrafts(transaction, unsavedIds);
      await queueUnreferencedAudio(transaction, discardedAudioPaths);
    });

    if (discardedAudioPaths.length > 0) await deleteQueuedAudio(core);
    return results;
  }

  return {
    saveCaptures,
    async saveCapture(input) {
      const [result] = await saveCaptures([input]);
      if (!result) throw new Error('saveCaptures returned no result for 1 input');
      return result;
    },
  };
}
