import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getCaptureField, typeCapture } from './support/inboxPage';
import { openTab } from './support/itemPages';
import { emulateLargeText } from './support/largeText';

const LONG_TAG = 'abcdefghijklmnopqrstuvwxyzabcd';

test.beforeEach(async ({ app, page }) => {
  await app.launchApp();
  await emulateLargeText(page);
});

test('a chosen 30-character tag stays in view at 200% text', async ({ app, phone }) => {
  await app.addMemory('Stopcock', { tags: [LONG_TAG] });
  await openTab(phone, 'Memories');
  const chip = getButton(phone, `${LONG_TAG}, 1`);

  // Unlike `click`, this does not scroll the chip into view first.
  await chip.dispatchEvent('click');

  await expect(chip).toBeInViewport({ ratio: 0.99 });
});

test('Save stays above a keyboard with 30 lines at 200% text', async ({ page, phone }) => {
  await typeCapture(phone, 'line\n'.repeat(30));

  await page.setViewportSize({ width: 320, height: 340 });

  await expect(getButton(phone, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(getCaptureField(phone)).toBeInViewport({ ratio: 1 });
});
