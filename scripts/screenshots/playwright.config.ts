import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'generateScreenshots.ts',
  use: { ...baseConfig.use, viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 },
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
