import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../../../scripts/prerequisites.mts';

// On Linux, EGL selects the GPU or else Mesa's llvmpipe, which is faster than SwiftShader.
const CHROMIUM_FLAGS = [
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--disable-gpu-watchdog',
  ...(process.platform === 'linux' ? ['--use-angle=gl-egl'] : []),
];

/** Runs callback with a blank page in headless Chromium, then closes the browser. */
export async function runWithPage(callback: (page: Page) => Promise<void>): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_FLAGS,
    env: { ...process.env, EGL_PLATFORM: 'surfaceless' },
  });
  try {
    await callback(await browser.newPage());
  } finally {
    await browser.close();
  }
}
