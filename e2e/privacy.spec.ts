import { readFile } from 'node:fs/promises';

import { expect, getButton, getTab, openApp, openMoreScreen, test } from './support/fixtures';
import { addTasks, deleteAllData, openNotes, writeNote } from './support/notes';
import { signIn } from './support/premium';

test('the export is one JSON file with what the user wrote', async ({ page, apiUrl }) => {
  await openNotes(page, apiUrl, 'Notes');
  await writeNote(page, 'Sunday', 'The café by the river 🌙');
  await getButton(page, 'Back').click();
  await openMoreScreen(page, 'Privacy');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export my data').click(),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    formatVersion: 1,
    notes: [{ title: 'Sunday', body: 'The café by the river 🌙' }],
  });
});

test('deleted data is still gone after a relaunch', async ({ page, apiUrl }) => {
  await openNotes(page, apiUrl, 'Tasks');
  await addTasks(page, ['Water the fern']);
  await getButton(page, 'Back').click();

  await deleteAllData(page);

  await openNotes(page, apiUrl, 'Tasks');
  await expect(getButton(page, 'Add your first task')).toBeVisible();
});

test("deletion revokes the server's session", async ({ page, request, apiUrl }) => {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Account & Purchase');
  await signIn(page, apiUrl, 'leaving@example.com');
  const headers = await page.evaluate(async () =>
    (await lowtideDev.launcher.getApplication()).credentials.getHeaders(),
  );
  await getTab(page, 'More').click();

  await Promise.all([page.waitForResponse(`${apiUrl}/auth/signout`), deleteAllData(page)]);

  expect((await request.delete(`${apiUrl}/account`, { headers })).status()).toBe(401);
});

test('an offline deletion removes the push token on reconnect', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Daily Quote');
  const [registration] = await Promise.all([
    page.waitForResponse(`${apiUrl}/push/token`),
    page.getByRole('switch', { name: 'Send me the quote' }).click(),
  ]);
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await deleteAllData(page);
  await openMoreScreen(page, 'Privacy');
  await expect(page.getByText("Our server hasn't confirmed")).toBeVisible();

  const [deletion] = await Promise.all([
    page.waitForResponse(`${apiUrl}/push/token`),
    page.context().setOffline(false),
  ]);

  expect(deletion.request().headers()['x-install-id']).toBe(
    registration.request().headers()['x-install-id'],
  );
  await expect(page.getByText("Our server hasn't confirmed")).toBeHidden();
});
