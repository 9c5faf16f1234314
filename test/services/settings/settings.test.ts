import { expect, test, vi } from 'vitest';

import { loadSettingsService, SETTINGS_KEY } from '@/services/settings/settings.service';
import { createFakeKeyValueStore } from '@/test/support/fakeSystem';

async function loadStoredSettings(json) {
  const store = createFakeKeyValueStore();
  if (json !== null) await store.setValue(SETTINGS_KEY, json);
  return (await loadSettingsService(store)).getSettings();
}

test('a new install has every opt-in feature off and keeps Trash for 30 days', async () => {
  expect(await loadStoredSettings(null)).toMatchObject({
    aiEnabled: false,
    transcribe: false,
    backupEnabled: false,
    crashReports: false,
    trashRetentionDays: 30,
  });
});

test('an invalid field does not reset the other fields', async () => {
  expect(await loadStoredSettings('{"quietHoursEnd":"25:00","transcribe":true}')).toMatchObject({
    quietHoursEnd: '08:00',
    transcribe: true,
  });
});

test.each(['{"trashRet', '{"trashRetentionDays":0}'])(
  'unreadable retention in %s disables the purge',
  async (json) => {
    expect((await loadStoredSettings(json)).trashRetentionDays).toBeNull();
  },
);

test('concurrent updates are all stored', async () => {
  const store = createFakeKeyValueStore();
  const service = await loadSettingsService(store);
  await Promise.all([
    service.updateSettings({ transcribe: true }),
    service.updateSettings({ crashReports: true }),
  ]);
  const reloadedService = await loadSettingsService(store);
  expect(reloadedService.getSettings()).toMatchObject({ transcribe: true, crashReports: true });
});

test('a failed write leaves the settings unchanged', async () => {
  const store = createFakeKeyValueStore();
  const service = await loadSettingsService(store);
  vi.spyOn(store, 'setValue').mockRejectedValue(new Error('disk is full'));
  await expect(service.updateSettings({ transcribe: true })).rejects.toThrow('disk is full');
  expect(service.getSettings().transcribe).toBe(false);
});
