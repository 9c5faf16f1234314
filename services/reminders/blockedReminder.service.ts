import type { CoreServices } from '@/services/coreServices';
import { isOfferInCooldown } from '@/services/parking/parkingRules';

import type { ReminderService } from './reminder.service';
import { selectEntries } from './reminderIndex.repository';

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
  return {
    async findTitleToWarnAbout() {
      const { reminderWarningDismissedAt } = settings.getSettings();
      if (isOfferInCooldown(reminderWarningDismissedAt, clock.getNow())) return null;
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
