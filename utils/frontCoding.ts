const MAX_SHARED_LENGTH = 9;

/**
 * Front coding: each word becomes one digit, the length of the prefix that it shares with the
 * previous word, followed by its remaining letters. `words` must not contain digits.
 */
export function encodeWords(words: string[]): string {
  return [...words]
    .sort()
    .map((word, index, sortedWords) => {
      const previousWord = sortedWords[index - 1] ?? '';
      let sharedLength = Math.min(word.length, MAX_SHARED_LENGTH);
      while (!previousWord.startsWith(word.slice(0, sharedLength))) sharedLength -= 1;
      return `${sharedLength}${word.slice(sharedLength)}`;
    })
    .join('');
}

/** The words of `encodeWords`, sorted. */
export function decodeWords(encodedWords: string): string[] {
  let word = '';
  return (encodedWords.match(/\d\D*/g) ?? []).map((entry) => {
    word = word.slice(0, Number(entry[0])) + entry.slice(1);
    return word;
  });
}

/** The part of `encodedWords` that encodes the words whose first letter is `initial`. */
export function sliceByInitial(encodedWords: string, initial: string): string {
  // Only the first word with each initial shares no prefix.
  const startIndex = encodedWords.indexOf(`0${initial}`);
  if (startIndex < 0) return '';
  const endIndex = encodedWords.indexOf('0', startIndex + 1);
  return encodedWords.slice(startIndex, endIndex < 0 ? undefined : endIndex);
}
