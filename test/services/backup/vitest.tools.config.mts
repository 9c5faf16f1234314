import { defineConfig } from 'vitest/config';

import baseConfig from '../../../vitest.config.mjs';

// Run by .ci/run and not by `npm test`, because these tests need the unzip and sqlite3 programs.
export default defineConfig({
  ...baseConfig,
  test: { ...baseConfig.test, include: ['test/services/backup/*.check.ts'] },
});
