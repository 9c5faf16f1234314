import {
  test as baseTest,
  type BrowserContext,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';

/** Chromium shows it as text, so opening it does not start the app. */
const STATIC_FILE_PATH = '/database.worker.mjs';
const SQLITE_WASM_PATH = '/vendor/sqlite/sqlite3.wasm';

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
  /** Keyed by locale and time zone, which cannot change within a context. */
  contextCache: Map<string, BrowserContext>;
}

/** An idle tab on the app's origin keeps the renderer process and its compiled code alive. */
async function openIdlePage(page: Page) {
  await page.goto(STATIC_FILE_PATH);
  await page.evaluateHandle((path) => WebAssembly.compileStreaming(fetch(path)), SQLITE_WASM_PATH);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  contextCache: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const contexts = new Map<string, BrowserContext>();
      await provide(contexts);
      for (const context of contexts.values()) await context.close();
    },
    { scope: 'worker' },
  ],

  // A new context opens a window and compiles the bundle, which costs more CPU time than most
  // tests. Each test gets a new tab and empty storage in a cached context instead.
  context: async ({ playwright, contextCache, baseURL, locale, timezoneId }, provide) => {
    const cacheKey = `${locale} ${timezoneId}`;
    const context =
      contextCache.get(cacheKey) ?? (await playwright.chromium.launchPersistentContext(''));
    contextCache.set(cacheKey, context);

    const idlePage = context.pages()[0] ?? (await context.newPage());
    if (idlePage.url() === 'about:blank') await openIdlePage(idlePage);
    const session = await context.newCDPSession(idlePage);
    await session.send('Storage.clearDataForOrigin', {
      origin: String(baseURL),
      storageTypes: 'all',
    });
    await session.detach();

    await provide(context);

    for (const page of context.pages().slice(1)) await page.close();
  },

  page: async ({ page, colorScheme, viewport }, provide) => {
    await page.emulateMedia({ colorScheme });
    if (viewport) await page.setViewportSize(viewport);
    await provide(page);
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
