import type {
  NotificationActionEvent,
  NotificationRequest,
  NotificationTarget,
  Notifier,
  NotifierRestriction,
  ScheduledNotification,
} from '@/types/notifier';
import type { Clock, Unsubscribe } from '@/types/system';
import { createEmitter } from '@/utils/emitter';
import { parseNotificationId } from '@/utils/notifications';

/** What Android keeps while the app has no process. */
export interface NotifierState {
  /** Earliest first. */
  alarms: ScheduledNotification[];
  /** Newest first. */
  presented: NotificationRequest[];
  deliveredIds: string[];
  pendingTap: NotificationTarget | null;
  restrictions: NotifierRestriction[];
}

export const INITIAL_NOTIFIER_STATE: NotifierState = {
  alarms: [],
  presented: [],
  deliveredIds: [],
  pendingTap: null,
  restrictions: [],
};

export interface NotifierStore {
  getState(): NotifierState;
  setState(patch: Partial<NotifierState>): void;
}

export interface SimulatedNotifier extends Notifier {
  tapNotification(request: NotificationRequest): void;
  /** Reaches only a running app. Android leaves the notification in the shade. */
  emitAction(event: NotificationActionEvent): void;
  /** Does nothing for a cancelled `id`, like expo-notifications. */
  fireAlarm(id: string): void;
  /** Empties the shade and drops the alarms of the next `durationMs`. Does not move the clock. */
  simulatePowerOff(durationMs: number): void;
}

const ANDROID_ALARM_LIMIT = 500;

/** A stand-in for AlarmManager and the notification shade, for the browser and for tests. */
export function createSimulatedNotifier(
  { getState, setState }: NotifierStore,
  clock: Clock,
  isPermitted: () => boolean,
): SimulatedNotifier {
  const taps = createEmitter();
  const actions = createEmitter<NotificationActionEvent>();
  const deliveries = createEmitter();
  let cancelTimer: Unsubscribe | null = null;

  const getDelayMs = (atISO: string): number => Date.parse(atISO) - clock.getNow().getTime();
  const listOtherAlarms = (id: string): ScheduledNotification[] =>
    getState().alarms.filter((alarm) => alarm.id !== id);
  const listOtherPresented = (id: string): NotificationRequest[] =>
    getState().presented.filter(
      (request) => parseNotificationId(request.id).tag !== parseNotificationId(id).tag,
    );

  function presentRequest({ id, payload }: NotificationRequest): void {
    if (!isPermitted()) return;
    setState({
      presented: [{ id, payload }, ...listOtherPresented(id)],
      deliveredIds: [...getState().deliveredIds, id],
    });
    deliveries.emitEvent();
  }

  function fireAlarm(id: string): void {
    const alarm = getState().alarms.find((candidate) => candidate.id === id);
    setState({ alarms: listOtherAlarms(id) });
    if (alarm) presentRequest(alarm);
  }

  function fireDueAlarms(): void {
    for (const { id, atISO } of getState().alarms) {
      if (getDelayMs(atISO) <= 0) fireAlarm(id);
    }
    startAlarmTimer();
  }

  function startAlarmTimer(): void {
    cancelTimer?.();
    const [nextAlarm] = getState().alarms;
    cancelTimer = nextAlarm ? clock.startTimer(fireDueAlarms, getDelayMs(nextAlarm.atISO)) : null;
  }

  function setAlarms(alarms: ScheduledNotification[]): void {
    setState({ alarms: [...alarms].sort((a, b) => (a.atISO < b.atISO ? -1 : 1)) });
    startAlarmTimer();
  }

  startAlarmTimer();
  clock.addChangeListener(fireDueAlarms);

  return {
    async schedule(id, atISO, payload) {
      const otherAlarms = listOtherAlarms(id);
      if (otherAlarms.length >= ANDROID_ALARM_LIMIT) {
        throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
      }
      setAlarms(getDelayMs(atISO) > 0 ? [...otherAlarms, { id, atISO, payload }] : otherAlarms);
    },
    cancel: async (id) => setAlarms(listOtherAlarms(id)),
    rescheduleAll: async (notifications) =>
      setAlarms(notifications.filter(({ atISO }) => getDelayMs(atISO) > 0)),
    presentNow: async (request) => presentRequest(request),
    listPresented: async () => getState().presented,
    dismissPresented: async (id) => setState({ presented: listOtherPresented(id) }),
    listDeliveredIds: async () => getState().deliveredIds,
    acknowledgeDeliveries: async (ids) =>
      setState({ deliveredIds: getState().deliveredIds.filter((id) => !ids.includes(id)) }),
    takePendingTap() {
      const { pendingTap } = getState();
      if (pendingTap) setState({ pendingTap: null });
      return pendingTap;
    },
    addTapListener: taps.addListener,
    addActionListener: actions.addListener,
    addDeliveryListener: deliveries.addListener,
    listRestrictions: async () => getState().restrictions,
    // Stands for the user opening the system page and allowing it.
    openRestrictionSettings: async (restriction) =>
      setState({ restrictions: getState().restrictions.filter((other) => other !== restriction) }),

    tapNotification({ id, payload }) {
      setState({ presented: listOtherPresented(id), pendingTap: payload.target });
      taps.emitEvent();
    },
    emitAction: actions.emitEvent,
    fireAlarm,
    simulatePowerOff(durationMs) {
      setState({ presented: [] });
      setAlarms(getState().alarms.filter(({ atISO }) => getDelayMs(atISO) > durationMs));
    },
  };
}
