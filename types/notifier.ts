import type { DueAt } from './items';
import type { Unsubscribe } from './system';

export interface ReminderTarget {
  type: 'task' | 'capture';
  itemId: string;
  /** The due date that the notification announces. */
  round: DueAt;
}

/** What a notification is about, and what a tap on it opens. */
export type NotificationTarget =
  | ReminderTarget
  | { type: 'memory'; itemId: string }
  | { type: 'tab'; tab: 'Inbox' | 'Tasks' }
  | { type: 'reminderSettings' };

export type NotificationChannel = 'reminders' | 'dailyNote' | 'notices';

export interface NotificationPayload {
  channel: NotificationChannel;
  title: string;
  body: string;
  /** A notification with a `ReminderTarget` has the Done, Snooze and Tomorrow buttons. */
  target: NotificationTarget;
}

export interface NotificationRequest {
  /** `<tag>#<epoch ms>`. On delivery it replaces the presented notification with the same tag. */
  id: string;
  payload: NotificationPayload;
}

export interface ScheduledNotification extends NotificationRequest {
  atISO: string;
}

export type ReminderAction = 'done' | 'snooze' | 'tomorrow';

export interface NotificationActionEvent extends NotificationRequest {
  action: ReminderAction;
}

/** System settings, other than the notification permission, that delay or hide reminders. */
export type NotifierRestriction = 'channel' | 'exactAlarms' | 'battery';

/** Local notifications. */
export interface Notifier {
  /** Replaces a request with the same `id`. A time in the past is dropped. */
  schedule(id: string, atISO: string, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every other request and registers each of `notifications` again. */
  rescheduleAll(notifications: ScheduledNotification[]): Promise<void>;
  presentNow(request: NotificationRequest): Promise<void>;
  listPresented(): Promise<NotificationRequest[]>;
  /** Removes the presented notification with the tag of `id`. */
  dismissPresented(id: string): Promise<void>;
  /** Ids presented since they were last acknowledged, also while no JavaScript was running. */
  listDeliveredIds(): Promise<string[]>;
  acknowledgeDeliveries(ids: string[]): Promise<void>;
  /** Returns the last tap that has not been taken, such as the one that launched the app. */
  takePendingTap(): NotificationTarget | null;
  /** Fires when `takePendingTap` has a new value. */
  addTapListener(listener: () => void): Unsubscribe;
  /** One press can be reported more than once. */
  addActionListener(listener: (event: NotificationActionEvent) => void): Unsubscribe;
  addDeliveryListener(listener: () => void): Unsubscribe;
  listRestrictions(): Promise<NotifierRestriction[]>;
  openRestrictionSettings(restriction: NotifierRestriction): Promise<void>;
}
