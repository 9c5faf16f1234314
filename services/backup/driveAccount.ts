import type { CoreServices } from '@/services/coreServices';
import type { Settings } from '@/services/settings/settings.schema';

import { isIntact } from './backupRules';

const DISCONNECTED_SETTINGS: Partial<Settings> = {
  backupEnabled: false,
  driveAccount: null,
  lastBackupAt: null,
  backupConnectedAt: null,
  backupUpToDateAt: null,
  backupAttemptedAt: null,
  backupWarningDismissedAt: null,
  backupFailure: null,
  backupPauseReason: null,
};

/** Resolves to false when the user cancels the sign-in. */
export async function connectAccount({ platform, settings }: CoreServices): Promise<boolean> {
  const driveAccount = await platform.backupAccount.signIn();
  if (driveAccount === null) return false;

  if (driveAccount === settings.getSettings().driveAccount) {
    await settings.updateSettings({
      backupEnabled: true,
      backupFailure: null,
      backupAttemptedAt: null,
    });
  } else {
    const hasBackups = (await platform.backupStore.list()).some(isIntact);
    await settings.updateSettings({
      ...DISCONNECTED_SETTINGS,
      backupEnabled: true,
      driveAccount,
      backupConnectedAt: platform.clock.getNow().toISOString(),
      backupPauseReason: hasBackups ? 'existingBackups' : null,
    });
  }
  return true;
}

export async function disconnectAccount(core: CoreServices): Promise<void> {
  const { platform, settings, crashLog } = core;
  await settings.updateSettings(DISCONNECTED_SETTINGS);
  // Backup is already off, and a token that stays cached is never used.
  await platform.backupAccount
    .signOut()
    .catch((error) => crashLog.reportError('backup.signOut', error));
}
