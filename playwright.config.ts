import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/prerequisites.mts';

const screenshotProject = { testMatch: 'e2e/screenshots/*.spec.ts', timeout: 240_000 };

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serve-preview.ts',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'output/e2e',
  reporter: 'list',
  workers: 2,
  retries: process.env.CI ? 1 : 0,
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
    { name: 'benchmark', testMatch: 'e2e/benchmarks/*.spec.ts', timeout: 600_000 },
    { ...screenshotProject, name: 'screenshots', metadata: { variant: '390' } },
    {
      ...screenshotProject,
      name: 'screenshots-small',
      metadata: { variant: '320' },
      use: { viewport: { width: 320, height: 568 } },
    },
    { ...screenshotProject, name: 'screenshots-large-text', metadata: { variant: 'large-text' } },
  ],
});
