import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/render-app';

async function renderMixer(soundIds) {
  const application = await renderApp();
  await act(() => soundIds.forEach((soundId) => application.stores.mix.addSound(soundId)));
  await openTab('Mixer');
  return application;
}

test('an empty slot opens the picker, which adds a sound and plays', async () => {
  await renderMixer(['rain', 'fire']);

  await pressButton('Add a sound');
  await pressButton('Add Ocean to mix');

  expect(await screen.findByText('3 of 3 sounds')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a duplicate is refused with a message', async () => {
  await renderMixer(['rain', 'fire']);

  await pressButton('Add a sound');
  await pressButton('Add Rain to mix');

  expect(screen.getByText('Rain is already in your mix')).toBeOnTheScreen();
});

test('a screen reader steps a slider', async () => {
  await renderMixer(['rain']);
  const slider = screen.getByRole('adjustable', { name: 'Rain volume' });

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(slider).toHaveAccessibilityValue({ min: 0, max: 100, now: 65 });
});

test('Undo brings a removed sound back', async () => {
  await renderMixer(['rain', 'fire']);
  await pressButton('Remove Fire from mix');

  await pressButton('Undo');

  expect(screen.getByRole('adjustable', { name: 'Fire volume' })).toBeOnTheScreen();
});

test('a withdrawn sound reads "Unavailable"', async () => {
  await renderMixer(['rain', 'withdrawn-sound']);

  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
});

test("the timer's label names the end time, and the countdown is not announced", async () => {
  await renderMixer(['rain']);

  await pressButton('Sleep timer');
  await userEvent.press(screen.getByRole('radio', { name: '30 min' }));

  expect(await screen.findByRole('button', { name: /^Sleep timer, ends at / })).toBeOnTheScreen();
  expect(screen.queryByText(/^(30:00|29:\d\d)$/)).toBeNull();
});
