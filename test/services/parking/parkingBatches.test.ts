import { expect, test } from 'vitest';

import { createServices } from '@/services/createServices';
import { PARKING_BATCH_SIZE } from '@/services/parking/parking.service';
import { advanceDays, purgeItem } from '@/test/support/appActions';
import { readItems } from '@/test/support/libraryState';
import { createTestApp, type TestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

/** The captures fill the first batch, and the late task is alone in the second. */
async function createAppWithTwoBatches() {
  const app = await createTestApp();
  await app.services.intake.saveCaptures(
    Array(PARKING_BATCH_SIZE).fill({ kind: 'text', source: 'app', text: 'an old thought' }),
  );
  const task = await app.addTask('late', { dueAt: '2027-01-08' });
  await advanceDays(app, 21);
  return { app, task };
}

/** Calls `job` at the next commit, so that its first database job precedes the second batch. */
function runAfterNextCommit<Result>({ services }: TestApp, job: () => Promise<Result>) {
  return new Promise<Result>((resolve) => {
    const unsubscribe = services.database.addChangeListener(() => {
      unsubscribe();
      resolve(job());
    });
  });
}

async function countParked(app: TestApp) {
  return (await readItems(app)).filter((item) => item.parkedAt).length;
}

test('a fresh start counts the items of every batch', async () => {
  const { app } = await createAppWithTwoBatches();

  const { result } = await app.services.parking.parkStaleItems();

  expect([result, await countParked(app)]).toEqual([
    PARKING_BATCH_SIZE + 1,
    PARKING_BATCH_SIZE + 1,
  ]);
});

test('a save is committed between two batches', async () => {
  const { app } = await createAppWithTwoBatches();
  const changeCounts = [];
  app.services.database.addChangeListener((event) => changeCounts.push(event.itemChanges.length));
  void runAfterNextCommit(app, () => app.addTextCapture('a new thought'));

  await app.services.parking.parkStaleItems();

  expect(changeCounts).toEqual([PARKING_BATCH_SIZE, 1, 1]);
});

test.each([
  ['completed', ({ tasks }, id) => tasks.completeTasks([id])],
  ['moved to Trash', ({ trash }, id) => trash.moveToTrash([id])],
])('a task that is %s between two batches is not parked', async (_, changeTask) => {
  const { app, task } = await createAppWithTwoBatches();
  const change = runAfterNextCommit(app, () => changeTask(app.services, task.id));

  await Promise.all([app.services.parking.parkStaleItems(), change]);

  expect(await countParked(app)).toBe(PARKING_BATCH_SIZE);
});

test('undo restores the items of every batch', async () => {
  const { app } = await createAppWithTwoBatches();
  const itemsBefore = await readItems(app);
  const { undo } = await app.services.parking.parkStaleItems();

  await undo();

  expect(await readItems(app)).toEqual(itemsBefore);
});

test('undo restores the other items when one was purged', async () => {
  const { app, task } = await createAppWithTwoBatches();
  const expectedItems = (await readItems(app)).filter((item) => item.id !== task.id);
  const { undo } = await app.services.parking.parkStaleItems();
  await purgeItem(app, task.id);

  await undo();

  expect(await readItems(app)).toEqual(expectedItems);
});

test('a failed batch undoes the earlier ones', async () => {
  const { app } = await createAppWithTwoBatches();
  await app.services.database.runExclusive((connection) =>
    connection.executeScript(
      `CREATE TEMP TRIGGER failure BEFORE UPDATE ON tasks
       BEGIN SELECT raise(ABORT, 'injected failure'); END`,
    ),
  );

  await expect(app.services.parking.parkStaleItems()).rejects.toThrow('injected failure');

  expect(await countParked(app)).toBe(0);
});

test('after the process ends between two batches, another fresh start parks the rest', async () => {
  silenceWarnings();
  const { app } = await createAppWithTwoBatches();
  void runAfterNextCommit(app, () => app.services.dispose());
  await expect(app.services.parking.parkStaleItems()).rejects.toThrow('Database is closed');
  app.services = await createServices(app.platform);

  const { result } = await app.services.parking.parkStaleItems();

  expect([result, await countParked(app)]).toEqual([1, PARKING_BATCH_SIZE + 1]);
});
