import { getOutputLevel, installAudioProbe } from './support/audio-probe';
import { expect, getButton, getTab, openApp, test } from './support/fixtures';
import { getItem, grantPremium, setAppVisibility } from './support/premium';

async function openFreeScene(page, apiUrl) {
  await installAudioProbe(page);
  await openApp(page, apiUrl);
  await getTab(page, 'Calm').click();
  await getItem(page, 'Open Rain on the window').click();
}

function getVideoStates(page) {
  return page.locator('video').evaluateAll((videos) =>
    videos.map((video) => ({
      isPlaying: !video.paused && video.currentTime > 0,
      opacity: getComputedStyle(video.parentElement).opacity,
    })),
  );
}

function waitUntilVideoPlays(page) {
  return expect.poll(() => getVideoStates(page)).toEqual([{ isPlaying: true, opacity: '1' }]);
}

function waitUntilAudible(page) {
  return expect.poll(() => getOutputLevel(page)).toBeGreaterThan(0);
}

test('a premium scene opens the Paywall', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await getTab(page, 'Calm').click();

  await getItem(page, 'Unlock Firelight').click();

  await expect(page.getByText('That scene is part of Premium.')).toBeVisible();
});

test('under Reduce Motion a scene plays over its still image', async ({ page, apiUrl }) => {
  await openFreeScene(page, apiUrl);

  await waitUntilAudible(page);

  await expect(page.locator('video')).toHaveCount(0);
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a scene plays its video and its audio', async ({ page, apiUrl }) => {
    await openFreeScene(page, apiUrl);

    await waitUntilVideoPlays(page);
    await waitUntilAudible(page);
  });

  test('taps hide and show the controls', async ({ page, apiUrl }) => {
    await openFreeScene(page, apiUrl);

    await getButton(page, 'Hide controls').click();
    await expect(getButton(page, 'Close scene')).toBeHidden();
    await getButton(page, 'Show controls').click();

    await expect(getButton(page, 'Close scene')).toBeVisible();
  });

  test('in the background the video is released and the audio goes on', async ({
    page,
    apiUrl,
  }) => {
    await openFreeScene(page, apiUrl);
    await waitUntilVideoPlays(page);

    await setAppVisibility(page, 'hidden');

    await expect(page.locator('video')).toHaveCount(0);
    await waitUntilAudible(page);
  });

  test('the video stops when the timer ends', async ({ page, apiUrl }) => {
    await openFreeScene(page, apiUrl);
    await waitUntilVideoPlays(page);

    await page.evaluate(async () => {
      const { stores } = await lowtideDev.launcher.getApplication();
      stores.playback.startTimer(2 / 60);
    });

    await expect.poll(() => getVideoStates(page)).toMatchObject([{ isPlaying: false }]);
  });

  test('a failed video download leaves the image and the audio', async ({ page, apiUrl }) => {
    await page.route('**/media/video/**', (route) => route.abort());

    await openFreeScene(page, apiUrl);

    await waitUntilAudible(page);
    await expect(page.locator('video')).toHaveCount(0);
  });

  test("a new scene's video replaces the previous one", async ({ page, apiUrl }) => {
    await openFreeScene(page, apiUrl);
    await waitUntilVideoPlays(page);
    const previousSource = await page.locator('video').getAttribute('src');
    await grantPremium(page);

    await getButton(page, 'Scenes').click();
    await getItem(page, 'Open Misty pines').click();

    await expect(page.locator(`video[src="${previousSource}"]`)).toHaveCount(0);
    await waitUntilVideoPlays(page);
  });
});
