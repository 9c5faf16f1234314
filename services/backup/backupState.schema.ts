import * as z from 'zod/mini';

const timestamp = z.catch(z.nullable(z.iso.datetime()), null);

/** The settings fields in which the backup service keeps its state. No archive contains them. */
export const backupStateFields = {
  backupConnectedAt: timestamp,
  /** When Drive last held everything: after an upload, or a run that found nothing changed. */
  backupUpToDateAt: timestamp,
  /** When the latest run ended, with any outcome. */
  backupAttemptedAt: timestamp,
  backupWarningDismissedAt: timestamp,
  backupFailure: z.catch(
    z.nullable(z.object({ message: z.string(), needsSignIn: z.boolean() })),
    null,
  ),
  /** Why uploads wait for the user's decision. */
  backupPauseReason: z.catch(z.nullable(z.enum(['existingBackups', 'fewerItems'])), null),
};
