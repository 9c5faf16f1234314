import type { Item, ItemType } from '@/types/items';
import { getCaptureText } from '@/utils/items';

/** Scope terms start with `_`, which the tokenizer never emits, so user text cannot match them. */
export function getTypeScopeTerm(type: ItemType): string {
  return `_${type}`;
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
