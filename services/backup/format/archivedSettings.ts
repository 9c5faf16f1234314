import { type Settings, settingsSchema } from '@/services/settings/settings.schema';
import { parseJson } from '@/utils/json';

import { BackupError } from '../backupErrors';
import type { RestoreOptions, RestorePreview } from '../operationRunner';

// Allowlists, so that a setting added later enters no archive by accident.
const PREFERENCE_KEYS = [
  'transcribe',
  'transcriptionOffered',
  'persistentNotif',
  'allDayReminderTime',
  'quietHoursStart',
  'quietHoursEnd',
  'defaultNudgeIntervalMin',
  'snoozeMin',
  'remindUnsorted',
  'dailyNoteTime',
  'dailyNoteOffered',
  'trashRetentionDays',
  'crashReports',
] as const;
const AI_KEYS = ['aiEnabled', 'autoSort', 'aiBaseUrl', 'aiModel'] as const;

function pickSettings(settings: Settings, keys: readonly (keyof Settings)[]): Partial<Settings> {
  return Object.fromEntries(keys.map((key) => [key, settings[key]]));
}

export function serializeSettings(settings: Settings): string {
  return JSON.stringify(pickSettings(settings, [...PREFERENCE_KEYS, ...AI_KEYS]), null, 2);
}

export function parseArchivedSettings(json: string): Settings {
  const settings = parseJson(settingsSchema, json);
  if (!settings) throw new BackupError('damaged', 'Archived settings are not a JSON object');
  return settings;
}

export function getAiPreview(current: Settings, archived: Settings): RestorePreview['ai'] {
  const isDifferent = AI_KEYS.some((key) => current[key] !== archived[key]);
  return archived.aiEnabled && isDifferent ? { baseUrl: archived.aiBaseUrl } : null;
}

export function buildRestorePatch(
  current: Settings,
  archived: Settings,
  { includesAiSettings }: RestoreOptions,
): Partial<Settings> {
  return {
    ...pickSettings(archived, PREFERENCE_KEYS),
    ...(includesAiSettings && pickSettings(archived, AI_KEYS)),
    // Only Settings turns purging on, because it first shows the number of expired items.
    ...(current.trashRetentionDays === null && { trashRetentionDays: null }),
  };
}

/** The current values of the settings that `patch` changes. */
export function buildUndoPatch(current: Settings, patch: Partial<Settings>): Partial<Settings> {
  const keys = Object.keys(patch) as (keyof Settings)[];
  const changedKeys = keys.filter((key) => patch[key] !== current[key]);
  return pickSettings(current, changedKeys);
}
