import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from './support/render-app';

function runAction(role, name, actionName) {
  return fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('by roles and labels only: play, mix, set a volume, start a timer and save', async () => {
  const { stores } = await renderApp();

  await pressButton('Play Rain');
  await pressButton('Add to mix');
  await openTab('Sounds');
  await pressButton('Add Fire to mix');
  await openTab('Mixer');
  for (let step = 0; step < 8; step += 1) await runAction('adjustable', 'Fire volume', 'decrement');
  await pressButton('Sleep timer');
  await userEvent.press(screen.getByRole('radio', { name: '30 min' }));
  await pressButton('Save mix');
  await pressButton('Save');

  await screen.findByRole('button', { name: /^Sleep timer, ends at/ });
  expect(stores.savedMixes.getState().mixes.map((mix) => mix.items)).toEqual([
    [
      { soundId: 'rain', volume: 70 },
      { soundId: 'fire', volume: 30 },
    ],
  ]);
});
