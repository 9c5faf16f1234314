import { z } from 'zod/v3';

const timestamp = z.string().datetime().nullable().catch(null);

/** The settings fields in which the backup service keeps its state. No archive contains them. */
export const backupStateFields = {
  backupConnectedAt: timestamp,
  /** When Drive last held everything: after an upload, or a run that found nothing changed. */
  backupUpToDateAt: timestamp,
  /** When the latest run ended, with any outcome. */
  backupAttemptedAt: timestamp,
  backupWarningDismissedAt: timestamp,
  backupFailure: z.object({ message: z.string(), needsSignIn: z.boolean() }).nullable().catch(null),
  /** Why uploads wait for the user's decision. */
  backupPauseReason: z.enum(['existingBackups', 'fewerItems']).nullable().catch(null),
};
