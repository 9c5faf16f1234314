import { defineConfig } from '@playwright/test';

import { findChromium, writeMicrophoneInput } from './test/browser/support/chromium';

const port = process.env.OHALSO_TEST_PORT ?? '8099';
/** With OHALSO_REUSE_SERVER=1 the tests use the server already on `port` instead of a new build. */
const isReusingServer = process.env.OHALSO_REUSE_SERVER === '1';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 900 },
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        // Tabs share one renderer process, and with it the compiled bundle.
        '--process-per-site',
        // A page lives for seconds, which is too short to repay V8's optimising compilers.
        '--js-flags=--max-optimized-bytecode-size=0 --no-maglev --liftoff-only --no-flush-bytecode --min-semi-space-size=32',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-audio-capture=${writeMicrophoneInput()}`,
      ],
    },
  },
  webServer: isReusingServer
    ? undefined
    : { command: `npx tsx dev/cli.ts preview --port ${port}`, url: baseURL, timeout: 600_000 },
});
