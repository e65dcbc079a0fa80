import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { MIX_SOURCE } from '../../src/core/playback';
import { openTab, pressButton, renderApp } from '../support/render-app';

async function renderFavoritesWithMix(soundIds) {
  const application = await renderApp();
  const items = soundIds.map((soundId) => ({ soundId, volume: 70 }));
  await act(() => application.stores.savedMixes.create('Evening', items));
  await openTab('Favorites');
  return application;
}

test("a screen reader's action removes a favorite sound, and Undo returns it", async () => {
  const { stores } = await renderApp();
  await act(() => stores.favorites.toggle('sound', 'rain'));
  await openTab('Favorites');

  await fireEvent(screen.getByRole('button', { name: /^Play Rain,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await screen.findByText('Tap the heart on any sound or save a mix to see it here.');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Play Rain,/ })).toBeOnTheScreen();
});

test('a mix with a withdrawn sound names the slot and plays the rest', async () => {
  const { stores } = await renderFavoritesWithMix(['rain', 'withdrawn']);

  await pressButton('Play Evening, Rain · Unavailable');

  expect(stores.playback.isPlaying(MIX_SOURCE)).toBe(true);
});

test('a mix with a premium sound opens the Paywall and stays silent', async () => {
  const { stores } = await renderFavoritesWithMix(['rain', 'blizzard']);

  await pressButton(/^Unlock Evening/);

  expect(await screen.findByText('That mix has a Premium sound.')).toBeOnTheScreen();
  expect(stores.playback.getState().status).toBe('stopped');
});

test('a premium favorite sound opens the Paywall and stays silent', async () => {
  const { stores } = await renderApp();
  await act(() => stores.favorites.toggle('sound', 'blizzard'));
  await openTab('Favorites');

  await pressButton(/^Unlock Blizzard,/);

  expect(await screen.findByText('That sound is part of Premium.')).toBeOnTheScreen();
  expect(stores.playback.getState().status).toBe('stopped');
});

test('a rename that cannot be stored keeps the typed name', async () => {
  const { services, toast } = await renderFavoritesWithMix(['rain']);
  await pressButton('Options for Evening');
  await pressButton('Rename');
  await userEvent.paste(screen.getByLabelText('Mix name'), 'Midnight');
  jest.spyOn(services.sqlConnection, 'runAsync').mockRejectedValue(new Error('disk is full'));

  await pressButton('Save');

  await waitFor(() => expect(toast.getState().toast.message).toMatch(/^Couldn't save/));
  expect(screen.getByLabelText('Mix name')).toHaveDisplayValue('Midnight');
});
