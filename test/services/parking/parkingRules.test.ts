import dayjs from 'dayjs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { chooseReturningIds, DAILY_RETURN_COUNT } from '@/services/parking/parkingRules';

const START = dayjs('2027-01-08T10:00');

const itemPlanArbitrary = fc.record({
  ageDays: fc.integer({ min: 4, max: 400 }),
  parkedDayIndex: fc.constantFrom(0, 20, 40),
  isAnswered: fc.boolean(),
});

/** The ids that return on each of 90 days. An answered item leaves after its first return. */
function simulateReturns(itemPlans) {
  let parkedItems = itemPlans.map((plan, id) => ({
    id,
    isAnswered: plan.isAnswered,
    createdAt: START.subtract(plan.ageDays, 'day').toISOString(),
    parkedAt: START.add(plan.parkedDayIndex, 'day').toISOString(),
    shownOn: null,
  }));
  return Array.from({ length: 90 }, (_, dayIndex) => {
    const today = START.add(dayIndex, 'day').format('YYYY-MM-DD');
    const ids = chooseReturningIds(parkedItems, today);
    parkedItems = parkedItems
      .map((item) => (ids.includes(item.id) ? { ...item, shownOn: today } : item))
      .filter((item) => !(item.shownOn && item.isAnswered));
    return ids;
  });
}

test('every item of three fresh starts returns within 90 days, at most three a day', () => {
  const itemPlansArbitrary = fc.array(itemPlanArbitrary, { minLength: 60, maxLength: 140 });
  fc.assert(
    fc.property(itemPlansArbitrary, (itemPlans) => {
      const idsByDay = simulateReturns(itemPlans);

      expect(new Set(idsByDay.flat()).size).toBe(itemPlans.length);
      expect(Math.max(...idsByDay.map((ids) => ids.length))).toBe(DAILY_RETURN_COUNT);
    }),
    { seed: 8, numRuns: 10 },
  );
});
