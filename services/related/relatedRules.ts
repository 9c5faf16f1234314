import { extractTerms } from '@/services/search/tokenizer';
import type { Item } from '@/types/items';
import { getCaptureText } from '@/utils/items';

const MAX_KEYWORD_COUNT = 8;
const MAX_TAG_COUNT = 4;
const MIN_KEYWORD_LENGTH = 3;
const MAX_RELATED_COUNT = 3;

/** A keyword with more matches than this is too common to relate two items. */
export const MAX_KEYWORD_MATCH_COUNT = 30;

// In a small library these words are rare by count, but do not identify a subject.
const STOP_WORDS = new Set(
  `about after again all and any are ask back before book bring but buy call can check could day did
  does done dont email every find finish fix for friday from get give good has have her his how idea
  into its just last like look make maybe monday more need new next not note now off old one order
  our out over pay pick put remember reply saturday see send she should some sort start sunday take
  tell text than that the their them then there they thing this thursday time today tomorrow try
  tuesday use voice want was wednesday week were what when where which who why will with would you
  your`.split(/\s+/),
);

export interface RelationKey {
  kind: 'tag' | 'keyword';
  /** Folded terms, separated by spaces. */
  phrase: string;
}

export interface RelationMatch extends RelationKey {
  /** Other items with the phrase, newest first. */
  itemIds: string[];
}

/** The tags of `item` and the longest words of its title. */
export function extractRelationKeys(item: Item): RelationKey[] {
  const { title, tags } =
    item.type === 'capture' ? { title: getCaptureText(item), tags: [] } : item;
  const tagPhrases = tags
    .slice(0, MAX_TAG_COUNT)
    .map(extractTerms)
    .filter((terms) => terms.length > 0)
    .map((terms) => ['#', ...terms].join(' '));
  const keywords = [...new Set(extractTerms(title))]
    .filter((term) => term.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.has(term))
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_KEYWORD_COUNT);
  return [
    ...tagPhrases.map((phrase): RelationKey => ({ kind: 'tag', phrase })),
    ...keywords.map((phrase): RelationKey => ({ kind: 'keyword', phrase })),
  ];
}

/** Items that share more keys come first, and a rare key counts for more than a common one. */
export function rankRelatedIds(matches: readonly RelationMatch[]): string[] {
  const scoresById = new Map<string, number>();
  for (const { kind, itemIds } of matches) {
    if (kind === 'keyword' && itemIds.length > MAX_KEYWORD_MATCH_COUNT) continue;
    const weight = 1 + 1 / itemIds.length;
    for (const id of itemIds) scoresById.set(id, (scoresById.get(id) ?? 0) + weight);
  }
  return [...scoresById]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_RELATED_COUNT)
    .map(([id]) => id);
}
