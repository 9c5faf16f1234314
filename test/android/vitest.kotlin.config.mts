import { defineConfig } from 'vitest/config';

import baseConfig from '../../vitest.config.mjs';

// Run by scripts/checkKotlin.sh, because these tests need the compiled Kotlin.
export default defineConfig({
  ...baseConfig,
  test: { ...baseConfig.test, include: ['test/android/*.check.ts'] },
});
