import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { validateTitle } from '@/services/items/itemValidation';
import { normalizeRepeatRule } from '@/services/repeats/repeatRule';
import type { Thought } from '@/services/suggestions/engine/types';

import { analyzeCapture, NOW } from './engineSupport';
import { parseExamples, scoreExamples } from './scoring';

const examples = parseExamples(readFileSync('test/fixtures/suggestions/tuning.jsonl', 'utf8'));

const excerptArbitrary = fc
  .tuple(fc.constantFrom(...examples), fc.nat(6), fc.integer({ min: 1, max: 6 }))
  .map(([{ text }, start, length]) =>
    text
      .split(' ')
      .slice(start, start + length)
      .join(' '),
  );
const textArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: excerptArbitrary, weight: 8 },
      {
        arbitrary: fc.constantFrom(',', '.', '\n', 'oh also', '#tag', '🔑', 'constructor'),
        weight: 2,
      },
      { arbitrary: fc.string({ unit: 'grapheme', maxLength: 3 }), weight: 1 },
    ),
  )
  .map((parts) => parts.join(' '));

function assertForRandomTexts(assertThoughts: (thoughts: Thought[], text: string) => void) {
  const property = fc.property(textArbitrary, (text) => assertThoughts(analyzeCapture(text), text));
  fc.assert(property, { seed: 7, numRuns: 1000 });
}

describe('for any text', () => {
  test('loses no character in a split', () => {
    assertForRandomTexts((thoughts, text) => {
      fc.pre(thoughts.length > 0);
      const joinedText = thoughts.map((thought) => thought.sourceText).join('');
      expect(joinedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    });
  });

  test('gives titles that can be stored', () => {
    assertForRandomTexts((thoughts) => {
      for (const { title } of thoughts) expect(validateTitle(title)).toBe(title);
    });
  });

  test('gives no past day unless the text states a year', () => {
    assertForRandomTexts((thoughts, text) => {
      fc.pre(!/\d{4}/.test(text));
      expect(thoughts.filter(({ due }) => due !== null && due < NOW.slice(0, 10))).toEqual([]);
    });
  });

  test('gives repeat rules that the scheduler accepts', () => {
    assertForRandomTexts((thoughts) => {
      expect(thoughts.filter(({ repeat }) => repeat && !normalizeRepeatRule(repeat))).toEqual([]);
    });
  });
});

describe('on the tuning examples', () => {
  const scores = scoreExamples(examples);

  test.each([
    ['type', 0.95],
    ['dueExact', 0.95],
    ['noFalseDate', 0.98],
    ['repeat', 0.95],
    ['noFalseRepeat', 0.99],
    ['rambleCount', 0.9],
    ['keptWhole', 0.99],
  ])('keeps %s at %d or above', (measure, minAccuracy) => {
    const { totalCount, missedTexts } = scores[measure]!;
    expect(1 - missedTexts.length / totalCount).toBeGreaterThanOrEqual(minAccuracy);
  });
});
