import { LIMITS } from '@/constants/limits';
import { getPartCreatedAt } from '@/services/items/itemFactory';
import type { Capture } from '@/types/items';
import { splitText } from '@/utils/text';

/** Puts `text` into `capture`. Text past `maxCaptureLength` goes into new Inbox captures. */
export function splitTextCapture(
  capture: Capture,
  text: string,
  generateId: () => string,
): [Capture, ...Capture[]] {
  const [firstPart, ...laterParts] = splitText(text, LIMITS.maxCaptureLength);
  const laterCaptures = laterParts.map((part, index): Capture => ({
    ...capture,
    id: generateId(),
    createdAt: getPartCreatedAt(capture.createdAt, index + 1),
    state: 'inbox',
    error: null,
    resultId: null,
    text: part,
  }));
  return [{ ...capture, text: firstPart }, ...laterCaptures];
}
