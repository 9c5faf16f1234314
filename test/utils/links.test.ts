import fc from 'fast-check';
import { find } from 'linkifyjs';
import { expect, test } from 'vitest';

import { findLinks } from '@/utils/links';

test.each([
  ['see https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['recipe (example.org/soup)', 'https://example.org/soup'],
  ['write to sam@example.com', 'mailto:sam@example.com'],
])('finds the link in "%s"', (text, expectedUrl) => {
  expect(findLinks(text).map((link) => link.url)).toEqual([expectedUrl]);
});

test.each([
  'file:///data/notes.db',
  'javascript:alert(1)',
  'ftp://example.com/a',
  'intent://scan/#Intent;end',
  'ohalso://capture',
  'version 1.2.3 at 9:30',
])('finds no link in "%s"', (text) => {
  expect(findLinks(text)).toEqual([]);
});

test('finds the ranges that linkify finds in the whole text', () => {
  const parts = ['a', 'example', '.com', 'https://', ...'.:@/()" \n\u00A0', ' ', ' '];
  const textArbitrary = fc
    .array(fc.constantFrom(...parts), { minLength: 10 })
    .map((list) => list.join(''));
  const listRanges = (links) => links.map(({ start, end }) => [start, end]);

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(listRanges(findLinks(text))).toEqual(listRanges(find(text)));
    }),
    { seed: 20270109, numRuns: 2000 },
  );
});
