import { collapseWhitespace } from '@/utils/text';

import { hasSameSchedule, mergeVersions } from './itemMerge';
import { getSourceText, type UnkeyedItem } from './proposedItems';

/** Splits `text` before the first words of `partTexts`. Null unless each is unique and in order. */
function repeatSplit(text: string, partTexts: string[]): string[] | null {
  const baseWords = partTexts.flatMap((partText) => partText.split(/\s+/));
  const words = [...text.matchAll(/\S+/g)];
  const startIndexes = [0];
  for (const partText of partTexts.slice(1)) {
    const [splitWord] = partText.split(/\s/);
    const [match, otherMatch] = words.filter(([word]) => word === splitWord);
    const isUnique = !otherMatch && baseWords.filter((word) => word === splitWord).length === 1;
    if (!match || !isUnique || match.index <= Math.max(...startIndexes)) return null;
    startIndexes.push(match.index);
  }
  return startIndexes.map((start, index) => text.slice(start, startIndexes[index + 1]).trim());
}

/**
 * Merges each of the draft's `parts` of the segment `base` with its own range of `current`. Null
 * when a part is missing, the split cannot be repeated, or a date would change or be lost.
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
    mergedParts.push(mergeVersions(partBase, part, partCurrent));
  }
  const hasDate = mergedParts.some(
    (part) => part.type === 'task' && hasSameSchedule(part, current),
  );
  return hasDate || current.dueAt === null ? mergedParts : null;
}
