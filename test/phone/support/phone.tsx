import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, AppState, BackHandler, DeviceEventEmitter } from 'react-native';

import { endProcess, loadServices } from './appProcess';
import { takeConsoleMessages } from './consoleMessages';
import { acceptsTouches, dispatchInitialLayouts, dispatchInsets } from './layout';
import { navigationRef } from './navigationRef';
import { resetAudio } from '../native/audio';
import { deleteAllFiles } from '../native/fileSystem';
import { setKeyboardHeight } from '../native/keyboard';
import { resetNotifications } from '../native/notifications';
import { resetSharing } from '../native/sharing';

jest.mock('@/services/servicesLoader', () => jest.requireActual('./appProcess'));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual<object>('@react-navigation/native'),
  ...jest.requireActual<object>('./navigationRef'),
}));

// The first `import()` of a module waits for Babel when the Jest cache is empty.
configure({ asyncUtilTimeout: 20_000 });

export const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

function evaluateEntryPoint() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('@/index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([key]) => key === 'main')!;
  return {
    RootComponent: getRootComponent(),
    taskProviders: new Map(registerHeadlessTask.mock.calls),
  };
}

const { RootComponent, taskProviders } = evaluateEntryPoint();

beforeEach(() => {
  AppState.currentState = 'background';
});

afterEach(async () => {
  await cleanup();
  await endProcess();
  await AsyncStorage.clear();
  deleteAllFiles();
  resetAudio();
  resetNotifications();
  resetSharing();
  setKeyboardHeight(0);
  jest.clearAllMocks();

  expect(takeConsoleMessages()).toEqual([]);
});

/** Mounts the component that `index.ts` registered, as the main activity does. */
export async function startActivity() {
  AppState.currentState = 'active';
  await render(<RootComponent />);
  await dispatchInsets();
  await screen.findByText('OhAlso', { includeHiddenElements: true });
  await dispatchInitialLayouts();
}

export async function runHeadlessTask(taskName: string, data: object) {
  const getTask = taskProviders.get(taskName);
  if (!getTask) throw new Error(`index.ts registered no headless task "${taskName}"`);
  await getTask()(data);
}

export async function skipOnboarding() {
  const { settings } = await loadServices();
  await settings.updateSettings({ onboardingCompleted: true });
}

export async function openHome() {
  await skipOnboarding();
  await startActivity();
}

export async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function pressButton(name: string | RegExp) {
  const button = await waitFor(() => {
    expect(acceptsTouches()).toBe(true);
    return screen.getByRole('button', { name, disabled: false });
  });
  await fireEvent.press(button);
}

export async function pressTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function waitForRoute(routeName: string) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(routeName));
}

/** Skips a sheet that is closing or covered, as TalkBack does. */
function getOpenSheetTitle(): string | undefined {
  const dialogs = screen.container.queryAll(({ props }) => props.role === 'dialog');
  return dialogs.find((dialog) => !isHiddenFromAccessibility(dialog))?.props['aria-label'];
}

export async function waitForSheet(title: string) {
  await waitFor(() => expect(getOpenSheetTitle()).toBe(title));
}
