import { LIMITS } from '@/constants/limits';

// A capture's content is a function of its id, so the checker needs no copy of it.

/** Prefixes of capture ids. A `long` text is split into several captures. */
export const CONTENT_KINDS = ['text', 'voice', 'long'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export function hasContentKind(id: string, kind: ContentKind) {
  return id.startsWith(kind);
}

/** Every part of the text starts with `id`, wherever it is split. */
export function buildText(id: string) {
  if (!hasContentKind(id, 'long')) return `${id} call Zoë about the 🔑 tomorrow`;
  const wordCount = Math.ceil((2 * LIMITS.maxCaptureLength) / id.length);
  return Array(wordCount).fill(id).join(' ');
}

export function buildAudioContent(id: string) {
  return `audio of ${id}\n`.repeat(200);
}

export function getAudioPath(id: string) {
  return `${id}.m4a`;
}

/** The fields that a `CaptureInput` and an outbox entry share. */
export function buildCaptureFields(id: string) {
  return hasContentKind(id, 'voice')
    ? { id, kind: 'voice' as const, audioPath: getAudioPath(id), durationMs: 5000, audioLevels: [] }
    : { id, kind: 'text' as const, text: buildText(id) };
}
