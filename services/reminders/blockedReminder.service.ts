import { DAY_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';

import type { ReminderService } from './reminder.service';
import { selectEntries } from './reminderIndex.repository';

const WARNING_COOLDOWN_MS = 7 * DAY_MS;

/** The rules of Home's warning that notifications are off while a reminder is ahead. */
export interface BlockedReminderService {
  /** The title of the next reminder. Null without one, and for a week after `dismissWarning`. */
  findTitleToWarnAbout(): Promise<string | null>;
  dismissWarning(): Promise<void>;
}

export function createBlockedReminderService(
  { database, platform: { clock }, settings }: CoreServices,
  reminders: ReminderService,
): BlockedReminderService {
  function isInCooldown(): boolean {
    const { reminderWarningDismissedAt } = settings.getSettings();
    if (reminderWarningDismissedAt === null) return false;
    const elapsedMs = clock.getNow().getTime() - Date.parse(reminderWarningDismissedAt);
    return Math.abs(elapsedMs) < WARNING_COOLDOWN_MS;
  }

  return {
    async findTitleToWarnAbout() {
      if (isInCooldown()) return null;
      await reminders.waitUntilReconciled();
      const [entry] = await database.runRead((reader) =>
        selectEntries(reader, settings.getSettings(), 'upcoming', 1),
      );
      return entry?.source?.title ?? null;
    },

    dismissWarning: () =>
      settings.updateSettings({ reminderWarningDismissedAt: clock.getNow().toISOString() }),
  };
}
