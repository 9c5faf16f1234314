/** Words and the whitespace between them. */
function splitTokens(text: string): string[] {
  return text.split(/(\s+)/);
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((token, tokenIndex) => token !== second[tokenIndex]);
  return index === -1 ? first.length : index;
}

function differsOnlyAtEnds(first: string, second: string): boolean {
  const lowerFirst = first.toLowerCase();
  const lowerSecond = second.toLowerCase();
  return lowerFirst.includes(lowerSecond) || lowerSecond.includes(lowerFirst);
}

/** Null unless every change of `first` comes before every change of `second`. */
function mergeOrderedChanges(base: string, first: string, second: string): string | null {
  const baseTokens = splitTokens(base);
  const secondTokens = splitTokens(second);
  const prefixCount = countCommonPrefix(baseTokens, secondTokens);
  const suffixCount = countCommonPrefix(baseTokens.reverse(), splitTokens(first).reverse());
  const splitIndex = baseTokens.length - suffixCount;
  if (prefixCount === 0 || suffixCount === 0 || splitIndex > prefixCount) return null;
  // Changes with no word between them conflict, unless one comes from a merge or split of items.
  const isAdjacent = secondTokens.slice(splitIndex, prefixCount).join('').trim() === '';
  if (isAdjacent && !differsOnlyAtEnds(base, first) && !differsOnlyAtEnds(base, second)) {
    return null;
  }
  return splitTokens(first).slice(0, -suffixCount).concat(secondTokens.slice(splitIndex)).join('');
}

function hasCommonAddition(base: string, first: string, second: string): boolean {
  const addedTokens = new Set(splitTokens(first));
  for (const token of splitTokens(base)) addedTokens.delete(token);
  return splitTokens(second).some((token) => token.trim() && addedTokens.has(token));
}

/** A three-way merge by words. Null when `first` and `second` change one range or add one word. */
export function mergeText(base: string, first: string, second: string): string | null {
  if (first === base || first === second) return second;
  if (second === base) return first;
  if (hasCommonAddition(base, first, second)) return null;
  return mergeOrderedChanges(base, first, second) ?? mergeOrderedChanges(base, second, first);
}

/** `text` without the lines that `otherTexts` have. */
export function excludeLines(text: string, otherTexts: string[]): string {
  const otherLines = new Set(otherTexts.join('\n').split('\n'));
  return text
    .split('\n')
    .filter((line) => line === '' || !otherLines.has(line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
