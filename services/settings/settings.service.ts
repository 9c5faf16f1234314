import type { KeyValueStore, Unsubscribe } from '@/types/system';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter } from '@/utils/emitter';
import { parseJson } from '@/utils/json';

import { type Settings, settingsSchema } from './settings.schema';

export const SETTINGS_KEY = 'settings';

export interface SettingsChange {
  previous: Settings;
  current: Settings;
}

export interface SettingsService {
  /** The object's identity changes only when settings are updated. */
  getSettings(): Settings;
  /** Resolves after the new values are stored. */
  updateSettings(patch: Partial<Settings>): Promise<void>;
  addChangeListener(listener: (change: SettingsChange) => void): Unsubscribe;
}

function parseStoredSettings(json: string | null): Settings {
  const settings = parseJson(settingsSchema, json ?? '{}');
  // The user may have chosen "never", so unreadable settings must not start a purge.
  return settings ?? settingsSchema.parse({ trashRetentionDays: null });
}

export async function loadSettingsService(store: KeyValueStore): Promise<SettingsService> {
  let settings = parseStoredSettings(await store.getValue(SETTINGS_KEY));
  const enqueueJob = createSerialQueue();
  const emitter = createEmitter<SettingsChange>();

  return {
    getSettings: () => settings,
    updateSettings: (patch) =>
      enqueueJob(async () => {
        const previous = settings;
        const current = settingsSchema.parse({ ...previous, ...patch });
        await store.setValue(SETTINGS_KEY, JSON.stringify(current));
        settings = current;
        emitter.emitEvent({ previous, current });
      }),
    addChangeListener: emitter.addListener,
  };
}
