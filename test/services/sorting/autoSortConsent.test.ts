import { describe, expect, test } from 'vitest';

import { createServices } from '@/services/createServices';
import { restoreFile, saveArchive } from '@/test/services/backup/support';
import { exportFile, importFile } from '@/test/services/transfer/support';
import { buildSortAnswer } from '@/test/support/fakeAiClient';
import { OFFLINE, WIFI } from '@/test/support/fakeSystem';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { createAutoSortApp, deferAnswers } from './support';

async function listSentTexts(app: TestApp) {
  await app.services.processPendingWork();
  return app.platform.aiClient.sortCalls.map((call) => call.text);
}

test('a recording from before auto-sort was on is not sent when it is transcribed', async () => {
  const app = await createTestApp();
  const { id } = await app.addVoiceCapture();
  await app.services.settings.updateSettings({ aiEnabled: true, autoSort: true });

  await app.services.captures.editCaptureText(id, 'private');

  expect(await listSentTexts(app)).toEqual([]);
});

test('a recording made with auto-sort on is sent when it is transcribed after a restart', async () => {
  const app = await createAutoSortApp();
  const { id } = await app.addVoiceCapture();
  await app.services.processPendingWork();
  await app.restartApp();

  await app.services.captures.editCaptureText(id, 'milk');

  await expect.poll(() => app.platform.aiClient.sortCalls).toHaveLength(1);
});

test('a recording that auto-sort has queued shows no badge without a transcript', async () => {
  const app = await createAutoSortApp();
  const { id } = await app.addVoiceCapture();
  await app.services.processPendingWork();

  expect(await app.services.sorting.getSortStatus(id)).toBe('idle');
});

test('turning auto-sort off cancels the captures that it has queued', async () => {
  const app = await createAutoSortApp();
  app.platform.network.setState(OFFLINE);
  await app.addTextCapture('private');
  await app.services.processPendingWork();

  await app.services.settings.updateSettings({ autoSort: false });
  app.platform.network.setState(WIFI);

  expect(await listSentTexts(app)).toEqual([]);
});

test('turning auto-sort off keeps a sort that the user requested', async () => {
  const app = await createAutoSortApp();
  app.platform.network.setState(OFFLINE);
  const { id } = await app.addTextCapture('milk');
  await app.services.processPendingWork();
  await app.services.sorting.requestSort([id]);

  await app.services.settings.updateSettings({ autoSort: false });
  app.platform.network.setState(WIFI);

  expect(await listSentTexts(app)).toEqual(['milk']);
});

test('a restore does not send the captures that were queued in the backup', async () => {
  const source = await createAutoSortApp();
  source.platform.network.setState(OFFLINE);
  await source.addTextCapture('private');
  await source.services.processPendingWork();
  const app = await createAutoSortApp();

  await restoreFile(app, await saveArchive(source));

  expect(await listSentTexts(app)).toEqual([]);
});

describe('a capture that is queued during a restore or before its undo', () => {
  const CURRENT_URL = 'https://current.example/v1';
  const OTHER_URL = 'https://other.example/v1';

  async function createOfflineApp(aiBaseUrl: string) {
    const app = await createAutoSortApp();
    await app.services.settings.updateSettings({ aiBaseUrl });
    app.platform.network.setState(OFFLINE);
    return app;
  }

  async function queueCapture(app: TestApp) {
    const { id } = await app.addTextCapture('private');
    await expect.poll(() => app.services.sorting.getSortStatus(id)).toBe('offline');
  }

  async function queueDuringRestore(archivedUrl: string) {
    const archivePath = await saveArchive(await createOfflineApp(archivedUrl));
    const app = await createOfflineApp(CURRENT_URL);
    await restoreFile(app, archivePath, {
      includesAiSettings: true,
      onPreview: () => queueCapture(app),
    });
    app.platform.network.setState(WIFI);
    return app;
  }

  async function queueBeforeUndo(archivedUrl: string) {
    const archivePath = await saveArchive(await createOfflineApp(archivedUrl));
    const app = await createOfflineApp(CURRENT_URL);
    await restoreFile(app, archivePath, { includesAiSettings: true });
    await queueCapture(app);
    await app.services.backup.undoRestore();
    app.platform.network.setState(WIFI);
    return app;
  }

  describe.each([
    ['restore', queueDuringRestore],
    ['undo', queueBeforeUndo],
  ])('after the %s', (_, createApp) => {
    test('is not sent if that changed the address', async () => {
      expect(await listSentTexts(await createApp(OTHER_URL))).toEqual([]);
    });

    test('is sent if the address is the same', async () => {
      expect(await listSentTexts(await createApp(CURRENT_URL))).toEqual(['private']);
    });
  });
});

test('a restore does not send the captures that were being sorted in the backup', async () => {
  const source = await createAutoSortApp();
  const answers = deferAnswers(source);
  await source.addTextCapture('private');
  await answers.waitForRequest();
  const app = await createAutoSortApp();

  await restoreFile(app, await saveArchive(source));

  expect(await listSentTexts(app)).toEqual([]);
});

test("a capture in a backup's Trash that was being sorted is not sent when it is restored", async () => {
  const source = await createAutoSortApp();
  const answers = deferAnswers(source);
  const { id } = await source.addTextCapture('private');
  await answers.waitForRequest();
  await source.services.trash.moveToTrash([id]);
  const app = await createAutoSortApp();
  await restoreFile(app, await saveArchive(source));

  await app.services.trash.restoreItems([id]);

  expect(await listSentTexts(app)).toEqual([]);
});

test('a capture whose request was killed while it was in Trash offers Retry when restored', async () => {
  const app = await createAutoSortApp();
  const answers = deferAnswers(app);
  const { id } = await app.addTextCapture('private');
  await answers.waitForRequest();
  await app.services.trash.moveToTrash([id]);
  app.services = await createServices(app.platform);

  await app.services.trash.restoreItems([id]);
  await app.services.processPendingWork();

  expect(await app.services.sorting.getSortStatus(id)).toBe('failed');
  expect(app.platform.aiClient.sortCalls).toHaveLength(1);
});

test('a recording imported from an OhAlso export is not sent when it is transcribed', async () => {
  const source = await createTestApp();
  const { id } = await source.addVoiceCapture();
  const app = await createAutoSortApp();
  await importFile(app, 'export.json', await exportFile(source, 'json'));

  await app.services.captures.editCaptureText(id, 'private');

  expect(await listSentTexts(app)).toEqual([]);
});

describe('the kept copy of a capture that is being sorted', () => {
  async function duplicateDuringRequest() {
    const app = await createAutoSortApp();
    const answers = deferAnswers(app);
    const capture = await app.addTextCapture('private');
    const request = await answers.waitForRequest();
    await app.services.backup.keepRestoredVersion({ ...capture, text: 'shown' });
    const { items } = await app.services.captures.listInbox();
    return { app, request, duplicate: items.find(({ id }) => id !== capture.id)! };
  }

  test('is not shown as being sorted', async () => {
    const { app, duplicate } = await duplicateDuringRequest();

    expect(await app.services.sorting.getSortStatus(duplicate.id)).toBe('idle');
  });

  test('is not sent', async () => {
    const { app, request } = await duplicateDuringRequest();

    app.platform.aiClient.getAnswer = async () => buildSortAnswer();
    request.resolve(buildSortAnswer());

    expect(await listSentTexts(app)).toEqual(['private']);
  });
});
