import { expect, getButton } from './fixtures';

const THUMB_WIDTH = 20;

export async function addSounds(page, names) {
  for (const name of names) await getButton(page, `Add ${name} to mix`).click();
}

/** Drags the slider of the sound called `name` to `volume`. */
export async function dragVolume(page, name, volume) {
  const slider = page.getByRole('slider', { name: `${name} volume` });
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  const thumbX = x + THUMB_WIDTH / 2 + ((width - THUMB_WIDTH) * volume) / 100;
  await page.mouse.move(thumbX, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', String(volume));
}
