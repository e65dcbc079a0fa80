import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton, getTab, openApp } from '../support/fixtures';
import {
  dragLeft,
  getItem,
  openFavorites,
  seedFavoriteSounds,
  seedMixes,
} from '../support/premium';

test('saving a mix', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await seedMixes(page, { Sunday: ['ocean'] });
  await getTab(page, 'Mixer').click();
  await getButton(page, 'Play Storm cabin').click();
  await getButton(page, 'Save mix').click();
  await captureScreen(page, 'save-mix');
  const nameField = page.getByRole('textbox', { name: 'Mix name' });
  await nameField.fill('sunday');
  await captureScreen(page, 'save-mix-duplicate');
  await nameField.fill('A long night of rain on the roof of the old cabin');
  await captureScreen(page, 'save-mix-error');
  await nameField.fill('Storm cabin');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'save-mix-done');
  await getButton(page, 'Remove Fire from mix').click();
  await getButton(page, 'Save mix').click();
  await captureScreen(page, 'save-mix-changed');
});

test('favorites', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await getTab(page, 'Favorites').click();
  await captureScreen(page, 'favorites-empty');

  await seedFavoriteSounds(page, ['withdrawn', 'blizzard', 'piano', 'ocean', 'rain']);
  await getItem(page, 'Play Ocean').click();
  await captureScreen(page, 'favorites-sounds');

  await seedMixes(page, {
    Sunday: ['ocean', 'piano', 'wind'],
    'Last train home': ['train', 'city'],
    'Storm cabin': ['rain', 'thunder', 'fire'],
  });
  await openFavorites(page, 'Mixes');
  await getButton(page, 'Add Storm cabin to favorites').click();
  await getItem(page, 'Play Storm cabin').click();
  await captureScreen(page, 'favorites-mixes');

  await getButton(page, 'Options for Storm cabin').click();
  await captureScreen(page, 'favorites-mix-options');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'favorites-rename');
  await getButton(page, 'Cancel').click();

  const endDrag = await dragLeft(page, getItem(page, 'Pause Storm cabin'), 150);
  await captureScreen(page, 'favorites-swipe');
  await endDrag();
  await captureScreen(page, 'favorites-undo');
});

test('locked and unavailable mixes', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await seedMixes(page, {
    Gone: ['withdrawn'],
    'A very long evening by the old boathouse': ['ocean', 'withdrawn'],
    'Snowed in': ['blizzard', 'fire'],
  });
  await openFavorites(page, 'Mixes');
  await captureScreen(page, 'favorites-mixes-locked');
});
