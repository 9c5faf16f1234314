import { DAY_MS, HOUR_MS } from '@/constants/time';
import type { Settings } from '@/services/settings/settings.schema';
import type { ItemCounts, StoredBackup } from '@/types/backup';
import { hasElapsed } from '@/utils/elapsedTime';

export const KEPT_BACKUP_COUNT = 3;
export const UNDO_PERIOD_DAYS = 7;

const RETRY_INTERVAL_MS = HOUR_MS;
const WARNING_INTERVAL_MS = 7 * DAY_MS;

export type PauseReason = NonNullable<Settings['backupPauseReason']>;

export function sumCounts({ tasks, memories, captures }: ItemCounts): number {
  return tasks + memories + captures;
}

export function isIntact(backup: StoredBackup): boolean {
  return backup.md5 === backup.expectedMd5;
}

export function isAutomaticBackupDue(settings: Settings, now: Date): boolean {
  const intervalMs = settings.backupFailure ? RETRY_INTERVAL_MS : DAY_MS;
  return settings.backupEnabled && hasElapsed(settings.backupAttemptedAt, intervalMs, now);
}

/** Why an upload needs the user's confirmation; null when it does not. */
export function getPauseReason(
  { lastBackupAt }: Pick<Settings, 'lastBackupAt'>,
  counts: ItemCounts,
  newestBackup: StoredBackup,
): PauseReason | null {
  if (lastBackupAt === null) return 'existingBackups';
  return sumCounts(counts) < sumCounts(newestBackup.counts) / 2 ? 'fewerItems' : null;
}

/** The backup warning that Home shows; null when there is none. */
export function getBackupWarning(settings: Settings, now: Date): PauseReason | 'overdue' | null {
  const hasWeekElapsed = (since: string | null): boolean =>
    hasElapsed(since, WARNING_INTERVAL_MS, now);
  if (!settings.backupEnabled || !hasWeekElapsed(settings.backupWarningDismissedAt)) return null;
  if (settings.backupPauseReason) return settings.backupPauseReason;
  return hasWeekElapsed(settings.backupUpToDateAt ?? settings.backupConnectedAt) ? 'overdue' : null;
}

/** Everything except `uploaded` and the newest other intact backups. `backups` is newest first. */
export function selectObsoleteBackups(
  backups: StoredBackup[],
  uploaded: StoredBackup,
): StoredBackup[] {
  const otherBackups = backups.filter((backup) => backup.id !== uploaded.id);
  const keptBackups = otherBackups.filter(isIntact).slice(0, KEPT_BACKUP_COUNT - 1);
  return otherBackups.filter((backup) => !keptBackups.includes(backup));
}
