// Learns from the stored items themselves. There is no model to update, so Undo, Trash and a
// purge take effect at once and leave nothing behind.
import { extractTerms } from '@/services/search/tokenizer';
import { getTagKey } from '@/services/tags/tagNames';

import { classifyTitle } from './engine';
import { FUNCTION_WORDS } from './engine/language/functionWords';
import { lookUpWord } from './engine/language/lexicon';
import { TASK_VERBS } from './engine/language/vocabulary';
import type { ThoughtType } from './engine/types';
import type { StoredExample } from './similarItems.repository';

const MAX_KEYWORD_COUNT = 6;
const MAX_LEARNED_TAG_COUNT = 2;

/** A keyword implies a tag when at least this fraction of the items with the keyword have the tag. */
const MIN_TAGGED_FRACTION = 0.6;
/** A single tagged item is enough when it is this similar. */
const MIN_SINGLE_EXAMPLE_SIMILARITY = 0.5;
const MIN_EXAMPLES_PER_NOUN = 2;
/** A shared verb is weaker evidence than a shared noun. */
const MIN_EXAMPLES_PER_VERB = 3;

const MIN_TYPE_SIMILARITY = 0.3;
/** Reached by one correction of almost the same text, or by two of similar texts. */
const MIN_CORRECTION_WEIGHT = 0.6;

export interface SimilarItem extends StoredExample {
  keywords: string[];
  /** The Dice coefficient of the keywords, from 0 to 1. */
  similarity: number;
}

function removePluralEnding(term: string): string {
  // Spares most terms of the stored titles a lexicon lookup.
  if (!term.endsWith('s')) return term;
  const { inflection, lemma } = lookUpWord(term);
  return inflection === 's' && term === `${lemma}s` ? lemma : term;
}

/** The first content words of `text`, folded as in the search index, with plurals made singular. */
export function extractKeywords(text: string): string[] {
  const keywords = new Set<string>();
  for (const term of extractTerms(text)) {
    if (term.length < 2 || FUNCTION_WORDS.has(term) || /^\d/.test(term)) continue;
    keywords.add(removePluralEnding(term));
    if (keywords.size === MAX_KEYWORD_COUNT) break;
  }
  return [...keywords];
}

export function measureSimilarity(keywords: string[], example: StoredExample): SimilarItem {
  const exampleKeywords = extractKeywords(example.title);
  const sharedCount = exampleKeywords.filter((keyword) => keywords.includes(keyword)).length;
  const similarity = (2 * sharedCount) / (keywords.length + exampleKeywords.length);
  return { ...example, keywords: exampleKeywords, similarity };
}

function findTagsOfKeyword(keyword: string, items: SimilarItem[]): string[] {
  const isVerb = TASK_VERBS.has(keyword);
  const matchingItems = items.filter((item) => item.keywords.includes(keyword));
  return [...new Set(matchingItems.flatMap((item) => item.tags))].filter((tag) => {
    const taggedItems = matchingItems.filter((item) => item.tags.includes(tag));
    if (taggedItems.length < matchingItems.length * MIN_TAGGED_FRACTION) return false;
    if (isVerb) return taggedItems.length >= MIN_EXAMPLES_PER_VERB;
    return (
      taggedItems.length >= MIN_EXAMPLES_PER_NOUN ||
      taggedItems.some((item) => item.similarity >= MIN_SINGLE_EXAMPLE_SIMILARITY)
    );
  });
}

/** The user's tags that a keyword names, then those that the user gives to similar items. */
export function inferTags(keywords: string[], items: SimilarItem[]): string[] {
  const namedTags = items
    .flatMap((item) => item.tags)
    .filter((tag) => keywords.includes(getTagKey(tag)) && !TASK_VERBS.has(getTagKey(tag)));
  const impliedTags = keywords.flatMap((keyword) => findTagsOfKeyword(keyword, items));
  return [...new Set([...namedTags, ...impliedTags])].slice(0, MAX_LEARNED_TAG_COUNT);
}

/** True when the user has stored similar texts as the other type than the engine's `predictedType`. */
export function isTypeOverridden(predictedType: ThoughtType, items: SimilarItem[]): boolean {
  // A dated task's title has lost the date that made it a task, so it is no evidence.
  const comparableItems = items.filter(
    (item) => item.similarity >= MIN_TYPE_SIMILARITY && !item.hasDueAt,
  );
  let correctionWeight = 0;
  for (const { type, title, similarity } of comparableItems) {
    if (type === predictedType) correctionWeight -= similarity;
    else if (classifyTitle(title) === predictedType) correctionWeight += similarity;
  }
  const sameTextItems = comparableItems.filter((item) => item.similarity === 1);
  const isSameTextCorrected =
    sameTextItems.length > 0 &&
    sameTextItems.every(
      ({ type, title }) => type !== predictedType && classifyTitle(title) === predictedType,
    );
  return isSameTextCorrected || correctionWeight >= MIN_CORRECTION_WEIGHT;
}
