import { describe, expect, test } from 'vitest';

import { addThreeWeeksAwaySample } from '@/dev/sampleData/threeWeeksAway';
import { advanceDays } from '@/test/support/appActions';
import { readAllPages } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

async function createAppWithCaptures(captureCount, ageDays) {
  const app = await createTestApp();
  for (let index = 0; index < captureCount; index++) await app.addTextCapture('an old thought');
  await advanceDays(app, ageDays);
  return app;
}

async function createAppWithSample() {
  const app = await createTestApp();
  await addThreeWeeksAwaySample(app.services);
  await app.services.processPendingWork();
  return app;
}

const getIds = (items) => items.map((item) => item.id);

describe('the offer', () => {
  test.each([
    [10, 8, true],
    [9, 8, false],
    [10, 7, false],
  ])('with %i captures that are %i days old is %s', async (captureCount, ageDays, expected) => {
    const app = await createAppWithCaptures(captureCount, ageDays);

    expect(await app.services.parking.shouldOfferFreshStart()).toBe(expected);
  });

  test('counts the items behind many that were edited recently', async () => {
    const app = await createTestApp();
    const oldUpdatedAt = '2026-12-01T10:00:00.000Z';
    for (let index = 0; index < 35; index++) await app.addTask('edited', { dueAt: '2026-12-10' });
    for (let index = 0; index < 5; index++) {
      await app.addTask('all day', { dueAt: '2026-12-20', updatedAt: oldUpdatedAt });
      await app.addTask('timed', { dueAt: '2026-12-20T09:00:00.000Z', updatedAt: oldUpdatedAt });
    }

    expect(await app.services.parking.shouldOfferFreshStart()).toBe(true);
  });

  test('returns a week after it was dismissed', async () => {
    const app = await createAppWithCaptures(10, 8);
    await app.services.parking.dismissFreshStart();

    await advanceDays(app, 6);
    expect(await app.services.parking.shouldOfferFreshStart()).toBe(false);
    await advanceDays(app, 1);
    expect(await app.services.parking.shouldOfferFreshStart()).toBe(true);
  });
});

describe('parkStaleItems', () => {
  const LATE = { dueAt: '2026-12-20', updatedAt: '2026-12-01T10:00:00.000Z' };

  test.each([
    ['long overdue', LATE, 1],
    ['three days late', { ...LATE, dueAt: '2027-01-05' }, 0],
    ['undated', { ...LATE, dueAt: null }, 0],
    ['done', { ...LATE, doneAt: '2026-12-21T10:00:00.000Z' }, 0],
    ['edited yesterday', { ...LATE, updatedAt: '2027-01-07T10:00:00.000Z' }, 0],
    ['snoozed until tomorrow', { ...LATE, snoozedUntil: '2027-01-09T09:00:00.000Z' }, 0],
    ['repeating with a reminder', { ...LATE, repeatRule: 'FREQ=MONTHLY' }, 0],
  ])('given a task that is %s (%#)', async (_name, fields, expectedParkedCount) => {
    const app = await createTestApp();
    await app.addTask('task', fields);

    expect((await app.services.parking.parkStaleItems()).result).toBe(expectedParkedCount);
  });

  test('leaves an old capture whose reminder is ahead', async () => {
    const app = await createTestApp();
    await app.addTextCapture('renew the parking permit in 6 weeks');
    await advanceDays(app, 21);

    expect((await app.services.parking.parkStaleItems()).result).toBe(0);
  });

  test('leaves an item that was just brought back', async () => {
    const { parking } = (await createAppWithCaptures(1, 21)).services;
    await parking.parkStaleItems();
    await parking.unparkItems(getIds((await parking.listParkedItems()).items));

    expect((await parking.parkStaleItems()).result).toBe(0);
  });

  test('keeps parked items searchable', async () => {
    const { parking, search } = (await createAppWithCaptures(1, 21)).services;
    await parking.parkStaleItems();

    const { results } = await search.searchItems('thought');
    expect(results).toMatchObject([{ item: { parkedAt: expect.any(String) } }]);
  });

  test('undo restores every row exactly', async () => {
    const { database, parking } = (await createAppWithSample()).services;
    const readRows = () =>
      database.runRead(async (reader) => [
        await reader.queryRows('SELECT * FROM captures ORDER BY id'),
        await reader.queryRows('SELECT * FROM tasks ORDER BY id'),
      ]);
    const rowsBefore = await readRows();

    const { undo } = await parking.parkStaleItems();
    expect(await readRows()).not.toEqual(rowsBefore);
    await undo();
    expect(await readRows()).toEqual(rowsBefore);
  });
});

test('the parked list pages through every capture and task once', async () => {
  const { parking } = (await createAppWithSample()).services;
  const { result: parkedCount } = await parking.parkStaleItems();

  const ids = getIds(await readAllPages((cursor) => parking.listParkedItems(cursor, 7)));

  expect([ids.length, new Set(ids).size]).toEqual([parkedCount, parkedCount]);
});

describe('daily returns', () => {
  test('nothing returns on the day of the fresh start', async () => {
    const { parking } = (await createAppWithCaptures(5, 21)).services;
    await parking.parkStaleItems();

    expect(await parking.loadReturningItems()).toEqual([]);
  });

  test('an answered item is not replaced on the same day, even after a restart', async () => {
    const app = await createAppWithCaptures(9, 21);
    await app.services.parking.parkStaleItems();
    await advanceDays(app, 1);
    const [kept, trashed, unanswered] = await app.services.parking.loadReturningItems();

    await app.services.parking.unparkItems([kept.id]);
    await app.services.trash.moveToTrash([trashed.id]);
    await app.restartApp();

    expect(await app.services.parking.loadReturningItems()).toEqual([unanswered]);
  });

  test('over 90 days without an answer, every parked item returns, three a day', async () => {
    const app = await createAppWithSample();
    const { result: parkedCount } = await app.services.parking.parkStaleItems();

    const returnCounts = new Map();
    for (let dayIndex = 0; dayIndex < 90; dayIndex++) {
      await advanceDays(app, 1);
      const ids = getIds(await app.services.parking.loadReturningItems());
      expect(ids).toHaveLength(3);
      for (const id of ids) returnCounts.set(id, (returnCounts.get(id) ?? 0) + 1);
    }

    expect(returnCounts.size).toBe(parkedCount);
    expect(Math.min(...returnCounts.values())).toBe(Math.floor((90 * 3) / parkedCount));
  });
});
