import { expect, type Page } from '@playwright/test';

import { TEXT_STYLES } from '@/design/typography';

const FONT_SCALE = 2;
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Resolves to the rules of the classes that react-native-web generates for `fontSize`. */
function listFontSizeRules(page: Page) {
  return page.evaluate(() =>
    [...document.styleSheets]
      .flatMap((styleSheet) => [...styleSheet.cssRules])
      .filter((rule) => rule instanceof CSSStyleRule)
      .filter((rule) => rule.selectorText.startsWith('.r-') && rule.style.fontSize)
      .map((rule) => ({ selector: rule.selectorText, fontSize: parseFloat(rule.style.fontSize) })),
  );
}

/**
 * react-native-web has no font scale, so each size of the type scale is overridden, as a class and
 * as an inline style. Icons and SVG text do not scale on Android.
 */
async function buildLargeTextCss(page: Page) {
  const rules = await listFontSizeRules(page);
  return Object.values(TEXT_STYLES)
    .map(({ fontSize, lineHeight }) => {
      const selectors = [
        `[style*="font-size: ${fontSize}px"]`,
        ...rules.filter((rule) => rule.fontSize === fontSize).map((rule) => rule.selector),
      ];
      return `:is(${selectors.join()}):not([style*="ionicons"], svg *) {
        font-size: ${fontSize * FONT_SCALE}px !important;
        line-height: ${lineHeight * FONT_SCALE}px !important;
      }`;
    })
    .join('\n');
}

/** Switches to a 320 px screen with 200% text. Resolves to a function that switches back. */
export async function emulateLargeText(page: Page) {
  const previousViewport = page.viewportSize();
  const heading = page.getByTestId('phone-screen').locator('h1').first();
  const headingFontSize = await heading.evaluate((element) => getComputedStyle(element).fontSize);

  const styleTag = await page.addStyleTag({ content: await buildLargeTextCss(page) });
  await page.setViewportSize(NARROW_VIEWPORT);
  // If the selectors matched nothing, every layout check would pass at the normal size.
  await expect(heading).toHaveCSS('font-size', `${parseFloat(headingFontSize) * FONT_SCALE}px`);

  return async () => {
    await styleTag.evaluate((element: Element) => element.remove());
    await page.setViewportSize(previousViewport);
  };
}
