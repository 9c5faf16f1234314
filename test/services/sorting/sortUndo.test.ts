import { describe, expect, test } from 'vitest';

import { restoreFile, saveArchive } from '@/test/services/backup/support';
import { buildSortAnswer } from '@/test/support/fakeAiClient';
import { OFFLINE, WIFI } from '@/test/support/fakeSystem';
import type { TestApp } from '@/test/support/testApp';

import { createAutoSortApp, deferAnswers, expectProposalReady, loadReview } from './support';

const TEXT = 'buy milk';
const DUE_TEXT = 'pay rent today';
const OTHER_ADDRESS = { aiBaseUrl: 'https://other.example/v1' };

async function queueOfflineCapture(text = TEXT) {
  const app = await createAutoSortApp();
  app.platform.network.setState(OFFLINE);
  const { id } = await app.addTextCapture(text);
  await app.services.processPendingWork();
  return { app, id };
}

async function countRequestsOnceOnline(app: TestApp) {
  app.platform.network.setState(WIFI);
  await app.services.processPendingWork();
  return app.platform.aiClient.sortCalls.length;
}

describe.each([
  ['Delete', (app: TestApp, id: string) => app.services.trash.moveToTrash([id])],
  [
    'Make Task',
    (app: TestApp, id: string) => app.services.suggestions.convertCapturesToType([id], 'task'),
  ],
  [
    'Add to a Memory',
    async (app: TestApp, id: string) =>
      app.services.memories.appendCapture((await app.addMemory('Journal')).id, id),
  ],
  [
    'Merge',
    async (app: TestApp, id: string) =>
      app.services.duplicates.mergeIntoTask(id, (await app.addTask('Buy milk')).id),
  ],
])('the undo of %s', (_name, removeCapture) => {
  test('requeues a capture that was waiting offline', async () => {
    const { app, id } = await queueOfflineCapture();
    await (await removeCapture(app, id)).undo();
    expect(await app.services.sorting.getSortStatus(id)).toBe('offline');
  });
});

test('the undo of Done requeues a due capture that was waiting offline', async () => {
  const { app, id } = await queueOfflineCapture(DUE_TEXT);
  const completion = await app.services.dueCaptures.completeDueTask(id);
  await completion!.undo();
  expect(await app.services.sorting.getSortStatus(id)).toBe('offline');
});

test('the undo of Confirm brings back the proposal and sends nothing', async () => {
  const { app, id } = await queueOfflineCapture();
  const { proposal } = await loadReview(app, id);
  await (await app.services.review.confirmProposal(id, proposal)).undo();
  expect(await countRequestsOnceOnline(app)).toBe(0);
  expect(await app.services.sorting.getSortStatus(id)).toBe('ready');
});

