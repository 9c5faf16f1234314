// Replaces native code only, so the JavaScript of each Expo library and every device adapter runs.
import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { audioModule } from './audio';
import { fileSystemModule } from './fileSystem';
import { createNativeModule } from './nativeModule';
import { notificationModules } from './notifications';
import { ohAlsoModule } from './ohAlso';
import { sharingModules } from './sharing';
import { sqliteModule } from './sqlite';
import { taskManagerModule } from './taskManager';

const NATIVE_MODULES: Record<string, object> = {
  ...notificationModules,
  ...sharingModules,
  OhAlso: ohAlsoModule,
  FileSystem: fileSystemModule,
  ExpoAudio: audioModule,
  ExpoSQLite: sqliteModule,
  ExpoTaskManager: taskManagerModule,
  ExpoCrypto: { randomUUID },
  ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: async () => {} },
  ExpoSpeechRecognition: createNativeModule({
    supportsOnDeviceRecognition: () => false,
    stop() {},
    abort() {},
  }),
  ExpoLocalization: {
    getLocales: () => [{ languageTag: 'en-GB' }],
    getCalendars: () => [{ timeZone: process.env.TZ, uses24hourClock: true, firstWeekday: 2 }],
  },
};

// jest-expo supplies every other module.
const expoCore = jest.requireMock<{ requireNativeModule(name: string): object }>(
  'expo-modules-core',
);
const requirePresetModule = expoCore.requireNativeModule;
expoCore.requireNativeModule = (name) => NATIVE_MODULES[name] ?? requirePresetModule(name);

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => false,
}));
// View commands, such as the pager's `setPage`, have no native view to go to.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand() {},
  findNodeHandle: () => null,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Gesture Handler asks for the UI runtime, which the Jest build of Worklets does not have.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual<object>('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual<object>('react-native-keyboard-controller/jest'),
  ...jest.requireActual<object>('./keyboard'),
}));

Object.assign(globalThis, {
  requestIdleCallback: setImmediate,
  cancelIdleCallback: clearImmediate,
});
Object.assign(Platform.constants, { Model: 'Pixel 9' });
AppState.currentState = 'background';
jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockImplementation(async (ms) => ms);
