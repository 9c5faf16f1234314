import type { Item } from '@/types/items';
import { getCaptureText } from '@/utils/items';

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
