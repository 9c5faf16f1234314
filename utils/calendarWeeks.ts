import { DAYS_PER_WEEK } from '@/constants/time';

import { splitIntoBatches } from './batches';

/** Splits consecutive `days` into weeks that start on `firstWeekday`, padded with null. */
export function groupIntoWeeks<Day extends { date: Date }>(
  days: readonly Day[],
  firstWeekday: number,
): (Day | null)[][] {
  const firstWeekLength = days.findIndex(({ date }) => date.getDay() === firstWeekday);
  const paddedDays = [...createPadding(firstWeekLength), ...days];
  return splitIntoBatches([...paddedDays, ...createPadding(paddedDays.length)], DAYS_PER_WEEK);
}

/** The cells that round `dayCount` up to whole weeks. */
function createPadding(dayCount: number): null[] {
  const length = Math.ceil(dayCount / DAYS_PER_WEEK) * DAYS_PER_WEEK - dayCount;
  return Array.from({ length }, () => null);
}
