import { expect, test } from 'vitest';

import { createDateFormatter } from '@/utils/dateFormatter';
import { formatConversionMessage } from '@/utils/itemSummary';

const formatter = createDateFormatter({
  now: new Date('2027-01-08T10:00:00Z'),
  locale: { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 },
});
const task = { type: 'task', captureId: 'a', dueAt: null };
const memory = { type: 'memory', captureId: 'a' };

test.each([
  ['Made a Task', [task], 1],
  ['Made a Task for Sat 9 Jan', [{ ...task, dueAt: '2027-01-09' }], 1],
  ['Made 2 Tasks and a Memory', [task, memory, task], 1],
  ['Made 2 Memories. 1 had no suggestion.', [memory, { ...memory, captureId: 'b' }], 3],
  ['', [], 1],
])('the conversion message is "%s"', (expected, items, captureCount) => {
  expect(formatConversionMessage(items, captureCount, formatter)).toBe(expected);
});

test('a merged capture is not counted as having no suggestion', () => {
  expect(formatConversionMessage([memory], 2, formatter, 1)).toBe(
    'Made a Memory. Merged 1 into your Tasks.',
  );
});
