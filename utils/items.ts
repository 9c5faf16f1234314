import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import type { Capture, Item } from '@/types/items';

import { abbreviateText, collapseWhitespace } from './text';

/** More characters than a row's three lines can show. */
const MAX_ROW_TITLE_LENGTH = 240;

/** The typed text or the transcript; empty for a recording without a transcript. */
export function getCaptureText(capture: Capture): string {
  return capture.text ?? capture.transcript ?? '';
}

/** Formats as `m:ss`. */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function getItemTitle(item: Item): string {
  if (item.type !== 'capture') return item.title;
  const text = getCaptureText(item);
  if (text) return text;
  return item.durationSec ? `Voice note, ${formatDuration(item.durationSec)}` : 'Voice note';
}

/** For a list row, so that a long capture is neither laid out nor read aloud in full. */
export function getRowTitle(item: Item): string {
  return collapseWhitespace(abbreviateText(getItemTitle(item), MAX_ROW_TITLE_LENGTH));
}

export function formatCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** The id of the capture that a task or memory was created from. */
export function getSourceCaptureId(item: Item): string | null {
  return item.type === 'capture' ? null : item.captureId;
}

/** The `captures` that each item was made from or extended with, in order, keyed by item id. */
export function groupCapturesByItem(items: Item[], captures: Capture[]): Map<string, Capture[]> {
  const itemIdsByCaptureId = new Map<string, string[]>();
  for (const item of items) {
    const captureId = getSourceCaptureId(item);
    if (!captureId) continue;
    itemIdsByCaptureId.set(captureId, [...(itemIdsByCaptureId.get(captureId) ?? []), item.id]);
  }

  const capturesByItemId = new Map<string, Capture[]>();
  for (const capture of captures) {
    const itemIds = new Set(itemIdsByCaptureId.get(capture.id));
    if (capture.resultId) itemIds.add(capture.resultId);
    for (const itemId of itemIds) {
      capturesByItemId.set(itemId, [...(capturesByItemId.get(itemId) ?? []), capture]);
    }
  }
  return capturesByItemId;
}