describe('Undo of a capture that was waiting offline', () => {
  test('starts the sort when the connection has returned', async () => {
    const { app, id } = await queueOfflineCapture();
    const deletion = await app.services.trash.moveToTrash([id]);
    await countRequestsOnceOnline(app);
    await deletion.undo();
    await expectProposalReady(app, id);
  });

  test('keeps a manual sort when auto-sort is off', async () => {
    const { app, id } = await queueOfflineCapture();
    await app.services.sorting.requestSort([id]);
    const deletion = await app.services.trash.moveToTrash([id]);
    await app.services.settings.updateSettings({ autoSort: false });
    await deletion.undo();
    expect(await countRequestsOnceOnline(app)).toBe(1);
  });

  test('leaves an automatic sort automatic', async () => {
    const { app, id } = await queueOfflineCapture();
    await (await app.services.trash.moveToTrash([id])).undo();
    await app.services.settings.updateSettings({ autoSort: false });
    expect(await countRequestsOnceOnline(app)).toBe(0);
  });

  test.each([{ aiEnabled: false }, { autoSort: false }, OTHER_ADDRESS])(
    'sends nothing after the change %j',
    async (patch) => {
      const { app, id } = await queueOfflineCapture();
      const deletion = await app.services.trash.moveToTrash([id]);
      await app.services.settings.updateSettings(patch);
      await deletion.undo();
      await app.services.settings.updateSettings({ aiEnabled: true, autoSort: true });
      expect(await countRequestsOnceOnline(app)).toBe(0);
    },
  );

  test.each(['aiEnabled', 'autoSort'])(
    'sends nothing after %s was turned off and on',
    async (setting) => {
      const { app, id } = await queueOfflineCapture();
      const deletion = await app.services.trash.moveToTrash([id]);
      await app.services.settings.updateSettings({ [setting]: false });
      await app.services.settings.updateSettings({ [setting]: true });
      await deletion.undo();
      expect(await countRequestsOnceOnline(app)).toBe(0);
    },
  );

  test('does not repeat the sort of a selected capture that stayed in the Inbox', async () => {
    const { app, id } = await queueOfflineCapture();
    await app.services.suggestions.rejectSuggestion(id);
    const acceptance = await app.services.suggestions.acceptSuggestions([id]);
    await countRequestsOnceOnline(app);
    await app.services.review.discardProposal(id);
    await acceptance.undo();
    expect(await countRequestsOnceOnline(app)).toBe(1);
  });

  test('sends nothing after a backup was restored', async () => {
    const { app, id } = await queueOfflineCapture();
    const deletion = await app.services.trash.moveToTrash([id]);
    await restoreFile(app, await saveArchive(app));
    await deletion.undo();
    expect(await countRequestsOnceOnline(app)).toBe(0);
  });

  test('does not queue another capture of the selection', async () => {
    const { app, id } = await queueOfflineCapture();
    await app.services.sorting.requestSort([id]);
    await app.services.settings.updateSettings({ autoSort: false });
    const other = await app.addTextCapture('private');
    await (await app.services.trash.moveToTrash([id, other.id])).undo();
    await countRequestsOnceOnline(app);
    expect(app.platform.aiClient.sortCalls).toMatchObject([{ text: TEXT }]);
  });
});

test('a processing row that has no job returns to the Inbox unsent', async () => {
  const app = await createAutoSortApp();
  const { id } = await app.addTextCapture(TEXT);
  await app.services.processPendingWork();
  await app.services.review.discardProposal(id);
  await app.services.database.runTransaction((writer) =>
    writer.runStatement("UPDATE captures SET state = 'processing'"),
  );
  await app.restartApp();
  expect(await app.services.sorting.getSortStatus(id)).toBe('idle');
  expect(app.platform.aiClient.sortCalls).toHaveLength(1);
});

test('Restore does not requeue a capture that was waiting offline', async () => {
  const { app, id } = await queueOfflineCapture();
  await app.services.trash.moveToTrash([id]);
  await app.services.trash.restoreItems([id]);
  expect(await countRequestsOnceOnline(app)).toBe(0);
});

describe('the undo of Make Task after the answer to a manual sort', () => {
  async function convertDuringRequest() {
    const { app, id } = await queueOfflineCapture();
    const answers = deferAnswers(app);
    await app.services.sorting.requestSort([id]);
    app.platform.network.setState(WIFI);
    const request = await answers.waitForRequest();
    const conversion = await app.services.suggestions.convertCapturesToType([id], 'task');
    request.resolve(buildSortAnswer());
    await app.services.processPendingWork();
    app.platform.aiClient.getAnswer = async () => buildSortAnswer();
    return { app, id, conversion };
  }

  test('sorts the capture when auto-sort is off', async () => {
    const { app, id, conversion } = await convertDuringRequest();
    await app.services.settings.updateSettings({ autoSort: false });
    await conversion.undo();
    await app.services.processPendingWork();
    expect(await app.services.sorting.getSortStatus(id)).toBe('ready');
  });

  test('sends nothing to another address', async () => {
    const { app, id, conversion } = await convertDuringRequest();
    await app.services.settings.updateSettings(OTHER_ADDRESS);
    await conversion.undo();
    expect(await countRequestsOnceOnline(app)).toBe(1);
    expect(await app.services.sorting.getSortStatus(id)).toBe('idle');
  });

  test('sends nothing after a backup was restored', async () => {
    const { app, conversion } = await convertDuringRequest();
    await restoreFile(app, await saveArchive(app));
    await conversion.undo();
    expect(await countRequestsOnceOnline(app)).toBe(1);
  });
});
