import { expect, test } from 'vitest';

import { SECOND_MS } from '@/constants/time';
import { createTestApp } from '@/test/support/testApp';

import { restoreFile, saveArchive } from './support';

const EDITED_TITLE = 'Pay the landlord';

async function createAppWithBackup() {
  const app = await createTestApp();
  const { review } = app.services;
  const { id } = await app.addTextCapture('pay the rent');
  const loadProposal = async () => (await review.loadReview(id)).proposal;

  async function editDraft(title = EDITED_TITLE) {
    app.platform.clock.advanceBy(SECOND_MS);
    const proposal = await loadProposal();
    const items = [{ ...proposal.items[0], title }];
    await review.saveProposal(id, { ...proposal, items });
  }

  const readDraftTitle = async () => (await loadProposal()).items[0].title;
  return { app, archivePath: await saveArchive(app), editDraft, readDraftTitle };
}

test('a restore keeps a Sort Review draft that was edited while it ran', async () => {
  const { app, archivePath, editDraft, readDraftTitle } = await createAppWithBackup();

  await restoreFile(app, archivePath, { onPreview: () => editDraft() });

  expect(await readDraftTitle()).toBe(EDITED_TITLE);
});

test('a restore replaces a Sort Review draft that was edited before it', async () => {
  const { app, archivePath, editDraft, readDraftTitle } = await createAppWithBackup();
  await editDraft();

  await restoreFile(app, archivePath);

  expect(await readDraftTitle()).toBe('Pay the rent');
});

test('Undo restore keeps a Sort Review draft that was edited since the restore', async () => {
  const { app, archivePath, editDraft, readDraftTitle } = await createAppWithBackup();
  await restoreFile(app, archivePath);
  await editDraft();

  await app.services.backup.undoRestore();

  expect(await readDraftTitle()).toBe(EDITED_TITLE);
});

test('Undo restore keeps both drafts when the earlier one has text that the later lacks', async () => {
  const { app, archivePath, editDraft } = await createAppWithBackup();
  const { backup, captures, review } = app.services;
  await editDraft('Pay to account 4417');
  await restoreFile(app, archivePath);
  await editDraft();

  await backup.undoRestore();

  const { items } = await captures.listInbox();
  const reviews = await Promise.all(items.map(({ id }) => review.loadReview(id)));
  const titles = reviews.map(({ proposal }) => proposal.items[0].title);
  expect(titles.sort()).toEqual([EDITED_TITLE, 'Pay to account 4417']);
});
