export type Unsubscribe = () => void;

export interface KeyValueStore {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

/** The only source of the current time. Local-time `Date` methods agree with `getTimeZone`. */
export interface Clock {
  getNow(): Date;
  /** IANA zone name. */
  getTimeZone(): string;
  /** Calls `callback` once, after this clock has advanced by `delayMs`. Returns a cancel function. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /** Fires when the time is set or the zone changes. */
  addChangeListener(listener: () => void): Unsubscribe;
}

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface Network {
  getState(): Promise<NetworkState>;
  addChangeListener(listener: (state: NetworkState) => void): Unsubscribe;
}

export type PermissionName = 'notifications' | 'microphone';

/** `denied` can be requested again; `blocked` can be changed only in system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Also fires on return from a permission prompt or from system settings. */
  addChangeListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** The newest listener runs first. It returns true when it has handled the press. */
  addListener(listener: () => boolean): Unsubscribe;
}

export interface LocalePreferences {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface DeviceInfo {
  model: string;
  appVersion: string;
  getLocale(): LocalePreferences;
}
