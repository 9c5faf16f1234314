import { test as baseTest, type BrowserContext, expect, type Locator } from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';

interface TestFixtures {
  app: AppDriver;
  /** The phone's screen. */
  phone: Locator;
  /** The phone panel. It is hidden in a window under 800 px wide. */
  panel: Locator;
  /** Uncaught errors and unhandled rejections. Any that remain at the end fail the test. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  /** Keyed by the serialised context options. */
  contextCache: Map<string, BrowserContext>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  contextCache: [
    async ({ browser }, provide) => {
      await provide(new Map());
      for (const context of browser.contexts()) await context.close();
    },
    { scope: 'worker' },
  ],

  // A new context opens a Chromium window, which costs more CPU time than most tests. Each test
  // gets a new tab and empty storage in a cached context instead.
  context: async (
    { browser, contextCache, baseURL, colorScheme, locale, reducedMotion, timezoneId, viewport },
    provide,
  ) => {
    const options = { colorScheme, locale, reducedMotion, timezoneId, viewport };
    const cacheKey = JSON.stringify(options);
    const context = contextCache.get(cacheKey) ?? (await browser.newContext(options));
    contextCache.set(cacheKey, context);
    // This blank tab keeps the window open between tests.
    const blankPage = context.pages()[0] ?? (await context.newPage());
    const session = await context.newCDPSession(blankPage);
    await session.send('Storage.clearDataForOrigin', {
      origin: String(baseURL),
      storageTypes: 'all',
    });
    await session.detach();

    await provide(context);

    for (const page of context.pages().slice(1)) await page.close();
  },

  app: ({ page }, provide) => provide(createAppDriver(page)),
  phone: ({ page }, provide) => provide(page.getByTestId('phone-screen')),
  panel: ({ page }, provide) => provide(page.getByTestId('phone-panel')),
  pageErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => {
        // In a browser, expo-video does not handle the rejection of a play() that is cancelled.
        if (!error.message.includes('play() request was interrupted')) errors.push(error);
      });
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
