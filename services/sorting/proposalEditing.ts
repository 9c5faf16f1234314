import type { Suggestion } from '@/services/suggestions/suggestion';
import { normalizeTags } from '@/services/tags/tagNames';
import type { ProposedItem } from '@/types/sorting';
import { joinParagraphs } from '@/utils/text';
import { fitTitle } from '@/utils/titles';

import {
  buildSchedule,
  buildSuggestedItem,
  getSourceText,
  type UnkeyedItem,
} from './proposedItems';

// Chinese and Japanese have no spaces, so their punctuation also ends a word.
const WORD_PATTERN = /[^\s，。、；]+[，。、；]*/g;

/** Reads non-blank `text` as one item with the offline engine. */
export type SuggestItem = (text: string, type?: ProposedItem['type']) => Promise<Suggestion>;

export interface SplitWord {
  text: string;
  /** Pass it to `splitItem` to start the second item at this word. */
  startIndex: number;
}

/** An edit of the text or schedule clears `sourceText`, so a merge or split cannot revert it. */
export function editItem(item: ProposedItem, patch: Partial<ProposedItem>): ProposedItem {
  const keepsSourceText = Object.keys(patch).every((field) => field === 'type' || field === 'tags');
  const edited = { ...item, ...patch };
  if (edited.type !== item.type || edited.tags.some((tag) => !item.tags.includes(tag))) {
    edited.isRelabeled = true;
  }
  if (keepsSourceText || item.sourceText === null) return edited;
  return { ...edited, sourceText: null, formerSourceText: item.sourceText };
}

/**
 * Removes `removedItems` by key and inserts `addedItems` at `index`. Changes nothing when one of
 * `removedItems` is not in `items`, as after a double tap.
 */
export function replaceItems(
  items: ProposedItem[],
  index: number,
  removedItems: ProposedItem[],
  addedItems: ProposedItem[],
): ProposedItem[] {
  const removedKeys = new Set(removedItems.map((item) => item.key));
  const keptItems = items.filter((item) => !removedKeys.has(item.key));
  if (keptItems.length + removedItems.length !== items.length) return items;
  return [...keptItems.slice(0, index), ...addedItems, ...keptItems.slice(index)];
}

function getSplittableText(item: ProposedItem): string {
  return item.sourceText ?? joinParagraphs([item.title, item.body]);
}

/** True when the item has at least two words. */
export function canSplitItem(item: ProposedItem): boolean {
  const [, secondWord] = getSplittableText(item).matchAll(WORD_PATTERN);
  return secondWord !== undefined;
}

export function listSplitWords(item: ProposedItem): SplitWord[] {
  const matches = [...getSplittableText(item).matchAll(WORD_PATTERN)];
  return matches.map((match) => ({ text: match[0], startIndex: match.index }));
}

export async function splitItem(
  item: ProposedItem,
  splitIndex: number,
  suggestItem: SuggestItem,
): Promise<UnkeyedItem[]> {
  const text = getSplittableText(item);
  const first = buildSuggestedItem(await suggestItem(text.slice(0, splitIndex).trim(), item.type));
  const second = buildSuggestedItem(await suggestItem(text.slice(splitIndex).trim()));
  // A date in the original words follows those words. Any other schedule stays with the first item.
  const isScheduleInText = item.sourceText !== null && (first.dueAt ?? second.dueAt) !== null;
  const firstSchedule = buildSchedule(isScheduleInText || !item.dueAt ? first : item);
  // The first item can hold a chosen schedule, so it still counts as edited.
  const source = item.sourceText === null && {
    sourceText: null,
    formerSourceText: getSourceText(first),
  };
  const { tags, isRelabeled, hasChosenType } = item;
  return [{ ...first, ...firstSchedule, ...source, tags, isRelabeled, hasChosenType }, second];
}

async function mergeTexts(
  first: ProposedItem,
  second: ProposedItem,
  suggestItem: SuggestItem,
): Promise<Pick<ProposedItem, 'title' | 'body' | 'sourceText'>> {
  if (first.sourceText !== null && second.sourceText !== null) {
    const sourceText = `${first.sourceText} ${second.sourceText}`;
    const { title, details } = await suggestItem(sourceText, first.type);
    return { title, body: details, sourceText };
  }
  const { title, details } = fitTitle(
    `${first.title.trim()}; ${second.title.trim()}`,
    joinParagraphs([first.body, second.body]),
  );
  return { title, body: details, sourceText: null };
}

/** The result has the type of `first`, the tags of both, and the first schedule that has a date. */
export async function mergeItems(
  first: ProposedItem,
  second: ProposedItem,
  suggestItem: SuggestItem,
): Promise<UnkeyedItem> {
  return {
    type: first.type,
    tags: normalizeTags([...first.tags, ...second.tags]),
    isRelabeled: first.isRelabeled || second.isRelabeled,
    hasChosenType: first.hasChosenType,
    formerSourceText: `${getSourceText(first)} ${getSourceText(second)}`,
    ...(await mergeTexts(first, second, suggestItem)),
    ...buildSchedule(first.dueAt ? first : second),
  };
}
