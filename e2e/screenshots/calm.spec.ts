import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton, getTab, openApp } from '../support/fixtures';
import { getItem, grantPremium } from '../support/premium';

function waitForAudio(page) {
  return page.evaluate(async () => {
    const { playback } = (await lowtideDev.launcher.getApplication()).stores;
    const isReady = (status) => status.kind === 'ready';
    do await new Promise(requestAnimationFrame);
    while (!Object.values(playback.getState().trackStatuses).every(isReady));
  });
}

test('calm and scenes', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await getTab(page, 'Calm').click();
  await captureScreen(page, 'calm');
  await getItem(page, 'Open Rain on the window').click();
  await waitForAudio(page);
  await captureScreen(page, 'scene');
  await getButton(page, 'Scenes').click();
  await captureScreen(page, 'scene-picker');
  await grantPremium(page);
  await getItem(page, 'Open Firelight').click();
  await waitForAudio(page);
  await captureScreen(page, 'scene-premium');
  await getButton(page, 'Hide controls').click({ position: { x: 160, y: 150 } });
  await captureScreen(page, 'scene-no-controls');
});

test('a scene without a connection', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await page.route(`${apiUrl}/media/**`, (route) => route.abort());
  await getTab(page, 'Calm').click();
  await getItem(page, 'Open Rain on the window').click();
  await captureScreen(page, 'scene-offline');
});
