import { expect, test } from 'vitest';

import { MINUTE_MS } from '@/constants/time';
import { simulateFullDisk } from '@/test/support/diskFull';
import { DEFAULT_TEST_TIME } from '@/test/support/fakeSystem';
import { listInboxTexts } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

const buildDraft = (text, fields = {}) => ({
  kind: 'text',
  source: 'app',
  id: 'a',
  text,
  ...fields,
});

test('a draft is not listed in the Inbox', async () => {
  const app = await createTestApp();
  await app.services.drafts.saveDraft(buildDraft('gate'));
  expect(await listInboxTexts(app)).toEqual([]);
});

test('a draft left by a killed process becomes one capture', async () => {
  const app = await createTestApp();
  await app.services.drafts.saveDraft(buildDraft('ask about the deposit'));
  await app.restartApp();
  await app.restartApp();
  expect(await listInboxTexts(app)).toEqual(['ask about the deposit']);
});

test('the last of several concurrent writes is recovered', async () => {
  const app = await createTestApp();
  const texts = ['g', 'gate', 'gate 44', 'gate 4417'];
  await Promise.all(texts.map((text) => app.services.drafts.saveDraft(buildDraft(text))));
  await app.restartApp();
  expect(await listInboxTexts(app)).toEqual(['gate 4417']);
});

test('a recovered draft keeps the time at which it was typed', async () => {
  const app = await createTestApp();
  await app.services.drafts.saveDraft(buildDraft('vet tomorrow'));
  app.platform.clock.advanceBy(MINUTE_MS);
  await app.restartApp();
  expect((await app.services.captures.getCapture('a')).createdAt).toBe(DEFAULT_TEST_TIME);
});

test('a recovered draft keeps its rejected suggestion', async () => {
  const app = await createTestApp();
  await app.services.drafts.saveDraft(buildDraft('March 3', { suggestionRejected: true }));
  await app.restartApp();
  expect((await app.services.captures.getCapture('a')).suggestionRejected).toBe(true);
});

test('a cleared draft is not recovered', async () => {
  const app = await createTestApp();
  await app.services.drafts.saveDraft(buildDraft('never mind'));
  await app.services.drafts.saveDraft(buildDraft(''));
  await app.restartApp();
  expect(await listInboxTexts(app)).toEqual([]);
});

test('a draft write queued behind the save does not revive a purged capture', async () => {
  const app = await createTestApp();
  const draft = buildDraft('gate 4417');
  await Promise.all([app.services.intake.saveCapture(draft), app.services.drafts.saveDraft(draft)]);
  await app.services.trash.moveToTrash([draft.id]);
  await app.services.trash.emptyTrash();
  await app.restartApp();
  expect(await listInboxTexts(app)).toEqual([]);
});

test('a failed save leaves the stored draft to be recovered', async () => {
  const app = await createTestApp();
  await app.services.drafts.saveDraft(buildDraft('gate 4417'));
  await simulateFullDisk(app);
  const longDraft = buildDraft('gate 4417 '.repeat(2000));
  await expect(app.services.intake.saveCapture(longDraft)).rejects.toThrow('full');
  await app.restartApp();
  expect(await listInboxTexts(app)).toEqual(['gate 4417']);
});
