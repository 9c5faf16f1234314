import { ClockContext, TodayContext } from '@/contexts/ClockContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { LocalePreferences } from '@/types/system';
import type { DateFormatter } from '@/utils/dateFormatter';

/** The time for rendering, updated each minute. Event handlers read `platform.clock` instead. */
export function useNow(): Date {
  return useRequiredContext(ClockContext, 'ClockProvider').now;
}

/** The local date as `YYYY-MM-DD`. Renders again only when the date changes. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'ClockProvider');
}

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(ClockContext, 'ClockProvider').formatter;
}

export function useLocale(): LocalePreferences {
  return useRequiredContext(ClockContext, 'ClockProvider').locale;
}
