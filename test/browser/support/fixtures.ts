import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';

interface Fixtures {
  app: AppDriver;
  /** The phone's screen. */
  phone: Locator;
  /** The phone panel. It is hidden in a window under 800 px wide. */
  panel: Locator;
  /** Uncaught errors and unhandled rejections. Any that remain at the end fail the test. */
  pageErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provide(createAppDriver(page)),
  phone: ({ page }, provide) => provide(page.getByTestId('phone-screen')),
  panel: ({ page }, provide) => provide(page.getByTestId('phone-panel')),
  pageErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      page.on('console', (message) => {
        // A string outside a text component is only logged in the browser, but fails on Android.
        if (message.text().includes('Unexpected text node')) errors.push(new Error(message.text()));
      });
      await provide(errors);
      expect(errors.map((error) => error.stack || error.message)).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Retries, because axe reports low contrast for an element that is still fading in. */
export async function expectNoAxeViolations(page: Page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .include('[data-testid="phone-screen"]')
      .setLegacyMode()
      .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(descriptions).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
