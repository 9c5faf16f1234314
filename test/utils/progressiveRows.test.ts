import { expect, test } from 'vitest';

import { MAX_STEP_COUNT, stepTowardRows } from '@/utils/progressiveRows';

/** Each character is a row. */
function listSteps(initialText, targetText) {
  const targetRows = [...targetText];
  const steps = [];
  for (let rows = [...initialText]; rows !== targetRows; steps.push(rows.join(''))) {
    rows = stepTowardRows(rows, targetRows);
  }
  return steps;
}

test.each([
  ['fills an empty list from the top', '', 'abc', ['a', 'ab', 'abc']],
  ['keeps the previous rows below the replaced ones', 'xyz', 'abc', ['ayz', 'abz', 'abc']],
  ['skips unchanged rows', 'axcy', 'abcd', ['abcy', 'abcd']],
  ['drops surplus rows in the first step', 'wxyz', 'ab', ['ax', 'ab']],
  ['empties a list in one step', 'xyz', '', ['']],
])('%s', (_name, initialText, targetText, expectedSteps) => {
  expect(listSteps(initialText, targetText)).toEqual(expectedSteps);
});

test('replaces the rows beyond a screen in the last step', () => {
  expect(listSteps('x'.repeat(75), 'a'.repeat(75))).toHaveLength(MAX_STEP_COUNT);
});

test('appends a further page in one step', () => {
  expect(listSteps('a'.repeat(25), 'a'.repeat(75))).toHaveLength(1);
});
