// Kotlin turns keys into accessibility actions and focus changes. These tests cover the other side.
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RECORDING_DURATION_SEC } from './native/ohAlso';
import { addCapture, addTask } from './support/items';
import { openHome, pressButton, pressHardwareBack, pressTab, waitForSheet } from './support/phone';

type HostElement = ReturnType<typeof screen.getByText>;

/** False when a parent of an inactive `FocusGuardView` contains `element`. */
function canTakeFocus(element: HostElement): boolean {
  const { parent } = element;
  if (!parent) return true;
  const isBlocked = parent.children.some(
    (child) => typeof child !== 'string' && child.type.includes('OhAlso') && !child.props.isActive,
  );
  return !isBlocked && canTakeFocus(parent);
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name, includeHiddenElements: true });
}

/** Like `performAction` in KeyboardShortcuts.kt, this requires the action to be declared. */
async function performAction(element: HostElement, actionName: string) {
  expect(element.props.accessibilityActions).toContainEqual({ name: actionName });
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('only the top sheet can take focus', async () => {
  await addTask('Renew the lease');
  await openHome();
  await pressTab('Tasks');
  await pressButton(/^Renew the lease/);
  await pressButton(/^Due/);
  await pressButton(/^Time/);
  await waitForSheet('Time');

  expect(canTakeFocus(getButton(/^Due,/))).toBe(false);
  expect(canTakeFocus(getButton('Set due date'))).toBe(false);
  expect(canTakeFocus(getButton('Set time'))).toBe(true);
});

test('the screen can take focus again when its sheet has closed', async () => {
  await openHome();
  await pressButton('Capture');
  await waitFor(() => expect(canTakeFocus(getButton('Settings'))).toBe(false));

  await pressHardwareBack();

  await waitFor(() => expect(canTakeFocus(getButton('Settings'))).toBe(true));
});

test('a tab page that is off screen cannot take focus', async () => {
  await addCapture('gate code 4417');
  await addTask('Renew the lease');
  await openHome();
  await screen.findByRole('button', { name: /^gate code/ });

  await pressTab('Tasks');

  expect(canTakeFocus(await screen.findByRole('button', { name: /^Renew the lease/ }))).toBe(true);
  expect(canTakeFocus(getButton(/^gate code/))).toBe(false);
});

test('Android keeps the parent view of every focus guard', async () => {
  await openHome();

  const guards = screen.container.queryAll(({ type }) => type.includes('OhAlso'));

  expect(new Set(guards.map(({ parent }) => parent?.props.collapsable))).toEqual(new Set([false]));
});

test('Shift+Enter on Capture starts a recording', async () => {
  await openHome();

  await performAction(await screen.findByRole('button', { name: 'Capture' }), 'longpress');

  await waitForSheet('Recording');
});

test('Shift+Enter on a row selects it', async () => {
  await addCapture('gate code 4417');
  await openHome();

  await performAction(await screen.findByRole('button', { name: /^gate code/ }), 'longpress');

  expect(await screen.findByLabelText('1 selected')).toBeOnTheScreen();
});

test('Right seeks by a tenth of a recording', async () => {
  await openHome();
  await pressButton('Capture');
  await pressButton('Record');
  await pressButton('Stop');

  await performAction(await screen.findByRole('slider'), 'increment');

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({
    now: Math.floor(RECORDING_DURATION_SEC / 10),
  });
});
