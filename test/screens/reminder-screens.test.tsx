import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DEFAULT_ALARM_DRAFT } from '../../src/core/alarm';
import { createFakeServices } from '../fakes/services';
import { openTab, pressButton, renderApp } from '../support/render-app';

async function openMoreScreen(title, options) {
  const application = await renderApp(options);
  await openTab('More');
  await pressButton(new RegExp(`^${title}`));
  return application;
}

function chooseInDialog({ systemPicker }, hour, minute) {
  return act(async () =>
    systemPicker.open.mock.lastCall[0].onChange(new Date(2027, 0, 1, hour, minute)),
  );
}

test("the editor saves the time from the system's dialog, with days and a label", async () => {
  const { stores, services } = await openMoreScreen('Alarms');
  await pressButton('Add an alarm');

  await pressButton(/^Time, /);
  await chooseInDialog(services, 6, 45);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await userEvent.paste(screen.getByLabelText('Label'), ' Run ');
  await pressButton('Save alarm');

  await screen.findByText('Next alarm');
  expect(stores.alarms.getState().alarms).toMatchObject([
    { time: '06:45', days: [1], label: 'Run' },
  ]);
});

test("with the permission denied, the banner leads to the system's settings", async () => {
  const services = createFakeServices();
  services.notifications.promptAnswer = 'denied';
  await openMoreScreen('Alarms', { services });
  await pressButton('Add an alarm');
  await pressButton('Save alarm');

  await pressButton('Open settings');

  expect(services.notifications.openSettings).toHaveBeenCalled();
});

test('a screen reader can delete an alarm', async () => {
  const { stores } = await openMoreScreen('Alarms');
  await act(() => stores.alarms.save(DEFAULT_ALARM_DRAFT));

  await fireEvent(
    await screen.findByRole('button', { name: /Morning birds/ }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'remove' } },
  );

  expect(await screen.findByText('Wake up gently')).toBeOnTheScreen();
});

test("the delivery time opens the system's dialog at once", async () => {
  const { stores, services } = await openMoreScreen('Daily Quote');

  await pressButton(/^Delivery time/);
  await chooseInDialog(services, 21, 30);

  expect(stores.quote.getState().settings.time).toBe('21:30');
});

test('the quote can be shared', async () => {
  const routes = {
    'GET /quote': ({ query }) => ({ body: { date: query.date, text: 'Rest now.', author: null } }),
  };
  const { services } = await openMoreScreen('Daily Quote', { routes });
  await screen.findByText('Rest now.', {}, { timeout: 10_000 });

  await pressButton('Share quote');

  expect(services.shareText).toHaveBeenCalledWith('“Rest now.”\nLowtide');
});

test('a push that launched the app opens its quote', async () => {
  const services = createFakeServices();
  services.pushGateway.onMessage = (listener) => {
    listener({ date: '2027-01-11', text: 'Rest now.', isOpened: true });
    return () => {};
  };

  await renderApp({ services });

  expect(await screen.findByText('Rest now.')).toBeOnTheScreen();
});
