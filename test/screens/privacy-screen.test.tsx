import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/render-app';

async function renderPrivacy() {
  const application = await renderApp();
  await openTab('More');
  await pressButton('Privacy');
  return application;
}

test('a failed export is explained', async () => {
  const { services } = await renderPrivacy();
  services.exportFiles.share.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Export my data');

  expect(await screen.findByText(/^Couldn't export your data/)).toBeOnTheScreen();
});

test('Cancel deletes nothing', async () => {
  const { services } = await renderPrivacy();

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(services.notifications.clearAll).not.toHaveBeenCalled();
});

test('a deletion that the server has not confirmed is shown', async () => {
  await renderPrivacy();
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('Your data was deleted from this phone');

  await openTab('More');
  await pressButton('Privacy');

  expect(screen.getByText(/^Our server hasn't confirmed your deletion/)).toBeOnTheScreen();
});
