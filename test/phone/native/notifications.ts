// The native half of expo-notifications.
import { createNativeModule, createPermissionResponse } from './nativeModule';

interface NativeRequest {
  identifier: string;
  content: { title: string; dataString: string };
  trigger: { timestamp?: number; channelId: string };
}

const scheduledRequests = new Map<string, NativeRequest>();
let lastResponse: object | null = null;

export function resetNotifications() {
  scheduledRequests.clear();
  lastResponse = null;
}

export function listScheduledRequests(title: string) {
  return [...scheduledRequests.values()].filter(({ content }) => content.title === title);
}

/** The bundle that Android sends for a tap on the notification `title`, or on one of its buttons. */
export function createResponse(title: string, actionIdentifier: string) {
  const [request] = listScheduledRequests(title);
  if (!request) throw new Error(`No notification is scheduled with the title "${title}"`);
  return { actionIdentifier, notification: { date: Date.now(), request } };
}

const emitterModule = createNativeModule({
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
});

/** A button press that Android delivers before JavaScript has a listener. */
export function queueResponse(title: string, actionIdentifier: string) {
  lastResponse = createResponse(title, actionIdentifier);
}

export function tapNotification(title: string) {
  lastResponse = createResponse(title, 'expo.modules.notifications.actions.DEFAULT');
  emitterModule.emit('onDidReceiveNotificationResponse', lastResponse);
}

export const notificationModules = {
  ExpoNotificationsEmitter: emitterModule,
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(
      identifier: string,
      { data, ...content }: { title: string; data: object },
      trigger: NativeRequest['trigger'],
    ) {
      const nativeContent = { ...content, dataString: JSON.stringify(data) };
      scheduledRequests.set(identifier, { identifier, content: nativeContent, trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
    cancelScheduledNotificationAsync: async (id: string) => void scheduledRequests.delete(id),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [],
    dismissNotificationAsync: async () => {},
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => createPermissionResponse(true),
    requestPermissionsAsync: async () => createPermissionResponse(true),
  },
};
