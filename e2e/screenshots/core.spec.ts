import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton, getTab, openApp } from '../support/fixtures';

test('sounds and player', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await captureScreen(page, 'sounds');
  await getButton(page, 'Play Ocean').click();
  await getButton(page, 'Add to favorites').click();
  await captureScreen(page, 'player');
  await getButton(page, 'Close player').click();
  await getButton(page, 'Search sounds').click();
  await page.getByRole('textbox', { name: 'Search sounds' }).fill('traffic jam');
  await captureScreen(page, 'sounds-no-results');
});

test('mixer and timer', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await getTab(page, 'Mixer').click();
  await captureScreen(page, 'mixer-empty');
  await getButton(page, 'Play Storm cabin').click();
  await getButton(page, 'Sleep timer').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('600');
  await getButton(page, 'Start timer').click();
  await captureScreen(page, 'timer-custom-error');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('30');
  await getButton(page, 'Start timer').click();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen(page, 'mixer');
  await page.getByRole('button', { name: /^Sleep timer/ }).click();
  await captureScreen(page, 'timer');
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await getTab(page, 'Sounds').click();
  await captureScreen(page, 'sounds-playing');
  await getButton(page, 'Add Ocean to mix').click();
  await captureScreen(page, 'sounds-mix-full');
  await getTab(page, 'Mixer').click();
  await getButton(page, 'Remove Fire from mix').click();
  await captureScreen(page, 'mixer-two-sounds');
  await getButton(page, 'Add a sound').click();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen(page, 'mixer-picker');
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Mixer options').click();
  await captureScreen(page, 'mixer-options');
});

test('slots that cannot play', async ({ page, apiUrl }) => {
  await page.route('**/media/audio/piano*', (route) => route.abort());
  await openApp(page, apiUrl);
  await page.evaluate(async () => {
    const { mix } = (await lowtideDev.launcher.getApplication()).stores;
    for (const soundId of ['rain', 'piano', 'withdrawn']) mix.addSound(soundId);
  });
  await getButton(page, 'Play').click();
  await page.getByText("Couldn't load Piano").waitFor();
  await captureScreen(page, 'sounds-download-failed');
  await getTab(page, 'Mixer').click();
  await captureScreen(page, 'mixer-failed-and-unavailable');
});

test('startup error', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await page.evaluate(() => lowtideDev.launcher.restart(() => Promise.reject(new Error('Full'))));
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'startup-error');
});
