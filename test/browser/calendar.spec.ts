import type { Locator } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getItemButton } from './support/itemPages';

async function pressButtons(phone: Locator, names: string[]) {
  for (const name of names) await getButton(phone, name).click();
}

test.beforeEach(async ({ app, phone }) => {
  await app.launchApp();
  await app.addTask('Post the form');
  await phone.getByRole('tab', { name: 'Tasks' }).click();
  await getItemButton(phone, 'Post the form').click();
  await getButton(phone, 'Due, No date').click();
});

test.describe('on a 320 px screen', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('the days use the full width', async ({ phone }) => {
    const box = await getButton(phone, /\b9 January/).boundingBox();

    expect(box?.width).toBeCloseTo(320 / 7, 1);
  });

  test('the day stepper reaches a day in another month', async ({ phone }) => {
    await pressButtons(phone, ['Next month', 'Next day', 'Next day', 'Set due date']);

    await expect(getButton(phone, 'Due, Tue 2 Feb')).toBeVisible();
  });
});

test.describe('in a region whose week starts on Saturday', () => {
  test.use({ locale: 'en-SD' });

  test('Saturday is the first column', async ({ phone }) => {
    const week = getButton(phone, /\b12 January/).locator('..');

    await expect(week.getByRole('button').first()).toHaveAccessibleName(/^Saturday,? 9 January/);
  });
});
