import { LIMITS } from '@/constants/limits';
import { buildVerbatimInput } from '@/services/captures/captureConversion';
import type { ItemInput } from '@/services/items/itemFactory';
import { buildItemInput, type Suggestion } from '@/services/suggestions/suggestion';
import { cleanTagName, normalizeTags } from '@/services/tags/tagNames';
import type { Capture, DueAt } from '@/types/items';
import type { ProposedItem, ProposedSchedule, SortResult } from '@/types/sorting';
import { getCaptureText } from '@/utils/items';
import { collapseWhitespace, truncateAtGrapheme } from '@/utils/text';
import { fitTitle } from '@/utils/titles';

const FALLBACK_TITLE_LENGTH = 60;
const MAX_AI_TAG_COUNT = 5;

export type UnkeyedItem = Omit<ProposedItem, 'key'>;

/** The capture's words behind `item`, even when it has been edited. */
export function getSourceText(item: UnkeyedItem): string {
  return item.sourceText ?? item.formerSourceText ?? '';
}

/** Omitted fields take the defaults of a new task. */
export function buildSchedule(fields: Partial<ProposedSchedule>): ProposedSchedule {
  const {
    dueAt = null,
    reminderOffsetMin = dueAt ? 0 : null,
    repeatRule = null,
    repeatStart = null,
    repeatFromDone = false,
  } = fields;
  return { dueAt, reminderOffsetMin, repeatRule, repeatStart, repeatFromDone };
}

function buildFromInput(input: ItemInput, sourceText: string | null): UnkeyedItem {
  const { type, title, tags = [] } = input;
  const body = (input.type === 'task' ? input.notes : input.body) ?? '';
  const schedule = buildSchedule(input.type === 'task' ? input : {});
  return { type, title, body, tags, sourceText, ...schedule };
}

function getDefaultType(capture: Capture): ProposedItem['type'] {
  return capture.hint === 'task' ? 'task' : 'memory';
}

export function buildSuggestedItem(suggestion: Suggestion): UnkeyedItem {
  return buildFromInput(buildItemInput(suggestion), suggestion.sourceText);
}

/** For a capture that has neither a proposal nor a suggestion. */
export function buildVerbatimItem(capture: Capture): UnkeyedItem {
  const input = buildVerbatimInput(capture, getDefaultType(capture));
  return buildFromInput(input, getCaptureText(capture) || null);
}

/** What Sort Review shows without a stored proposal. */
export function buildOfflineItems(capture: Capture, suggestions: Suggestion[]): UnkeyedItem[] {
  return suggestions.length > 0
    ? suggestions.map(buildSuggestedItem)
    : [buildVerbatimItem(capture)];
}

/** Replaces an unusable answer for `text`, which is all or part of `capture`. */
export function buildFallbackItem(capture: Capture, text: string): UnkeyedItem {
  return {
    type: getDefaultType(capture),
    title: truncateAtGrapheme(collapseWhitespace(text), FALLBACK_TITLE_LENGTH).trimEnd(),
    body: text,
    tags: [],
    sourceText: text,
    ...buildSchedule({}),
  };
}

/** One thought of a capture, with the offline engine's reading of it when there is one. */
export interface CaptureSegment {
  text: string;
  suggestion: Suggestion | null;
}

/** `dueAt` is `result.dueAt` in its stored form. */
export function buildAiItem(
  capture: Capture,
  { text, suggestion }: CaptureSegment,
  result: SortResult,
  dueAt: DueAt | null,
): UnkeyedItem {
  const { title, details } = fitTitle(collapseWhitespace(result.title), result.body);
  const tags = result.tags.filter((tag) => cleanTagName(tag).length <= LIMITS.maxTagLength);
  // `SortResult` cannot express a repeat, so the rule and its first occurrence come from the engine.
  const schedule = suggestion?.repeatRule ? buildSuggestedItem(suggestion) : { dueAt };
  return {
    type: capture.hint === 'task' ? 'task' : result.type,
    title,
    body: details,
    tags: normalizeTags(tags).slice(0, MAX_AI_TAG_COUNT),
    sourceText: text,
    ...buildSchedule(schedule),
  };
}

export function convertToItemInput(item: UnkeyedItem): ItemInput {
  const { type, tags } = item;
  const { title, details } = fitTitle(item.title, item.body);
  if (type === 'memory') return { type, title, body: details, tags };
  return { type, title, notes: details, tags, ...buildSchedule(item) };
}
