import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openTab, pressButton, renderApp } from '../support/render-app';

const OPENER = "I can't switch my head off";

async function renderChat() {
  const application = await renderApp();
  await openTab('More');
  await pressButton(/^AI Chat/);
  return application;
}

async function answerRequest({ chatRequests }, text, result) {
  await screen.findByRole('img', { name: 'Lowtide is writing' });
  await act(async () => {
    chatRequests.at(-1).onText(text);
    chatRequests.at(-1).finish(result);
  });
  await screen.findByRole('button', { name: 'Send' });
}

test('a complete reply is announced to screen readers', async () => {
  const { services } = await renderChat();

  await pressButton(OPENER);
  await answerRequest(services, 'That sounds tiring.');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That sounds tiring.');
});

test('a crisis reply opens the helpline directory', async () => {
  const { services } = await renderChat();
  await pressButton(OPENER);
  await answerRequest(services, 'Please talk to a person now.', { isCrisis: true });

  await pressButton('Find a helpline');

  expect(services.openWebPage).toHaveBeenCalledWith('https://findahelpline.com');
});

test('a pasted text that is too long is kept, and Send is disabled', async () => {
  await renderChat();
  const text = 'a'.repeat(2003);

  await userEvent.paste(screen.getByLabelText('Message'), text);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  expect(screen.getByText(/^3 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('deleting the only conversation returns to the openers', async () => {
  const { services } = await renderChat();
  await pressButton(OPENER);
  await answerRequest(services, 'That sounds tiring.');

  await pressButton('Conversations');
  await pressButton(`Delete ${OPENER}`);
  await pressButton('Delete conversation');

  expect(await screen.findByRole('heading', { name: 'A quiet place to talk' })).toBeOnTheScreen();
});
