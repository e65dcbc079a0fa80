import { act, render, screen } from '@testing-library/react-native';

import { App } from '../src/app';
import { createFakeServices } from './fakes/services';
import { launchApplication } from './support/launch-application';
import { pressButton, renderApp } from './support/render-app';

test('a database that cannot be opened shows a screen whose Retry recovers', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createFakeServices();
  const { launcher } = await launchApplication({ services });
  jest.spyOn(services.sqlConnection, 'execAsync').mockRejectedValueOnce(new Error('disk is full'));
  await launcher.restart();
  const { unmount } = await render(<App launcher={launcher} />);
  await screen.findByText("Lowtide couldn't open your data");

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Sounds' })).toBeOnTheScreen();
  await unmount();
});

test('a render error shows a recovery screen that leads back to Sounds', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { stores, mediaCache } = await renderApp();
  const getImageSource = jest.spyOn(mediaCache, 'getImageSource').mockImplementation(() => {
    throw new Error('Simulated render error.');
  });
  await act(() => stores.playback.play({ kind: 'sound', soundId: 'rain' }));
  await screen.findByText('Something went wrong');
  getImageSource.mockRestore();

  await pressButton('Back to Sounds');

  expect(await screen.findByRole('tab', { name: 'Sounds' })).toBeOnTheScreen();
});
