import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { chooseReturningMemory } from '@/services/memories/memoryReturnRules';
import { createTestApp } from '@/test/support/testApp';

const OLD_FIELDS = { createdAt: '2026-06-01T10:00:00.000Z' };

describe('chooseReturningMemory over 90 days', () => {
  /** The id that returns on each day, or null. A memory's id is its index in `agesInDays`. */
  function simulateReturns(agesInDays) {
    const start = dayjs('2027-01-08T10:00');
    const candidates = agesInDays.map((age, id) => ({
      memory: { id, createdAt: start.subtract(age, 'day').toISOString() },
      shownCount: 0,
      shownOn: null,
    }));
    return Array.from({ length: 90 }, (_, dayIndex) => {
      const today = start.add(dayIndex, 'day').format('YYYY-MM-DD');
      const chosen = chooseReturningMemory(candidates, today);
      if (!chosen) return null;
      Object.assign(chosen, { shownCount: chosen.shownCount + 1, shownOn: today });
      return chosen.memory.id;
    });
  }

  test.each([
    ['created today', () => 0],
    ['created one a day', (index) => index],
    ['created over five years', (index) => index * 30],
  ])('returns every memory in a library of 60 %s', (_name, getAge) => {
    const returnedIds = simulateReturns(Array.from({ length: 60 }, (_, index) => getAge(index)));

    expect(new Set(returnedIds.filter((id) => id !== null)).size).toBe(60);
  });

  test('doubles the interval after each return', () => {
    const returnDays = simulateReturns([0]).flatMap((id, dayIndex) => (id === 0 ? dayIndex : []));

    expect(returnDays).toEqual([7, 21, 49]);
  });
});

describe('memory return service', () => {
  async function createAppWithMemories(memoryCount) {
    const app = await createTestApp();
    for (let index = 0; index < memoryCount; index++) await app.addMemory(`m${index}`, OLD_FIELDS);
    return app;
  }

  async function collectReturnedIds(app, dayCount) {
    const ids = [];
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
      const memory = await app.services.memoryReturns.loadReturningMemory();
      if (memory) ids.push(memory.id);
      app.platform.clock.advanceBy(DAY_MS);
      await app.services.processPendingWork();
    }
    return ids;
  }

  test('returns one memory a day and all of 60 within 90 days', async () => {
    const ids = await collectReturnedIds(await createAppWithMemories(60), 90);

    expect(ids).toHaveLength(90);
    expect(new Set(ids).size).toBe(60);
  });

  test('returns the same memory after a restart on the same day', async () => {
    const app = await createAppWithMemories(3);
    const memory = await app.services.memoryReturns.loadReturningMemory();
    await app.restartApp();

    expect(await app.services.memoryReturns.loadReturningMemory()).toEqual(memory);
  });

  test.each([
    ['Keep', (services, id) => services.memoryReturns.answerReturn(id, 'kept')],
    ['Make Task', (services, id) => services.conversion.convertMemoryToTask(id)],
    ["Don't show again", (services, id) => services.memoryReturns.answerReturn(id, 'excluded')],
  ])('%s ends the return for the day until it is undone', async (_name, answerReturn) => {
    const { services } = await createAppWithMemories(3);
    const memory = await services.memoryReturns.loadReturningMemory();

    const { undo } = await answerReturn(services, memory.id);
    expect(await services.memoryReturns.loadReturningMemory()).toBeNull();

    await undo();
    expect(await services.memoryReturns.loadReturningMemory()).toEqual(memory);
  });

  test('an excluded memory never returns', async () => {
    const app = await createAppWithMemories(1);
    const memory = await app.services.memoryReturns.loadReturningMemory();
    await app.services.memoryReturns.answerReturn(memory.id, 'excluded');

    expect(await collectReturnedIds(app, 90)).toEqual([]);
  });

  test.each(['pinnedAt', 'deletedAt'])('a memory with %s does not return', async (field) => {
    const app = await createTestApp();
    await app.addMemory('memory', { ...OLD_FIELDS, [field]: '2027-01-08T09:00:00.000Z' });

    expect(await app.services.memoryReturns.loadReturningMemory()).toBeNull();
  });
});
