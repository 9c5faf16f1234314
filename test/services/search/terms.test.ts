import fc from 'fast-check';
import { expect, test } from 'vitest';

import { classifyTypo, generateTypoVariants } from '@/services/search/termVariants';
import { extractTerms, tokenizeText } from '@/services/search/tokenizer';
import { createTestApp } from '@/test/support/testApp';

import { searchTitles } from './support';

test('the terms of ASCII text are those of its tokens', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
      expect(extractTerms(text)).toEqual(tokenizeText(text).map((token) => token.term));
    }),
    { seed: 20270108, numRuns: 1000 },
  );
});

test.each([
  ['gte', 'omission'],
  ['gaet', 'transposition'],
  ['gaste', 'insertion'],
  ['gale', 'substitution'],
  ['gate', null],
  ['gael', null],
  ['ga', null],
])('"%s" for "gate" is classified as %s', (typed, expectedKind) => {
  expect(classifyTypo(typed, 'gate')).toBe(expectedKind);
});

test('every one-edit typo of a word finds it', async () => {
  const app = await createTestApp();
  await app.addTask('chalk');
  for (const typo of new Set(generateTypoVariants('chalk'))) {
    expect(await searchTitles(app, typo), typo).toEqual(['chalk']);
  }
});
