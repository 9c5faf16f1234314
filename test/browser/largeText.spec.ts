import { TEXT_STYLES } from '@/design/typography';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { moveToTrash } from './support/trash';

const FONT_SCALE = 2;

// react-native-web has no font scale, so each size of the type scale is overridden.
const LARGE_TEXT_CSS = Object.values(TEXT_STYLES)
  .map(
    ({ fontSize, lineHeight }) => `[style*="font-size: ${fontSize}px"] {
      font-size: ${fontSize * FONT_SCALE}px !important;
      line-height: ${lineHeight * FONT_SCALE}px !important;
    }`,
  )
  .join('\n');

test.use({ viewport: { width: 320, height: 640 } });

test.beforeEach(async ({ app, page }) => {
  await app.launchApp();
  await page.addStyleTag({ content: LARGE_TEXT_CSS });
});

test("Home's tabs and buttons fit a 320 px screen at 200% text", async ({ phone }) => {
  for (const name of ['Inbox', 'Tasks', 'Memories']) {
    await expect(phone.getByRole('tab').getByText(name)).toBeInViewport({ ratio: 1 });
  }
  for (const name of ['Search', 'Trash', 'Settings', 'Capture']) {
    await expect(getButton(phone, name)).toBeInViewport({ ratio: 1 });
  }
});

test('a header action and its confirmation fit a 320 px screen at 200% text', async ({
  app,
  phone,
}) => {
  await moveToTrash(app, [await app.addMemory('Gate code')]);
  await getButton(phone, 'Trash').click();
  await expect(getButton(phone, 'Empty Trash')).toBeInViewport({ ratio: 1 });

  await getButton(phone, 'Empty Trash').click();

  await expect(getButton(phone, 'Cancel')).toBeInViewport({ ratio: 1 });
});
