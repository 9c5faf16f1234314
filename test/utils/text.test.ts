import fc from 'fast-check';
import { expect, test } from 'vitest';

import { abbreviateText, splitText, truncateAtGrapheme } from '@/utils/text';

const FAMILY_EMOJI = '👨‍👩‍👧';

test('truncateAtGrapheme never cuts inside a grapheme', () => {
  expect(truncateAtGrapheme(`ab${FAMILY_EMOJI}`, 6)).toBe('ab');
});

test('abbreviateText does not repeat an ellipsis', () => {
  expect(abbreviateText('call the dentist… today', 20)).toBe('call the dentist…');
});

test('abbreviateText cuts between words', () => {
  expect(abbreviateText('call the dentist today', 20)).toBe('call the dentist…');
});

test('splitText prefers a paragraph break to a later space', () => {
  expect(splitText('one two three\n\nfour five six', 22)).toEqual([
    'one two three',
    'four five six',
  ]);
});

test('splitText keeps every non-whitespace character within the length limit', () => {
  const unit = fc.constantFrom('a', 'word', ' ', '\n', '\n\n', '银', 'e\u0301', FAMILY_EMOJI);
  const removeWhitespace = (text) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 200, size: 'max' }),
      fc.integer({ min: 4, max: 60 }),
      (text, maxLength) => {
        const parts = splitText(text, maxLength);
        expect(removeWhitespace(parts.join(''))).toBe(removeWhitespace(text));
        expect(parts.every((part) => part.length <= maxLength && part.isWellFormed())).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
