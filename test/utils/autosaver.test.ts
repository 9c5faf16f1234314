import { expect, test, vi } from 'vitest';

import { createFakeClock } from '@/test/support/fakeSystem';
import { AUTOSAVE_DELAY_MS, createAutosaver } from '@/utils/autosaver';
import { yieldToEventLoop } from '@/utils/concurrency';

function createFixture() {
  const clock = createFakeClock();
  return { clock, autosaver: createAutosaver(clock), saveDraft: vi.fn(async () => {}) };
}

test('continuous typing does not postpone the save', async () => {
  const { clock, autosaver, saveDraft } = createFixture();
  autosaver.setDraft('g', saveDraft);
  clock.advanceBy(AUTOSAVE_DELAY_MS - 1);
  autosaver.setDraft('ga', saveDraft);
  clock.advanceBy(1);
  await yieldToEventLoop();

  expect(saveDraft.mock.calls).toEqual([['ga']]);
});

test('flushDraft saves before the delay has elapsed', async () => {
  const { autosaver, saveDraft } = createFixture();
  autosaver.setDraft('gate 4417', saveDraft);

  expect(await autosaver.flushDraft()).toBe(true);
  expect(saveDraft.mock.calls).toEqual([['gate 4417']]);
});

test('a saved draft is not saved again', async () => {
  const { autosaver, saveDraft } = createFixture();
  autosaver.setDraft('gate', saveDraft);
  await autosaver.flushDraft();
  await autosaver.flushDraft();

  expect(saveDraft).toHaveBeenCalledTimes(1);
});

test('an edit made during a save stays pending', async () => {
  const { autosaver, saveDraft } = createFixture();
  autosaver.setDraft('gate', async () => autosaver.setDraft('gate 4417', saveDraft));
  await autosaver.flushDraft();
  expect(autosaver.getState().hasUnsavedChanges).toBe(true);

  await autosaver.flushDraft();
  expect(saveDraft.mock.calls).toEqual([['gate 4417']]);
});

test('a failed save keeps the draft and exposes the error', async () => {
  const { autosaver, saveDraft } = createFixture();
  const error = new Error('SQLITE_FULL');
  autosaver.setDraft('gate', saveDraft.mockRejectedValueOnce(error));

  expect(await autosaver.flushDraft()).toBe(false);
  expect(autosaver.getState()).toEqual({
    draft: 'gate',
    hasUnsavedChanges: true,
    failure: { error },
  });
});

test('a successful retry clears the failure', async () => {
  const { autosaver, saveDraft } = createFixture();
  autosaver.setDraft('gate', saveDraft.mockRejectedValueOnce(new Error('SQLITE_FULL')));
  await autosaver.flushDraft();

  expect(await autosaver.flushDraft()).toBe(true);
  expect(autosaver.getState()).toEqual({ draft: 'gate', hasUnsavedChanges: false, failure: null });
});

test('a discarded draft is never saved', async () => {
  const { clock, autosaver, saveDraft } = createFixture();
  autosaver.setDraft('gate', saveDraft);
  autosaver.discardDraft();
  clock.advanceBy(AUTOSAVE_DELAY_MS);
  await yieldToEventLoop();

  expect(saveDraft).not.toHaveBeenCalled();
});
