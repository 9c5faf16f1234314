import { z } from 'zod/v3';

import { backupStateFields } from '@/services/backup/backupState.schema';

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const positiveInteger = z.number().int().safe().positive();

/** A missing or invalid field falls back alone, so one bad value never resets the others. */
export const settingsSchema = z.object({
  onboardingCompleted: z.boolean().catch(false),

  aiEnabled: z.boolean().catch(false),
  autoSort: z.boolean().catch(false),
  aiBaseUrl: z.string().catch(''),
  aiModel: z.string().catch(''),

  transcribe: z.boolean().catch(false),
  transcriptionOffered: z.boolean().catch(false),
  persistentNotif: z.boolean().catch(false),

  allDayReminderTime: clockTime.catch('09:00'),
  quietHoursStart: clockTime.catch('22:00'),
  quietHoursEnd: clockTime.catch('08:00'),
  defaultNudgeIntervalMin: positiveInteger.nullable().catch(null),
  snoozeMin: positiveInteger.catch(10),
  remindUnsorted: z.boolean().catch(true),
  dailyNoteTime: clockTime.nullable().catch(null),
  dailyNoteOffered: z.boolean().catch(false),
  reminderWarningDismissedAt: z.string().nullable().catch(null),
  freshStartDismissedAt: z.string().nullable().catch(null),

  // Missing means a new install (30 days). Invalid means unknown, and then nothing is purged.
  trashRetentionDays: z.literal(30).nullable().default(30).catch(null),

  backupEnabled: z.boolean().catch(false),
  driveAccount: z.string().nullable().catch(null),
  lastBackupAt: z.string().nullable().catch(null),
  ...backupStateFields,

  crashReports: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
