import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runWithPage } from './browser.mts';
import { ARTWORK_DIRECTORY, BRAND_DIRECTORY, prepareFilePath } from './paths.mts';

interface BrandAsset {
  fileName: string;
  size: number;
  /** Side of the mark's view box as a fraction of size. */
  markScale: number;
  isOpaque?: boolean;
}

// Android masks adaptive icons to a circle of 66/108 of the side, and splash icons to 2/3.
const BRAND_ASSETS: BrandAsset[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.72, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.48 },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: 0.48 },
  { fileName: 'notification-icon.png', size: 96, markScale: 1 },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.56 },
];

/** Renders brand/mark.svg to the app, notification and splash icons. */
export async function renderBrandAssets(): Promise<void> {
  const markSource = readFileSync(join(ARTWORK_DIRECTORY, 'brand/mark.svg'), 'utf8');
  await runWithPage(async (page) => {
    for (const { fileName, size, markScale, isOpaque } of BRAND_ASSETS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`
        <style>
          html { background: ${isOpaque ? '#050505' : 'transparent'} }
          svg { position: fixed; inset: 0; margin: auto; width: ${markScale * size}px }
        </style>
        ${markSource}`);
      const path = prepareFilePath(BRAND_DIRECTORY, fileName);
      await page.screenshot({ path, omitBackground: !isOpaque });
    }
  });
}
