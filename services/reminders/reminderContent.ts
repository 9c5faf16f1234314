import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { isOverdue } from '@/services/tasks/rescheduleRules';
import type { DueAt } from '@/types/items';
import type { ScheduledNotification } from '@/types/notifier';
import type { DateFormatter } from '@/utils/dateFormatter';
import { isAllDay } from '@/utils/dueAt';
import { formatCount } from '@/utils/items';
import { buildNotification } from '@/utils/notifications';
import { abbreviateText, collapseWhitespace } from '@/utils/text';

import { type Alert, isButtonSnooze } from './alerts';
import { type ActiveEntry, getHandledNotificationTime, type UnhandledEntry } from './reminderEntry';
import { formatMinutes } from './reminderLabels';

const MAX_QUOTED_LENGTH = 48;
const MAX_MISSED_TITLE_COUNT = 5;
const NUDGE_STATUS = 'Still to do';

/** The first titles of `totalCount` items, such as "Call the vet, Bin bags and 3 more". */
export function formatTitleList(titles: string[], totalCount: number): string {
  const list = titles
    .map((title) => abbreviateText(collapseWhitespace(title), MAX_QUOTED_LENGTH))
    .join(', ');
  const otherCount = totalCount - titles.length;
  const isCountExact = formatCount(totalCount) === String(totalCount);
  return otherCount > 0 ? `${list} and ${isCountExact ? `${otherCount} more` : 'more'}` : list;
}

function buildReminder(
  entry: ActiveEntry,
  atMs: number,
  round: DueAt,
  status: string,
): ScheduledNotification {
  const { tag, source } = entry;
  // Travel or a clock set back can repeat the handled time, whose id would disable the buttons.
  const notificationMs = atMs === getHandledNotificationTime(entry) ? atMs + 1 : atMs;
  return buildNotification(tag, notificationMs, {
    channel: 'reminders',
    title: source.title,
    body: source.type === 'capture' ? `${status} · From your Inbox` : status,
    target: { type: source.type, itemId: source.itemId, round },
  });
}

function describeAlert(alert: Alert): string {
  const { atMs, round, isReplacement } = alert;
  if (isButtonSnooze(alert)) return 'Back from snooze';
  if (isReplacement && isOverdue(round, new Date(atMs))) return NUDGE_STATUS;
  const offsetMin = isReplacement ? 0 : alert.offsetMin;
  const offsetMs = (offsetMin ?? 0) * MINUTE_MS;
  if (offsetMs === DAY_MS) return 'Due tomorrow';
  if (isAllDay(round) && offsetMs < DAY_MS) return 'Due today';
  return offsetMin ? `Due in ${formatMinutes(offsetMin)}` : 'Due now';
}

export function buildAlertNotification(entry: ActiveEntry, alert: Alert): ScheduledNotification {
  return buildReminder(entry, alert.atMs, alert.round, describeAlert(alert));
}

export function buildNudgeNotification(
  entry: ActiveEntry,
  atMs: number,
  round: DueAt,
): ScheduledNotification {
  return buildReminder(entry, atMs, round, NUDGE_STATUS);
}

/** One missed reminder keeps its action buttons; several share one notification. */
export function buildMissedNotification(
  entries: UnhandledEntry[],
  nowMs: number,
  dateFormatter: DateFormatter,
): ScheduledNotification {
  const [onlyEntry] = entries;
  if (onlyEntry && entries.length === 1) {
    const { atMs, round } = onlyEntry.lastAlert;
    // The notification can stay in the shade for days, so the date is never "Today".
    const status = `Couldn't ring earlier · ${dateFormatter.formatDueAtWithWeekday(round)}`;
    return buildReminder(onlyEntry, atMs, round, status);
  }
  const titles = entries.slice(0, MAX_MISSED_TITLE_COUNT).map(({ source }) => source.title);
  const hasTask = entries.some(({ source }) => source.type === 'task');
  // The tag is unique, so that a later summary does not replace one that is still unread.
  return buildNotification(`missed-${nowMs}`, nowMs, {
    channel: 'reminders',
    title: `${formatCount(entries.length)} reminders couldn't ring earlier`,
    body: formatTitleList(titles, entries.length),
    target: { type: 'tab', tab: hasTask ? 'Tasks' : 'Inbox' },
  });
}

export function buildTestNotification(atMs: number): ScheduledNotification {
  return buildNotification('test-reminder', atMs, {
    channel: 'reminders',
    title: 'Test reminder',
    body: 'Reminders can ring on this phone.',
    target: { type: 'reminderSettings' },
  });
}

export function buildTranscriptionNotice(atMs: number): ScheduledNotification {
  return buildNotification('transcription-waiting', atMs, {
    channel: 'notices',
    title: 'Voice note saved, no reminder yet',
    body: 'Open OhAlso to transcribe it. Any reminder in it is set then.',
    target: { type: 'tab', tab: 'Inbox' },
  });
}
