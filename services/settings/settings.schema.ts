import * as z from 'zod/mini';

import { backupStateFields } from '@/services/backup/backupState.schema';

const clockTime = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
const positiveInteger = z.int().check(z.positive());

/** A missing or invalid field falls back alone, so one bad value never resets the others. */
export const settingsSchema = z.object({
  onboardingCompleted: z.catch(z.boolean(), false),

  aiEnabled: z.catch(z.boolean(), false),
  autoSort: z.catch(z.boolean(), false),
  aiBaseUrl: z.catch(z.string(), ''),
  aiModel: z.catch(z.string(), ''),

  transcribe: z.catch(z.boolean(), false),
  transcriptionOffered: z.catch(z.boolean(), false),
  persistentNotif: z.catch(z.boolean(), false),

  allDayReminderTime: z.catch(clockTime, '09:00'),
  quietHoursStart: z.catch(clockTime, '22:00'),
  quietHoursEnd: z.catch(clockTime, '08:00'),
  defaultNudgeIntervalMin: z.catch(z.nullable(positiveInteger), null),
  snoozeMin: z.catch(positiveInteger, 10),
  remindUnsorted: z.catch(z.boolean(), true),
  dailyNoteTime: z.catch(z.nullable(clockTime), null),
  dailyNoteOffered: z.catch(z.boolean(), false),
  freshStartDismissedAt: z.catch(z.nullable(z.string()), null),

  // Missing means a new install (30 days). Invalid means unknown, and then nothing is purged.
  trashRetentionDays: z.catch(z._default(z.nullable(z.literal(30)), 30), null),

  backupEnabled: z.catch(z.boolean(), false),
  driveAccount: z.catch(z.nullable(z.string()), null),
  lastBackupAt: z.catch(z.nullable(z.string()), null),
  ...backupStateFields,

  crashReports: z.catch(z.boolean(), false),
});

export type Settings = z.infer<typeof settingsSchema>;
