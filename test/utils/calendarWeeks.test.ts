import { expect, test } from 'vitest';

import { groupIntoWeeks } from '@/utils/calendarWeeks';

// 1 January 2027 is a Friday.
const JANUARY = Array.from({ length: 31 }, (_, index) => ({ date: new Date(2027, 0, index + 1) }));

test.each([
  ['Sunday', 0, '- - - - - 1 2', '31 - - - - - -'],
  ['Monday', 1, '- - - - 1 2 3', '25 26 27 28 29 30 31'],
  ['Friday', 5, '1 2 3 4 5 6 7', '29 30 31 - - - -'],
  ['Saturday', 6, '- - - - - - 1', '30 31 - - - - -'],
])('weeks can start on %s', (_name, firstWeekday, firstWeek, lastWeek) => {
  const weeks = groupIntoWeeks(JANUARY, firstWeekday).map((week) =>
    week.map((day) => day?.date.getDate() ?? '-').join(' '),
  );

  expect([weeks[0], weeks.at(-1)]).toEqual([firstWeek, lastWeek]);
});
