import { useClockState } from '@/contexts/ClockContext';
import type { LocalePreferences } from '@/types/system';
import type { DateFormatter } from '@/utils/dateFormatter';

/** The time for rendering, updated each minute. Event handlers read `platform.clock` instead. */
export function useNow(): Date {
  return useClockState((state) => state.now);
}

/** The local date as `YYYY-MM-DD`. Renders again only when the date changes. */
export function useToday(): string {
  return useClockState((state) => state.today);
}

export function useDateFormatter(): DateFormatter {
  return useClockState((state) => state.formatter);
}

export function useLocale(): LocalePreferences {
  return useClockState((state) => state.locale);
}
