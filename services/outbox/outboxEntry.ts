import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';
import type { OutboxEntry } from '@/modules/ohalso';
import { OUTBOX_FORMAT_VERSION } from '@/modules/ohalso/constants';
import type { CaptureInput } from '@/services/captures/captureInput';
import { getPartCreatedAt } from '@/services/items/itemFactory';
import { splitText } from '@/utils/text';

/** Group 1 is the capture id. */
export const AUDIO_FILE_NAME_PATTERN = /^([\w-]+)\.(?:m4a|aac|wav)$/;

// `splitText` fills each capture to at least half of `maxCaptureLength`.
const MAX_CAPTURES_PER_INPUT = Math.ceil(LIMITS.maxInputLength / (LIMITS.maxCaptureLength / 2));

const commonFields = {
  version: z.literal(OUTBOX_FORMAT_VERSION),
  id: z.string().regex(/^[\w-]+$/),
  time: z.object({
    createdAt: z.string().datetime(),
    timeZone: z.string(),
    utcOffsetMin: z.number().int().safe(),
  }),
  source: z.enum(['app', 'widget', 'tile', 'notification', 'share', 'shortcut']),
  hint: z.enum(['none', 'task']),
};

const entrySchema: z.ZodType<OutboxEntry> = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('text'), text: z.string() }),
  z.object({
    ...commonFields,
    kind: z.literal('voice'),
    audioPath: z.string().regex(AUDIO_FILE_NAME_PATTERN),
    durationMs: z.number().nonnegative(),
    audioLevels: z.array(z.number()),
  }),
]);

/**
 * Throws when `json` is not a complete entry. The user has already been told "Saved", so text over
 * `maxInputLength` is divided into several inputs instead of being refused.
 */
export function parseOutboxEntry(json: string): CaptureInput[] {
  const entry = entrySchema.parse(JSON.parse(json));
  if (entry.kind === 'voice') return [entry];

  return splitText(entry.text, LIMITS.maxInputLength).map((text, index) => ({
    ...entry,
    text,
    // Derived from the entry's id, so that a repeated intake recognises every part.
    id: index === 0 ? entry.id : `${entry.id}-${index}`,
    time: {
      ...entry.time,
      createdAt: getPartCreatedAt(entry.time.createdAt, index * MAX_CAPTURES_PER_INPUT),
    },
  }));
}
