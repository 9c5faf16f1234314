import { NOTIFICATION_TAG_SEPARATOR } from '@/modules/ohalso/constants';
import type {
  NotificationPayload,
  NotificationTarget,
  ReminderTarget,
  ScheduledNotification,
} from '@/types/notifier';

export function buildNotification(
  tag: string,
  atMs: number,
  payload: NotificationPayload,
): ScheduledNotification {
  const id = `${tag}${NOTIFICATION_TAG_SEPARATOR}${atMs}`;
  return { id, atISO: new Date(atMs).toISOString(), payload };
}

export function parseNotificationId(id: string): { tag: string; atMs: number } {
  const [tag = id, atMs] = id.split(NOTIFICATION_TAG_SEPARATOR);
  return { tag, atMs: Number(atMs) };
}

export function isReminderTarget(target: NotificationTarget): target is ReminderTarget {
  return target.type === 'task' || target.type === 'capture';
}
