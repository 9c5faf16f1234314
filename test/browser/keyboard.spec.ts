import type { Locator } from '@playwright/test';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectEmptyInbox, getCaptureField, getInboxRow } from './support/inboxPage';
import { getCheckbox, getItemButton } from './support/itemPages';
import { waitForRecordedSeconds } from './support/recordingOverlay';

const MAX_TAB_COUNT = 60;

/** Moves the focus to `target` with Tab or Shift+Tab only, then presses `key`. */
async function activateByKeyboard(target: Locator, key = 'Enter') {
  const { keyboard } = target.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    const tabKey = await target.evaluate((element) => {
      if (element === document.activeElement) return null;
      const position = document.activeElement.compareDocumentPosition(element);
      return position & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab';
    });
    if (!tabKey) break;
    await keyboard.press(tabKey);
  }
  await expect(target).toBeFocused();
  await keyboard.press(key);
}

test.use({ viewport: { width: 360, height: 740 } });

test('onboarding, capturing, sorting and Undo work by keyboard', async ({ app, page, phone }) => {
  await app.launchApp({ settings: { onboardingCompleted: false } });
  await activateByKeyboard(getButton(phone, 'Skip'));
  await activateByKeyboard(getButton(phone, 'Capture'));
  await expect(getCaptureField(phone)).toBeFocused();
  await page.keyboard.type('buy milk');
  await page.keyboard.press('Control+Enter');

  await expect(phone.getByText('Make Task', { exact: true })).toBeVisible();
  await activateByKeyboard(getButton(phone, 'Make Task'));
  await expectEmptyInbox(phone);
  await activateByKeyboard(getButton(phone, 'Undo'));

  await expect(getInboxRow(phone, 'buy milk')).toBeVisible();
});

test('recording and seeking work by keyboard', async ({ app, phone }) => {
  await app.launchApp();
  await activateByKeyboard(getButton(phone, 'Capture'), 'Shift+Enter');
  await waitForRecordedSeconds(phone, 0);
  await app.extendRecording(20_000);
  await activateByKeyboard(getButton(phone, 'Stop'));

  await activateByKeyboard(phone.getByRole('slider'), 'ArrowRight');

  await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuenow', '2');
});

test('a task is dated and completed by keyboard', async ({ app, page, phone }) => {
  await app.launchApp();
  await app.addTask('Post the form');
  await activateByKeyboard(phone.getByRole('tab', { name: 'Tasks' }));
  await activateByKeyboard(getItemButton(phone, 'Post the form'));
  for (const name of ['Due, No date', /\b9 January/, 'Set due date']) {
    await activateByKeyboard(getButton(phone, name));
  }
  await expect(getButton(phone, 'Due, Sat 9 Jan')).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(getButton(phone, 'Upcoming, 1')).toBeVisible();
  await activateByKeyboard(getCheckbox(phone, 'Post the form'), 'Space');

  await expect(getButton(phone, 'Done, 1')).toBeVisible();
});

test('a memory is found, deleted and restored by keyboard', async ({ app, page, phone }) => {
  await app.launchApp();
  await app.addMemory('Gate code');
  await activateByKeyboard(getButton(phone, 'Search'));
  await expect(phone.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('gate');

  for (const name of [/^Gate code/, 'Delete', '1 more in Trash', 'Restore']) {
    await activateByKeyboard(getButton(phone, name));
  }

  await expect(phone.getByRole('status')).toContainText('Restored');
});

test('Sort one at a time keeps the focus from card to card', async ({ app, page, phone }) => {
  await app.launchApp();
  await app.addTextCapture('buy milk');
  await app.addTextCapture('post the form');
  await activateByKeyboard(getButton(phone, 'Sort one at a time'));

  await activateByKeyboard(getButton(phone, 'Task'));
  await expect(phone.getByText('2 of 2')).toBeVisible();
  await page.keyboard.press('Enter');

  await expect(phone.getByText('Inbox clear')).toBeVisible();
});

test('Tab reaches no control behind a sheet', async ({ app, page, phone }) => {
  await app.launchApp();
  await activateByKeyboard(getButton(phone, 'Settings'));
  await activateByKeyboard(getButton(phone, /^Trash retention/));
  await expect(getButton(phone, /^Trash retention/)).toHaveCount(0);
  await getButton(phone, 'Close').focus();

  await page.keyboard.press('Shift+Tab');

  await expect(phone.locator(':focus')).toHaveCount(0);
});

test('a setting is chosen by keyboard', async ({ app, phone }) => {
  await app.launchApp();
  await activateByKeyboard(getButton(phone, 'Settings'));
  await activateByKeyboard(getButton(phone, /^Trash retention/));
  // The screen behind a sheet loses focus a frame later, sooner than a person can press a key.
  await expect(phone.locator('[inert] [aria-label^="Trash retention"]')).toBeAttached();

  await activateByKeyboard(phone.getByRole('radio', { name: 'Never auto-purge' }), 'Space');

  await expect(getButton(phone, 'Trash retention, Never auto-purge')).toBeFocused();
});
