import { expect, test } from 'vitest';

import { computeEditDistance } from '@/utils/editDistance';

test.each([
  ['milk', 'milk', 0],
  ['', 'milk', 4],
  ['milk', 'silk', 1],
  ['milk', 'mlik', 1],
  ['shawn', 'sean', 2],
  ['kitten', 'sitting', 3],
])('"%s" and "%s" are %i edits apart', (first, second, expected) => {
  expect(computeEditDistance(first, second)).toBe(expected);
  expect(computeEditDistance(second, first)).toBe(expected);
});
