import { expect, vi } from 'vitest';

import { createTestApp, type TestApp } from '@/test/support/testApp';

const POLL_OPTIONS = { timeout: 20_000, interval: 5 };

export async function createAutoSortApp(options?: Parameters<typeof createTestApp>[0]) {
  const app = await createTestApp(options);
  await app.services.settings.updateSettings({ aiEnabled: true, autoSort: true });
  return app;
}

export async function loadReview(app: TestApp, captureId: string) {
  return (await app.services.review.loadReview(captureId))!;
}

/** Captures `text`, drains the queue, and returns what Sort Review would show. */
export async function captureAndSort(app: TestApp, text: string) {
  const capture = await app.addTextCapture(text);
  await app.services.processPendingWork();
  return loadReview(app, capture.id);
}

/** Waits without draining the queue, so it passes only when the worker starts by itself. */
export async function expectProposalReady(app: TestApp, captureId: string) {
  await expect
    .poll(() => app.services.sorting.getSortStatus(captureId), POLL_OPTIONS)
    .toBe('ready');
}

/** Makes each sort request wait until the test settles it. */
export function deferAnswers(app: TestApp) {
  const pendingAnswers: { resolve(answer: string): void; reject(error: Error): void }[] = [];
  app.platform.aiClient.getAnswer = () =>
    new Promise((resolve, reject) => pendingAnswers.push({ resolve, reject }));
  return {
    waitForRequest: (index = 0) => vi.waitUntil(() => pendingAnswers[index], POLL_OPTIONS),
  };
}
