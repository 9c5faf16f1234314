import { describe, expect, test } from 'vitest';

import { SECOND_MS } from '@/constants/time';
import { OFFLINE, WIFI } from '@/test/support/fakeSystem';
import { createTestApp } from '@/test/support/testApp';

import { restoreFile, saveArchive } from './support';

const EARLIER_TITLE = 'Pay to account 4417';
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

  async function listDraftTitles() {
    const { items } = await app.services.captures.listInbox();
    const reviews = await Promise.all(items.map((item) => review.loadReview(item.id)));
    return reviews.map(({ proposal }) => proposal.items[0].title).sort();
  }

  const archivePath = await saveArchive(app);
  return { app, id, archivePath, loadProposal, editDraft, readDraftTitle, listDraftTitles };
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
  const { app, archivePath, editDraft, listDraftTitles } = await createAppWithBackup();
  await editDraft(EARLIER_TITLE);
  await restoreFile(app, archivePath);
  await editDraft();

  await app.services.backup.undoRestore();

  expect(await listDraftTitles()).toEqual([EDITED_TITLE, EARLIER_TITLE]);
});

describe('Undo restore keeps the earlier draft of a capture', () => {
  test('that was sorted since without it', async () => {
    const { app, id, archivePath, editDraft, listDraftTitles } = await createAppWithBackup();
    await editDraft(EARLIER_TITLE);
    await restoreFile(app, archivePath);
    await app.services.suggestions.convertCapturesToType([id], 'task');

    await app.services.backup.undoRestore();

    expect(await listDraftTitles()).toEqual([EARLIER_TITLE]);
  });

  test('that was queued for the AI since', async () => {
    const { app, id, archivePath, editDraft, listDraftTitles } = await createAppWithBackup();
    await app.services.settings.updateSettings({ aiEnabled: true });
    await editDraft(EARLIER_TITLE);
    await restoreFile(app, archivePath);
    app.platform.network.setState(OFFLINE);
    await app.services.captures.editCaptureText(id, 'pay the rent soon');
    await app.services.sorting.requestSort([id]);

    await app.services.backup.undoRestore();
    app.platform.network.setState(WIFI);
    await app.services.processPendingWork();

    expect(await listDraftTitles()).toEqual([expect.stringContaining(EARLIER_TITLE)]);
  });
});

describe('Undo restore does not bring back a draft', () => {
  test.each([EDITED_TITLE, `${EDITED_TITLE} `])('"%s" that was confirmed since', async (title) => {
    const { app, id, editDraft, loadProposal, listDraftTitles } = await createAppWithBackup();
    await editDraft(title);
    await restoreFile(app, await saveArchive(app));
    await app.services.review.confirmProposal(id, await loadProposal());

    await app.services.backup.undoRestore();

    expect(await listDraftTitles()).toEqual([]);
  });

  test('that had become a task before the restore', async () => {
    const { app, id, archivePath, editDraft, listDraftTitles } = await createAppWithBackup();
    await editDraft(EARLIER_TITLE);
    await app.services.suggestions.convertCapturesToType([id], 'task');
    await restoreFile(app, archivePath);
    await editDraft();

    await app.services.backup.undoRestore();

    expect(await listDraftTitles()).toEqual([EDITED_TITLE]);
  });
});
