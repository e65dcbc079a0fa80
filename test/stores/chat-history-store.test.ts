import { describeMessages, launchChat } from '../support/launch-chat';
import { flushPromises } from '../support/wait-until';

function getTitles({ chatHistory }) {
  return chatHistory.getState().conversations.map(({ title }) => title);
}

async function launchWithMessages(messageCount) {
  const chat = await launchChat();
  for (let number = 1; number < messageCount; number += 2) {
    await chat.completeExchange(`${number}`, `${number + 1}`);
  }
  return (await chat.relaunch()).stores.chatHistory;
}

test('a conversation is titled with its first message, on one line', async () => {
  const chat = await launchChat();

  await chat.completeExchange('A long\n\nday');
  await chat.completeExchange('More');

  expect(getTitles(chat)).toEqual(['A long day']);
});

test('a new conversation is not listed before its first message', async () => {
  const chat = await launchChat();
  await chat.completeExchange('First');

  chat.chatHistory.startConversation();

  expect(getTitles(chat)).toEqual(['First']);
});

test('the most recently used conversation is listed first', async () => {
  const chat = await launchChat();
  await chat.completeExchange('First');
  const { conversationId } = chat.chatHistory.getState();
  chat.chatHistory.startConversation();
  await chat.completeExchange('Second');

  await chat.chatHistory.openConversation(conversationId);
  await chat.completeExchange('More');

  expect(getTitles(chat)).toEqual(['First', 'Second']);
});

test('a reply goes to its own conversation after the user has started another', async () => {
  const chat = await launchChat();
  const request = await chat.openRequest('Hello');
  const { conversationId } = chat.chatHistory.getState();
  chat.chatHistory.startConversation();

  request.onText('Good evening');
  request.finish();
  await flushPromises();

  expect(describeMessages(chat)).toEqual([]);
  await chat.chatHistory.openConversation(conversationId);
  expect(describeMessages(chat)).toEqual(['sent: Hello', 'sent: Good evening']);
});

test('deleting a conversation erases its messages', async () => {
  const { chatHistory, completeExchange, services } = await launchChat();
  await completeExchange('Hello');

  await chatHistory.deleteConversation(chatHistory.getState().conversationId);

  expect(await services.sqlConnection.getAllAsync('SELECT * FROM chat_messages', [])).toEqual([]);
});

test('a pending reply does not restore its deleted conversation', async () => {
  const chat = await launchChat();
  const request = await chat.openRequest('Hello');
  request.onText('Good');

  await chat.chatHistory.deleteConversation(chat.chatHistory.getState().conversationId);
  request.finish();
  await flushPromises();

  expect(getTitles((await chat.relaunch()).stores)).toEqual([]);
});

test('a launch loads only the last page of messages', async () => {
  const chatHistory = await launchWithMessages(120);

  expect(chatHistory.getState().messages).toHaveLength(50);
});

test('older pages load in order, each message once', async () => {
  const chatHistory = await launchWithMessages(120);

  await Promise.all([chatHistory.loadOlderMessages(), chatHistory.loadOlderMessages()]);
  await chatHistory.loadOlderMessages();
  await chatHistory.loadOlderMessages();

  const texts = chatHistory.getState().messages.map(({ text }) => text);
  expect(texts).toEqual(Array.from({ length: 120 }, (_, index) => `${index + 1}`));
});

test('a corrupt message does not hide the others', async () => {
  const chat = await launchChat();
  await chat.completeExchange('Hello');
  await chat.database.run("UPDATE chat_messages SET created_at = 'never' WHERE role = 'user'");

  const { stores } = await chat.relaunch();

  expect(describeMessages(stores)).toEqual(['sent: A reply']);
});
