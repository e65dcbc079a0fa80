import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';

const SETTLE_MS = 500;

/** Gives the preview the status bar and home indicator of a phone with this viewport. */
async function applySafeAreaInsets(page) {
  const isSmallPhone = page.viewportSize().height < 700;
  const insets = isSmallPhone ? { top: 20, bottom: 0 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Doubles text as a phone's text size setting does, up to each Text's maxFontSizeMultiplier. */
function enlargeText() {
  for (const element of document.querySelectorAll('[dir="auto"]:not([data-enlarged])')) {
    if (/feather/i.test(element.style.fontFamily)) continue;
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const scale = Math.min(2, fiber?.memoizedProps.maxFontSizeMultiplier ?? 2);
    for (const property of ['fontSize', 'lineHeight']) {
      element.style[property] = `${parseFloat(element.style[property]) * scale}px`;
    }
    element.dataset.enlarged = '';
  }
}

/** The `test` of screenshot files. */
export const screenshotTest = test.extend({
  page: async ({ page }, provide) => {
    await applySafeAreaInsets(page);
    await provide(page);
  },
});

/** Saves output/screenshots/VARIANT/NAME.png, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  const { variant } = test.info().project.metadata;
  if (variant === 'large-text') await page.evaluate(enlargeText);
  // A lazy image outside the viewport would never complete.
  await page.waitForFunction(() =>
    [...document.images].every((image) => Object.assign(image, { loading: 'eager' }).complete),
  );
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `output/screenshots/${variant}/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
