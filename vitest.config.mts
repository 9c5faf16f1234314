import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['test/**/*.test.ts'],
    env: { TZ: 'Europe/London' },
    // The default reserves a core, which leaves a single worker on a two-core machine.
    maxWorkers: '100%',
    // Files share a worker's modules, so the services are imported and compiled once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
