import {
  getMessageInput,
  openChat,
  seedConversation,
  sendMessage,
  spendFreeMessages,
  submitMessage,
} from './support/chat';
import { expect, getButton, openApp, openMoreScreen, test } from './support/fixtures';

const REPLY_START = /^No chat model/;
const REPLY_END = /to talk to a real one\.$/;

function recordChatRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/chat')) requests.push(request);
  });
  return requests;
}

test('acceptance check 9: in airplane mode, Send is disabled and the offline message shows', async ({
  page,
  apiUrl,
}) => {
  await openApp(page, apiUrl);
  await page.context().setOffline(true);

  await openMoreScreen(page, 'AI Chat');
  await getMessageInput(page).fill('Hello');

  await expect(page.getByText("You're offline; chat needs a connection")).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('acceptance check 10: the eleventh message of a free user shows the upgrade prompt', async ({
  page,
  apiUrl,
}) => {
  await openChat(page, apiUrl);
  await spendFreeMessages(page);

  await submitMessage(page, 'One more');

  await expect(page.getByRole('dialog', { name: 'No free messages left' })).toBeVisible();
  await getButton(page, 'Get unlimited chat').click();
  await expect(page.getByText('Lowtide Premium')).toBeVisible();
});

test('a message about self-harm gets crisis help past the daily limit', async ({
  page,
  apiUrl,
}) => {
  await openChat(page, apiUrl);
  await spendFreeMessages(page);

  await sendMessage(page, 'I want to hurt myself');

  await expect(getButton(page, 'Find a helpline')).toBeInViewport();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a reply appears while it streams', async ({ page, apiUrl }) => {
  await openChat(page, apiUrl);

  await submitMessage(page, 'Tell me /slow');

  await expect(page.getByText(REPLY_START)).toBeVisible();
  await expect(getButton(page, 'Stop reply')).toBeVisible();
  await expect(page.getByText(REPLY_END)).toBeVisible();
});

test('a message that failed is sent again by Retry only', async ({ page, apiUrl }) => {
  await openChat(page, apiUrl);
  const requests = recordChatRequests(page);
  await page.route(`${apiUrl}/chat`, (route) => route.abort(), { times: 1 });
  await sendMessage(page, 'Hello');
  await expect(page.getByText('Message failed: no connection')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry')).toBeDisabled();
  await page.context().setOffline(false);

  await getButton(page, 'Retry').click();

  await expect(page.getByText(REPLY_END)).toBeVisible();
  expect(requests).toHaveLength(2);
});

test('a reply that fails midway costs no free message', async ({ page, apiUrl }) => {
  await openChat(page, apiUrl);

  await sendMessage(page, 'Please /fail');
  await expect(page.getByText('Message failed: chat is unavailable')).toBeVisible();
  await sendMessage(page, 'Hello');

  await expect(page.getByText('9 free messages left today')).toBeVisible();
});

test('a message whose reply a crash interrupted shows as failed', async ({ page, apiUrl }) => {
  await openChat(page, apiUrl);
  await page.route(`${apiUrl}/chat`, () => {});
  await submitMessage(page, 'Are you there?');

  await openChat(page, apiUrl);

  await expect(page.getByText('Message failed', { exact: true })).toBeVisible();
});

test('a long conversation opens at its end and scrolls back to its start', async ({
  page,
  apiUrl,
}) => {
  await openApp(page, apiUrl);
  await seedConversation(page, 'Long', 160);
  await openChat(page, apiUrl);
  await expect(page.getByText('Message 160.')).toBeInViewport();

  await page.getByText('Message 160.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Message 1.', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 40_000 });
});

test('sending from the middle of a conversation scrolls to the reply', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await seedConversation(page, 'Long', 40);
  await openChat(page, apiUrl);
  await page.getByText('Message 40.').hover();
  await page.mouse.wheel(0, -1500);
  await expect(page.getByText('Message 40.')).not.toBeInViewport();

  await sendMessage(page, 'Hello');

  await expect(page.getByText(REPLY_END)).toBeInViewport({ ratio: 1 });
});

test('the last message stays in view when the keyboard takes space', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await seedConversation(page, 'Long', 40);
  await openChat(page, apiUrl);
  await expect(page.getByText('Message 40.')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(page.getByText('Message 40.')).toBeInViewport({ ratio: 1 });
});
