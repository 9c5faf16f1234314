import { DAY_MS } from '@/constants/time';
import type { Clock } from '@/types/system';
import { createEmitter } from '@/utils/emitter';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './browserStorage';

/** Runs at real speed, `offsetMs` ahead of the computer's clock. */
export interface SimulatedClock extends Clock {
  store: StoreApi<{ offsetMs: number }>;
  /** Jumps to `time`, fires the timers that are then due, and notifies change listeners. */
  setTime(time: Date): void;
  advanceBy(durationMs: number): void;
  resetTime(): void;
}

interface Timer {
  dueMs: number;
  callback(): void;
}

function readTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createSimulatedClock(): SimulatedClock {
  const store = createPersistedStore('phone', 'clock', { offsetMs: 0 });
  const emitter = createEmitter();
  const timers = new Set<Timer>();
  let timeZone = readTimeZone();
  let timeoutId: number | undefined;

  const getNowMs = (): number => Date.now() + store.getState().offsetMs;
  const listTimers = (): Timer[] => [...timers].sort((a, b) => a.dueMs - b.dueMs);

  function scheduleNextTimer(): void {
    window.clearTimeout(timeoutId);
    const [nextTimer] = listTimers();
    if (!nextTimer) return;
    // setTimeout overflows above 24.8 days.
    timeoutId = window.setTimeout(fireDueTimers, Math.min(nextTimer.dueMs - getNowMs(), DAY_MS));
  }

  function fireDueTimers(): void {
    try {
      for (const timer of listTimers()) {
        if (timer.dueMs <= getNowMs() && timers.delete(timer)) timer.callback();
      }
    } finally {
      scheduleNextTimer();
    }
  }

  function setOffset(offsetMs: number): void {
    // Setting a phone's clock back does not delay its running timers.
    const backwardJumpMs = Math.max(0, store.getState().offsetMs - offsetMs);
    for (const timer of timers) timer.dueMs -= backwardJumpMs;
    store.setState({ offsetMs });
    timeZone = readTimeZone();
    fireDueTimers();
    emitter.emitEvent();
  }

  return {
    store,
    getNow: () => new Date(getNowMs()),
    getTimeZone: () => timeZone,
    startTimer(callback, delayMs) {
      const timer = { dueMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      scheduleNextTimer();
      return () => void timers.delete(timer);
    },
    addChangeListener: emitter.addListener,
    setTime: (time) => setOffset(time.getTime() - Date.now()),
    advanceBy: (durationMs) => setOffset(store.getState().offsetMs + durationMs),
    resetTime: () => setOffset(0),
  };
}
