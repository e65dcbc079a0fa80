import { expect, getButton, getTab, openApp, test } from './support/fixtures';
import { dragVolume } from './support/mixer';
import {
  dragLeft,
  getItem,
  openFavorites,
  saveCurrentMix,
  seedFavoriteSounds,
  seedMixes,
  swipeAway,
} from './support/premium';

const EMPTY_MESSAGE = 'Tap the heart on any sound or save a mix to see it here.';

async function loadStarterMix(page) {
  await getTab(page, 'Mixer').click();
  await getButton(page, 'Play Storm cabin').click();
}

async function saveFourthMix(page) {
  await seedMixes(page, { First: ['rain'], Second: ['ocean'], Third: ['fire'] });
  await loadStarterMix(page);
  await saveCurrentMix(page, 'Fourth');
}

async function saveAndChangeMix(page) {
  await loadStarterMix(page);
  await saveCurrentMix(page, 'Evening');
  await getButton(page, 'Remove Thunder from mix').click();
  await getButton(page, 'Save mix').click();
}

test.beforeEach(({ page, apiUrl }) => openApp(page, apiUrl));

test('acceptance check 4: a fourth mix opens the Paywall and is not saved', async ({ page }) => {
  await saveFourthMix(page);

  await expect(page.getByText("You've saved your 3 free mixes.")).toBeVisible();
  await getButton(page, 'Close').click();
  await openFavorites(page, 'Mixes');
  await expect(page.getByText('3 of 3 free mixes saved')).toBeVisible();
  await expect(getButton(page, 'Options for Fourth')).toHaveCount(0);
});

test('the fourth mix is saved after a purchase', async ({ page }) => {
  await saveFourthMix(page);

  await getButton(page, 'Purchase').click();

  await expect(page.getByText('“Fourth” saved to Favorites')).toBeVisible();
  await openFavorites(page, 'Mixes');
  await expect(getItem(page, 'Pause Fourth')).toBeVisible();
});

test('the name of a refused mix is offered again', async ({ page }) => {
  await saveFourthMix(page);
  await page.getByRole('heading', { name: 'Lowtide Premium' }).waitFor();
  await getButton(page, 'Close').click();

  await getButton(page, 'Save mix').click();

  await expect(page.getByRole('textbox', { name: 'Mix name' })).toHaveValue('Fourth');
});

test('acceptance check 5: a deleted mix disappears from Favorites', async ({ page, apiUrl }) => {
  await loadStarterMix(page);
  await saveCurrentMix(page, 'Evening');
  await openFavorites(page, 'Mixes');
  await getButton(page, 'Add Evening to favorites').click();
  await expect(getButton(page, 'Remove Evening from favorites')).toBeVisible();

  await getButton(page, 'Options for Evening').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await openApp(page, apiUrl);
  await openFavorites(page, 'Mixes');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a saved mix plays at its saved volumes after a relaunch', async ({ page, apiUrl }) => {
  await loadStarterMix(page);
  await dragVolume(page, 'Rain', 25);
  await saveCurrentMix(page, 'Evening');
  await getButton(page, 'Saved').waitFor();
  await dragVolume(page, 'Rain', 90);

  await openApp(page, apiUrl);
  await openFavorites(page, 'Mixes');
  await getItem(page, 'Play Evening').click();

  await getTab(page, 'Mixer').click();
  const slider = page.getByRole('slider', { name: 'Rain volume' });
  await expect(slider).toHaveAttribute('aria-valuenow', '25');
});

test('a changed mix can be updated', async ({ page }) => {
  await saveAndChangeMix(page);

  await getButton(page, 'Update mix').click();

  await openFavorites(page, 'Mixes');
  await expect(getButton(page, 'Pause Evening, Rain · Fire')).toBeVisible();
});

test('a changed mix can be saved as new', async ({ page }) => {
  await saveAndChangeMix(page);

  await getButton(page, 'Save as new').click();
  await getButton(page, 'Save').click();

  await openFavorites(page, 'Mixes');
  await expect(getButton(page, 'Pause Rain & Fire, Rain · Fire')).toBeVisible();
  await expect(getButton(page, 'Play Evening, Rain · Thunder · Fire')).toBeVisible();
});

test('a mix can be renamed', async ({ page }) => {
  await seedMixes(page, { Evening: ['rain'] });
  await openFavorites(page, 'Mixes');

  await getButton(page, 'Options for Evening').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Mix name' }).fill('  Café 🌧️ ');
  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Play Café 🌧️, Rain')).toBeVisible();
});

test('a swipe deletes a mix, and Undo returns it', async ({ page }) => {
  await seedMixes(page, { Morning: ['ocean'], Evening: ['rain'] });
  await openFavorites(page, 'Mixes');

  await swipeAway(page, getItem(page, 'Play Evening'));
  await expect(getItem(page, 'Play Evening')).toBeHidden();
  await expect(getItem(page, 'Play Morning')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Undo').click();

  await expect(getItem(page, 'Play Evening')).toBeInViewport({ ratio: 1 });
});

test('a swipe removes a favorite sound', async ({ page }) => {
  await seedFavoriteSounds(page, ['rain']);
  await openFavorites(page, 'Sounds');

  await swipeAway(page, getItem(page, 'Play Rain'));

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a short swipe neither removes nor plays', async ({ page }) => {
  await seedFavoriteSounds(page, ['rain']);
  await openFavorites(page, 'Sounds');

  const endDrag = await dragLeft(page, getItem(page, 'Play Rain'), 40);
  await endDrag();

  await expect(getItem(page, 'Play Rain')).toBeInViewport({ ratio: 1 });
});
