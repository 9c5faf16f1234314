import { expect, test } from 'vitest';

import { findOutdatedIndex, LEADING_ROW_COUNT, stepTowardRows } from '@/utils/progressiveRows';

/** Each character is a row. */
function listSteps(initialText, targetText) {
  const targetRows = [...targetText];
  const steps = [];
  let rows = [...initialText];
  while (findOutdatedIndex(rows, targetRows) >= 0) {
    rows = stepTowardRows(rows, targetRows);
    steps.push(rows.join(''));
  }
  return steps;
}

test.each([
  ['fills an empty list from the top', '', 'abc', ['a', 'ab', 'abc']],
  ['keeps the previous rows below the replaced ones', 'xyz', 'abc', ['ayz', 'abz', 'abc']],
  ['skips unchanged rows', 'axcy', 'abcd', ['abcy', 'abcd']],
  ['drops surplus rows in the first step', 'wxyz', 'ab', ['ax', 'ab']],
  ['needs no step to empty a list', 'xyz', '', []],
])('%s', (_name, initialText, targetText, expectedSteps) => {
  expect(listSteps(initialText, targetText)).toEqual(expectedSteps);
});

test('needs no step for the rows beyond a screen', () => {
  expect(listSteps('x'.repeat(75), 'a'.repeat(75))).toHaveLength(LEADING_ROW_COUNT);
});

test('needs no step for a further page', () => {
  expect(listSteps('a'.repeat(25), 'a'.repeat(75))).toEqual([]);
});
