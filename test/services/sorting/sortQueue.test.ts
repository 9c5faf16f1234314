import { describe, expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@/constants/time';
import { AiRequestError } from '@/services/ai/aiErrors';
import { AI_TIMEOUT_MS } from '@/services/ai/aiTimeout';
import { MAX_CONCURRENT_SORT_COUNT } from '@/services/sorting/sort.worker';
import { MAX_SORT_ATTEMPT_COUNT } from '@/services/sorting/sortJob';
import { buildSortAnswer } from '@/test/support/fakeAiClient';
import { OFFLINE, WIFI } from '@/test/support/fakeSystem';
import { RAMBLE } from '@/test/support/sampleText';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { captureAndSort, createAutoSortApp, deferAnswers, expectProposalReady } from './support';

async function getState(app: TestApp, captureId: string) {
  return (await app.services.captures.getCapture(captureId))?.state;
}

function failRequests(app: TestApp, error = new AiRequestError('serverError')) {
  app.platform.aiClient.getAnswer = () => Promise.reject(error);
}

function answerRequests(app: TestApp) {
  app.platform.aiClient.getAnswer = async () => buildSortAnswer();
}

async function startSortRequest(text = 'buy milk') {
  const app = await createAutoSortApp();
  const answers = deferAnswers(app);
  const capture = await app.addTextCapture(text);
  const request = await answers.waitForRequest();
  async function finishRequest() {
    request.resolve(buildSortAnswer());
    await app.services.processPendingWork();
  }
  return { app, capture, request, finishRequest };
}

async function queueOfflineBacklog(app: TestApp, captureCount: number) {
  app.platform.network.setState(OFFLINE);
  for (let index = 0; index < captureCount; index += 1) await app.addTextCapture(`note ${index}`);
  await app.services.processPendingWork();
}

describe('auto-sort', () => {
  test('moves a saved capture through processing to a stored proposal', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    expect(await getState(app, capture.id)).toBe('processing');
    await finishRequest();
    await app.restartApp();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('ready');
  });

  test.each([
    { aiEnabled: false, autoSort: true },
    { aiEnabled: true, autoSort: false },
  ])('sends nothing with %j', async (settings) => {
    const app = await createTestApp();
    await app.services.settings.updateSettings(settings);
    await captureAndSort(app, 'buy milk');
    expect(app.platform.aiClient.sortCalls).toEqual([]);
  });

  test('does not send captures made before it was turned on', async () => {
    const app = await createTestApp();
    await app.addTextCapture('buy milk');
    await app.services.settings.updateSettings({ aiEnabled: true, autoSort: true });
    await app.restartApp();
    expect(app.platform.aiClient.sortCalls).toEqual([]);
  });

  test('does not send imported captures', async () => {
    const app = await createAutoSortApp();
    await app.services.intake.saveCapture({ kind: 'text', source: 'import', text: 'old note' });
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toEqual([]);
  });

  test('sends a voice capture once it has a transcript', async () => {
    const app = await createAutoSortApp();
    const capture = await app.addVoiceCapture();
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toEqual([]);

    await app.services.captures.editCaptureText(capture.id, 'call mum');
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toMatchObject([{ text: 'call mum' }]);
  });
});

describe('requestSort', () => {
  test('retries a failed capture', async () => {
    const app = await createAutoSortApp();
    failRequests(app);
    const { capture } = await captureAndSort(app, 'buy milk');
    expect(capture.state).toBe('failed');

    answerRequests(app);
    await app.services.sorting.requestSort([capture.id]);
    await app.services.processPendingWork();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('ready');
  });

  test('sends a capture once however often it is requested', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await app.services.sorting.requestSort([capture.id]);
    await finishRequest();
    await app.services.sorting.requestSort([capture.id]);
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toHaveLength(1);
  });

  test('keeps a voice capture without a transcript queued', async () => {
    const app = await createAutoSortApp();
    const capture = await app.addVoiceCapture();
    await app.services.sorting.requestSort([capture.id]);
    await app.services.processPendingWork();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('awaitingTranscript');
  });
});

