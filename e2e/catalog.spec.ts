import { expect, getButton, getTab, openApp } from './support/fixtures';
import { editorTest as test, padSounds } from './support/media-directory';
import { addSounds } from './support/mixer';

function withdrawOcean(manifest) {
  manifest.sounds.find(({ id }) => id === 'ocean').withdrawn = true;
}

test('a withdrawn sound leaves the grid and is "Unavailable" in the mix', async ({
  page,
  editor,
}) => {
  await openApp(page, editor.apiUrl);
  await addSounds(page, ['Rain', 'Ocean']);

  await editor.editManifest(withdrawOcean);
  await openApp(page, editor.apiUrl);

  await expect(getButton(page, 'Play Ocean')).toHaveCount(0);
  await getTab(page, 'Mixer').click();
  await expect(page.getByText('Unavailable', { exact: true })).toBeVisible();
});

test('a 500-sound grid mounts only nearby cards and loads no full image', async ({
  page,
  editor,
}) => {
  await editor.editManifest((manifest) => {
    padSounds(manifest, 500);
    Object.assign(manifest.sounds.at(-1), { name: 'Last', category: 'asmr', premium: false });
  });
  const fullImageUrls = [];
  page.on('request', (request) => {
    if (/media(\/|%2F)images/.test(request.url())) fullImageUrls.push(request.url());
  });
  await openApp(page, editor.apiUrl);
  const cards = page.getByRole('button', { name: /^Play .|, premium$/ });

  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await cards.count()).toBeLessThan(30);
    await expect(getButton(page, 'Play Last')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  expect(fullImageUrls).toEqual([]);
});
