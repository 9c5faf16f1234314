import Constants from 'expo-constants';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState, BackHandler, Platform } from 'react-native';

import type { AppLifecycle, BackButton, DeviceInfo, LocalePreferences } from '@/types/system';

export function createDeviceLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    addChangeListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}

export function createDeviceBackButton(): BackButton {
  return {
    addListener(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
  };
}

function readLocalePreferences(): LocalePreferences {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock ?? false,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

export function createDeviceInfo(): DeviceInfo {
  // Cached, because list rows read it. The user can change it only while outside the app.
  let localePreferences: LocalePreferences | null = null;
  AppState.addEventListener('change', () => {
    localePreferences = null;
  });

  return {
    // The comparison narrows the type of `constants`.
    model: Platform.OS === 'android' ? Platform.constants.Model : 'Unknown device',
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    getLocale: () => (localePreferences ??= readLocalePreferences()),
  };
}
