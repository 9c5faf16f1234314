import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { getButton, pressAndHold } from './controls';

export const openTab = (phone: Locator, name: string) => phone.getByRole('tab', { name }).click();

/** The pressable area of a task row or a memory card. Its name starts with `title`. */
export const getItemButton = (scope: Locator, title: string) =>
  getButton(scope, new RegExp(`^${title}`));

export const getField = (scope: Locator, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const getCheckbox = (scope: Locator, name: string) =>
  scope.getByRole('checkbox', { name, exact: true });

export const selectItem = (phone: Locator, title: string) =>
  pressAndHold(getItemButton(phone, title));

/** Keeps the autosave delay from elapsing, so that a test can prove another trigger of the save. */
export const disableClockTimers = (app: AppDriver) =>
  app.runWithPhone(({ platform }) => {
    platform.clock.startTimer = () => () => {};
  });

export async function openItem(phone: Locator, tabName: string, title: string) {
  await openTab(phone, tabName);
  await getItemButton(phone, title).click();
  await expect(getField(phone, 'Title')).toHaveValue(title);
}

/** Stores "Recipe 0", "Recipe 1" and so on in one transaction. */
export function addRecipeMemories(app: AppDriver, memoryCount: number) {
  return app.runWithPhone(
    ({ seeder }, length) =>
      seeder.addItems(
        Array.from({ length }, (_, index) => ({ type: 'memory', title: `Recipe ${index}` })),
      ),
    memoryCount,
  );
}