describe('the timeout', () => {
  test('fails the capture at 30 s and ignores a later answer', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    app.platform.clock.advanceBy(AI_TIMEOUT_MS);
    await finishRequest();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('failed');
  });

  test('accepts an answer just before 30 s', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    app.platform.clock.advanceBy(AI_TIMEOUT_MS - 1);
    await finishRequest();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('ready');
  });

  test('applies on return to the foreground when timers were suspended', async () => {
    const { app, capture } = await startSortRequest();
    const laterTime = new Date(app.platform.clock.getNow().getTime() + MINUTE_MS);
    vi.spyOn(app.platform.clock, 'getNow').mockReturnValue(laterTime);
    app.platform.lifecycle.setForeground(true);
    await app.services.processPendingWork();
    expect(await getState(app, capture.id)).toBe('failed');
  });
});

describe('offline', () => {
  test('a capture stays in the inbox, queued across a restart', async () => {
    const app = await createAutoSortApp();
    app.platform.network.setState(OFFLINE);
    const { capture } = await captureAndSort(app, 'buy milk');
    await app.restartApp();
    expect(await getState(app, capture.id)).toBe('inbox');
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('offline');
    expect(app.platform.aiClient.sortCalls).toEqual([]);
  });

  test('a request cut off by going offline is queued again', async () => {
    const { app, capture, request } = await startSortRequest();
    app.platform.network.setState(OFFLINE);
    request.reject(new AiRequestError('connectionLost'));
    await app.services.processPendingWork();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('offline');
  });
});

describe('a backlog', () => {
  test('drains a few at a time on reconnect', async () => {
    const app = await createAutoSortApp();
    const answers = deferAnswers(app);
    await queueOfflineBacklog(app, 8);

    app.platform.network.setState(WIFI);
    for (let answeredCount = 0; answeredCount < 8; answeredCount += 1) {
      const request = await answers.waitForRequest(answeredCount);
      const inFlightCount = app.platform.aiClient.sortCalls.length - answeredCount;
      expect(inFlightCount).toBeLessThanOrEqual(MAX_CONCURRENT_SORT_COUNT);
      request.resolve(buildSortAnswer());
    }
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toHaveLength(8);
  });

  test('announces only its last proposal', async () => {
    const app = await createAutoSortApp();
    const listener = vi.fn();
    app.services.sorting.addProposalListener(listener);
    await queueOfflineBacklog(app, 8);
    app.platform.network.setState(WIFI);
    await app.services.processPendingWork();
    expect(listener).toHaveBeenCalledOnce();
  });

  test('waits out a Retry-After, also across a restart', async () => {
    const app = await createAutoSortApp();
    await queueOfflineBacklog(app, 8);
    failRequests(app, new AiRequestError('rateLimited', { retryAfterMs: 10 * MINUTE_MS }));
    app.platform.network.setState(WIFI);
    await app.services.processPendingWork();
    answerRequests(app);
    await app.restartApp();
    expect(app.platform.aiClient.sortCalls).toHaveLength(MAX_CONCURRENT_SORT_COUNT);

    app.platform.clock.advanceBy(10 * MINUTE_MS);
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toHaveLength(8);
  });

  test('fails a capture that is rate-limited on every attempt', async () => {
    const app = await createAutoSortApp();
    failRequests(app, new AiRequestError('rateLimited', { retryAfterMs: 0 }));
    const { capture } = await captureAndSort(app, 'buy milk');
    expect(capture.state).toBe('failed');
    expect(app.platform.aiClient.sortCalls).toHaveLength(MAX_SORT_ATTEMPT_COUNT);
  });

  test('is cancelled by turning AI off', async () => {
    const app = await createAutoSortApp();
    await queueOfflineBacklog(app, 2);
    await app.services.settings.updateSettings({ aiEnabled: false });
    await app.services.processPendingWork();
    await app.services.settings.updateSettings({ aiEnabled: true });
    app.platform.network.setState(WIFI);
    await app.services.processPendingWork();
    expect(app.platform.aiClient.sortCalls).toEqual([]);
  });
});

