import { expect, test } from 'vitest';

import { fitTitle } from '@/utils/titles';

test('a title of 200 characters is unchanged', () => {
  const title = 'a'.repeat(200);
  expect(fitTitle(title, 'notes')).toEqual({ title, details: 'notes' });
});

test('a longer title is cut between graphemes and kept whole in the details', () => {
  const title = '👩‍👩‍👧'.repeat(30);
  expect(fitTitle(title, 'notes')).toEqual({
    title: `${'👩‍👩‍👧'.repeat(24)}…`,
    details: `${title}\n\nnotes`,
  });
});
