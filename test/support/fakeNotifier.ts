import { createStore } from 'zustand/vanilla';

import { createSimulatedNotifier, INITIAL_NOTIFIER_STATE } from '@/dev/notifier/simulatedNotifier';
import type { ScheduledNotification } from '@/types/notifier';
import type { Clock } from '@/types/system';

import type { createFakePermissions } from './fakeSystem';

/** Fires alarms as `clock` advances, and records each delivery with its actual time. */
export function createFakeNotifier(
  clock: Clock,
  permissions: ReturnType<typeof createFakePermissions>,
) {
  const store = createStore(() => INITIAL_NOTIFIER_STATE);
  const isPermitted = () => permissions.statuses.notifications === 'granted';
  const notifier = createSimulatedNotifier(store, clock, isPermitted);
  const deliveries: ScheduledNotification[] = [];
  notifier.addDeliveryListener(() => {
    deliveries.push({ ...store.getState().presented[0]!, atISO: clock.getNow().toISOString() });
  });
  return { ...notifier, deliveries, getState: store.getState, setState: store.setState };
}
