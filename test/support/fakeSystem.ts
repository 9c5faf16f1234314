import type { KeyValueStore, NetworkState, PermissionName, PermissionStatus } from '@/types/system';
import { createEmitter } from '@/utils/emitter';

/** A Friday. */
export const DEFAULT_TEST_TIME = '2027-01-08T10:00:00.000Z';

export function createFakeClock(startTime = DEFAULT_TEST_TIME) {
  let nowMs = new Date(startTime).getTime();
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  const emitter = createEmitter();

  function findNextTimer(endMs: number) {
    return [...timers].filter((timer) => timer.dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs)[0];
  }

  /** Lets time pass, firing timers in order. */
  function advanceBy(durationMs: number) {
    const endMs = nowMs + durationMs;
    for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
      timers.delete(timer);
      nowMs = Math.max(nowMs, timer.dueMs);
      timer.callback();
    }
    nowMs = endMs;
  }

  return {
    getNow: () => new Date(nowMs),
    getTimeZone: () => process.env.TZ ?? 'UTC',
    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    addChangeListener: emitter.addListener,
    advanceBy,
    /** Sets the clock as the user would, which also notifies change listeners. */
    setTime(time: string) {
      advanceBy(new Date(time).getTime() - nowMs);
      emitter.emitEvent();
    },
    /** Changes the zone of the whole process. `createTestApp` resets it after each test. */
    setTimeZone(timeZone: string) {
      process.env.TZ = timeZone;
      emitter.emitEvent();
    },
  };
}

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getValue: async (key) => values.get(key) ?? null,
    setValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}

export const OFFLINE: NetworkState = { isOnline: false, isWifi: false };
export const MOBILE_DATA: NetworkState = { isOnline: true, isWifi: false };
export const WIFI: NetworkState = { isOnline: true, isWifi: true };

export function createFakeNetwork() {
  let state = WIFI;
  const emitter = createEmitter<NetworkState>();
  return {
    getState: async () => state,
    addChangeListener: emitter.addListener,
    setState(nextState: NetworkState) {
      state = nextState;
      emitter.emitEvent(state);
    },
  };
}

export function createFakeLifecycle() {
  let isForeground = true;
  const emitter = createEmitter<boolean>();
  return {
    isForeground: () => isForeground,
    addChangeListener: emitter.addListener,
    setForeground(value: boolean) {
      isForeground = value;
      emitter.emitEvent(value);
    },
  };
}

export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    notifications: 'granted',
    microphone: 'granted',
  };
  return {
    statuses,
    getStatus: async (name: PermissionName) => statuses[name],
    async requestPermission(name: PermissionName) {
      if (statuses[name] === 'undetermined') statuses[name] = 'granted';
      return statuses[name];
    },
    openSystemSettings: async () => {},
  };
}

export function createFakeSharing() {
  const sharedFiles: { filePath: string; mimeType: string }[] = [];
  return {
    sharedFiles,
    pickFile: async () => null,
    shareFile: async (filePath: string, mimeType: string) =>
      void sharedFiles.push({ filePath, mimeType }),
    shareText: async () => {},
    copyText: async () => {},
  };
}
