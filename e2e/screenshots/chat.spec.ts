import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import {
  getMessageInput,
  openChat,
  sendMessage,
  spendFreeMessages,
  submitMessage,
} from '../support/chat';
import { getButton } from '../support/fixtures';

test('conversations', async ({ page, apiUrl }) => {
  await openChat(page, apiUrl);
  await page.getByText('10 free messages left today').waitFor();
  await captureScreen(page, 'chat-empty');
  await sendMessage(page, "I can't switch my head off tonight.");
  await sendMessage(page, "Mostly tomorrow's presentation.");
  await captureScreen(page, 'chat');
  await page.route(`${apiUrl}/chat`, () => {}, { times: 1 });
  await submitMessage(page, 'The opening, I think.');
  await captureScreen(page, 'chat-waiting');
  await getButton(page, 'Stop reply').click();
  await sendMessage(page, 'And the questions after it. /fail');
  await getMessageInput(page).fill('One more thought that goes on for a while. '.repeat(47));
  await captureScreen(page, 'chat-failed');
  await getMessageInput(page).fill('Are you there?');
  await page.context().setOffline(true);
  await captureScreen(page, 'chat-offline');
  await page.context().setOffline(false);
  await getButton(page, 'New chat').click();
  await sendMessage(page, "I don't want to be alive any more, and I don't know who to tell");
  await captureScreen(page, 'chat-crisis');
  await getButton(page, 'Conversations').click();
  await captureScreen(page, 'chat-conversations');
  await page.getByRole('button', { name: /^Delete I can't/ }).click();
  await captureScreen(page, 'chat-delete');
});

test('daily limit', async ({ page, apiUrl }) => {
  await openChat(page, apiUrl);
  await spendFreeMessages(page);
  await submitMessage(page, 'One last thing');
  await getButton(page, 'Get unlimited chat').waitFor();
  await captureScreen(page, 'chat-limit');
});
