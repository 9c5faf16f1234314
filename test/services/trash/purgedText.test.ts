import { expect, test } from 'vitest';

import { purgeItems } from '@/services/trash/purge';
import { restoreFile, saveArchive } from '@/test/services/backup/support';
import { createAutoSortApp } from '@/test/services/sorting/support';
import { listFilesContaining, purgeItem } from '@/test/support/appActions';
import { createTestApp } from '@/test/support/testApp';

const SECRET_WORD = 'zqxjkvwsecret';
// FTS5 stores a term without the prefix that it shares with the previous term.
const SECRET_SUFFIX = SECRET_WORD.slice(3);

/** The word is in a capture, an AI proposal, a derived reminder, a task, a tag and the index. */
async function createAppWithSecret() {
  const app = await createAutoSortApp();
  await app.addTextCapture('buy milk');
  const { id } = await app.addTextCapture(`call ${SECRET_WORD} tomorrow`);
  await app.services.processPendingWork();
  const { result } = await app.services.captures.convertCaptures([id], () => [
    { type: 'task', title: SECRET_WORD, tags: [SECRET_WORD], dueAt: '2027-01-09' },
  ]);
  await app.services.processPendingWork();
  expect(listFilesContaining(app, SECRET_SUFFIX)).not.toEqual([]);
  return { app, task: result[0] };
}

test('no file holds the words of a purged item', async () => {
  const { app, task } = await createAppWithSecret();

  await purgeItem(app, task.id);
  await app.services.processPendingWork();

  expect(listFilesContaining(app, SECRET_SUFFIX)).toEqual([]);
});

test('the next start erases the words when the process ends right after the purge', async () => {
  const { app, task } = await createAppWithSecret();

  await purgeItem(app, task.id);
  await app.restartApp();

  expect(listFilesContaining(app, SECRET_SUFFIX)).toEqual([]);
});

test('a purge that bypasses Trash, as Undo import does, erases the words', async () => {
  const { app, task } = await createAppWithSecret();

  await app.services.database.runTransaction((transaction) => purgeItems(transaction, [task]));
  await app.services.processPendingWork();

  expect(listFilesContaining(app, SECRET_SUFFIX)).toEqual([]);
});

test('no file holds the words of an item that is purged after a restore', async () => {
  const sourceApp = await createTestApp();
  const { id } = await sourceApp.addTask(SECRET_WORD);
  // These rows overflow the table's first page, which SQLite then copies.
  for (const title of ['one', 'two']) await sourceApp.addTask(title, { notes: 'x '.repeat(1500) });
  const app = await createTestApp();
  await restoreFile(app, await saveArchive(sourceApp));

  await purgeItem(app, id);
  await app.services.processPendingWork();

  expect(listFilesContaining(app, SECRET_SUFFIX)).toEqual([]);
});
