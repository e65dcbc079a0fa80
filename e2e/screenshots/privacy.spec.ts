import { captureScreen, screenshotTest as test } from '../support/capture-screen';
import { getButton, openApp, openMoreScreen } from '../support/fixtures';
import { signIn } from '../support/premium';

test('privacy', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Privacy');
  await captureScreen(page, 'privacy');
  await page.getByText('is always encrypted').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-sent');
  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'privacy-delete');
  await page.route(`${apiUrl}/push/token`, (route) => route.abort());
  await getButton(page, 'Delete everything').click();
  await page.getByText('Your data was deleted from this phone').waitFor();
  await captureScreen(page, 'privacy-deleted');
  await openMoreScreen(page, 'Privacy');
  await captureScreen(page, 'privacy-server-pending');
});

test('deletion while signed in', async ({ page, apiUrl }) => {
  await openApp(page, apiUrl);
  await openMoreScreen(page, 'Account & Purchase');
  await signIn(page, apiUrl, `${crypto.randomUUID()}@example.com`);
  await getButton(page, 'Back').click();
  await openMoreScreen(page, 'Privacy');
  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'privacy-delete-signed-in');
});
