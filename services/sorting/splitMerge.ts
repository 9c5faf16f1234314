import { extractTerms } from '@/services/search/tokenizer';
import { collapseWhitespace } from '@/utils/text';

import { hasSameSchedule, mergeVersions } from './itemMerge';
import { getSourceText, type UnkeyedItem } from './proposedItems';
import { getWording } from './segmentMatching';

/** The index in `words` of each of `baseWords`. Null for one that is not unique in both. */
function locateExactWords(baseWords: string[], words: string[]): (number | null)[] {
  return baseWords.map((word) => {
    const index = words.indexOf(word);
    const isUnique = [baseWords, words].every(
      (list) => list.indexOf(word) === list.lastIndexOf(word),
    );
    return index !== -1 && isUnique ? index : null;
  });
}

/** `locateExactWords`, with a fallback that ignores case and punctuation. */
function locateWords(baseWords: string[], words: string[]): (number | null)[] {
  const normalizeWord = (word: string): string => extractTerms(word).join(' ');
  const normalizedIndexes = locateExactWords(
    baseWords.map(normalizeWord),
    words.map(normalizeWord),
  );
  return locateExactWords(baseWords, words).map(
    (index, baseIndex) => index ?? normalizedIndexes[baseIndex] ?? null,
  );
}

/** The new index of the word at `splitIndex`, or of the word that has replaced it. */
function locateSplit(wordIndexes: (number | null)[], splitIndex: number): number | null {
  function inferFromNeighbor(offset: number): number | null {
    const neighborIndex = wordIndexes[splitIndex + offset] ?? null;
    return neighborIndex === null ? null : neighborIndex - offset;
  }

  const ownIndex = wordIndexes[splitIndex] ?? null;
  if (ownIndex !== null) return ownIndex;
  // When the words on both sides of the split have changed, the next pair must agree on it.
  const outerIndex = inferFromNeighbor(-2) === inferFromNeighbor(1) ? inferFromNeighbor(1) : null;
  const newIndex = inferFromNeighbor(-1) ?? outerIndex;
  if (newIndex === null) return null;
  const hasCrossingWord = wordIndexes.some((index, baseIndex) => {
    if (index === null) return false;
    return baseIndex < splitIndex ? index >= newIndex : index < newIndex;
  });
  return hasCrossingWord ? null : newIndex;
}

/** Splits `text` where `partTexts` meet. Null unless each split is found, in order. */
function repeatSplit(text: string, partTexts: string[]): string[] | null {
  const partWords = partTexts.map((partText) => partText.split(/\s+/));
  const matches = [...text.matchAll(/\S+/g)];
  const wordIndexes = locateWords(
    partWords.flat(),
    matches.map((match) => match[0]),
  );
  const startIndexes = [0];
  let splitIndex = 0;
  for (const words of partWords.slice(0, -1)) {
    splitIndex += words.length;
    const match = matches[locateSplit(wordIndexes, splitIndex) ?? -1];
    if (!match || match.index <= Math.max(...startIndexes)) return null;
    startIndexes.push(match.index);
  }
  return startIndexes.map((start, index) => text.slice(start, startIndexes[index + 1]).trim());
}

/** The terms in the title and body of `segment` that none of `parts` has. */
function listMissingTerms(segment: UnkeyedItem, parts: UnkeyedItem[]): string[] {
  const partTerms = extractTerms(parts.map(getWording).join('\n'));
  return extractTerms(getWording(segment)).filter((term) => !partTerms.includes(term));
}

/**
 * Merges each of the draft's `parts` of the segment `base` with its own range of `current`. Null
 * when a part is missing, the split cannot be repeated, a date would change, or a date or
 * word would be lost.
 */
export async function mergeSplitParts(
  base: UnkeyedItem,
  parts: UnkeyedItem[],
  current: UnkeyedItem,
  suggestItems: (text: string) => Promise<UnkeyedItem[]>,
): Promise<UnkeyedItem[] | null> {
  if (parts.length < 2) return null;
  const baseTexts = parts.map(getSourceText);
  const isComplete =
    collapseWhitespace(baseTexts.join(' ')) === collapseWhitespace(getSourceText(base));
  const currentTexts = isComplete && repeatSplit(getSourceText(current), baseTexts);
  if (!currentTexts) return null;

  const mergedParts: UnkeyedItem[] = [];
  for (const [index, part] of parts.entries()) {
    const [partBase, ...otherBases] = await suggestItems(getSourceText(part));
    const [partCurrent, ...otherCurrents] = await suggestItems(currentTexts[index] ?? '');
    if (!partBase || !partCurrent || otherBases.length + otherCurrents.length > 0) return null;
    if (!hasSameSchedule(partBase, partCurrent)) return null;
    mergedParts.push({ ...mergeVersions(partBase, part, partCurrent), type: part.type });
  }
  // The engine omits a word such as "and" from the title of a part that starts or ends with it.
  const omittedTerms = listMissingTerms(base, parts);
  if (listMissingTerms(current, mergedParts).some((term) => !omittedTerms.includes(term))) {
    return null;
  }
  const hasDate = mergedParts.some(
    (part) => part.type === 'task' && hasSameSchedule(part, current),
  );
  return hasDate || current.dueAt === null ? mergedParts : null;
}
