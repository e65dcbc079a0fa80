import { describeMessages, launchChat } from '../support/launch-chat';
import { launchPremiumApplication } from '../support/premium';
import { flushPromises } from '../support/wait-until';

function failWrites({ services }) {
  jest.spyOn(services.sqlConnection, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));
}

test('fragments accumulate in the pending reply', async () => {
  const chat = await launchChat();
  const request = await chat.openRequest('Hello');

  request.onText('Good');
  request.onText(' evening');

  expect(chat.chatReply.getState().pendingReply.text).toBe('Good evening');
});

test('an exchange is back after a relaunch', async () => {
  const chat = await launchChat();
  await chat.completeExchange("  It's late; DROP TABLE 🌙\n", 'Good evening');

  const { stores } = await chat.relaunch();

  expect(describeMessages(stores)).toEqual([
    "sent: It's late; DROP TABLE 🌙",
    'sent: Good evening',
  ]);
});

test('a crisis reply keeps its flag after a relaunch', async () => {
  const chat = await launchChat();
  await chat.completeExchange('Help', 'Please talk to a person now.', { isCrisis: true });

  const { stores } = await chat.relaunch();

  expect(stores.chatHistory.getState().messages.at(-1).isCrisis).toBe(true);
});

test('a request carries the last 20 messages', async () => {
  const chat = await launchChat();
  for (let number = 1; number <= 12; number += 1) {
    await chat.completeExchange(`Question ${number}`, `Answer ${number}`);
  }

  const { messages } = await chat.openRequest('Last');

  expect(messages).toHaveLength(20);
  expect(messages[0]).toEqual({ role: 'assistant', text: 'Answer 3' });
  expect(messages[19]).toEqual({ role: 'user', text: 'Last' });
});

test('a request leaves failed messages out', async () => {
  const chat = await launchChat();
  await chat.failExchange('Lost');

  const { messages } = await chat.openRequest('Hello');

  expect(messages).toEqual([{ role: 'user', text: 'Hello' }]);
});

test.each([
  ['blank', ' \n', 0],
  ['2,001 characters', 'a'.repeat(2001), 0],
  ['2,000 emoji', '🌙'.repeat(2000), 1],
])('a message that is %s makes the expected number of requests', async (_name, text, expected) => {
  const chat = await launchChat();

  await chat.openRequest(text);

  expect(chat.requests).toHaveLength(expected);
});

test('a double tap sends one message', async () => {
  const chat = await launchChat();

  void chat.chatReply.send('Hello');
  await chat.openRequest('Hello');

  expect(chat.requests).toHaveLength(1);
});

test('nothing is sent offline', async () => {
  const chat = await launchChat();
  chat.services.network.emit(false);

  await chat.chatReply.send('Hello');

  expect(chat.requests).toEqual([]);
});

test('a reconnection does not send a failed message again', async () => {
  const chat = await launchChat();
  await chat.failExchange('Hello');

  chat.services.network.emit(false);
  chat.services.network.emit(true);
  await flushPromises();

  expect(chat.requests).toHaveLength(1);
});

test('a retry repeats the id and the messages, so that it is not counted', async () => {
  const chat = await launchChat();
  await chat.completeExchange('First');
  await chat.failExchange('Second');
  const { messageId, messages } = chat.requests.at(-1);

  void chat.chatReply.retry(chat.chatHistory.getState().messages.at(-1));
  await flushPromises();

  expect(chat.requests[2]).toMatchObject({ messageId, messages });
});

test('a retried message moves to the end of its conversation', async () => {
  const chat = await launchChat();
  await chat.failExchange('First');
  await chat.completeExchange('Second');

  void chat.chatReply.retry(chat.chatHistory.getState().messages[0]);
  await flushPromises();
  const { stores } = await chat.relaunch();

  expect(describeMessages(stores)).toEqual(['sent: Second', 'sent: A reply', 'failed: First']);
});

test('a reply that fails midway is dropped', async () => {
  const chat = await launchChat();
  const request = await chat.openRequest('Hello');

  request.onText('Good');
  request.fail('chat_unavailable');
  await flushPromises();

  expect(describeMessages(chat)).toEqual(['failed: Hello']);
});

test('a message that was sending when the process ended is failed at launch', async () => {
  const chat = await launchChat();
  (await chat.openRequest('Hello')).onText('Good');

  const { stores } = await chat.relaunch();

  expect(describeMessages(stores)).toEqual(['failed: Hello']);
});

test('stop keeps the text received so far', async () => {
  const chat = await launchChat();
  (await chat.openRequest('Hello')).onText('Good');

  await chat.chatReply.stop();

  expect(describeMessages(chat)).toEqual(['sent: Hello', 'sent: Good']);
});

test('stop before any text leaves the message for a retry', async () => {
  const chat = await launchChat();
  await chat.openRequest('Hello');

  await chat.chatReply.stop();

  expect(describeMessages(chat)).toEqual(['failed: Hello']);
});

test.each([
  ['chat_limit_reached', true],
  ['rate_limited', false],
])('the error %s opens the upgrade prompt: %s', async (errorCode, expected) => {
  const chat = await launchChat();

  await chat.failExchange('Hello', errorCode);

  expect(chat.chatReply.getState().isUpgradePromptOpen).toBe(expected);
});

test('a premium user at the limit is verified again instead of prompted', async () => {
  const chat = await launchChat(launchPremiumApplication);
  const refresh = jest.spyOn(chat.purchases, 'refresh');

  await chat.failExchange('Hello', 'chat_limit_reached');

  expect(refresh).toHaveBeenCalled();
  expect(chat.chatReply.getState().isUpgradePromptOpen).toBe(false);
});

test('sending the draft clears it', async () => {
  const chat = await launchChat();
  chat.chatDraft.setDraft('Hello ');

  await chat.openRequest('Hello ');

  expect(chat.chatDraft.getState().draft).toBe('');
});

test('the draft is back after a relaunch', async () => {
  const chat = await launchChat();
  chat.chatDraft.setDraft('Half a thou');

  const { stores } = await chat.relaunch();

  expect(stores.chatDraft.getState().draft).toBe('Half a thou');
});

test('a message that cannot be saved stays in the draft, unsent', async () => {
  const chat = await launchChat();
  chat.chatDraft.setDraft('Hello');
  failWrites(chat);

  await chat.chatReply.send('Hello');

  expect(chat.chatDraft.getState().draft).toBe('Hello');
  expect(chat.requests).toEqual([]);
});

test('a reply that cannot be saved is still shown', async () => {
  const chat = await launchChat();
  const request = await chat.openRequest('Hello');
  failWrites(chat);

  request.onText('Good evening');
  request.finish();
  await flushPromises();

  expect(describeMessages(chat)).toEqual(['sent: Hello', 'sent: Good evening']);
});
