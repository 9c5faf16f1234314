import { createContext, type ReactNode, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { MINUTE_MS } from '@/constants/time';
import type { Platform } from '@/types/platform';
import type { Unsubscribe } from '@/types/system';
import { createDateFormatter, type DateContext, type DateFormatter } from '@/utils/dateFormatter';
import { serializeDueAt } from '@/utils/dueAt';
import { combineSubscriptions } from '@/utils/emitter';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface ClockState extends DateContext {
  today: string;
  formatter: DateFormatter;
}

const ClockContext = createContext<StoreApi<ClockState> | null>(null);

function readClockState({ clock, device }: Platform): ClockState {
  const context = {
    now: clock.getNow(),
    timeZone: clock.getTimeZone(),
    locale: device.getLocale(),
  };
  return {
    ...context,
    today: serializeDueAt(context.now, 'date'),
    formatter: createDateFormatter(context),
  };
}

/** Fires at the start of each minute, when the clock is set, and on a foreground change. */
function subscribeToTicks({ clock, lifecycle }: Platform, listener: () => void): Unsubscribe {
  function startMinuteTimer(): Unsubscribe {
    return clock.startTimer(handleTick, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
  }
  function handleTick(): void {
    cancelTimer();
    cancelTimer = startMinuteTimer();
    listener();
  }
  let cancelTimer = startMinuteTimer();
  return combineSubscriptions([
    () => cancelTimer(),
    clock.addChangeListener(handleTick),
    lifecycle.addChangeListener(handleTick),
  ]);
}

export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { platform } = useServices();
  const [store] = useState(() => createStore(() => readClockState(platform)));

  useEffect(
    () => subscribeToTicks(platform, () => store.setState(readClockState(platform))),
    [platform, store],
  );

  return <ClockContext value={store}>{children}</ClockContext>;
}

export function useClockState<Value>(selectValue: (state: ClockState) => Value): Value {
  return useStore(useRequiredContext(ClockContext, 'ClockProvider'), selectValue);
}
