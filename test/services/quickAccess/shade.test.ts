import { expect, test } from 'vitest';

import { createTestApp } from '../../support/testApp';

test('the notification follows its setting', async () => {
  const { platform, services } = await createTestApp();

  await services.settings.updateSettings({ persistentNotif: true });
  await expect.poll(() => platform.quickAccess.shade.isEnabled).toBe(true);

  await services.settings.updateSettings({ persistentNotif: false });
  await expect.poll(() => platform.quickAccess.shade.isEnabled).toBe(false);
});

test('the notification is posted again at start', async () => {
  const app = await createTestApp();
  await app.services.settings.updateSettings({ persistentNotif: true });
  await app.services.processPendingWork();
  app.platform.quickAccess.shade.isEnabled = false;

  await app.restartApp();

  expect(app.platform.quickAccess.shade.isEnabled).toBe(true);
});
