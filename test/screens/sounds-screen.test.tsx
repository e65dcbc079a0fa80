import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

test('a card opens the player and plays its sound alone', async () => {
  const { stores } = await renderApp();

  await pressButton('Play Rain');

  expect(await screen.findByRole('button', { name: 'Add to mix' })).toBeOnTheScreen();
  expect(stores.playback.isPlaying({ kind: 'sound', soundId: 'rain' })).toBe(true);
});

test('a category chip hides the other categories', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('radio', { name: 'Meditation' }));

  expect(screen.getByRole('button', { name: 'Play Piano' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play Rain' })).toBeNull();
});
