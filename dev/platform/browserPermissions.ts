import type { PermissionName, Permissions, PermissionStatus, Unsubscribe } from '@/types/system';
import { createEmitter } from '@/utils/emitter';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './browserStorage';
import type { SimulatedLifecycle } from './simulatedLifecycle';

/** `browser` uses the browser's real microphone permission. */
export type PermissionSetting = PermissionStatus | 'browser';

export interface BrowserPermissions extends Permissions {
  store: StoreApi<Record<PermissionName, PermissionSetting>>;
  /** Fires when the app calls `openSystemSettings`. */
  addOpenSettingsListener(listener: () => void): Unsubscribe;
}

const STATUS_BY_BROWSER_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

export function createBrowserPermissions(lifecycle: SimulatedLifecycle): BrowserPermissions {
  const store = createPersistedStore<Record<PermissionName, PermissionSetting>>(
    'app',
    'permissions',
    { notifications: 'granted', microphone: 'browser' },
  );
  const openSettingsEmitter = createEmitter();
  // A one-time grant is not reflected by `navigator.permissions` in every browser.
  let wasMicrophoneGranted = false;
  store.subscribe(lifecycle.notifyResumed);

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const setting = store.getState()[name];
    if (setting !== 'browser') return setting;
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' && wasMicrophoneGranted ? 'granted' : STATUS_BY_BROWSER_STATE[state];
  }

  async function requestBrowserMicrophone(): Promise<PermissionStatus> {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
      wasMicrophoneGranted = true;
      return 'granted';
    } catch {
      return (await getStatus('microphone')) === 'blocked' ? 'blocked' : 'denied';
    } finally {
      lifecycle.notifyResumed();
    }
  }

  return {
    store,
    getStatus,
    async requestPermission(name) {
      const setting = store.getState()[name];
      if (setting === 'browser') return requestBrowserMicrophone();
      if (setting === 'undetermined') store.setState({ [name]: 'granted' });
      return getStatus(name);
    },
    openSystemSettings: async () => openSettingsEmitter.emitEvent(),
    addOpenSettingsListener: openSettingsEmitter.addListener,
  };
}
