import { PAGE_SIZE } from '@/constants/limits';

import { getButton, waitForDoubleTapGuard } from './support/controls';
import { expect, test } from './support/fixtures';
import { addRecipeMemories } from './support/itemPages';
import { moveToTrash } from './support/trash';

test.beforeEach(({ app }) => app.launchApp());

test.describe('sheets and selection', () => {
  test.beforeEach(async ({ app, phone }) => {
    await moveToTrash(app, [await app.addMemory('Gate code')]);
    await getButton(phone, 'Trash').click();
  });

  test('Back closes stacked sheets one at a time, then the screen', async ({ phone, page }) => {
    await getButton(phone, /Gate code/).click();
    await getButton(phone.getByRole('dialog'), 'Delete forever').click();
    await expect(phone.getByRole('dialog')).toHaveAccessibleName('Delete forever?');

    await page.keyboard.press('Escape');
    await expect(phone.getByRole('dialog')).toHaveAccessibleName('Deleted Memory');
    await page.keyboard.press('Escape');
    await expect(getButton(phone, /Gate code/)).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(getButton(phone, 'Capture')).toBeVisible();
  });

  test('keyboard focus enters a sheet and returns to its opener', async ({ phone, page }) => {
    await getButton(phone, /Gate code/).press('Enter');
    await expect(getButton(phone, 'Close')).toBeInViewport();

    await page.keyboard.press('Tab');
    await expect(getButton(phone, 'Close')).toBeFocused();
    await page.keyboard.press('Enter');

    await expect(getButton(phone, /Gate code/)).toBeFocused();
  });

  test('a tap on the backdrop closes a sheet', async ({ phone }) => {
    await getButton(phone, /Gate code/).click();

    await phone.getByRole('dialog').waitFor();
    await waitForDoubleTapGuard(phone);
    await phone.getByRole('dialog').click({ position: { x: 100, y: 50 } });

    await expect(phone.getByRole('dialog')).toBeHidden();
  });

  test('dragging the handle down closes a sheet', async ({ phone, page }) => {
    await getButton(phone, /Gate code/).click();
    await expect(getButton(phone, 'Delete forever')).toBeInViewport({ ratio: 1 });
    const handle = phone.getByTestId('sheet-handle');
    await handle.hover();
    const { x, y, width } = await handle.boundingBox();

    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 240, { steps: 10 });
    await page.mouse.up();

    await expect(phone.getByRole('dialog')).toBeHidden();
  });

  test('Back ends a selection without leaving the screen', async ({ phone, page }) => {
    await getButton(phone, /Gate code/).press('Shift+Enter');
    await expect(phone.getByRole('heading', { name: '1 selected' })).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(phone.getByRole('heading', { name: 'Trash' })).toBeVisible();
  });
});

test('a toast with Undo does not cover the floating button', async ({ phone, page }) => {
  await getButton(phone, 'Capture').click();
  await phone.getByRole('textbox').fill('buy milk');
  await page.keyboard.press('Escape');
  await expect(getButton(phone, 'Undo')).toBeVisible();

  const buttonBox = await getButton(phone, 'Capture').boundingBox();
  const toastBox = await phone.getByRole('status').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});

test('scrolling a paged list reaches its last row', async ({ app, phone, page }) => {
  await app.addMemory('Oldest memory');
  await addRecipeMemories(app, PAGE_SIZE);
  await phone.getByRole('tab', { name: 'Memories' }).click();
  await getButton(phone, /Recipe/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(phone, /Oldest memory/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('mounted components follow a change of the system theme', async ({ phone, page }) => {
  await getButton(phone, 'Settings').click();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(phone.getByText('Trash retention')).toHaveCSS('color', 'rgb(249, 250, 251)');
});
