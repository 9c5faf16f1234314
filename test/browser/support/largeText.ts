import type { Page } from '@playwright/test';

import { TEXT_STYLES } from '@/design/typography';

const FONT_SCALE = 2;
const NARROW_VIEWPORT = { width: 320, height: 640 };

// react-native-web has no font scale, so each size of the type scale is overridden. Icons do not
// scale on Android.
const LARGE_TEXT_CSS = Object.values(TEXT_STYLES)
  .map(
    ({ fontSize, lineHeight }) => `[style*="font-size: ${fontSize}px"]:not([style*="ionicons"]) {
      font-size: ${fontSize * FONT_SCALE}px !important;
      line-height: ${lineHeight * FONT_SCALE}px !important;
    }`,
  )
  .join('\n');

/** Switches to a 320 px screen with 200% text. Resolves to a function that switches back. */
export async function emulateLargeText(page: Page) {
  const previousViewport = page.viewportSize();
  const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await page.setViewportSize(NARROW_VIEWPORT);
  return async () => {
    await styleTag.evaluate((element: Element) => element.remove());
    await page.setViewportSize(previousViewport);
  };
}