describe('an answer is dropped', () => {
  test('for a capture edited since', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await app.services.captures.editCaptureText(capture.id, 'buy oat milk');
    await finishRequest();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('idle');
  });

  test('for a capture sorted since', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await app.services.suggestions.convertCapturesToType([capture.id], 'memory');
    await finishRequest();
    expect(await getState(app, capture.id)).toBe('sorted');
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('idle');
  });

  test('for a capture deleted since, which offers Retry after Undo', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    const deletion = await app.services.trash.moveToTrash([capture.id]);
    await finishRequest();
    await deletion.undo();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('failed');
  });

  test('for a capture deleted, restored and edited since', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await (await app.services.trash.moveToTrash([capture.id])).undo();
    await app.services.captures.editCaptureText(capture.id, 'buy oat milk');
    answerRequests(app);
    await finishRequest();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('idle');
  });

  test("and a deleted ramble's remaining segments are not sent", async () => {
    const { app, capture, finishRequest } = await startSortRequest(RAMBLE);
    await app.services.trash.moveToTrash([capture.id]);
    await finishRequest();
    expect(app.platform.aiClient.sortCalls).toHaveLength(1);
  });
});

describe('a processing row without a request is retried', () => {
  test('after the process was killed', async () => {
    const { app, capture } = await startSortRequest();
    answerRequests(app);
    await app.restartApp();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('ready');
  });

  test('after Undo brings it back', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    const conversion = await app.services.suggestions.convertCapturesToType([capture.id], 'task');
    await finishRequest();
    answerRequests(app);
    await conversion.undo();
    await expectProposalReady(app, capture.id);
  });
});

test('the undo of Make Task after the answer sends nothing once auto-sort is off', async () => {
  const { app, capture, finishRequest } = await startSortRequest();
  const conversion = await app.services.suggestions.convertCapturesToType([capture.id], 'task');
  await finishRequest();
  answerRequests(app);
  await app.services.settings.updateSettings({ autoSort: false });
  await conversion.undo();
  await app.services.processPendingWork();
  expect(app.platform.aiClient.sortCalls).toHaveLength(1);
});

describe.each([
  ['Delete', ({ services }: TestApp, id: string) => services.trash.moveToTrash([id])],
  [
    'Make Task',
    ({ services }: TestApp, id: string) => services.suggestions.convertCapturesToType([id], 'task'),
  ],
])('the undo of %s during a request', (_name, removeCapture) => {
  test('uses the answer that follows it', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await (await removeCapture(app, capture.id)).undo();
    answerRequests(app);
    await finishRequest();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('ready');
    expect(app.platform.aiClient.sortCalls).toHaveLength(1);
  });

  test('offers Retry after a failure that follows it', async () => {
    const { app, capture, request } = await startSortRequest();
    await (await removeCapture(app, capture.id)).undo();
    answerRequests(app);
    request.reject(new AiRequestError('serverError'));
    await app.services.processPendingWork();
    expect(await app.services.sorting.getSortStatus(capture.id)).toBe('failed');
    expect(app.platform.aiClient.sortCalls).toHaveLength(1);
  });

  test('sends nothing more once auto-sort is off', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await (await removeCapture(app, capture.id)).undo();
    await app.services.settings.updateSettings({ autoSort: false });
    answerRequests(app);
    await finishRequest();
    expect(app.platform.aiClient.sortCalls).toHaveLength(1);
  });

  test('sends nothing more once AI is off', async () => {
    const { app, capture, finishRequest } = await startSortRequest();
    await (await removeCapture(app, capture.id)).undo();
    await app.services.settings.updateSettings({ aiEnabled: false });
    await finishRequest();
    expect(await getState(app, capture.id)).toBe('inbox');
    expect(app.platform.aiClient.sortCalls).toHaveLength(1);
  });
});
