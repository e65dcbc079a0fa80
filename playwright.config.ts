import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/prerequisites.mts';

export default defineConfig({
  globalSetup: './e2e/support/serve-preview.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'output/e2e',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    // Looping animations are costly without a GPU; tests of motion turn it back on.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: 'e2e/*.spec.ts' },
    { name: 'screenshots', testMatch: 'e2e/screenshots/*.spec.ts' },
    {
      name: 'screenshots-small',
      testMatch: 'e2e/screenshots/*.spec.ts',
      use: { viewport: { width: 320, height: 568 } },
    },
    { name: 'benchmark', testMatch: 'e2e/benchmarks/*.spec.ts', timeout: 600_000 },
  ].map((project) => ({ ...project, testDir: 'e2e' })),
});
