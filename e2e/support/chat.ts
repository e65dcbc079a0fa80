import { expect, getButton, openApp, openMoreScreen } from './fixtures';

export async function openChat(page, apiUrl) {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'AI Chat');
}

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Sends `text` without waiting for the reply. */
export async function submitMessage(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
  // The upgrade prompt may already hide the input from role queries.
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('');
}

/** Sends `text` and waits until its exchange has ended. */
export async function sendMessage(page, text) {
  await submitMessage(page, text);
  await expect(getButton(page, 'Stop reply')).toBeHidden();
}

export async function spendFreeMessages(page) {
  for (let number = 1; number <= 10; number += 1) await sendMessage(page, `Thought ${number}`);
  await expect(page.getByText('No free messages left today')).toBeVisible();
}

/**
 * Stores a conversation of `messageCount` messages, "Message 1" first, for the next launch.
 * Every second one is a reply of several lines.
 */
export function seedConversation(page, title, messageCount) {
  return page.evaluate(
    async ([id, count]) => {
      const { database } = await globalThis.lowtideDev.launcher.getApplication();
      const now = new Date().toISOString();
      await database.run('INSERT INTO chat_conversations VALUES (?, ?, ?, ?)', [id, id, now, now]);
      await database.run(
        `WITH RECURSIVE numbers (number) AS
           (SELECT 1 UNION ALL SELECT number + 1 FROM numbers WHERE number < ?3)
         INSERT INTO chat_messages (id, conversation_id, role, text, status, is_crisis, created_at)
         SELECT ?1 || number, ?1, IIF(number % 2, 'user', 'assistant'),
           'Message ' || number || '.' || IIF(number % 2, '', ?4), 'sent', 0, ?2
         FROM numbers`,
        [id, now, count, ' That sounds tiring. Would it help to name the loudest thought?'],
      );
    },
    [title, messageCount],
  );
}
