import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createFastScrollTracker, SETTLE_DELAY_MS } from '@/utils/fastScrollTracker';

const FRAME_MS = 16;

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

function scrollThrough(tracker, offsets, intervalMs = FRAME_MS) {
  for (const offset of offsets) {
    vi.advanceTimersByTime(intervalMs);
    tracker.recordOffset(offset);
  }
}

function scheduleAfterScroll(offsets) {
  const tracker = createFastScrollTracker();
  const callback = vi.fn();
  scrollThrough(tracker, offsets);
  return { tracker, callback, cancelCall: tracker.runWhenSettled(callback) };
}

test.each([
  ['has not scrolled', []],
  ['scrolls slowly', [8, 16, 24]],
])('calls at once when the list %s', (_name, offsets) => {
  expect(scheduleAfterScroll(offsets).callback).toHaveBeenCalledOnce();
});

test.each([
  ['down', [0, 50]],
  ['up', [500, 450]],
])('calls only after a fast scroll %s has ended', (_name, offsets) => {
  const { callback } = scheduleAfterScroll(offsets);
  expect(callback).not.toHaveBeenCalled();

  vi.advanceTimersByTime(SETTLE_DELAY_MS);
  expect(callback).toHaveBeenCalledOnce();
});

test('keeps waiting when the events of a fast scroll arrive several frames apart', () => {
  const { tracker, callback } = scheduleAfterScroll([0, 50]);
  scrollThrough(tracker, [350, 650, 950], 100);
  expect(callback).not.toHaveBeenCalled();
});

test('calls while a fling is still slowing down', () => {
  const { tracker, callback } = scheduleAfterScroll([0, 50]);
  scrollThrough(tracker, [80, 100], 100);
  expect(callback).toHaveBeenCalledOnce();
});

test('skips a cancelled callback', () => {
  const { callback, cancelCall } = scheduleAfterScroll([0, 50]);
  cancelCall();
  vi.advanceTimersByTime(SETTLE_DELAY_MS);
  expect(callback).not.toHaveBeenCalled();
});

test('does not repeat a callback after a later scroll', () => {
  const { tracker, callback } = scheduleAfterScroll([]);
  scrollThrough(tracker, [0, 50]);
  vi.advanceTimersByTime(SETTLE_DELAY_MS);
  expect(callback).toHaveBeenCalledOnce();
});
