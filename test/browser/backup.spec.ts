import type { Locator } from '@playwright/test';

import { DAY_MS } from '@/constants/time';

import { getButton } from './support/controls';
import { pickFile, readSharedFile } from './support/filePicker';
import { expect, test } from './support/fixtures';

async function openBackupScreen(phone: Locator) {
  await getButton(phone, 'Settings').click();
  await getButton(phone, /^Backup,/).click();
}

/** Connecting on Wi-Fi starts the first backup. */
async function connectDrive(phone: Locator) {
  await openBackupScreen(phone);
  await getButton(phone, 'Connect Drive').click();
  await expect(getButton(phone, /^Back up now, Last backup: Today/)).toBeEnabled();
}

async function confirmRestore(phone: Locator) {
  await getButton(phone.getByRole('dialog', { name: 'Restore this backup?' }), 'Restore').click();
  await expect(phone.getByText('Backup restored')).toBeVisible();
}

const saveBackupFile = (phone: Locator) => readSharedFile(getButton(phone, 'Save a backup file'));

const pickBackupFile = (phone: Locator, archive: Buffer) =>
  pickFile(getButton(phone, 'Restore from a file'), 'backup.zip', archive);

test('Acceptance 10: two tasks and a voice note survive a reinstall', async ({ app, phone }) => {
  await app.launchApp();
  await app.addTask('Call the dentist');
  await connectDrive(phone);
  await app.addTask('Pay the rent');
  await app.addVoiceCapture(8000);
  await getButton(phone, /^Back up now/).click();
  await expect(phone.getByText('Backed up', { exact: true })).toBeVisible();

  await app.reinstallApp();
  await getButton(phone, 'Restore a backup').click();
  await getButton(phone, /^Restore from Drive/).click();
  const newestBackup = getButton(phone, /2 tasks, 0 memories, 1 capture/);
  await expect(newestBackup).toBeVisible();
  await newestBackup.click();
  await confirmRestore(phone);

  await getButton(phone, 'Play').click();
  await expect(phone.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await expect(phone.getByText('Call the dentist')).toBeVisible();
  await expect(phone.getByText('Pay the rent')).toBeVisible();
});

test('an empty Drive shows "No backup found"', async ({ app, phone }) => {
  await app.launchApp();
  await openBackupScreen(phone);
  await getButton(phone, 'Connect Drive').click();
  await expect(phone.getByText('No backup from this phone yet')).toBeVisible();
  // Connecting starts an automatic run, which disables the row until it ends.
  await app.runWithServices((services) => services.backup.processPendingWork());

  await getButton(phone, 'Restore from Drive').click();

  await expect(phone.getByText('No backup found')).toBeVisible();
});

test('a restore from a file can be undone after a restart', async ({ app, phone }) => {
  await app.launchApp();
  await app.addTextCapture('in the backup');
  await openBackupScreen(phone);
  const archive = await saveBackupFile(phone);
  await app.addTextCapture('added afterwards');

  await pickBackupFile(phone, archive);
  await expect(phone.getByText('0 tasks, 0 memories, 1 capture')).toBeVisible();
  await expect(phone.getByText('on this phone: 0 tasks, 0 memories, 2 captures')).toBeVisible();
  await confirmRestore(phone);
  await app.restartApp();
  await expect(phone.getByText('in the backup', { exact: true })).toBeVisible();
  await expect(phone.getByText('added afterwards', { exact: true })).toBeHidden();

  await openBackupScreen(phone);
  await getButton(phone, /^Undo restore/).click();
  await getButton(phone.getByRole('dialog'), 'Undo restore').click();
  await expect(phone.getByText('Restore undone')).toBeVisible();
  await app.restartApp();
  await expect(phone.getByText('added afterwards', { exact: true })).toBeVisible();
});

test('a file cut in half is refused with the cause', async ({ app, phone }) => {
  await app.launchApp();
  await openBackupScreen(phone);
  const archive = await saveBackupFile(phone);

  await pickBackupFile(phone, archive.subarray(0, archive.length / 2));

  await expect(phone.getByText('part of it is missing. Nothing was changed.')).toBeVisible();
});

test('a slow upload shows progress and can be cancelled', async ({ app, phone, panel }) => {
  await app.launchApp();
  await app.addTask('Call the dentist');
  await connectDrive(phone);
  await panel.getByLabel('Drive service').selectOption('slow');

  await getButton(phone, /^Back up now/).click();
  await expect(phone.getByText('Uploading…')).toBeVisible();
  await expect(phone.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(phone, 'Cancel').click();

  await expect(getButton(phone, /^Back up now/)).toBeEnabled();
  expect(await app.runWithPhone(({ platform }) => platform.backupStore.list())).toHaveLength(1);
});

test('a week of lost access warns on Home until Drive is reconnected', async ({
  app,
  phone,
  panel,
}) => {
  await app.launchApp();
  await app.addTask('Call the dentist');
  await connectDrive(phone);
  await panel.getByLabel('Drive service').selectOption('consentLost');
  await app.advanceClock(8 * DAY_MS);
  await app.restartApp();

  await expect(phone.getByText('no longer has access')).toBeVisible();
  await expect(phone.getByText('No backup for over a week')).toBeVisible();
  await getButton(phone, 'Open Backup').click();
  await expect(getButton(phone, 'Reconnect Drive')).toBeVisible();
  await getButton(phone, 'Reconnect Drive').click();
  await expect(phone.getByText('no longer has access')).toHaveCount(0);
  await expect(getButton(phone, /^Back up now/)).toBeEnabled();

  await expect(phone.getByText('No backup for over a week')).toHaveCount(0);
});
