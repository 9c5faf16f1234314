import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeWords, encodeWords, sliceByInitial } from '@/utils/frontCoding';

test('a shared prefix is stored as its length', () => {
  expect(encodeWords(['dentist', 'dental', 'egg'])).toBe('0dental4ist0egg');
});

test('decoding returns the words in sorted order', () => {
  fc.assert(
    fc.property(fc.array(fc.stringMatching(/^(internation)?[ab]{1,4}$/)), (words) => {
      expect(decodeWords(encodeWords(words))).toEqual([...words].sort());
    }),
    { seed: 20270108 },
  );
});

test('a slice decodes to the words with its initial', () => {
  const wordsArbitrary = fc.array(fc.stringMatching(/^[abc]{1,4}$/));
  fc.assert(
    fc.property(wordsArbitrary, fc.constantFrom(...'abcd'), (words, initial) => {
      expect(decodeWords(sliceByInitial(encodeWords(words), initial))).toEqual(
        words.filter((word) => word.startsWith(initial)).sort(),
      );
    }),
    { seed: 20270108 },
  );
});
