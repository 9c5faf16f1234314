import * as Notifications from 'expo-notifications';

import { REMINDER_ACTIONS } from '@/constants/reminders';
import { OhAlso } from '@/modules/ohalso';
import { REMINDER_CHANNEL_ID, REMINDER_WAITING_TAG } from '@/modules/ohalso/constants';
import type {
  NotificationChannel,
  NotificationRequest,
  Notifier,
  NotifierRestriction,
} from '@/types/notifier';
import { isReminderTarget, parseNotificationId } from '@/utils/notifications';

import { decodeActionEvent, decodeRequest, REMINDER_ACTION_TASK } from './notificationResponses';

const REMINDER_CATEGORY = 'reminder';

const CHANNELS: Record<NotificationChannel, Notifications.NotificationChannelInput> = {
  [REMINDER_CHANNEL_ID]: {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  },
  dailyNote: { name: 'Daily note', importance: Notifications.AndroidImportance.DEFAULT },
  notices: { name: 'Voice notes to transcribe', importance: Notifications.AndroidImportance.LOW },
};

async function configureNotifications(): Promise<void> {
  for (const [channelId, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
  await Notifications.setNotificationCategoryAsync(
    REMINDER_CATEGORY,
    REMINDER_ACTIONS.map(({ action, label }) => ({
      identifier: action,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
  await Notifications.registerTaskAsync(REMINDER_ACTION_TASK);
}

async function listPresented(): Promise<NotificationRequest[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.flatMap((notification) => decodeRequest(notification) ?? []);
}

async function listRestrictions(): Promise<NotifierRestriction[]> {
  const restrictions: NotifierRestriction[] = [];
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  if (channel?.importance === Notifications.AndroidImportance.NONE) restrictions.push('channel');
  if (!(await OhAlso.canScheduleExactAlarms())) restrictions.push('exactAlarms');
  if (await OhAlso.isBatteryRestricted()) restrictions.push('battery');
  return restrictions;
}

async function openRestrictionSettings(restriction: NotifierRestriction): Promise<void> {
  if (restriction === 'exactAlarms') return OhAlso.openExactAlarmSettings();
  if (restriction === 'battery') return OhAlso.openBatterySettings();
  return OhAlso.openReminderChannelSettings();
}

export function createDeviceNotifier(): Notifier {
  let isConfigured = false;

  async function submitRequest(
    request: NotificationRequest,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    if (!isConfigured) await configureNotifications();
    isConfigured = true;
    const { channel, title, body, target } = request.payload;
    const { HIGH, DEFAULT } = Notifications.AndroidNotificationPriority;
    await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      trigger,
      content: {
        title,
        body,
        data: { request },
        // Android 7 has no channels and takes these two from the notification.
        sound: channel !== 'notices',
        priority: channel === REMINDER_CHANNEL_ID ? HIGH : DEFAULT,
        ...(isReminderTarget(target) && { categoryIdentifier: REMINDER_CATEGORY }),
      },
    });
  }

  const schedule: Notifier['schedule'] = (id, atISO, payload) =>
    submitRequest(
      { id, payload },
      {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.parse(atISO),
        channelId: payload.channel,
      },
    );

  return {
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    async rescheduleAll(notifications) {
      // Planned alarms are never cancelled first, so a process killed midway loses none.
      const plannedIds = new Set(notifications.map(({ id }) => id));
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!plannedIds.has(identifier)) {
          await Notifications.cancelScheduledNotificationAsync(identifier);
        }
      }
      for (const { id, atISO, payload } of notifications) await schedule(id, atISO, payload);
    },
    presentNow: (request) => submitRequest(request, { channelId: request.payload.channel }),
    listPresented,
    async dismissPresented(id) {
      const { tag } = parseNotificationId(id);
      await Notifications.dismissNotificationAsync(tag);
      const others = (await listPresented()).filter(
        (request) => parseNotificationId(request.id).tag !== tag,
      );
      if (others.length === 0) {
        await Notifications.dismissNotificationAsync(REMINDER_WAITING_TAG);
      }
    },
    listDeliveredIds: () => OhAlso.listDeliveredReminderIds(),
    acknowledgeDeliveries: (ids) => OhAlso.acknowledgeDeliveredReminders(ids),
    takePendingTap() {
      const response = Notifications.getLastNotificationResponse();
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return null;
      Notifications.clearLastNotificationResponse();
      return decodeRequest(response.notification)?.payload.target ?? null;
    },
    addTapListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        if (response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) listener();
      });
      return () => subscription.remove();
    },
    addActionListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const event = response && decodeActionEvent(response);
        if (event) listener(event);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // The task of a press made during startup runs a second later, and then changes nothing.
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
    addDeliveryListener(listener) {
      const subscription = OhAlso.addListener('onReminderDelivered', listener);
      return () => subscription.remove();
    },
    listRestrictions,
    openRestrictionSettings,
  };
}
