import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCaptureField, getInboxRow } from './support/inboxPage';

/** `Locator.tap` needs a browser context of its own. */
async function tapElement(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ app, page, phone }) => {
  await app.launchApp();
  await tapElement(getButton(phone, 'Capture'));
  await expect(getCaptureField(phone)).toBeFocused();
  await page.keyboard.type('buy milk');
});

test('two taps capture a thought', async ({ phone }) => {
  await tapElement(getButton(phone, 'Save'));

  await expect(getInboxRow(phone, 'buy milk')).toHaveCount(1);
});

test('a tap on a button leaves the focus in the text field', async ({ phone }) => {
  await tapElement(getButton(phone, /^Remove suggestion/));

  await expect(phone.getByText('Kept just as you wrote it.')).toBeVisible();
  await expect(getCaptureField(phone)).toBeFocused();
});
