import { containsCjk } from './tokenizer';

const MIN_TEXT_LENGTH = 3;
const MAX_TEXT_LENGTH = 24;
const MAX_CODE_SPLIT_COUNT = 8;

const LETTERS_PATTERN = /^[\p{L}\p{M}]+$/u;
const CODE_PATTERN = /^[a-z0-9#%@&+\p{Sc}]+$/u;

/** `terms` without separators, then with and without a plural s. */
export function listJoinedSpellings(terms: string[]): string[] {
  const text = terms.join('');
  if (text.length < MIN_TEXT_LENGTH || text.length > MAX_TEXT_LENGTH) return [];
  if (LETTERS_PATTERN.test(text) && !containsCjk(text)) {
    const isPlural = text.length > MIN_TEXT_LENGTH && text.endsWith('s');
    return [text, isPlural ? text.slice(0, -1) : `${text}s`];
  }
  return CODE_PATTERN.test(text) ? [text] : [];
}

/** `word` whole and in two parts. The second part is not one letter, which would be an ending. */
function splitWord(word: string): string[][] {
  const letters = [...word];
  const splits = [[word]];
  for (let index = 1; index < letters.length - 1; index += 1) {
    splits.push([letters.slice(0, index).join(''), letters.slice(index).join('')]);
  }
  return splits;
}

/** The splits of a number or code into any number of `knownTerms`, fewest parts first. */
function splitCode(code: string, knownTerms: ReadonlySet<string>): string[][] {
  const splitsByLength: string[][][] = [[[]]];
  for (let end = 1; end <= code.length; end += 1) {
    const splits = splitsByLength.flatMap((prefixSplits, start) => {
      const term = code.slice(start, end);
      return knownTerms.has(term) ? prefixSplits.map((terms) => [...terms, term]) : [];
    });
    splitsByLength.push(splits.sort((a, b) => a.length - b.length).slice(0, MAX_CODE_SPLIT_COUNT));
  }
  return splitsByLength.at(-1) ?? [];
}

/** The strings that `listSegmentations` looks up in its `knownTerms`. */
export function listParts(text: string): string[] {
  if (LETTERS_PATTERN.test(text)) return splitWord(text).flat();
  const parts: string[] = [];
  for (let end = 1; end <= text.length; end += 1) {
    for (let start = 0; start < end; start += 1) parts.push(text.slice(start, end));
  }
  return parts;
}

/** The phrases of `knownTerms` that spell `text`, such as "wifi" and "wi fi". */
export function listSegmentations(text: string, knownTerms: ReadonlySet<string>): string[] {
  const splits = LETTERS_PATTERN.test(text)
    ? splitWord(text).filter((terms) => terms.every((term) => knownTerms.has(term)))
    : splitCode(text, knownTerms);
  return splits.map((terms) => terms.join(' '));
}

export function isKnownPhrase(phrase: string, knownTerms: ReadonlySet<string>): boolean {
  return phrase.split(' ').every((term) => knownTerms.has(term));
}
