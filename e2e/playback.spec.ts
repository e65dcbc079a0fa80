import { getLoadedSources, getOutputLevel, installAudioProbe } from './support/audio-probe';
import { expect, getButton, getTab, openApp, test } from './support/fixtures';
import { addSounds, dragVolume } from './support/mixer';

const AUDIBLE_LEVEL = 0.005;

test.beforeEach(({ page }) => installAudioProbe(page));

async function expectAudibleOutput(page) {
  await expect.poll(() => getOutputLevel(page)).toBeGreaterThan(AUDIBLE_LEVEL);
}

test('acceptance check 1: a fresh install loops Rain over its image', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);

  await getButton(page, 'Play Rain').click();

  await expectAudibleOutput(page);
  expect(await getLoadedSources(page)).toMatchObject([{ loop: true }]);
  await expect(page.locator('img[src*="images"][src*="rain"]')).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});

test('acceptance check 2: a fourth sound is rejected', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await addSounds(page, ['Rain', 'Ocean', 'Fire']);

  await addSounds(page, ['Forest']);

  await expect(page.getByText('Mixes hold up to 3 sounds')).toBeVisible();
  await getTab(page, 'Mixer').click();
  await expect(page.getByRole('slider')).toHaveCount(3);
  await expect.poll(() => getLoadedSources(page)).toHaveLength(3);
});

test('acceptance check 3: a 1-minute timer fades a mix and stops it', async ({ page, apiUrl }) => {
  test.slow();
  await openApp(page, apiUrl);
  await addSounds(page, ['Rain', 'Fire']);
  await getTab(page, 'Mixer').click();
  await dragVolume(page, 'Rain', 80);
  await dragVolume(page, 'Fire', 20);
  await getButton(page, 'Sleep timer').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('1');

  await getButton(page, 'Start timer').click();

  async function getLevelAt(countdown) {
    await page.waitForFunction((pattern) => pattern.test(document.body.innerText), countdown, {
      polling: 100,
      timeout: 60_000,
    });
    return getOutputLevel(page);
  }
  const fullLevel = await getLevelAt(/0:(5[0-5]|4\d)/);
  expect((await getLevelAt(/0:3[0-5]/)) / fullLevel).toBeGreaterThan(0.7);
  expect((await getLevelAt(/0:0\d/)) / fullLevel).toBeLessThan(0.5);
  await expect(getButton(page, 'Play')).toBeVisible({ timeout: 30_000 });
  await expect.poll(() => page.evaluate(() => window.audioProbe.context.state)).toBe('closed');
});

test('the mix and its volumes are back after a relaunch, paused', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await addSounds(page, ['Rain', 'Fire']);
  await getTab(page, 'Mixer').click();
  await dragVolume(page, 'Fire', 30);
  await page.evaluate(() => globalThis.lowtideDev.launcher.restart());

  await openApp(page, apiUrl);

  await getTab(page, 'Mixer').click();
  await expect(page.getByRole('slider', { name: 'Fire volume' })).toHaveAttribute(
    'aria-valuenow',
    '30',
  );
  await expect(getButton(page, 'Play')).toBeVisible();
});

test('with the server down, a first launch plays the bundled sounds', async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await openApp(page, apiUrl);

  await addSounds(page, ['Rain', 'Ocean', 'Fire']);

  await expect.poll(() => getLoadedSources(page)).toHaveLength(3);
  await expectAudibleOutput(page);
});

test('a downloaded sound plays after a cold start with the server down', async ({
  page,
  apiUrl,
}) => {
  await openApp(page, apiUrl);
  await getButton(page, 'Play Forest').click();
  await expectAudibleOutput(page);
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await openApp(page, apiUrl);
  await getButton(page, 'Play Forest').click();

  await expectAudibleOutput(page);
});

test('a failed download shows on its slot, and Retry loads it', async ({ page, apiUrl }) => {
  await page.route('**/media/audio/forest*', (route) => route.abort(), { times: 1 });
  await openApp(page, apiUrl);
  await addSounds(page, ['Rain', 'Forest']);
  await getTab(page, 'Mixer').click();
  await expectAudibleOutput(page);

  await getButton(page, 'Retry Forest').click();

  await expect.poll(() => getLoadedSources(page)).toHaveLength(2);
});
