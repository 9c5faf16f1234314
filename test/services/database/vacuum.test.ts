import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { createRandom } from '@/bench/library/random';
import { RESERVED_BYTES } from '@/services/database/vacuum';
import { hasVacuumRequest } from '@/services/database/vacuum.repository';
import { insertItems } from '@/services/items/itemWrite.repository';
import { purgeItem, runBackgroundTask } from '@/test/support/appActions';
import { readLibrary } from '@/test/support/libraryState';
import { interceptMethods } from '@/test/support/methodInterception';
import { MAIN_DATABASE_PATH } from '@/test/support/nodeDatabaseDriver';
import { createTestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

const isVacuumPending = (app) => app.services.database.runRead(hasVacuumRequest);

async function createAppWithPurge(options?) {
  const app = await createTestApp(options);
  const { id } = await app.addTask('Return the ladder');
  await app.addMemory('The passport is in the desk', { tags: ['travel'] });
  await purgeItem(app, id);
  return app;
}

test('a background task erases purged words from unused page space', async () => {
  const app = await createTestApp();
  await runBackgroundTask(app);
  const { database, itemFactory, trash } = app.services;
  const random = createRandom(1);
  const drawWord = () => Array.from({ length: 14 }, () => random.drawElement(LETTERS)).join('');
  // Enough words that SQLite rebalances the vocabulary's pages many times.
  const memories = Array.from({ length: 1000 }).flatMap(() =>
    itemFactory.buildMemories({
      type: 'memory',
      title: Array.from({ length: 12 }, drawWord).join(' '),
    }),
  );
  await database.runTransaction((writer) => insertItems(writer, memories));
  const purgedMemories = memories.filter((_, index) => index % 2 === 0);
  await trash.moveToTrash(purgedMemories.map(({ id }) => id));
  await trash.emptyTrash();

  await runBackgroundTask(app);

  const bytes = readFileSync(join(app.rootDirectory, MAIN_DATABASE_PATH));
  const purgedWords = purgedMemories.flatMap(({ title }) => title.split(' '));
  expect(purgedWords.filter((word) => bytes.includes(word))).toEqual([]);
});

test('a vacuum leaves the library unchanged', async () => {
  const app = await createAppWithPurge();
  const expected = await readLibrary(app);

  await runBackgroundTask(app);

  expect(await isVacuumPending(app)).toBe(false);
  expect(await readLibrary(app)).toEqual(expected);
});

test('search finds an item through a typo after a vacuum', async () => {
  const app = await createAppWithPurge();

  await runBackgroundTask(app);

  expect((await app.services.search.searchItems('pasport')).results).toHaveLength(1);
});

test('a vacuum waits while the app is in the foreground', async () => {
  const app = await createAppWithPurge();

  await app.services.runPeriodicTask();

  expect(await isVacuumPending(app)).toBe(true);
});

test('a vacuum waits while it would fill the disk', async () => {
  const app = await createAppWithPurge();
  app.platform.files.getAvailableBytes = async () => RESERVED_BYTES;

  await runBackgroundTask(app);

  expect(await isVacuumPending(app)).toBe(true);
});

test('a vacuum that fails stays pending', async () => {
  silenceWarnings();
  const app = await createAppWithPurge({
    configurePlatform(platform) {
      platform.databaseDriver = interceptMethods(platform.databaseDriver, async (call) => {
        if (call.parameters[0] === 'VACUUM') throw new Error('database or disk is full');
        return call.invokeMethod(...call.parameters);
      });
    },
  });

  await runBackgroundTask(app);

  expect(await isVacuumPending(app)).toBe(true);
});
