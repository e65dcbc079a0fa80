import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

const SETTLE_MS = 500;

/** Gives the preview the status bar and home indicator of a phone with this viewport. */
async function applySafeAreaInsets(page) {
  const isSmallPhone = page.viewportSize().height < 700;
  const insets = isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The `test` of screenshot files. */
export const screenshotTest = test.extend({
  page: async ({ page }, provide) => {
    await applySafeAreaInsets(page);
    await provide(page);
  },
});

/** Saves output/screenshots/WIDTH/NAME.png, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `output/screenshots/${page.viewportSize().width}/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
