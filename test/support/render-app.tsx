import { cleanup, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../src/app';
import { addTestCleanup } from './cleanups';
import { launchApplication } from './launch-application';

/** Renders the whole app on its Sounds tab. Takes the options of launchApplication. */
export async function renderApp(options) {
  const application = await launchApplication(options);
  await render(<App launcher={application.launcher} />);
  // Unmounts the screens before the application closes under them.
  addTestCleanup(cleanup);
  await screen.findByRole('tab', { name: 'Sounds' });
  return application;
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name) {
  await userEvent.press(screen.getByRole('tab', { name }));
}
