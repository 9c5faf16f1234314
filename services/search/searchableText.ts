import type { Item, ItemType } from '@/types/items';
import { getCaptureText } from '@/utils/items';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
/** Bounds the cost of saving a long capture. */
const MAX_HASHED_LENGTH = 200;

/** Markers start with `_`, which the tokenizer never emits, so user text cannot match them. */
export function getTypeScopeTerm(type: ItemType): string {
  return `_${type}`;
}

/** The marker of a title that consists of `terms`: their count and a hash, which can collide. */
export function getTitleScopeTerm(terms: string[]): string {
  const text = terms.join(' ').slice(0, MAX_HASHED_LENGTH);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return `_title${terms.length}_${(hash >>> 0).toString(36)}`;
}

export interface SearchableText {
  title: string;
  tags: string;
  body: string;
}

export function getSearchableText(item: Item): SearchableText {
  if (item.type === 'capture') return { title: getCaptureText(item), tags: '', body: '' };
  const tags = item.tags.map((tag) => `#${tag}`).join(' ');
  const body =
    item.type === 'memory'
      ? item.body
      : [item.notes, ...item.steps.map((step) => step.text)].join('\n');
  return { title: item.title, tags, body };
}

export function getFullText(item: Item): string {
  return Object.values(getSearchableText(item)).join('\n');
}
