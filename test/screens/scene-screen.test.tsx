import { act, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { openTab, pressButton, renderApp } from '../support/render-app';

jest.mock('expo-video', () => {
  const library = jest.requireActual('expo-video');
  return { ...library, useVideoPlayer: jest.fn(library.useVideoPlayer), VideoView: 'VideoView' };
});

async function renderScene() {
  useVideoPlayer.mockClear();
  const application = await renderApp();
  await openTab('Calm');
  await pressButton(/^Open Rain on the window/);
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalled());
  return { ...application, player: useVideoPlayer.mock.results.at(-1).value };
}

test('the video loops without asking for the audio focus or the lock screen', async () => {
  const { player } = await renderScene();

  expect(player).toMatchObject({
    playing: true,
    loop: true,
    muted: true,
    audioMixingMode: 'mixWithOthers',
    showNowPlayingNotification: false,
    staysActiveInBackground: false,
  });
});

test('the video stops with the audio', async () => {
  const { stores, player } = await renderScene();

  await act(() => stores.playback.stop());

  expect(player.playing).toBe(false);
});

test('a tap hides the controls', async () => {
  await renderScene();

  await pressButton('Hide controls');

  expect(screen.queryByRole('button', { name: 'Close scene' })).toBeNull();
});
