import { expect, type Locator } from '@playwright/test';

const LONG_PRESS_MS = 700;

/** A string `name` must match the whole accessible name. */
export function getButton(scope: Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressAndHold(target: Locator) {
  return target.click({ delay: LONG_PRESS_MS });
}

/** Needed only before raw mouse input or a hit test. `click` waits by itself. */
export function waitForDoubleTapGuard(phone: Locator) {
  return expect(phone.getByTestId('double-tap-guard')).toHaveCount(0);
}
