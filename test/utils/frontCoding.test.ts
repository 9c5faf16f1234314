import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeWords, encodeWords } from '@/utils/frontCoding';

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
