import type { Locator } from '@playwright/test';

import { getButton, waitForDoubleTapGuard } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCheckbox, getItemButton, openTab } from './support/itemPages';

/**
 * Taps `target`, and resolves to the test id of the element that a second tap would hit at the
 * moment `resultText` appears. A real second tap would race the guard's timeout on a slow machine.
 */
async function getSecondTapTarget(target: Locator, resultText: string) {
  await target.hover();
  return target.evaluate((element: HTMLElement, text) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return new Promise((resolve) => {
      new MutationObserver(() => {
        if (!document.body.textContent.includes(text)) return;
        resolve(
          document.elementFromPoint(x + width / 2, y + height / 2).getAttribute('data-testid'),
        );
      }).observe(document.body, { characterData: true, childList: true, subtree: true });
      element.click();
    });
  }, resultText);
}

test.beforeEach(({ app }) => app.launchApp());

for (const [title, openerName, buttonName, resultText] of [
  ['Capture neither closes the sheet nor records', null, 'Capture', 'New capture'],
  ['Delete does not reach the next row', null, 'Delete', 'Moved to Trash'],
  ['Later does not reach the next card', 'Sort one at a time', 'Later', 'Kept for later'],
  ['a Settings row does not reach its screen', 'Settings', /^Reminders/, 'Reminder health'],
]) {
  test(`a double tap on ${title}`, async ({ app, phone }) => {
    await app.addTextCapture('buy milk');
    await app.addTextCapture('post the form');
    if (openerName) await getButton(phone, openerName).click();

    const testId = await getSecondTapTarget(getButton(phone, buttonName).first(), resultText);

    expect(testId).toBe('double-tap-guard');
  });
}

test('a double tap that beats the commit completes one round of a repeat', async ({
  app,
  phone,
}) => {
  await app.addTask('Pills', { dueAt: '2027-01-08T11:00', repeatRule: 'FREQ=DAILY' });
  await openTab(phone, 'Tasks');

  await getCheckbox(phone, 'Pills').dblclick();

  await expect(phone.getByText('Done. Next: Tomorrow, 11:00')).toBeVisible();
  await waitForDoubleTapGuard(phone);
  await expect(getItemButton(phone, 'Pills')).toContainText('Tomorrow, 11:00');
});
