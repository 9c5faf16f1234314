import type { CoreServices } from '@/services/coreServices';
import type { Settings } from '@/services/settings/settings.schema';
import { getUserMessage } from '@/utils/errors';

import { BackupError, isBackupError } from './backupErrors';
import type { BackupMode, BackupOutcome } from './driveBackup';
import type { Operation } from './operationRunner';

/** Guards every use of `BackupStore`, so that no request is made while backup is off. */
export function assertConnected({ settings }: CoreServices): void {
  if (!settings.getSettings().backupEnabled) {
    throw new BackupError('notConnected', 'backupEnabled is false');
  }
}

function describeFailure(error: unknown): Settings['backupFailure'] {
  return {
    message: getUserMessage(error, 'Something went wrong on this phone. Try again.'),
    needsSignIn: isBackupError(error, 'consentLost'),
  };
}

function describeOutcome(outcome: BackupOutcome, now: string): Partial<Settings> {
  const patch = { backupAttemptedAt: now, backupFailure: null };
  if (outcome.status === 'paused') return { ...patch, backupPauseReason: outcome.reason };
  return {
    ...patch,
    backupPauseReason: null,
    backupUpToDateAt: now,
    backupWarningDismissedAt: null,
    ...(outcome.status === 'uploaded' && { lastBackupAt: now }),
  };
}

/** Runs one Drive backup and stores its outcome or failure in Settings. */
export async function runDriveBackup(
  core: CoreServices,
  operation: Operation,
  mode: BackupMode,
): Promise<BackupOutcome> {
  const { settings, platform } = core;
  const getTimestamp = (): string => platform.clock.getNow().toISOString();
  assertConnected(core);
  try {
    const { backUpToDrive } = await import('./driveBackup');
    const outcome = await backUpToDrive(core, operation, mode);
    await settings.updateSettings(describeOutcome(outcome, getTimestamp()));
    return outcome;
  } catch (error) {
    if (!operation.signal.aborted) {
      const backupFailure = describeFailure(error);
      await settings.updateSettings({ backupFailure, backupAttemptedAt: getTimestamp() });
    }
    throw error;
  }
}
