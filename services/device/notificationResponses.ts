import type {
  Notification,
  NotificationResponse,
  NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { REMINDER_ACTIONS } from '@/constants/reminders';
import type { NotificationActionEvent, NotificationRequest } from '@/types/notifier';

export const REMINDER_ACTION_TASK = 'reminder-action';

/** Null for a notification that the `Notifier` did not post, such as the capture notification. */
export function decodeRequest({ request: { content } }: Notification): NotificationRequest | null {
  // A headless task receives the native bundle, in which `data` is still JSON text.
  const isSerialized = !content.data && 'dataString' in content;
  const data: unknown = isSerialized ? JSON.parse(String(content.dataString)) : content.data;
  return (data as { request?: NotificationRequest } | undefined)?.request ?? null;
}

export function decodeActionEvent(response: NotificationResponse): NotificationActionEvent | null {
  const request = decodeRequest(response.notification);
  const button = REMINDER_ACTIONS.find(({ action }) => action === response.actionIdentifier);
  return request && button ? { ...request, action: button.action } : null;
}

/** Handles Done, Snooze and Tomorrow in the background. Call it at module scope. */
export function defineReminderActionTask(
  handleAction: (event: NotificationActionEvent) => Promise<void>,
): void {
  defineTask<NotificationTaskPayload>(REMINDER_ACTION_TASK, async ({ data }) => {
    const event = 'actionIdentifier' in data ? decodeActionEvent(data) : null;
    if (event) await handleAction(event);
  });
}
