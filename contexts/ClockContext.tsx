import { createContext, type ReactNode, startTransition, useEffect, useState } from 'react';

import { MINUTE_MS } from '@/constants/time';
import type { Platform } from '@/types/platform';
import type { Unsubscribe } from '@/types/system';
import { createDateFormatter, type DateContext, type DateFormatter } from '@/utils/dateFormatter';
import { serializeDueAt } from '@/utils/dueAt';
import { combineSubscriptions } from '@/utils/emitter';

import { useServices } from './ServicesContext';

interface ClockState extends DateContext {
  formatter: DateFormatter;
}

export const ClockContext = createContext<ClockState | null>(null);
export const TodayContext = createContext<string | null>(null);

function readClockState({ clock, device }: Platform): ClockState {
  const context = { now: clock.getNow(), locale: device.getLocale() };
  return { ...context, formatter: createDateFormatter(context) };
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
  const [state, setState] = useState(() => readClockState(platform));

  // A transition, because a tick renders every row and must not interrupt typing or scrolling.
  useEffect(
    () =>
      subscribeToTicks(platform, () => startTransition(() => setState(readClockState(platform)))),
    [platform],
  );

  return (
    <ClockContext value={state}>
      <TodayContext value={serializeDueAt(state.now, 'date')}>{children}</TodayContext>
    </ClockContext>
  );
}
