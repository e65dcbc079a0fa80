import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Page } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// On Linux, EGL selects the GPU or else Mesa's llvmpipe, which is faster than SwiftShader.
const CHROMIUM_FLAGS = [
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--disable-gpu-watchdog',
  ...(process.platform === 'linux' ? ['--use-angle=gl-egl'] : []),
];

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (executablePath === undefined) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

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
