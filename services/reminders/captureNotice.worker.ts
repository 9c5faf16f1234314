import type { CoreServices } from '@/services/coreServices';
import type { TranscriptionService } from '@/services/transcription/transcription.service';
import type { Capture, ItemChange } from '@/types/items';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';
import { getCaptureText } from '@/utils/items';

import type { ReminderService } from './reminder.service';
import { buildTranscriptionNotice } from './reminderContent';
import { describeNewReminder } from './reminderLabels';

/** Captures that were just typed, or that just received their transcript. */
function listCapturesWithNewText(itemChanges: ItemChange[]): Capture[] {
  return itemChanges.flatMap(({ previous, current }) => {
    const hadText = previous?.type === 'capture' && getCaptureText(previous) !== '';
    const hasText = current?.type === 'capture' && getCaptureText(current) !== '';
    return hasText && !hadText && current.source !== 'import' ? current : [];
  });
}

/** Tells a user who is outside the app whether a new capture got a reminder. */
export function createCaptureNoticeWorker(
  { crashLog, database, platform, settings }: CoreServices,
  reminders: ReminderService,
  transcription: TranscriptionService,
): Worker {
  const { clock, lifecycle, notifier, quickAccess } = platform;
  let pendingCaptures: Capture[] = [];

  const announceReminders = coalesceCalls(async () => {
    const captures = pendingCaptures;
    pendingCaptures = [];
    // This also keeps a headless task alive until the reminder of a new transcript is set.
    const times = await Promise.all(captures.map(({ id }) => reminders.getScheduledReminder(id)));
    const time = times.filter(Boolean).at(-1);
    if (!time) return;
    await quickAccess.setShadeStatus(describeNewReminder(time, platform));
  });

  async function presentTranscriptionNotice(): Promise<void> {
    if (!settings.getSettings().remindUnsorted) return;
    await notifier.presentNow(buildTranscriptionNotice(clock.getNow().getTime()));
  }

  async function dismissNoticeInForeground(): Promise<void> {
    if (!lifecycle.isForeground()) return;
    await notifier.dismissPresented(buildTranscriptionNotice(clock.getNow().getTime()).id);
  }

  return {
    async processPendingWork() {
      await announceReminders();
      await dismissNoticeInForeground();
    },
    subscribeToEvents: () =>
      combineSubscriptions([
        database.addChangeListener(({ itemChanges, isImport }) => {
          if (isImport) return;
          // In the foreground, the app announces its own captures with a toast.
          const captures = listCapturesWithNewText(itemChanges).filter(
            ({ source }) => source !== 'app' || !lifecycle.isForeground(),
          );
          if (captures.length === 0) return;
          pendingCaptures = pendingCaptures.concat(captures);
          crashLog.runInBackground('reminders.announce', announceReminders);
        }),
        transcription.addDeferredListener(presentTranscriptionNotice),
        lifecycle.addChangeListener(() =>
          crashLog.runInBackground('reminders.dismissNotice', dismissNoticeInForeground),
        ),
      ]),
  };
}
