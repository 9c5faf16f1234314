import type { KeyValueStore, Unsubscribe } from '@/types/system';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter } from '@/utils/emitter';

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
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    // The user may have chosen "never", so unreadable settings must not start a purge.
    return settingsSchema.parse({ trashRetentionDays: null });
  }
}

export async function loadSettingsService(store: KeyValueStore): Promise<SettingsService> {
  let settings = parseStoredSettings(await store.getValue(SETTINGS_KEY));
  const enqueue = createSerialQueue();
  const emitter = createEmitter<SettingsChange>();

  return {
    getSettings: () => settings,
    updateSettings: (patch) =>
      enqueue(async () => {
        const previous = settings;
        const current = settingsSchema.parse({ ...previous, ...patch });
        await store.setValue(SETTINGS_KEY, JSON.stringify(current));
        settings = current;
        emitter.emitEvent({ previous, current });
      }),
    addChangeListener: emitter.addListener,
  };
}
