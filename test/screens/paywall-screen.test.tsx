import { screen, userEvent } from '@testing-library/react-native';

import { unavailableBilling } from '../../src/services/billing';
import { createFakeServices } from '../fakes/services';
import { createSignInRoutes, EMAIL, SIGN_IN_CODE } from '../support/premium';
import { openTab, pressButton, renderApp } from '../support/render-app';

async function renderPaywall(options) {
  const application = await renderApp(options);
  await openTab('Calm');
  await pressButton(/^Unlock Firelight/);
  return application;
}

async function requestCode() {
  await pressButton('Sign in');
  await userEvent.paste(await screen.findByLabelText('Email'), ` ${EMAIL} `);
  await pressButton('Send code');
  return screen.findByLabelText('6-digit code');
}

test('the monthly plan states its renewal terms', async () => {
  await renderPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: 'Monthly, $2.99 a month' }));

  expect(screen.getByText(/^Renews at \$2\.99 a month/)).toBeOnTheScreen();
});

test('an unavailable store offers no purchase', async () => {
  await renderPaywall({ services: { ...createFakeServices(), billing: unavailableBilling } });

  expect(await screen.findByText(/^The store isn't available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

test('an unconfirmed purchase cannot be bought again', async () => {
  await renderPaywall();
  await screen.findByRole('radio', { name: /^Lifetime/ });

  await pressButton('Purchase');

  expect(await screen.findByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

test('a pasted code signs in without a further tap', async () => {
  await renderPaywall({ routes: createSignInRoutes() });

  await userEvent.paste(await requestCode(), `Your Lowtide code is ${SIGN_IN_CODE}`);

  expect(await screen.findByText('Premium is yours')).toBeOnTheScreen();
});

test('a new code cannot be requested during the countdown', async () => {
  await renderPaywall({ routes: createSignInRoutes() });

  await requestCode();

  expect(screen.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
});
