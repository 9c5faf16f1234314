import type { Locator } from '@playwright/test';

const LONG_PRESS_MS = 900;

/** A string `name` must match the whole accessible name. */
export function getButton(scope: Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressAndHold(target: Locator) {
  return target.click({ delay: LONG_PRESS_MS });
}
