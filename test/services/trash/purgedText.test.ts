import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { purgeItems } from '@/services/trash/purge';
import { createAutoSortApp } from '@/test/services/sorting/support';
import { purgeItem } from '@/test/support/appActions';
import type { TestApp } from '@/test/support/testApp';

const SECRET_WORD = 'zqxjkvwsecret';
// FTS5 stores a term without the prefix that it shares with the previous term.
const SECRET_SUFFIX = SECRET_WORD.slice(3);

function listFilesWithSecret({ rootDirectory }: TestApp) {
  return readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' }).filter((path) => {
    const absolutePath = join(rootDirectory, path);
    return statSync(absolutePath).isFile() && readFileSync(absolutePath).includes(SECRET_SUFFIX);
  });
}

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
  expect(listFilesWithSecret(app)).not.toEqual([]);
  return { app, task: result[0] };
}

test('no file holds the words of a purged item', async () => {
  const { app, task } = await createAppWithSecret();

  await purgeItem(app, task.id);
  await app.services.processPendingWork();

  expect(listFilesWithSecret(app)).toEqual([]);
});

test('the next start erases the words when the process ends right after the purge', async () => {
  const { app, task } = await createAppWithSecret();

  await purgeItem(app, task.id);
  await app.restartApp();

  expect(listFilesWithSecret(app)).toEqual([]);
});

test('a purge that bypasses Trash, as Undo import does, erases the words', async () => {
  const { app, task } = await createAppWithSecret();

  await app.services.database.runTransaction((transaction) => purgeItems(transaction, [task]));
  await app.services.processPendingWork();

  expect(listFilesWithSecret(app)).toEqual([]);
});
