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

test('every stored text is found by itself, whatever its characters', async () => {
  const app = await createTestApp();
  const unit = fc.constantFrom(...'abs019 -:,#$\'"é银𐐷ب🔑', 'the ');
  const texts = fc
    .sample(fc.string({ unit, maxLength: 20 }), { seed: 20270108, numRuns: 100 })
    .filter((text) => extractTerms(text).length > 0);
  for (const text of texts) {
    const { title } = await app.addTask(text);
    expect(await searchTitles(app, text, { limit: texts.length }), text).toContain(title);
  }
});

test.each(['chalk', 'passport'])('every one-edit typo of "%s" finds it', async (word) => {
  const app = await createTestApp();
  await app.addTask(word);
  for (const typo of new Set(generateTypoVariants(word))) {
    expect(await searchTitles(app, typo), typo).toEqual([word]);
  }
});
