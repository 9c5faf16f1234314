import { getWord, type Token } from '../tokens';

/** Phrases as word lists, keyed by their first word, longest first. */
export type PhraseSet = ReadonlyMap<string, string[][]>;

/** Builds a set from comma-separated phrases. */
export function createPhraseSet(phraseList: string): PhraseSet {
  const phrases = phraseList.split(',').map((phrase) => phrase.trim().split(/\s+/));
  const phrasesByFirstWord = new Map<string, string[][]>();
  for (const phrase of phrases.sort((a, b) => b.length - a.length)) {
    const [firstWord = ''] = phrase;
    phrasesByFirstWord.set(firstWord, [...(phrasesByFirstWord.get(firstWord) ?? []), phrase]);
  }
  return phrasesByFirstWord;
}

/** The token count of the longest phrase that starts at `index`, or 0. */
export function matchPhrase(phraseSet: PhraseSet, tokens: Token[], index: number): number {
  const phrases = phraseSet.get(getWord(tokens, index));
  if (!phrases) return 0;
  for (const words of phrases) {
    let length = 1;
    while (length < words.length && words[length] === tokens[index + length]?.word) length += 1;
    if (length === words.length) return length;
  }
  return 0;
}

/** The number of tokens from `index` that the `^`-anchored `pattern` matches, as "word word ". */
export function matchWordPattern(pattern: RegExp, tokens: Token[], index: number): number {
  const maxWordCount = 14;
  let text = '';
  for (const token of tokens.slice(index, index + maxWordCount)) text += `${token.word} `;
  const match = pattern.exec(text);
  return match ? match[0].split(' ').length - 1 : 0;
}
