import appConfig from '@/app.json';
import { DAYS_PER_WEEK, MONDAY } from '@/constants/time';
import type { DeviceInfo, LocalePreferences } from '@/types/system';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

function readLocalePreferences(): LocalePreferences {
  const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  return {
    languageTag: locale.baseName,
    uses24HourClock: !hour12,
    // Intl numbers Sunday as 7.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % DAYS_PER_WEEK,
  };
}

export function createBrowserDeviceInfo(): DeviceInfo {
  const localePreferences = readLocalePreferences();
  return {
    model: 'Browser',
    appVersion: appConfig.expo.version,
    getLocale: () => localePreferences,
  };
}
