import { test as baseTest, expect } from '@playwright/test';

import { startApi } from './start-api';

/** Opens the app in `page` and waits for its first screen. Opening it again is a cold start. */
export async function openApp(page, apiUrl) {
  // A dev server's hot reload would restart the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(`${process.env.PREVIEW_URL}/?apiUrl=${apiUrl}`);
  await expect(getTab(page, 'Sounds')).toBeVisible({ timeout: 90_000 });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns a tab of the tab bar, which is the last tab list on the page. */
export function getTab(page, name) {
  return page.getByRole('tablist').last().getByRole('tab', { name, exact: true });
}

/** Opens the screen behind a row of the More menu. */
export async function openMoreScreen(page, title) {
  await getTab(page, 'More').click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export const test = baseTest.extend({
  /** The address of this worker's API. */
  apiUrl: [
    async ({ browserName: _browserName }, provide) => {
      const api = await startApi();
      await provide(api.url);
      await api.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A fresh install. A test fails if the app throws an uncaught error. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
