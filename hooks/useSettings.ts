import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/services/settings/settings.schema';

import { useRunAction } from './useRunAction';

export function useSettings(): Settings {
  const { settings } = useServices();
  return useSyncExternalStore(settings.addChangeListener, settings.getSettings);
}

/** The returned function shows an error toast and resolves to false when the write fails. */
export function useUpdateSettings(): (patch: Partial<Settings>) => Promise<boolean> {
  const { settings } = useServices();
  const runAction = useRunAction();
  return (patch) => runAction(() => settings.updateSettings(patch));
}
