import type { ItemType } from '@/types/items';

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

/** The marker of `term` in a title or tag. It has a fraction of the term's matches to read. */
export function getTitleWordMarker(term: string): string {
  return `_title_${term}`;
}

/** The marker of "#" followed by `term`, in a tag or any other text. */
export function getTagMarker(term: string): string {
  return `_tag_${term}`;
}
